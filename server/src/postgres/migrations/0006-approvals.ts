export const approvals = `
CREATE TABLE member_pin (
  member_id uuid PRIMARY KEY,
  pin_hash text NOT NULL
);

CREATE TABLE approval_key (
  id text PRIMARY KEY,
  secret text NOT NULL,
  user_id uuid NOT NULL REFERENCES account,
  expires_at timestamptz NOT NULL
);
`;
