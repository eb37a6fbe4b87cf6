export const distribution = `
CREATE TABLE trip (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  outlet_id uuid NOT NULL,
  from_outlet_id uuid NOT NULL,
  driver_member_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('dispatched', 'accepted', 'closed', 'cancelled')),
  opened_at timestamptz NOT NULL,
  closed_at timestamptz CHECK ((closed_at IS NULL) = (status IN ('dispatched', 'accepted'))),
  confirmed_at timestamptz,
  confirmed_by uuid,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, id) REFERENCES shift,
  FOREIGN KEY (bakery_id, outlet_id) REFERENCES outlet,
  FOREIGN KEY (bakery_id, driver_member_id) REFERENCES member
);
CREATE INDEX ON trip (status, bakery_id);
CREATE INDEX ON trip (outlet_id);
CREATE INDEX ON trip (bakery_id, closed_at, id);
CREATE INDEX ON trip (bakery_id, opened_at, id);

CREATE TABLE trip_line (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  trip_id uuid NOT NULL,
  driver_member_id uuid NOT NULL,
  item_id uuid NOT NULL,
  accepted bigint NOT NULL CHECK (accepted >= 0),
  sold bigint NOT NULL CHECK (sold >= 0),
  customer_returns bigint NOT NULL CHECK (customer_returns >= 0),
  wasted bigint NOT NULL CHECK (wasted >= 0),
  damaged bigint NOT NULL CHECK (damaged >= 0),
  brought_back bigint NOT NULL CHECK (brought_back >= 0),
  shortage bigint NOT NULL,
  retail_price bigint,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, trip_id) REFERENCES trip
);
CREATE INDEX ON trip_line (trip_id);

CREATE TABLE dispatch (
  bakery_id uuid NOT NULL,
  id uuid NOT NULL,
  from_outlet_id uuid NOT NULL,
  to_outlet_id uuid NOT NULL CHECK (to_outlet_id <> from_outlet_id),
  trip_id uuid,
  driver_member_id uuid,
  lines jsonb NOT NULL,
  float bigint NOT NULL CHECK (float >= 0),
  status text NOT NULL CHECK (status IN ('sent', 'accepted', 'cancelled')),
  sent_by uuid NOT NULL,
  sent_at timestamptz NOT NULL,
  decided_by uuid,
  decided_at timestamptz,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id),
  FOREIGN KEY (bakery_id, from_outlet_id) REFERENCES outlet,
  FOREIGN KEY (bakery_id, to_outlet_id) REFERENCES outlet,
  FOREIGN KEY (bakery_id, trip_id) REFERENCES trip
);
CREATE INDEX ON dispatch (status, bakery_id);
CREATE INDEX ON dispatch (to_outlet_id);
CREATE INDEX ON dispatch (bakery_id, decided_at, id);
`;
