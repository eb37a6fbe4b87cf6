import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { applyChanges, MemoryBooks } from '@loafbook/core/books/memoryBooks';
import { ROW_KINDS, TABLES, type RowKind } from '@loafbook/core/books/tables';
import { sortBy } from '@loafbook/core/collections';
import { toSnakeCase } from '@loafbook/server/postgres/rowTables';

import { createFullBakery, type FullBakery } from '../permissions/fullBakery';
import { writeRows } from '../support/stockedBakery';
import { startTestServer, type PostgresTestServer } from '../support/testServer';

const CORE_DIRECTORY = path.resolve(__dirname, '../../core/src');
/** Their searches never reach PostgreSQL, and indexes for them would slow every sale. */
const DEVICE_ONLY_FILES = [path.join('stock', 'daysLeft.ts'), path.join('sales', 'products.ts')];

let server: PostgresTestServer;
let bakery: FullBakery;

/** Master data is loaded whole, so only searches of the other kinds reach PostgreSQL. */
function listSearchedFields() {
  const source = readdirSync(CORE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.ts$/.test(file) && !DEVICE_ONLY_FILES.includes(file))
    .map((file) => readFileSync(path.join(CORE_DIRECTORY, file), 'utf8'))
    .join('');
  return [...source.matchAll(/findRows\(\s*'(\w+)',\s*'(\w+)'/g)]
    .map(([, kind, field]) => ({ kind: kind as RowKind, field: field! }))
    .filter(({ kind }) => TABLES[kind].retention.type !== 'all');
}

function listRetentionFields() {
  return ROW_KINDS.flatMap((kind) => {
    const { retention } = TABLES[kind];
    if (retention.type === 'all' || retention.type === 'none') return [];
    return { kind, field: retention.type === 'recent' ? retention.field : retention.parentIdField };
  });
}

beforeAll(async () => {
  server = await startTestServer();
  bakery = await createFullBakery(server);
});
afterAll(() => server.close());

it.each(ROW_KINDS)('reads %s rows back exactly as the rules wrote them', async (kind) => {
  const reader = server.store.bakeries.getReader(bakery.bakeryId);
  const logEntries = await reader.readLog(0, Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);
  const writtenBooks = new MemoryBooks();
  for (const entry of logEntries) applyChanges(writtenBooks, entry.changes);
  const storedRows = await reader.scanRows({ kind, range: { type: 'all' }, limit: 10_000 });

  expect(storedRows).not.toEqual([]);
  expect(storedRows.reverse()).toStrictEqual(sortBy(writtenBooks.listRows(kind), (row) => row.id));
});

it('fails a write that has a field without a column', async () => {
  const row = { id: bakery.outletId, name: 'Store', kind: 'store' as const, floorArea: 40 };
  const write = writeRows(server, bakery.bakeryId, [{ kind: 'outlet', id: row.id, row }]);
  await expect(write).rejects.toThrow('Table "outlet" has no column for field "floorArea"');
});

it.each([...ROW_KINDS.filter((kind) => TABLES[kind].isAppendOnly), 'record'].map(toSnakeCase))(
  'refuses UPDATE, DELETE and TRUNCATE on %s',
  async (table) => {
    const statements = [
      `UPDATE ${table} SET id = id`,
      `DELETE FROM ${table}`,
      `TRUNCATE ${table} CASCADE`,
    ];
    for (const statement of statements) {
      await expect(server.database.query(statement)).rejects.toThrow(`append-only table ${table}`);
    }
  }
);

it('indexes every field that rules search by and every retention field', async () => {
  const indexes = await server.database.query('SELECT tablename, indexdef FROM pg_indexes');
  const hasIndex = ({ kind, field }: { kind: string; field: string }) => {
    const leadingColumns = new RegExp(`\\((bakery_id, )?${toSnakeCase(field)}\\b`);
    return indexes.some(
      ({ tablename, indexdef }) => tablename === toSnakeCase(kind) && leadingColumns.test(indexdef)
    );
  };
  const fields = [...listSearchedFields(), ...listRetentionFields()];

  expect(fields).toContainEqual({ kind: 'costVersion', field: 'itemId' });
  expect(fields.filter((field) => !hasIndex(field))).toEqual([]);
});
