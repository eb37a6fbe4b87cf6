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
  effective_at timestamptz NOT NULL,
  sequence bigint NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id) REFERENCES bakery_head
);
CREATE INDEX ON cost_version (item_id);
CREATE INDEX ON cost_version (bakery_id, effective_at, id);
CALL make_append_only('cost_version');

CREATE TABLE stock_level (
  bakery_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  item_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  is_product boolean NOT NULL,
  qty bigint NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, item_id) REFERENCES item,
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);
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
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  sequence bigint NOT NULL,
  ordinal integer NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, item_id) REFERENCES item
);
CREATE INDEX ON movement (bakery_id, created_at, id);
CREATE INDEX ON movement (item_id, created_at);
CALL make_append_only('movement');

CREATE TABLE adjustment_request (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  item_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  qty bigint NOT NULL,
  reason text NOT NULL,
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
`;
