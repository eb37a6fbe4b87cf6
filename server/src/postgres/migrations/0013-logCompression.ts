export const logCompression = `
-- The default method, pglz, is several times slower. LZ4 is an option of PostgreSQL's build.
DO $$
BEGIN
  ALTER TABLE change_log ALTER entry_json SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;
`;
