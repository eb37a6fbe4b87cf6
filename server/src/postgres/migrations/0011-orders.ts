export const orders = `
CREATE TABLE customer_order (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'collected', 'cancelled')),
  outlet_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  mode text NOT NULL CHECK (mode IN ('retail', 'wholesale')),
  lines jsonb NOT NULL,
  due_day date NOT NULL,
  due_time text,
  note text,
  weekdays jsonb NOT NULL,
  is_paused boolean NOT NULL,
  skipped_days jsonb NOT NULL,
  collected_days jsonb NOT NULL,
  deposit_held bigint NOT NULL CHECK (deposit_held >= 0),
  sale_id uuid,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  settled_at timestamptz CHECK ((settled_at IS NULL) = (status = 'open' OR deposit_held > 0)),
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet,
  FOREIGN KEY (bakery_id, customer_id) REFERENCES customer
);
CREATE INDEX ON customer_order (status, bakery_id);
CREATE INDEX ON customer_order (bakery_id, settled_at, id);
`;
