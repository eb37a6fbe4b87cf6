// The records of the worked day, each pushed by its role at its time of day.
import { DAY_MS, DEFAULT_TIME_ZONE, getLocalDay, toInstant } from '@loafbook/core/calendar';
import type { PaymentMethod } from '@loafbook/core/sales/tables';

import { fromBags, fromNaira, fromUnits } from '../support/testBakery';
import type { TestServer } from '../support/testServer';
import type { WorkedDayBakery } from './workedDayBakery';

type Seller = WorkedDayBakery['van'];
type UnitCounts = [loaves: number, buns?: number];
type NairaByMethod = Partial<Record<PaymentMethod, number>>;

function buildPayments(nairaByMethod: NairaByMethod) {
  return Object.entries(nairaByMethod).map(([method, naira]) => ({
    method: method as PaymentMethod,
    amount: fromNaira(naira),
  }));
}

/** Returns the trading day's date and the ids of its four runs. */
export async function pushWorkedDay({ clock }: TestServer, bakery: WorkedDayBakery) {
  const { manager, baker, firstShop, secondShop, van, customerIds, storeId, recipeId } = bakery;
  const [eve, date] = [1, 2].map((days) =>
    getLocalDay(toInstant(clock.now() + days * DAY_MS), DEFAULT_TIME_ZONE)
  ) as [string, string];
  const setTime = (time: string, day = date) =>
    clock.advanceTime(Date.parse(`${day}T${time}:00+01:00`) - clock.now());

  function buildLines(counts: UnitCounts) {
    return counts.map((units = 0, index) => ({ itemId: bakery.products[index]!.itemId, units }));
  }

  function startRun(batches: number) {
    return baker.saveRecord('run.start', { recipeId, outletId: storeId, batches });
  }

  async function packRun(runId: string, counts: UnitCounts) {
    await baker.saveRecord('run.advance', { runId, to: 'baking' });
    await baker.saveRecord('run.advance', { runId, to: 'packaging' });
    await baker.saveRecord('run.pack', { runId, outputs: buildLines(counts) });
  }

  function receiveFlour(bags: number, naira: number) {
    const lines = [
      { itemId: bakery.flourId, qty: fromBags(bags), costPerPurchaseUnit: fromNaira(naira) },
    ];
    return manager.saveRecord('stock.receive', { outletId: storeId, lines });
  }

  async function supplyShop({ client, outletId: toOutletId }: Seller, counts: UnitCounts) {
    const lines = buildLines(counts).map(({ itemId, units }) => ({
      itemId,
      qty: fromUnits(units),
    }));
    const dispatchId = await manager.saveRecord('dispatch.send', {
      fromOutletId: storeId,
      toOutletId,
      lines,
    });
    await client.saveRecord('dispatch.accept', { dispatchId });
  }

  function openShift({ client, outletId }: Seller) {
    return client.saveRecord('shift.open', { outletId, float: 0 });
  }

  /** A named customer pays the wholesale price. */
  function buildSale(seller: Seller, counts: UnitCounts, paid: NairaByMethod, customerId?: string) {
    const priceList = customerId ? 'wholesale' : 'retail';
    const lines = buildLines(counts).map((line, index) => ({
      ...line,
      unitPrice: bakery.products[index]![`${priceList}Price`],
    }));
    const sale = { outletId: seller.outletId, customerId, lines, payments: buildPayments(paid) };
    return seller === van
      ? ({ ...sale, mode: 'van', tripId } as const)
      : ({ ...sale, mode: priceList } as const);
  }

  function saveSale(...sale: Parameters<typeof buildSale>) {
    const [seller] = sale;
    return seller.client.saveRecord('sale.make', buildSale(...sale));
  }

  function returnLoaves(
    saleId: string,
    units: number,
    refund: NairaByMethod,
    { stale = false } = {}
  ) {
    const lines = buildLines([units]).map((line) => ({ ...line, stale }));
    return firstShop.client.saveRecord('sale.return', {
      outletId: firstShop.outletId,
      saleId,
      lines,
      refunds: buildPayments(refund),
    });
  }

  setTime('22:00', eve);
  const nightRunId = await startRun(3);
  setTime('03:30');
  await packRun(nightRunId, [255, 170]);
  setTime('05:00');
  await supplyShop(firstShop, [100, 70]);
  await supplyShop(secondShop, [50, 50]);
  const tripId = await manager.saveRecord('trip.dispatch', {
    fromOutletId: storeId,
    vanId: van.outletId,
    driverId: van.client.identity.memberId,
    lines: buildLines([100, 40]),
  });
  await van.client.saveRecord('trip.accept', { tripId });
  const firstShiftId = await openShift(firstShop);
  const secondShiftId = await openShift(secondShop);
  setTime('06:30');
  const retailSaleId = await saveSale(firstShop, [30, 40], { cash: 46_000 });
  setTime('06:45');
  await saveSale(firstShop, [3, 2], { cash: 2000, transfer: 2100 });
  setTime('07:00');
  const creditSaleId = await saveSale(
    firstShop,
    [40, 20],
    { cash: 10_000, credit: 34_000 },
    customerIds.a
  );
  setTime('07:10');
  await saveSale(van, [60, 30], { cash: 40_000, transfer: 26_000 }, customerIds.c);
  setTime('07:20');
  await saveSale(van, [15], { credit: 15_000 }, customerIds.b);
  setTime('07:30');
  await receiveFlour(6, 63_000);
  setTime('08:00');
  const unmixedRunId = await startRun(1);
  await baker.saveRecord('run.cancel', { runId: unmixedRunId, reason: 'Started by mistake' });
  setTime('08:30');
  const burntRunId = await startRun(1);
  await baker.saveRecord('run.advance', { runId: burntRunId, to: 'baking' });
  setTime('09:00');
  await saveSale(van, [15, 10], { cash: 20_500 });
  setTime('10:00');
  await receiveFlour(10, 66_000);
  setTime('10:20');
  await manager.saveRecord('run.cancel', { runId: burntRunId, reason: 'Burnt' });
  setTime('10:30');
  const dayRunId = await startRun(1);
  setTime('13:00');
  const offlineSale = secondShop.client.createRecord(
    'sale.make',
    buildSale(secondShop, [35, 40], { cash: 52_000 }),
    { offline: true }
  );
  setTime('14:00');
  await packRun(dayRunId, [89, 60]);
  setTime('14:30');
  await supplyShop(firstShop, [60, 30]);
  setTime('15:00');
  await saveSale(firstShop, [25, 20], { card: 35_000 });
  setTime('15:30');
  await saveSale(firstShop, [50], { transfer: 50_000 }, customerIds.c);
  setTime('16:00');
  await secondShop.client.saveRecords([offlineSale]);
  await returnLoaves(retailSaleId, 2, { cash: 2400 });
  setTime('16:30');
  await returnLoaves(creditSaleId, 4, { credit: 4000 }, { stale: true });
  setTime('17:00');
  await firstShop.client.saveRecord('customer.pay', {
    customerId: customerIds.a,
    outletId: firstShop.outletId,
    method: 'cash',
    amount: fromNaira(12_000),
  });
  setTime('17:10');
  await van.client.saveRecord('expense.add', {
    category: 'Fuel',
    amount: fromNaira(8000),
    date,
    tripId,
  });
  setTime('17:30');
  await van.client.saveRecord('trip.close', {
    tripId,
    returned: buildLines([7]),
    cashHandedIn: fromNaira(51_000),
  });
  setTime('18:00');
  await manager.saveRecord('expense.add', { category: 'Diesel', amount: fromNaira(35_000), date });
  setTime('20:00');
  await firstShop.client.saveRecord('shift.close', {
    shiftId: firstShiftId,
    countedCash: fromNaira(67_600),
  });
  await secondShop.client.saveRecord('shift.close', {
    shiftId: secondShiftId,
    countedCash: fromNaira(52_000),
  });

  return { date, runIds: [nightRunId, unmixedRunId, burntRunId, dayRunId] };
}
