import { randomUUID } from 'node:crypto';

import { sumBy } from '@loafbook/core/arithmetic';

import { createBakery } from '../../dev/api/accounts';
import { writeRows } from '../support/stockedBakery';
import { startTestServer, type TestServer } from '../support/testServer';

const kind = 'productTotal' as const;
const ITEM_ID = randomUUID();
const OUTLET_IDS = [randomUUID(), randomUUID()];
const DAYS = [
  '2025-12-31',
  '2026-01-01',
  '2026-01-30',
  '2026-01-31',
  '2026-02-01',
  '2026-02-28',
  '2026-03-01',
];
/** Units are powers of two, so every subset of the totals has its own sum. */
const TOTALS = DAYS.flatMap((day) => OUTLET_IDS.map((outletId) => ({ day, outletId }))).map(
  (dimensions, index) => ({
    ...dimensions,
    id: String(index),
    itemId: ITEM_ID,
    units: 2 ** index,
    orderedUnits: 0,
    revenue: 0,
    cogs: 0,
  })
);

let server: TestServer;

async function createBakeryWithTotals() {
  const { bakeryId } = await createBakery(server);
  const changes = TOTALS.map((row) => ({ kind, id: row.id, row }));
  await writeRows(server, bakeryId, changes);
  return bakeryId;
}

async function sumUnits(bakeryId: string, from: string, to: string, outletId?: string) {
  const reader = server.store.bakeries.getReader(bakeryId);
  const sums = await reader.sumTotals({ kind, from, to, outletId, groupFields: ['itemId'] });
  return sumBy(sums, (sum) => sum.units);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe.each([
  ['2026-01-01', '2026-02-28'],
  ['2025-12-31', '2026-03-01'],
  ['2026-01-02', '2026-02-27'],
  ['2026-01-31', '2026-02-01'],
  ['2026-01-30', '2026-01-30'],
  ['2026-01-01', '2026-01-30'],
  ['2026-01-31', '9999-12-31'],
])('from %s to %s', (from, to) => {
  const totals = TOTALS.filter(({ day }) => from <= day && day <= to);

  it('counts each day once', async () => {
    const bakeryId = await createBakeryWithTotals();
    expect(await sumUnits(bakeryId, from, to)).toBe(sumBy(totals, (total) => total.units));
  });

  it('counts only the given outlet', async () => {
    const bakeryId = await createBakeryWithTotals();
    const outletTotals = totals.filter(({ outletId }) => outletId === OUTLET_IDS[0]);
    const expected = sumBy(outletTotals, (total) => total.units);
    expect(await sumUnits(bakeryId, from, to, OUTLET_IDS[0])).toBe(expected);
  });
});

it('follows a commit that updates one total and removes the others', async () => {
  const bakeryId = await createBakeryWithTotals();
  const changes = TOTALS.map((row, index) => ({
    kind,
    id: row.id,
    row: index === 0 ? { ...row, units: 7 } : null,
  }));
  await writeRows(server, bakeryId, changes);
  expect(await sumUnits(bakeryId, '2025-01-01', '2026-12-31')).toBe(7);
});

it('returns no sum for a group whose totals were all removed', async () => {
  const bakeryId = await createBakeryWithTotals();
  const changes = TOTALS.map(({ id }) => ({ kind, id, row: null }));
  await writeRows(server, bakeryId, changes);
  const reader = server.store.bakeries.getReader(bakeryId);
  const range = { from: '2025-12-31', to: '2026-12-31' };
  expect(await reader.sumTotals({ kind, ...range, groupFields: ['itemId'] })).toEqual([]);
});
