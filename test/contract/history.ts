import type { HistoryPage } from '@loafbook/core/history/entries';
import { toConditions } from '@loafbook/core/history/filter';
import type { HistoryKind } from '@loafbook/core/history/kinds';

import { createBakery, inviteMember } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { createBakeRecords, createStockedBakery, LOAF_PRICE } from '../support/stockedBakery';
import { fromUnits } from '../support/testBakery';
import type { GetServer } from './context';

const CUSTOMER_ID = '7b0c1f52-3c0e-4b6a-9a51-0d2f6f1c8e11';

async function fetchEntries<Kind extends HistoryKind>(
  client: MemberClient,
  kind: Kind,
  query = {}
) {
  let page = await client.get<HistoryPage<Kind>>(`/history/${kind}`, query);
  const entries = [...page.entries];
  while (page.nextCursor) {
    page = await client.get(`/history/${kind}`, { ...query, cursor: page.nextCursor });
    entries.push(...page.entries);
  }
  return entries;
}

async function fetchMovements(client: MemberClient, query = {}) {
  return (await fetchEntries(client, 'movement', query)).map(({ row }) => row);
}

export function describeHistory(getServer: GetServer) {
  it('pages rows of equal time in posting order, each once', async () => {
    const { owner, createSales } = await createStockedBakery(getServer(), 7);
    await owner.saveRecords(createSales(7, { at: '2024-03-01T10:00:00Z' }));
    const movements = await fetchMovements(owner, { type: 'sale', limit: 2 });
    expect(movements.map((row) => row.balanceAfter)).toEqual([0, 1, 2, 3, 4, 5, 6].map(fromUnits));
  });

  it("filters by the bakery's days, both ends included", async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const times = ['01T23:59:59.999', '02T00:00:00', '03T23:59:59.999', '04T00:00:00'];
    await owner.saveRecords(
      times.map((time, index) => createSale(index + 1, { at: `2024-03-${time}+01:00` }))
    );
    const movements = await fetchMovements(owner, {
      from: '2024-03-02',
      to: '2024-03-03',
      limit: 1,
    });
    expect(movements.map(({ qty }) => qty)).toEqual([-3, -2].map(fromUnits));
  });

  it("filters by one hour of each of the bakery's days", async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const times = ['01T06:59:59.999', '01T07:00:00', '02T07:59:59.999', '02T08:00:00'];
    await owner.saveRecords(
      times.map((time, index) => createSale(index + 1, { at: `2024-03-${time}+01:00` }))
    );
    const movements = await fetchMovements(owner, { type: 'sale', hour: 7, limit: 1 });
    expect(movements.map(({ qty }) => qty)).toEqual([-3, -2].map(fromUnits));
  });

  it.each([
    [{ receiptNumber: 'AAAAAA-0042' }, ['AAAAAA-0042']],
    [{ receiptCounter: '0042' }, ['AAAAAA-0042', 'BBBBBB-0042']],
    [{ customerId: CUSTOMER_ID }, ['AAAAAA-0142']],
  ])('finds sales by %j', async (filter, expectedNumbers) => {
    const { owner, outletId, loafId } = await createStockedBakery(getServer());
    const createSale = (receiptNumber: string, customerId?: string) =>
      owner.createRecord('sale.make', {
        outletId,
        customerId,
        receiptNumber,
        mode: 'retail',
        lines: [{ itemId: loafId, units: 1, unitPrice: LOAF_PRICE }],
        payments: [{ method: 'cash', amount: LOAF_PRICE }],
      });
    await owner.saveRecords([
      owner.createRecord('customer.save', { customerId: CUSTOMER_ID, name: 'Nkechi' }),
      createSale('AAAAAA-0042'),
      createSale('BBBBBB-0042'),
      createSale('AAAAAA-0142', CUSTOMER_ID),
    ]);
    const entries = await fetchEntries(owner, 'sale', filter);
    expect(entries.map(({ row }) => row.receiptNumber).sort()).toEqual(expectedNumbers);
  });

  it('pages a kind whose time is a day', async () => {
    const { owner, createExpense } = await createStockedBakery(getServer());
    await owner.saveRecords([1, 2, 2, 3, 4].map((day) => createExpense(`2024-03-0${day}`)));
    const entries = await fetchEntries(owner, 'expense', {
      from: '2024-03-02',
      to: '2024-03-03',
      limit: 2,
    });
    expect(entries.map(({ row }) => row.date)).toEqual(['2024-03-03', '2024-03-02', '2024-03-02']);
  });

  it('combines indexed and unindexed filters', async () => {
    const { owner, outletId, loafId, createSale } = await createStockedBakery(getServer());
    const manager = await inviteMember(getServer(), owner, 'manager');
    await manager.saveRecords([createSale(2)]);
    await owner.saveRecords([createSale(1)]);
    const query = { itemId: loafId, type: 'sale', outletId, userId: manager.identity.userId };
    expect(await fetchMovements(owner, query)).toMatchObject([{ qty: fromUnits(-2) }]);
  });

  it('stops a scan without matches at maxScannedRows and returns the row it reached', async () => {
    const { owner, bakeryId, createSales } = await createStockedBakery(getServer(), 5);
    await owner.saveRecords(createSales(5));
    const conditions = toConditions('movement', { userId: bakeryId }, 'UTC');
    const result = await getServer().store.bakeries.readConsistently(bakeryId, (reader) =>
      reader.scanHistory({ conditions, limit: 50, maxScannedRows: 3 })
    );
    expect(result).toMatchObject({ rows: [{ balanceAfter: fromUnits(2) }], isAtLimit: true });
  });

  it('returns a row by id with its children, redacted by role', async () => {
    const { owner, createSale } = await createStockedBakery(getServer());
    const sale = createSale(2);
    await owner.saveRecords([sale, createSale(1)]);
    const cashier = await inviteMember(getServer(), owner, 'cashier');
    const entries = await fetchEntries(cashier, 'sale', { id: sale.id });
    expect(entries).toMatchObject([
      {
        row: { id: sale.id },
        children: { saleLine: [{ qty: fromUnits(2) }], payment: [{ method: 'cash' }] },
      },
    ]);
    expect(entries[0]!.children.saleLine![0]).not.toHaveProperty('unitCost');
  });

  it("hides a run's outputs from a storekeeper, and pages past them", async () => {
    const bakery = await createStockedBakery(getServer());
    await bakery.owner.saveRecords(createBakeRecords(bakery));
    const storekeeper = await inviteMember(getServer(), bakery.owner, 'storekeeper');
    const movements = await fetchMovements(storekeeper, { limit: 1 });
    const types = movements.map(({ type }) => type).sort();
    expect(types).toEqual(['production_use', 'receive', 'receive']);
  });

  it('lists a payment with its bank check', async () => {
    const { owner, outletId, loafId } = await createStockedBakery(getServer());
    await owner.saveRecord('sale.make', {
      outletId,
      mode: 'retail',
      lines: [{ itemId: loafId, units: 1, unitPrice: LOAF_PRICE }],
      payments: [{ method: 'transfer', amount: LOAF_PRICE }],
    });
    const paymentIds = (await fetchEntries(owner, 'payment')).map(({ row }) => row.id);
    await owner.saveRecord('payment.confirm', { paymentIds, isConfirmed: true });
    expect(await fetchEntries(owner, 'payment', { method: 'transfer' })).toMatchObject([
      { children: { paymentCheck: [{ hasArrived: true }] } },
    ]);
  });

  it("finds none of another bakery's rows", async () => {
    const { owner, loafId } = await createStockedBakery(getServer());
    const [movement] = await fetchMovements(owner);
    const otherOwner = (await createBakery(getServer())).owner;
    expect(await fetchMovements(otherOwner, { id: movement!.id })).toEqual([]);
    expect(await fetchMovements(otherOwner, { itemId: loafId })).toEqual([]);
  });

  it.each([
    ['cursor', { cursor: 'corrupt' }],
    ['limit', { limit: 501 }],
    ['type', { type: 'theft' }],
    ['itemId', { itemId: 'flour' }],
    ['from', { from: '2024-03-02', to: '2024-03-01' }],
  ])('refuses an invalid %s by name', async (name, query) => {
    const { owner } = await createBakery(getServer());
    await expect(fetchMovements(owner, query)).rejects.toThrow(
      new RegExp(`400 invalid_request.*${name}`)
    );
  });
}
