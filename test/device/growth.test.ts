// The work and the storage of a device stay bounded as records accumulate.
import { LocalBooks } from '@/sync/localBooks';
import { pruneRows } from '@/sync/pruneRows';
import { MAX_JOURNAL_PAGES } from '@/sync/rowCache';

import { DoughBakery } from '../support/doughBakery';
import { ShopBakery } from '../support/shopBakery';
import { ReplicaFixture } from './replicaFixture';

afterEach(() => jest.restoreAllMocks());

test('draining 2,000 records in 100 pages replays fewer than 4,000', async () => {
  const fixture = await ReplicaFixture.create();
  for (let index = 0; index < 2000; index += 1) await fixture.submitSale(1);
  const checkRecord = jest.spyOn(LocalBooks.prototype, 'checkRecord');

  while (fixture.state.pendingRecords.length > 0) {
    await fixture.replica.savePage(fixture.acceptRecords(20));
    expect(fixture.getLoafCount()).toBe(-1950);
  }

  expect(checkRecord.mock.calls.length).toBeLessThan(4000);
});

test('compaction bounds the stored values and rows', async () => {
  const fixture = await ReplicaFixture.create();
  for (let index = 0; index < 6 * MAX_JOURNAL_PAGES; index += 1) {
    await fixture.submitSale(1);
    await fixture.replica.savePage(fixture.acceptRecords());
  }
  await fixture.restartReplica();

  expect(fixture.listStoredKeys('cache', /journal/)).toEqual([]);
  expect(fixture.listStoredKeys('queue', /^record/)).toEqual([]);
  expect(fixture.getBooks().listRows('saleLine')).toHaveLength(250);
  expect(fixture.getLoafCount()).toBe(-550);
});

describe('pruneRows', () => {
  let bakery: DoughBakery;
  beforeEach(() => {
    bakery = new DoughBakery();
  });

  const makeSaleAt = (at: string) =>
    bakery.submitRecord('sale.make', bakery.buildSale(bakery.loafId, 1), { at, isLate: true });

  test('removes an expired sale with its payments', () => {
    makeSaleAt('2026-03-03T08:00:00.000Z');
    const saleId = makeSaleAt('2026-04-01T08:00:00.000Z');

    pruneRows(bakery.books, '2026-04-01T09:00:00.000Z');

    expect(bakery.listRows('sale')).toMatchObject([{ id: saleId }]);
    expect(bakery.listRows('payment')).toMatchObject([{ saleId }]);
  });

  test('removes an expired repayment', () => {
    const shop = new ShopBakery();
    const createdAt = '2026-04-01T08:00:00.000Z';
    for (const at of ['2026-03-03T08:00:00.000Z', createdAt]) {
      shop.submitRecord('customer.pay', shop.buildRepayment(100), { at, isLate: true });
    }

    pruneRows(shop.books, createdAt);

    expect(shop.listRows('payment')).toMatchObject([{ createdAt }]);
  });

  test('keeps an unfinished run of any age', () => {
    const id = bakery.startRun();

    pruneRows(bakery.books, '2027-04-01T09:00:00.000Z');

    expect(bakery.listRows('productionRun')).toMatchObject([{ id }]);
  });

  test('keeps recent rows when the clock is years ahead', () => {
    makeSaleAt('2026-03-03T08:00:00.000Z');

    expect(pruneRows(bakery.books, '2036-03-03T09:00:00.000Z')).toEqual(new Set());
  });
});
