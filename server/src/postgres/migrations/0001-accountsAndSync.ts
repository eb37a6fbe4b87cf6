export const accountsAndSync = `
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation
    USING MESSAGE = format('%s is not allowed on append-only table %s', TG_OP, TG_TABLE_NAME);
END $$;

CREATE PROCEDURE make_append_only(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON %s
     FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()', target);
END $$;

CREATE DOMAIN member_role AS text
  CHECK (VALUE IN ('owner', 'manager', 'storekeeper', 'production', 'cashier', 'driver'));

CREATE TABLE account (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_code (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE session (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES account,
  is_push_only boolean NOT NULL DEFAULT false,
  has_pin boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);

CREATE TABLE export_ticket (
  bakery_id uuid PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  member_id uuid NOT NULL,
  file_name text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_counter (
  key text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Every writer of a bakery locks its row here first.
CREATE TABLE bakery_head (
  bakery_id uuid PRIMARY KEY,
  epoch uuid NOT NULL,
  sequence bigint NOT NULL,
  committed_at timestamptz NOT NULL
);

CREATE TABLE bakery (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL CHECK (id = bakery_id),
  name text NOT NULL,
  address text,
  phone text,
  currency text NOT NULL,
  time_zone text NOT NULL,
  min_margin_percent smallint NOT NULL CHECK (min_margin_percent BETWEEN 0 AND 99),
  max_discount_percent smallint NOT NULL CHECK (max_discount_percent BETWEEN 0 AND 100),
  default_credit_limit bigint NOT NULL CHECK (default_credit_limit >= 0),
  summary_hour smallint CHECK (summary_hour BETWEEN 0 AND 23),
  summary_start_day date,
  created_at timestamptz NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE outlet (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('store', 'shop', 'van')),
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);

CREATE TABLE member (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES account,
  name text NOT NULL,
  email text NOT NULL,
  role member_role NOT NULL,
  outlet_id uuid,
  active boolean NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  UNIQUE (user_id, bakery_id),
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);

CREATE TABLE invite (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  code_hash text NOT NULL UNIQUE,
  role member_role NOT NULL,
  outlet_id uuid,
  created_by uuid NOT NULL REFERENCES account,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet
);

CREATE TABLE sync_time (
  bakery_id uuid NOT NULL,
  member_id uuid NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, member_id),
  FOREIGN KEY (bakery_id, member_id) REFERENCES member
);

CREATE TABLE record (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  member_id uuid NOT NULL,
  device_id text,
  type text NOT NULL,
  -- Not jsonb, which refuses an escaped NUL.
  data_json text NOT NULL,
  content_hash text NOT NULL,
  offline boolean NOT NULL,
  override text,
  status text NOT NULL CHECK (status IN ('accepted', 'rejected')),
  -- Not jsonb, which reorders keys and so would change a repeated rejection's message.
  refusal json CHECK ((refusal IS NULL) = (status = 'accepted')),
  made_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (bakery_id, id),
  UNIQUE (member_id, sequence),
  FOREIGN KEY (bakery_id, member_id) REFERENCES member
);
CALL make_append_only('record');

CREATE TABLE change_log (
  bakery_id uuid NOT NULL,
  from_sequence bigint NOT NULL,
  committed_at timestamptz NOT NULL,
  entry_json text NOT NULL,
  PRIMARY KEY (bakery_id, from_sequence)
);
CREATE INDEX ON change_log (committed_at);

-- The default method, pglz, is several times slower. LZ4 is an option of PostgreSQL's build.
DO $$
BEGIN
  ALTER TABLE change_log ALTER entry_json SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;
`;
