import { randomUUID } from 'node:crypto';

import type { HistoryPage } from '@loafbook/core/history/entries';
import type { RecordData, RecordType } from '@loafbook/core/records/registry';
import type { PastStockReport } from '@loafbook/core/stock/pastValuation';

import { createBakery, inviteMember } from '../../dev/api/accounts';
import { fromBags, fromNaira, fromUnits } from '../support/testBakery';
import type { GetServer } from './context';

export function describePastStock(getServer: GetServer) {
  /** On 1 March 2024 the bakery gets 2 bags of ₦60,000 flour. One bag makes 50 loaves. */
  async function createMarchBakery() {
    const { owner, outletId } = await createBakery(getServer());
    const [flourId, loafId, recipeId] = [randomUUID(), randomUUID(), randomUUID()];

    /** `time` is a day of the month and a time in Lagos, such as "02T08:00:00". */
    async function saveAt<Type extends RecordType>(
      time: string,
      type: Type,
      data: RecordData<Type>
    ) {
      const record = owner.createRecord(type, data, { at: `2024-03-${time}+01:00` });
      await owner.saveRecords([record]);
      return record.id;
    }
    const receiveFlour = (time: string, bagCount: number, naira: number) =>
      saveAt(time, 'stock.receive', {
        outletId,
        lines: [
          { itemId: flourId, qty: fromBags(bagCount), costPerPurchaseUnit: fromNaira(naira) },
        ],
      });

    await saveAt('01T08:00:00', 'item.save', {
      itemId: flourId,
      name: 'Flour',
      category: 'raw',
      recipeUnit: 'g',
      purchaseUnit: 'bag',
      factor: fromBags(1),
    });
    await receiveFlour('01T09:00:00', 2, 60_000);

    /** Starts a run on the 2nd, packs it on the 3rd and sells 10 loaves on the 4th. */
    async function bakeAndSell() {
      const unitPrice = fromNaira(2000);
      await saveAt('01T10:00:00', 'item.save', {
        itemId: loafId,
        name: 'Loaf',
        category: 'finished',
        recipeUnit: 'piece',
        purchaseUnit: 'piece',
        factor: fromUnits(1),
        retailPrice: unitPrice,
      });
      await saveAt('01T11:00:00', 'recipe.save', {
        recipeId,
        name: 'Dough',
        batchLabel: '1 mix',
        lines: [{ itemId: flourId, qty: fromBags(1) }],
        outputs: [{ itemId: loafId, expectedUnits: 50 }],
      });
      const runId = await saveAt('02T23:00:00', 'run.start', { recipeId, outletId, batches: 1 });
      await saveAt('03T01:00:00', 'run.advance', { runId, to: 'baking' });
      await saveAt('03T02:00:00', 'run.advance', { runId, to: 'packaging' });
      await saveAt('03T03:00:00', 'run.pack', { runId, outputs: [{ itemId: loafId, units: 50 }] });
      await saveAt('04T09:00:00', 'sale.make', {
        outletId,
        mode: 'retail',
        lines: [{ itemId: loafId, units: 10, unitPrice }],
        payments: [{ method: 'cash', amount: 10 * unitPrice }],
      });
    }

    const getReport = (day: string, client = owner) =>
      client.get<PastStockReport>('/reports/stock', { day });
    return { owner, outletId, flourId, saveAt, receiveFlour, bakeAndSell, getReport };
  }

  it('values stock that was on the way at the end of the day', async () => {
    const { outletId, flourId, saveAt, getReport } = await createMarchBakery();
    const toOutletId = randomUUID();
    await saveAt('01T10:00:00', 'outlet.save', {
      outletId: toOutletId,
      name: 'Yaba',
      kind: 'shop',
    });
    const dispatchId = await saveAt('02T20:00:00', 'dispatch.send', {
      fromOutletId: outletId,
      toOutletId,
      lines: [{ itemId: flourId, qty: fromBags(1) }],
    });
    await saveAt('03T07:00:00', 'dispatch.accept', { dispatchId });

    const oneBag = { qty: fromBags(1), value: fromNaira(60_000) };
    expect((await getReport('2024-03-01')).lines).toMatchObject([{ outletId, qty: fromBags(2) }]);
    expect(await getReport('2024-03-02')).toMatchObject({
      items: [{ qty: fromBags(2), inTransitQty: fromBags(1) }],
      lines: [
        { ...oneBag, outletId },
        { ...oneBag, outletId: null },
      ],
      totals: { raw: fromNaira(120_000) },
    });
  });

  it("uses the quantity and the cost at the bakery's midnight", async () => {
    const { outletId, flourId, receiveFlour, getReport } = await createMarchBakery();
    await receiveFlour('02T23:59:59.999', 1, 62_000);
    await receiveFlour('03T00:00:00', 4, 70_000);
    expect((await getReport('2024-03-02')).items).toEqual([
      {
        itemId: flourId,
        qty: fromBags(3),
        value: fromNaira(186_000),
        outlets: { [outletId]: fromBags(3) },
      },
    ]);
  });

  it('has no lines before the first receipt', async () => {
    const { getReport } = await createMarchBakery();
    expect((await getReport('2024-02-29')).lines).toEqual([]);
  });

  it('follows value from materials to dough, finished goods and a sale', async () => {
    const { bakeAndSell, getReport } = await createMarchBakery();
    await bakeAndSell();
    const reports = await Promise.all([1, 2, 3, 4].map((day) => getReport(`2024-03-0${day}`)));
    const bag = fromNaira(60_000);
    expect(reports.map(({ totals }) => totals)).toMatchObject([
      { raw: 2 * bag, inProduction: 0, finished: 0 },
      { raw: bag, inProduction: bag, finished: 0 },
      { raw: bag, inProduction: 0, finished: bag },
      { raw: bag, inProduction: 0, finished: fromNaira(48_000) },
    ]);
  });

  it('ignores the price of an undone receipt', async () => {
    const { owner, saveAt, receiveFlour, getReport } = await createMarchBakery();
    await receiveFlour('02T08:00:00', 1, 600_000);
    const { entries } = await owner.get<HistoryPage<'movement'>>('/history/movement');
    await saveAt('02T09:00:00', 'stock.undo', { movementIds: [entries[0]!.row.id] });
    await receiveFlour('03T08:00:00', 1, 70_000);
    expect((await getReport('2024-03-02')).totals.raw).toBe(fromNaira(120_000));
  });

  it('keeps the factor of that day', async () => {
    const { flourId, saveAt, getReport } = await createMarchBakery();
    await saveAt('02T08:00:00', 'item.save', { itemId: flourId, factor: fromBags(0.5) });
    expect((await getReport('2024-03-01')).lines).toMatchObject([
      { factor: fromBags(1), costPerPurchaseUnit: fromNaira(60_000), value: fromNaira(120_000) },
    ]);
  });

  it('gives a storekeeper materials only', async () => {
    const { owner, flourId, bakeAndSell, getReport } = await createMarchBakery();
    await bakeAndSell();
    const storekeeper = await inviteMember(getServer(), owner, 'storekeeper');
    for (const day of ['2024-03-02', '2024-03-03']) {
      expect(await getReport(day, storekeeper)).toEqual({
        items: [expect.objectContaining({ itemId: flourId })],
        lines: [expect.objectContaining({ itemId: flourId })],
        totals: { raw: fromNaira(60_000), packaging: 0 },
      });
    }
  });

  it.each(['production', 'cashier', 'driver'] as const)(
    'is forbidden to the %s role',
    async (role) => {
      const { owner, getReport } = await createMarchBakery();
      const member = await inviteMember(getServer(), owner, role);
      await expect(getReport('2024-03-01', member)).rejects.toThrow('403 forbidden');
    }
  );

  it('refuses an impossible day', async () => {
    const { getReport } = await createMarchBakery();
    await expect(getReport('2024-02-30')).rejects.toThrow(/400 invalid_request: "?day/);
  });
}
