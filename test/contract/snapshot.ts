import { randomUUID } from 'node:crypto';

import { addDays, DAY_MS, toInstant } from '@loafbook/core/calendar';
import { getTotalStock } from '@loafbook/core/stock/levels';

import { inviteMember } from '../../dev/api/accounts';
import { createBakeRecords, createStockedBakery } from '../support/stockedBakery';
import { fromUnits } from '../support/testBakery';
import { listIds, type GetServer } from './context';

const MAX_SALES = 250;

export function describeSnapshot(getServer: GetServer) {
  const getTimeDaysAgo = (dayCount: number) =>
    toInstant(getServer().clock.now() - dayCount * DAY_MS);

  it('leaves out old detail but keeps its effect on stock and totals', async () => {
    const { owner, loafId, createSale } = await createStockedBakery(getServer(), 50);
    await owner.saveRecords([createSale(3, { at: getTimeDaysAgo(20) })]);
    const { books } = await owner.pullAll();

    expect([books.listRows('sale'), books.listRows('saleLine')]).toEqual([[], []]);
    expect(books.listRows('dailyTotal')).toMatchObject([{ sales: 300_000 }]);
    expect(getTotalStock(books, loafId)).toBe(fromUnits(47));
  });

  it("counts retention in whole days of the bakery's time zone", async () => {
    const { owner, createExpense, getToday } = await createStockedBakery(getServer());
    const firstKeptExpense = createExpense(addDays(getToday(), -62));
    await owner.saveRecords([firstKeptExpense, createExpense(addDays(getToday(), -63))]);
    expect(listIds((await owner.pullAll()).changes, 'expense')).toEqual([firstKeptExpense.id]);
  });

  it('includes an open run of any age, with its outputs', async () => {
    const bakery = await createStockedBakery(getServer());
    const at = getTimeDaysAgo(100);
    await bakery.owner.saveRecords(createBakeRecords(bakery).map((record) => ({ ...record, at })));
    const { books } = await bakery.owner.pullAll();

    expect(books.listRows('productionRun')).toMatchObject([{ startedAt: at }]);
    expect(books.listRows('runOutput')).toMatchObject([{ expected: 50, actual: 45 }]);
  });

  it('caps sales that share one timestamp, and sends each with its lines', async () => {
    const { owner, createSales } = await createStockedBakery(getServer(), 500);
    await owner.saveRecords(createSales(MAX_SALES + 50, { at: getTimeDaysAgo(0) }));
    const { pages, changes, books } = await owner.pullAll();

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.filter((page) => page.reset)).toEqual([pages[0]]);
    expect(books.listRows('sale')).toHaveLength(MAX_SALES);
    const lineSaleIds = books.listRows('saleLine').map((line) => line.saleId);
    expect(lineSaleIds.sort()).toEqual(listIds(changes, 'sale').sort());
  });

  it('counts only the rows that the member may see towards the cap', async () => {
    const { owner, createSale, createSales } = await createStockedBakery(getServer(), 500);
    const outletId = randomUUID();
    await owner.saveRecord('outlet.save', { outletId, name: 'Kiosk', kind: 'shop' });
    const kioskSale = createSale(1, { outletId, offline: true, at: getTimeDaysAgo(1) });
    await owner.saveRecords([kioskSale, ...createSales(MAX_SALES + 1)]);

    const cashier = await inviteMember(getServer(), owner, 'cashier', { outletId });
    expect(listIds((await cashier.pullAll()).changes, 'sale')).toEqual([kioskSale.id]);
  });

  it('replays changes that are committed between its pages', async () => {
    const { owner, loafId, createSale, createSales } = await createStockedBakery(getServer(), 500);
    await owner.saveRecords(createSales(300));
    const firstPage = await owner.pullPage();
    const sale = createSale(7);
    await owner.saveRecords([sale]);
    const { books, changes } = await owner.pullAll({ since: firstPage.cursor });

    expect(firstPage.more).toBe(true);
    expect(getTotalStock(books, loafId)).toBe(fromUnits(193));
    expect(listIds(changes, 'acknowledgement')).toEqual([sale.id]);
  });

  it("ends with acknowledgements of the member's own records from oldestQueuedId on", async () => {
    const { owner, createSale, createExpense } = await createStockedBakery(getServer());
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    const queue = Array.from({ length: 1100 }, () => createExpense());
    await owner.saveRecords(queue);
    await cashier.saveRecords([createSale(1)]);

    const { changes } = await owner.pullAll({ oldestQueuedId: queue[0]!.id });
    const firstIndex = changes.findIndex(({ kind }) => kind === 'acknowledgement');
    expect(changes.slice(firstIndex).map(({ id }) => id)).toEqual(queue.map(({ id }) => id));
  });

  it('acknowledges nothing when oldestQueuedId has not been pushed', async () => {
    const { owner } = await createStockedBakery(getServer());
    const { changes } = await owner.pullAll({ oldestQueuedId: randomUUID() });
    expect(listIds(changes, 'acknowledgement')).toEqual([]);
  });
}
