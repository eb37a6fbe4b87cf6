import { applyChanges, MemoryBooks } from '@loafbook/core/books/memoryBooks';
import { ROW_KINDS, TABLES, type Row, type RowKind } from '@loafbook/core/books/tables';
import { sortBy } from '@loafbook/core/collections';
import { ROLES } from '@loafbook/core/permissions';

import type { PullResult } from '../../dev/api/memberClient';
import { startTestServer, type TestServer } from '../support/testServer';
import type { Actor } from './baseBakery';
import { createFullBakery, type FullBakery } from './fullBakery';
import { findLeakedMarkers, findMarkers } from './markers';
import { MARKERS, ROW_POLICIES } from './modules';
import { ALL_ROLES, type Audience } from './policy';

/** The setup saves every example once for each role. */
const SETUP_TIMEOUT_MS = 180_000;

const storedBooks = new MemoryBooks();
let server: TestServer;
let bakery: FullBakery;

function splitNames(nameLists: string[]) {
  return nameLists.flatMap((names) => names.split(/\s+/));
}

function isInAudience(viewer: Actor, audience: Audience<Row<RowKind>>, row: Row<RowKind>) {
  return (Array.isArray(audience) ? audience : audience(row, viewer)).includes(viewer.role);
}

/** Filters the stored rows of `kind` by row and by field, as the policy states. */
function listExpectedRows(viewer: Actor, kind: RowKind) {
  const { roles, fields, restrictedFields = {}, getViewerFields } = ROW_POLICIES[kind];
  const rows = storedBooks.listRows(kind).filter((row) => isInAudience(viewer, roles, row));
  return rows.map((row) => {
    const grantedFields = Object.entries(restrictedFields)
      .filter(([, audience]) => isInAudience(viewer, audience, row))
      .map(([names]) => names);
    const visibleFields = splitNames([fields, ...grantedFields]);
    const entries = Object.entries(row).filter(([field]) => visibleFields.includes(field));
    return { ...Object.fromEntries(entries), ...getViewerFields?.(row, viewer) } as { id: string };
  });
}

/** A snapshot holds only the newest `maxRows` of a ledger. */
function applyRowLimit(kind: RowKind, rows: { id: string }[]) {
  const { isAppendOnly, retention } = TABLES[kind];
  if (!isAppendOnly || retention.type !== 'recent' || !retention.maxRows) return rows;
  return sortBy(
    rows,
    (row) => String(Reflect.get(row, retention.field)),
    ({ id }) => id
  ).slice(-retention.maxRows);
}

/** Keys rows by kind and id, so that a failure names the row. `bakeryId` exists only in a pull. */
function indexRows(listRows: (kind: RowKind) => { id: string }[]) {
  return Object.fromEntries(
    ROW_KINDS.flatMap((kind) =>
      listRows(kind).map((row) => [`${kind} ${row.id}`, { ...row, bakeryId: undefined }])
    )
  );
}

beforeAll(async () => {
  server = await startTestServer();
  bakery = await createFullBakery(server);
  const reader = server.store.bakeries.getReader(bakery.bakeryId);
  for (const kind of ROW_KINDS) {
    const rows = await reader.scanRows({ kind, range: { type: 'all' }, limit: 10_000 });
    for (const row of rows) storedBooks.putRow(kind, row);
  }
}, SETUP_TIMEOUT_MS);
afterAll(() => server.close());

describe('the policies in test/permissions/modules', () => {
  it('cover every role', () => {
    expect([...ALL_ROLES].sort()).toEqual([...ROLES].sort());
  });

  it('cover every row kind', () => {
    expect(Object.keys(ROW_POLICIES).sort()).toEqual([...ROW_KINDS].sort());
  });

  it.each(ROW_KINDS)('cover every field of %s', (kind) => {
    const { fields, restrictedFields = {} } = ROW_POLICIES[kind];
    const policyFields = splitNames([fields, ...Object.keys(restrictedFields)]);
    const storedFields = new Set(storedBooks.listRows(kind).flatMap(Object.keys));
    expect(policyFields.sort()).toEqual([...storedFields].sort());
  });

  it('name only markers that the bakery holds', () => {
    const storedRows = ROW_KINDS.map((kind) => storedBooks.listRows(kind));
    expect(findMarkers(storedRows)).toEqual(Object.keys(MARKERS));
  });
});

describe.each(ALL_ROLES)('a member with role %s', (role) => {
  let viewer: Actor;
  let snapshot: PullResult;
  let delta: PullResult;

  const indexExpectedRows = () => indexRows((kind) => listExpectedRows(viewer, kind));

  beforeAll(async () => {
    viewer = bakery.actors[role];
    snapshot = await viewer.client.pullAll();
    delta = await viewer.client.pullAll({ since: bakery.initialSnapshots[role].cursor });
  });

  it('receives exactly their rows and fields in a snapshot', () => {
    const expectedRows = indexRows((kind) => applyRowLimit(kind, listExpectedRows(viewer, kind)));
    expect(indexRows((kind) => snapshot.books.listRows(kind))).toEqual(expectedRows);
  });

  it('receives exactly their rows and fields in a delta', () => {
    const { books } = bakery.initialSnapshots[role];
    const rowChanges = delta.changes.filter((change) => change.kind !== 'acknowledgement');
    applyChanges(books, rowChanges);

    expect(delta.pages[0]).not.toHaveProperty('reset');
    expect(indexRows((kind) => books.listRows(kind))).toEqual(indexExpectedRows());
  });

  it('receives no removal of a row kind that is hidden from them', () => {
    const hiddenRemovals = delta.changes.filter(
      ({ kind, row }) => row === null && listExpectedRows(viewer, kind as RowKind).length === 0
    );
    expect(hiddenRemovals).toEqual([]);
  });

  it("finds no other role's marker in any page", () => {
    expect(findLeakedMarkers(role, [snapshot.pages, delta.pages])).toEqual([]);
  });
});
