export const salesAndFinance = `
CREATE TABLE sale (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  mode text NOT NULL CHECK (mode IN ('retail', 'wholesale', 'return', 'van', 'keptDeposit')),
  customer_id uuid,
  trip_id uuid,
  original_sale_id uuid,
  order_id uuid,
  deposit_used bigint NOT NULL CHECK (deposit_used >= 0),
  discount jsonb,
  total bigint NOT NULL CHECK (total >= 0 OR mode = 'return'),
  receipt_number text,
  receipt_counter text,
  balance_after bigint,
  cash_tendered bigint CHECK (cash_tendered >= 0),
  user_id uuid NOT NULL,
  device_id text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);
-- The predicate keeps foreign key checks on the primary key. With stale statistics they would
-- otherwise use this index and scan all of a bakery's sales for each new line.
CREATE INDEX ON sale (bakery_id, created_at, id) WHERE created_at IS NOT NULL;
CREATE INDEX ON sale (original_sale_id, created_at, id) WHERE original_sale_id IS NOT NULL;
CREATE INDEX ON sale (bakery_id, customer_id, created_at, id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON sale (bakery_id, receipt_number, created_at, id) WHERE receipt_number IS NOT NULL;
CREATE INDEX ON sale (bakery_id, receipt_counter, created_at, id) WHERE receipt_counter IS NOT NULL;
CALL make_append_only('sale');

CREATE TABLE sale_line (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  sale_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  customer_id uuid,
  user_id uuid NOT NULL,
  item_id uuid NOT NULL,
  qty bigint NOT NULL CHECK (qty <> 0),
  ordered_units bigint NOT NULL,
  unit_price bigint NOT NULL CHECK (unit_price >= 0),
  amount bigint NOT NULL,
  unit_cost unit_cost,
  cost bigint NOT NULL,
  ordinal integer NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, sale_id) REFERENCES sale
);
CREATE INDEX ON sale_line (sale_id);
CALL make_append_only('sale_line');

CREATE TABLE payment (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  sale_id uuid,
  customer_id uuid,
  outlet_id uuid NOT NULL,
  user_id uuid NOT NULL,
  purpose text NOT NULL,
  reference text,
  method text NOT NULL CHECK (method IN ('cash', 'transfer', 'card', 'credit')),
  amount bigint NOT NULL CHECK (amount <> 0),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, sale_id) REFERENCES sale
);
CREATE INDEX ON payment (bakery_id, created_at, id) WHERE sale_id IS NULL;
CREATE INDEX ON payment (sale_id);
CREATE INDEX ON payment (bakery_id, created_at, id);
CALL make_append_only('payment');

CREATE TABLE expense (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  category text NOT NULL,
  amount bigint NOT NULL CHECK (amount <> 0),
  date date NOT NULL,
  note text,
  shift_id uuid,
  reverses_id uuid CHECK ((reverses_id IS NULL) = (amount > 0)),
  outlet_id uuid,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);
CREATE INDEX ON expense (bakery_id, date, id);
CALL make_append_only('expense');

CREATE TABLE loss (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('yield', 'waste', 'issued', 'shortage', 'count', 'cash', 'badDebt')),
  cause text NOT NULL,
  amount bigint NOT NULL CHECK (amount <> 0),
  outlet_id uuid,
  item_id uuid,
  qty bigint,
  ref_id uuid NOT NULL,
  source jsonb NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);
CREATE INDEX ON loss (bakery_id, created_at, id);
CALL make_append_only('loss');

CREATE PROCEDURE create_total_table(table_name text, columns text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('CREATE TABLE %I (
    bakery_id uuid NOT NULL REFERENCES bakery_head,
    id text COLLATE "C" NOT NULL,
    day date NOT NULL,
    outlet_id uuid,
    %s,
    revision jsonb NOT NULL,
    PRIMARY KEY (bakery_id, id))', table_name, columns);
  EXECUTE format('CREATE INDEX ON %I (bakery_id, day, id)', table_name);
END $$;

CALL create_total_table('daily_total', $$
  sales bigint NOT NULL,
  returns bigint NOT NULL,
  cogs bigint NOT NULL,
  cash bigint NOT NULL,
  transfer bigint NOT NULL,
  card bigint NOT NULL,
  credit bigint NOT NULL,
  deposits_used bigint NOT NULL,
  cash_in bigint NOT NULL,
  expenses bigint NOT NULL,
  purchases bigint NOT NULL,
  yield_loss bigint NOT NULL,
  waste_loss bigint NOT NULL,
  issued_loss bigint NOT NULL,
  shortage_loss bigint NOT NULL,
  count_loss bigint NOT NULL,
  cash_loss bigint NOT NULL,
  bad_debt_loss bigint NOT NULL
$$);

CALL create_total_table('hourly_total', $$
  hour smallint NOT NULL CHECK (hour BETWEEN 0 AND 23),
  count bigint NOT NULL,
  revenue bigint NOT NULL
$$);

CALL create_total_table('product_total', $$
  item_id uuid NOT NULL,
  units bigint NOT NULL,
  ordered_units bigint NOT NULL,
  revenue bigint NOT NULL,
  cogs bigint NOT NULL
$$);

CALL create_total_table('seller_total', $$
  user_id uuid NOT NULL,
  mode text NOT NULL,
  count bigint NOT NULL,
  revenue bigint NOT NULL
$$);

CALL create_total_table('loss_total', $$
  user_id uuid NOT NULL,
  cause text NOT NULL,
  amount bigint NOT NULL
$$);

CALL create_total_table('expense_total', 'category text NOT NULL, amount bigint NOT NULL');
CALL create_total_table('debt_total', 'entry_kind text NOT NULL, amount bigint NOT NULL');
CALL create_total_table('supplier_total', 'supplier text, amount bigint NOT NULL');
`;
