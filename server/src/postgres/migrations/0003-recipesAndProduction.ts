export const recipesAndProduction = `
CREATE TABLE recipe (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  name text NOT NULL,
  batch_label text NOT NULL,
  active boolean NOT NULL,
  version_id uuid NOT NULL,
  effective_at timestamptz NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE recipe_line (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  item_id uuid NOT NULL,
  qty bigint NOT NULL CHECK (qty > 0),
  ordinal integer NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, recipe_id) REFERENCES recipe,
  FOREIGN KEY (bakery_id, item_id) REFERENCES item
);

CREATE TABLE recipe_output (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  product_item_id uuid NOT NULL,
  expected_units integer NOT NULL CHECK (expected_units > 0),
  ordinal integer NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, recipe_id) REFERENCES recipe,
  FOREIGN KEY (bakery_id, product_item_id) REFERENCES item
);

CREATE TABLE recipe_version (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  lines jsonb NOT NULL,
  outputs jsonb NOT NULL,
  effective_at timestamptz NOT NULL,
  sequence bigint NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, recipe_id) REFERENCES recipe
);
CREATE INDEX ON recipe_version (recipe_id);
CREATE INDEX ON recipe_version (bakery_id, effective_at, id);
CALL make_append_only('recipe_version');

CREATE TABLE production_run (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  recipe_id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  batches numeric NOT NULL CHECK (batches > 0),
  planned_day date,
  inputs jsonb NOT NULL,
  stage text NOT NULL CHECK (stage IN ('mixing', 'baking', 'packaging', 'ready', 'cancelled')),
  stage_changed_at timestamptz NOT NULL,
  started_by uuid NOT NULL,
  started_at timestamptz NOT NULL,
  packed_by uuid,
  packed_at timestamptz,
  finished_at timestamptz,
  cost_total bigint NOT NULL CHECK (cost_total >= 0),
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, recipe_id) REFERENCES recipe,
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);
CREATE INDEX ON production_run (recipe_id);
CREATE INDEX ON production_run (bakery_id, started_at, id);
CREATE INDEX ON production_run (stage, bakery_id);
CREATE INDEX ON production_run (bakery_id, finished_at, id);

CREATE TABLE run_output (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  run_id uuid NOT NULL,
  product_item_id uuid NOT NULL,
  expected bigint NOT NULL CHECK (expected > 0),
  actual bigint CHECK (actual >= 0),
  cost_share bigint NOT NULL CHECK (cost_share >= 0),
  ordinal integer NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, run_id) REFERENCES production_run,
  FOREIGN KEY (bakery_id, product_item_id) REFERENCES item
);
CREATE INDEX ON run_output (run_id);

CREATE TABLE margin_alert_state (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('healthy', 'low', 'negative')),
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);
`;
