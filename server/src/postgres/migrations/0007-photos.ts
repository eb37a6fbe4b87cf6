export const photos = `
CREATE TABLE photo (
  bakery_id uuid NOT NULL REFERENCES bakery_head,
  id uuid NOT NULL,
  jpeg_base64 text NOT NULL,
  revision jsonb NOT NULL,
  PRIMARY KEY (bakery_id, id)
);
`;
