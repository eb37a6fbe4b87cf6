import { randomUUID } from 'node:crypto';

import { RECORD_DEFINITIONS } from '@loafbook/core/records/registry';
import type { PushResponse } from '@loafbook/core/sync/protocol';

import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import { fromUnits } from '../support/testBakery';
import { listIds, summarizeResults, type GetServer } from './context';

export function describeRejections(getServer: GetServer) {
  it('keeps a rejected record with its data and reason', async () => {
    const { owner, createSale } = await createStockedBakery(getServer(), 2);
    const sale = createSale(5);
    await owner.pushRecords([sale]);
    const { books } = await owner.pullAll();

    const rejection = books.getRow('rejection', sale.id)!;
    expect(rejection.reason).toMatchObject({ code: 'insufficient_stock', available: fromUnits(2) });
    expect(JSON.parse(rejection.dataJson)).toEqual(sale.data);
    expect(books.listRows('sale')).toEqual([]);
  });

  it('shows a rejection to its author and to managers only', async () => {
    const { owner, createExpense } = await createStockedBakery(getServer());
    const author = await inviteMember(getServer(), owner, 'production');
    const colleague = await inviteMember(getServer(), owner, 'production');
    const expense = createExpense();
    await author.pushRecords([expense]);

    const pulls = await Promise.all([author, owner, colleague].map((member) => member.pullAll()));
    const rejectionIds = pulls.map(({ changes }) => listIds(changes, 'rejection'));
    expect(rejectionIds).toEqual([[expense.id], [expense.id], []]);
  });

  it('repeats a rejection even after its cause is gone', async () => {
    const { owner, outletId, loafId, createSale } = await createStockedBakery(getServer(), 2);
    const sale = createSale(5);
    const firstResults = await owner.pushRecords([sale]);
    const adjustment = { outletId, itemId: loafId, qty: fromUnits(10), reason: 'Found a tray' };
    await owner.saveRecord('stock.adjust', adjustment);
    expect(await owner.pushRecords([sale])).toEqual(firstResults);
  });

  it('applies the records that follow a forbidden one', async () => {
    const { owner, outletId, loafId, createSale, getLoafCount } = await createStockedBakery(
      getServer(),
      2
    );
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    const results = await cashier.pushRecords([
      createSale(5, { offline: true }),
      cashier.createRecord('stock.adjust', {
        outletId,
        itemId: loafId,
        qty: 1000,
        reason: 'Found',
      }),
      createSale(1, { offline: true }),
    ]);
    expect(summarizeResults(results)).toEqual(['accepted', 'forbidden', 'accepted']);
    expect(await getLoafCount()).toBe(-4);
  });

  it('answers a record without a usable id and stores nothing', async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const { cursor } = await owner.pullAll();
    const results = await owner.pushRecords([null, 7, 'text', [], createSale(1, { id: 'a\0' })]);

    expect(results.map(({ id }) => id)).toEqual([null, null, null, null, 'a\0']);
    expect(new Set(summarizeResults(results))).toEqual(new Set(['invalid_record']));
    expect(await owner.pullPage({ since: cursor })).toMatchObject({
      changes: [],
      cursor,
      more: false,
    });
  });

  it('rejects and stores each malformed record alone', async () => {
    const { owner, createSale, createExpense } = await createStockedBakery(getServer());
    const expenseData = createExpense().data as object;
    const malformedRecords = [
      { type: 'sale.unknown' },
      { type: 'constructor' },
      { type: 'a\0b' },
      { type: undefined },
      { at: 'yesterday' },
      { deviceId: '\ud800' },
      { override: 'a\0b' },
      { data: undefined },
      { data: { ...expenseData, note: 'a\0b' } },
      { data: { ...expenseData, category: '\udc00' } },
      { data: { ...expenseData, amount: 1e300 } },
      { data: { ...expenseData, date: '2026-02-30' } },
      { data: { ...expenseData, note: '😀'.repeat(200_000) } },
    ].map((fields) => ({ ...createExpense(), ...fields }));
    const results = await owner.pushRecords([...malformedRecords, createSale(1)]);
    const rejections = (await owner.pullAll()).books.listRows('rejection');

    const expectedResults = [...malformedRecords.map(() => 'invalid_record'), 'accepted'];
    expect(summarizeResults(results)).toEqual(expectedResults);
    expect(rejections.map(({ dataJson }) => JSON.parse(dataJson))).toHaveLength(
      malformedRecords.length
    );
    expect(JSON.stringify(rejections).length).toBeLessThan(20_000);
  });

  it.each([
    ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000)],
    ['a __proto__ key', '{"__proto__":{"amount":1}}'],
  ])('rejects data with %s alone', async (_description, dataJson) => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const sale = createSale(1);
    const records = [{ ...sale, id: randomUUID(), data: 'PLACEHOLDER' }, sale];
    const response = await fetch(`${getServer().url}/sync/push`, {
      method: 'POST',
      headers: { ...owner.headers, 'Content-Type': 'application/json' },
      body: JSON.stringify({ sentAt: sale.at, records }).replace('"PLACEHOLDER"', dataJson),
    });
    const { results } = (await response.json()) as PushResponse;
    expect(summarizeResults(results)).toEqual(['invalid_record', 'accepted']);
  });

  it('stores text with quotes, markup and emoji unchanged', async () => {
    const { owner, loafId } = await createStockedBakery(getServer());
    const name = `Mama's "Agege" \\u0000 $1; <b>₦</b> 🍞`;
    await owner.saveRecord('item.save', { itemId: loafId, name });
    expect((await owner.pullAll()).books.getRow('item', loafId)?.name).toBe(name);
  });

  it('rejects only the record whose rule throws an unexpected error', async () => {
    const { owner, createSale, createExpense } = await createStockedBakery(getServer());
    jest.spyOn(RECORD_DEFINITIONS['expense.add'], 'checkAndMove').mockImplementation(() => {
      throw new TypeError('A defect in the rule');
    });
    const results = await owner.pushRecords([createExpense(), createSale(1)]);
    expect(summarizeResults(results)).toEqual(['invalid_record', 'accepted']);
  });
}
