export const review = `
CREATE TABLE review_flag (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  record_id uuid NOT NULL,
  record_type text NOT NULL,
  reason jsonb NOT NULL,
  data_json text,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  settled_at timestamptz,
  settled_by uuid,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, record_id) REFERENCES record
);
CREATE INDEX ON review_flag (record_id);
CREATE INDEX ON review_flag (bakery_id, settled_at, id);

CREATE TABLE rejection (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  record_type text NOT NULL,
  data_json text NOT NULL,
  device_id text,
  sequence bigint NOT NULL,
  outcome text CHECK (outcome IN ('accepted', 'dismissed')),
  dismissed_by_author boolean NOT NULL,
  reason jsonb NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  settled_at timestamptz,
  settled_by uuid,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, id) REFERENCES record
);
CREATE INDEX ON rejection (user_id);
CREATE INDEX ON rejection (bakery_id, settled_at, id);

CREATE TABLE field_version (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  subject_id uuid NOT NULL,
  field text NOT NULL,
  value jsonb,
  previous_value jsonb,
  effective_at timestamptz NOT NULL,
  sequence bigint NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (bakery_id, id)
);
CREATE INDEX ON field_version (subject_id);
CREATE INDEX ON field_version (bakery_id, effective_at, id);
CALL make_append_only('field_version');
`;
