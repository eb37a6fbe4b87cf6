import { randomUUID } from 'node:crypto';

import { RECORDS_PER_SLICE } from '@loafbook/server/sync/writePushes';

import { inviteMember } from '../../dev/api/accounts';
import { createBakeRecords, createStockedBakery, updateMember } from '../support/stockedBakery';
import { summarizeResults, type GetServer } from './context';

export function describePush(getServer: GetServer) {
  it('applies dependent records in order', async () => {
    const bakery = await createStockedBakery(getServer(), 5);
    await bakery.owner.saveRecords([...createBakeRecords(bakery), bakery.createSale(48)]);
    expect(await bakery.getLoafCount()).toBe(2);
  });

  it('counts a sale once when two pushes of it overlap', async () => {
    const { owner, createSale, getLoafCount } = await createStockedBakery(getServer(), 50);
    const sale = createSale(3, { offline: true });
    const results = await Promise.all([owner.pushRecords([sale]), owner.pushRecords([sale])]);

    expect(summarizeResults(results.flat()).sort()).toEqual(['accepted', 'duplicate']);
    expect(await getLoafCount()).toBe(47);
  });

  it('tells a double tap from the next buyer of the same goods', async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const sale = createSale(2);
    const results = await owner.pushRecords([sale, sale, { ...sale, id: randomUUID() }]);
    expect(summarizeResults(results)).toEqual(['accepted', 'duplicate', 'accepted']);
  });

  it('writes stock levels when the last slice of a push holds only repeats', async () => {
    const { owner, createSales, getLoafCount } = await createStockedBakery(getServer(), 100);
    const sales = createSales(RECORDS_PER_SLICE);
    await owner.saveRecords([...sales, ...sales]);
    expect(await getLoafCount()).toBe(100 - RECORDS_PER_SLICE);
  });

  it('refuses a sale of stock that an earlier slice of its push has sold', async () => {
    const { owner, createSales } = await createStockedBakery(getServer(), RECORDS_PER_SLICE);
    const results = await owner.pushRecords(createSales(RECORDS_PER_SLICE + 1));
    expect(summarizeResults(results).slice(-2)).toEqual(['accepted', 'insufficient_stock']);
  });

  it('recognises a repeat with other key order, id case, offline and seen', async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const sale = createSale(1);
    await owner.saveRecords([sale]);

    const id = sale.id.toUpperCase();
    const data = Object.fromEntries(Object.entries(sale.data as object).reverse());
    const repeat = { ...sale, id, data, offline: true, seen: 'other', override: null };
    expect(await owner.pushRecords([repeat])).toEqual([{ id, status: 'duplicate' }]);
  });

  it('refuses a known id with other content', async () => {
    const { owner, createSale, getLoafCount } = await createStockedBakery(getServer(), 50);
    const sale = createSale(1);
    await owner.saveRecords([sale]);
    const results = await owner.pushRecords([createSale(2, { id: sale.id, at: sale.at })]);

    expect(summarizeResults(results)).toEqual(['id_conflict']);
    expect(await getLoafCount()).toBe(49);
  });

  it('sells no more than the stock to concurrent up-to-date pushes', async () => {
    const { owner, createSales, getLoafCount } = await createStockedBakery(getServer(), 20);
    const sales = createSales(50);
    const results = (await Promise.all(sales.map((sale) => owner.pushRecords([sale])))).flat();

    expect(results.map(({ id }) => id)).toEqual(sales.map(({ id }) => id));
    expect(results.filter(({ status }) => status === 'accepted')).toHaveLength(20);
    expect(await getLoafCount()).toBe(0);
  });

  it("applies the author's current role", async () => {
    const { owner, createExpense } = await createStockedBakery(getServer());
    const manager = await inviteMember(getServer(), owner, 'manager');
    await manager.saveRecords([createExpense()]);
    await updateMember(getServer(), manager, { role: 'production' });
    expect(summarizeResults(await manager.pushRecords([createExpense()]))).toEqual(['forbidden']);
  });

  it('answers an empty push', async () => {
    const { owner } = await createStockedBakery(getServer());
    expect(await owner.pushRecords([])).toEqual([]);
  });

  it('refuses a push of more than 500 records', async () => {
    const { owner, createSales } = await createStockedBakery(getServer());
    await expect(owner.pushRecords(createSales(501))).rejects.toThrow(
      '400 invalid_request: records'
    );
  });
}
