export const customersAndCash = `
CREATE TABLE customer (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  credit_limit bigint CHECK (credit_limit >= 0),
  balance bigint NOT NULL CHECK (balance >= 0),
  debts jsonb NOT NULL,
  opening_balance bigint NOT NULL CHECK (opening_balance >= 0),
  refund_due bigint NOT NULL CHECK (refund_due >= 0),
  purchase_count bigint NOT NULL,
  purchase_total bigint NOT NULL,
  first_purchase_at timestamptz,
  last_purchase_at timestamptz,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE customer_entry (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  customer_id uuid NOT NULL,
  kind text NOT NULL,
  total bigint NOT NULL CHECK (total >= 0),
  amount bigint NOT NULL,
  balance_after bigint NOT NULL CHECK (balance_after >= 0),
  method text,
  note text,
  ref_id uuid NOT NULL,
  outlet_id uuid,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  sequence bigint NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, customer_id) REFERENCES customer
);
CREATE INDEX ON customer_entry (bakery_id, created_at, id);
CREATE INDEX ON customer_entry (customer_id, created_at);
CALL make_append_only('customer_entry');

CREATE TABLE returned_sale (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  last_return_at timestamptz NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, id) REFERENCES sale
);
CREATE INDEX ON returned_sale (bakery_id, last_return_at, id);

CREATE TABLE shift (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'closed')),
  outlet_id uuid NOT NULL,
  user_id uuid NOT NULL,
  tally jsonb NOT NULL,
  counted_cash bigint CHECK (counted_cash >= 0),
  opened_at timestamptz NOT NULL,
  closed_at timestamptz CHECK ((closed_at IS NULL) = (status = 'open')),
  closed_by uuid,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);
CREATE INDEX ON shift (status, bakery_id);
CREATE INDEX ON shift (bakery_id, closed_at, id);
CREATE INDEX ON shift (bakery_id, opened_at, id);

CREATE TABLE staff_account (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  cash bigint NOT NULL,
  shortage bigint NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE staff_entry (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  debt_kind text NOT NULL CHECK (debt_kind IN ('cash', 'shortage')),
  action text NOT NULL CHECK (action IN ('charge', 'unreceived', 'repayment', 'waiver')),
  amount bigint NOT NULL,
  note text,
  ref_id uuid NOT NULL,
  entered_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, user_id) REFERENCES staff_account
);
CREATE INDEX ON staff_entry (bakery_id, created_at, id);
CALL make_append_only('staff_entry');

CREATE TABLE payment_check (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  has_arrived boolean NOT NULL,
  checked_by uuid NOT NULL,
  checked_at timestamptz NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);
CREATE INDEX ON payment_check (bakery_id, checked_at, id);
`;
