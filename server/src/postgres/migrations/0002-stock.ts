export const stock = `
CREATE TYPE cost_ratio AS (amount bigint, qty bigint);
CREATE DOMAIN unit_cost AS cost_ratio CHECK ((VALUE).amount >= 0 AND (VALUE).qty > 0);
CREATE DOMAIN cost_source AS text CHECK (VALUE IN ('edit', 'receipt', 'recipe', 'run'));

CREATE TABLE item (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('raw', 'packaging', 'finished')),
  recipe_unit text NOT NULL CHECK (recipe_unit IN ('g', 'ml', 'piece')),
  purchase_unit text NOT NULL,
  factor bigint NOT NULL CHECK (factor > 0),
  reorder_level bigint NOT NULL CHECK (reorder_level >= 0),
  photo_url text,
  archived boolean NOT NULL,
  retail_price bigint CHECK (retail_price >= 0),
  wholesale_price bigint CHECK (wholesale_price >= 0),
  unit_cost unit_cost,
  cost_per_purchase_unit bigint CHECK (cost_per_purchase_unit >= 0),
  cost_source cost_source,
  cost_effective_at timestamptz,
  last_supplier text,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE cost_version (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  is_product boolean NOT NULL,
  unit_cost unit_cost,
  source cost_source NOT NULL,
  voids_id uuid,
  effective_at timestamptz NOT NULL,
  sequence bigint NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id) REFERENCES bakery_head
);
CREATE INDEX ON cost_version (item_id, source, effective_at, sequence);
CREATE INDEX ON cost_version (item_id, effective_at);
CREATE INDEX ON cost_version (bakery_id, effective_at, id);
CALL make_append_only('cost_version');

CREATE TABLE stock_level (
  bakery_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  item_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  is_product boolean NOT NULL,
  qty bigint NOT NULL,
  shortfall_qty bigint NOT NULL CHECK (shortfall_qty >= 0),
  net_dispatched_qty bigint NOT NULL,
  last_moved_at timestamptz NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, item_id) REFERENCES item,
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
) WITH (fillfactor = 80); -- Free space in a page lets an update skip the indexes.
CREATE INDEX ON stock_level (item_id);

CREATE TABLE movement (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  is_product boolean NOT NULL,
  type text NOT NULL CHECK (type IN (
    'receive', 'issue', 'adjust', 'waste', 'production_use', 'production_output',
    'sale', 'return', 'dispatch_out', 'dispatch_in')),
  cause text,
  qty bigint NOT NULL CHECK (qty <> 0),
  balance_after bigint NOT NULL,
  unit_cost unit_cost,
  value bigint NOT NULL,
  ref_id uuid NOT NULL,
  reason text,
  supplier text,
  taken_by text,
  reverses_id uuid,
  utc_date date NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  sequence bigint NOT NULL,
  ordinal integer NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, item_id) REFERENCES item
);
CREATE INDEX ON movement (bakery_id, created_at, id);
CREATE INDEX ON movement (item_id, created_at);
CREATE INDEX ON movement (bakery_id, utc_date);
CREATE INDEX ON movement (bakery_id, type, created_at);
CALL make_append_only('movement');

CREATE TABLE adjustment_request (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  qty bigint NOT NULL,
  record_id uuid NOT NULL,
  counted_qty bigint CHECK (counted_qty >= 0),
  reason text CHECK (reason IS NOT NULL OR counted_qty IS NOT NULL),
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'declined')),
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  decided_by uuid,
  decided_at timestamptz,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, item_id) REFERENCES item,
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);
CREATE INDEX ON adjustment_request (bakery_id, decided_at, id);
CREATE INDEX ON adjustment_request (item_id);
CREATE INDEX ON adjustment_request (record_id);
CREATE INDEX ON adjustment_request (status, bakery_id);

CREATE TABLE last_count (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id text COLLATE "C" NOT NULL,
  counted_at timestamptz NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE supplier (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  name text NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE stock_total (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id text COLLATE "C" NOT NULL,
  day date NOT NULL,
  outlet_id uuid,
  item_id uuid NOT NULL,
  is_product boolean NOT NULL,
  net_qty bigint NOT NULL,
  used_qty bigint NOT NULL,
  net_dispatched_qty bigint NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);
CREATE INDEX ON stock_total (bakery_id, day, id);

CREATE TABLE alert (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('low_stock', 'margin_drop')),
  item_id uuid NOT NULL,
  message text NOT NULL,
  details jsonb NOT NULL,
  read_by jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);
CREATE INDEX ON alert (bakery_id, created_at, id);
`;
