export const summaries = `
CREATE TABLE summary_delivery (
  bakery_id uuid NOT NULL,
  day date NOT NULL,
  member_id uuid NOT NULL,
  -- Null once the delivery is complete.
  next_attempt_at timestamptz,
  PRIMARY KEY (bakery_id, day, member_id),
  FOREIGN KEY (bakery_id, member_id) REFERENCES member
);
CREATE INDEX ON summary_delivery (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
`;
