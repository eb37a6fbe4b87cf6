import { fromNaira, fromUnits, type RecordOptions } from '@loafbook/test/support/testBakery';
import { AS_DRIVER, VanBakery } from '@loafbook/test/support/vanBakery';

import { getOutletStock } from '../stock/levels';
import { findOpenTrip } from './trips';

let bakery: VanBakery;
let itemId: string;
let vanId: string;
let tripId: string;
beforeEach(() => {
  bakery = new VanBakery();
  ({ loafId: itemId, vanId } = bakery);
  tripId = bakery.startTrip(30);
});

const getShortage = () => bakery.books.findRows('tripLine', 'tripId', tripId)[0]?.shortage;

describe('a driver who takes 30, sells 25, returns 4 and hands in ₦23,500', () => {
  beforeEach(() => {
    bakery.sellFromVan(tripId, 25);
    bakery.closeTrip(tripId, { units: 4, naira: 23_500 });
  });

  test('loses the bakery one loaf at cost and, apart from it, ₦1,500', () => {
    expect(bakery.getProfit().losses).toMatchObject({
      shortage: fromNaira(600),
      cash: fromNaira(1500),
    });
  });

  test('owes the loaf at retail', () => {
    expect(bakery.getDriverAccount()).toMatchObject({
      shortage: fromNaira(1000),
      cash: fromNaira(1500),
    });
  });

  test('leaves the van empty and the leftovers at the source', () => {
    const quantities = [vanId, bakery.outletId].map((id) =>
      getOutletStock(bakery.books, itemId, id)
    );
    expect(quantities).toEqual([0, fromUnits(74)]);
  });

  test('owes cash instead of the loaf after a late sale', () => {
    bakery.sellFromVan(tripId, 1, { isLate: true });
    expect(bakery.getDriverAccount()).toMatchObject({ shortage: 0, cash: fromNaira(2500) });
  });

  test("owes nothing after a Manager's corrected counts", () => {
    bakery.submitRecord('trip.confirm', {
      tripId,
      returned: [{ itemId, units: 5 }],
      cashHandedIn: fromNaira(25_000),
    });
    expect(bakery.getDriverAccount()).toMatchObject({ shortage: 0, cash: 0 });
  });

  test('flags the counts that a Manager replaces', () => {
    bakery.submitRecord('trip.confirm', {
      tripId,
      returned: [{ itemId, units: 5 }],
      cashHandedIn: fromNaira(25_000),
    });
    expect(bakery.listFlagReasons()).toEqual([
      { code: 'leftovers_corrected', itemId, previousUnits: 4, previousDamagedUnits: 0 },
      { code: 'cash_count_corrected', shiftId: tripId, previousCash: fromNaira(23_500) },
    ]);
  });

  test('flags nothing when a Manager confirms the same counts', () => {
    bakery.submitRecord('trip.confirm', {
      tripId,
      returned: [{ itemId, units: 4 }],
      cashHandedIn: fromNaira(23_500),
    });
    expect(bakery.listFlagReasons()).toEqual([]);
  });

  test('keeps the first close when a late one differs', () => {
    bakery.closeTrip(tripId, { units: 5, naira: 23_500 }, { isLate: true });
    expect(getShortage()).toBe(1);
    expect(bakery.listFlagReasons()).toMatchObject([{ code: 'conflicting_trip_close' }]);
  });

  test('lowers the loss by paying back', () => {
    const debt = {
      userId: bakery.getDriverAccount().id,
      debtKind: 'cash',
      amount: fromNaira(1500),
    } as const;
    bakery.submitRecord('staff.settle', {
      ...debt,
      action: 'repayment',
      method: 'cash',
      outletId: bakery.outletId,
    });
    expect(bakery.getProfit()).toMatchObject({ losses: { cash: 0 }, cashIn: fromNaira(26_500) });
  });

  test('leaves the loss standing when the debt is waived', () => {
    const debt = {
      userId: bakery.getDriverAccount().id,
      debtKind: 'cash',
      amount: fromNaira(1500),
    } as const;
    bakery.submitRecord('staff.settle', { ...debt, action: 'waiver', reason: 'First time' });
    expect([bakery.getDriverAccount().cash, bakery.getProfit().losses.cash]).toEqual([
      0,
      fromNaira(1500),
    ]);
  });
});

test('a van sale is limited to what is on board', () => {
  expect(() => bakery.sellFromVan(tripId, 31)).toThrow('insufficient_stock');
});

test("a cashier cannot sell from a driver's trip", () => {
  expect(() => bakery.sellFromVan(tripId, 1, { role: 'cashier' })).toThrow('forbidden');
});

test('a van on a trip cannot be loaded for another driver', () => {
  expect(() => bakery.loadVan(5, { driverId: bakery.getMember('manager').id })).toThrow(
    'van_on_trip'
  );
});

test('returns, waste and damaged leftovers count towards the shortage', () => {
  const lines = [
    { itemId, units: 1 },
    { itemId, units: 2, stale: true },
  ];
  bakery.returnLoaves(bakery.sellFromVan(tripId, 20), 3, { outletId: vanId, lines }, AS_DRIVER);
  bakery.submitRecord('stock.waste', {
    outletId: vanId,
    itemId,
    qty: fromUnits(1),
    reason: 'Rain',
  });
  bakery.closeTrip(tripId, { units: 5, damagedUnits: 2, naira: 17_000 });
  expect(getShortage()).toBe(30 - 20 + 3 - (2 + 1 + 2) - 5);
});

test('a surplus is flagged', () => {
  bakery.closeTrip(tripId, { units: 32, naira: 0 });
  expect(bakery.listFlagReasons()).toEqual([{ code: 'van_surplus', itemId, units: 2 }]);
});

test('a reload that an offline driver never saw counts as accepted', () => {
  bakery.loadVan(10);
  bakery.sellFromVan(tripId, 40, { isLate: true });
  bakery.closeTrip(tripId, { units: 0, naira: 40_000 }, { isLate: true });
  expect(getShortage()).toBe(0);
});

test('a load sent after an offline close starts the next trip', () => {
  const at = bakery.advanceClock();
  const loadId = bakery.loadVan(10);
  bakery.closeTrip(tripId, { units: 30, naira: 0 }, { at, isLate: true });
  expect(findOpenTrip(bakery.books, vanId)).toMatchObject({ id: loadId, status: 'dispatched' });
});

test('an offline accept leaves a later reload waiting', () => {
  const at = bakery.advanceClock();
  const loadId = bakery.loadVan(10);
  bakery.submitRecord('trip.accept', { tripId }, { ...AS_DRIVER, at, isLate: true });
  expect(bakery.getRow('dispatch', loadId).status).toBe('sent');
});

describe("a driver's repayment", () => {
  const collectDebt = (naira: number) =>
    bakery.submitRecord(
      'customer.pay',
      { ...bakery.buildRepayment(naira), outletId: vanId },
      AS_DRIVER
    );

  beforeEach(() => {
    bakery.sellOnCredit(4);
  });

  test('is still expected after the only load is cancelled', () => {
    bakery.closeTrip(tripId, { units: 30, naira: 0 });
    tripId = bakery.loadVan(10);
    collectDebt(1500);
    bakery.submitRecord('dispatch.cancel', { dispatchId: tripId });
    bakery.submitRecord('trip.close', { tripId, returned: [], cashHandedIn: 0 }, AS_DRIVER);
    expect(bakery.getDriverAccount().cash).toBe(fromNaira(1500));
  });

  test('is not flagged during a trip', () => {
    collectDebt(1500);
    expect(bakery.listFlagReasons()).toEqual([]);
  });

  test('is flagged between trips', () => {
    bakery.closeTrip(tripId, { units: 30, naira: 0 });
    bakery.books.putRow('member', { ...bakery.getMember('driver'), outletId: vanId });
    collectDebt(1500);
    expect(bakery.listFlagReasons()).toEqual([
      { code: 'cash_outside_trip', amount: fromNaira(1500) },
    ]);
  });
});

test("a cancelled reload's float is not expected from the driver", () => {
  const dispatchId = bakery.loadVan(10, { float: fromNaira(2000) });
  bakery.submitRecord('dispatch.cancel', { dispatchId });
  bakery.closeTrip(tripId, { units: 30, naira: 0 });
  expect(bakery.getDriverAccount().cash).toBe(0);
});

test("a sale that names a reload as its trip joins the reload's trip", () => {
  const saleId = bakery.sellLoaves(
    1,
    { outletId: vanId, mode: 'van', tripId: bakery.loadVan(10) },
    AS_DRIVER
  );
  expect(bakery.getRow('sale', saleId).tripId).toBe(tripId);
});

test('a van on a trip cannot become a shop', () => {
  const refusal = bakery.getRefusal('outlet.save', { outletId: vanId, name: 'Van', kind: 'shop' });
  expect(refusal?.code).toBe('van_on_trip');
});

describe('a late record without a tripId, made before a close with 2 loaves short', () => {
  let late: RecordOptions;
  beforeEach(() => {
    late = { at: bakery.advanceClock(), isLate: true };
    bakery.closeTrip(tripId, { units: 28, naira: 0 });
  });

  test("lowers that trip's shortage if it is a sale, even with the next trip open", () => {
    bakery.loadVan(10);
    bakery.sellLoaves(2, { outletId: vanId, mode: 'van' }, { ...AS_DRIVER, ...late });
    expect(getShortage()).toBe(0);
  });

  test('replaces the shortage if it is waste', () => {
    bakery.submitRecord(
      'stock.waste',
      { outletId: vanId, itemId, qty: fromUnits(2), reason: 'Rain' },
      late
    );
    expect(bakery.getProfit().losses).toMatchObject({ shortage: 0, waste: fromNaira(1200) });
  });

  test('is refused if it is a stock count, which would book the loss twice', () => {
    const lines = [{ itemId, countedQty: fromUnits(28) }];
    expect(bakery.getRefusal('stock.count', { outletId: vanId, lines }, late)?.code).toBe(
      'van_count_outdated'
    );
  });
});

test('an offline trip that arrives after a count of the empty van leaves the van empty', () => {
  bakery.closeTrip(tripId, { units: 30, naira: 0 });
  const late = { at: bakery.advanceClock(), isLate: true };
  bakery.submitRecord('stock.count', { outletId: vanId, lines: [{ itemId, countedQty: 0 }] });
  tripId = bakery.loadVan(10, {}, late);
  bakery.submitRecord('trip.accept', { tripId }, late);
  bakery.sellFromVan(tripId, 6, late);
  bakery.closeTrip(tripId, { units: 3, naira: 6000 }, late);
  expect(getOutletStock(bakery.books, itemId, vanId)).toBe(0);
});

describe('a cancelled load that an offline driver had accepted', () => {
  const late = { ...AS_DRIVER, isLate: true };
  beforeEach(() => {
    bakery.closeTrip(tripId, { units: 30, naira: 0 });
    tripId = bakery.loadVan(10);
    bakery.submitRecord('dispatch.cancel', { dispatchId: tripId });
  });

  test('reopens its trip and is flagged', () => {
    bakery.submitRecord('trip.accept', { tripId }, late);
    expect(findOpenTrip(bakery.books, vanId)).toMatchObject({ id: tripId, status: 'accepted' });
    expect(bakery.listFlagReasons()).toMatchObject([{ code: 'cancelled_load_accepted' }]);
  });

  test('is settled even if the van has been loaded again', () => {
    bakery.loadVan(5);
    bakery.submitRecord('dispatch.accept', { dispatchId: tripId }, late);
    bakery.sellFromVan(tripId, 6, late);
    bakery.closeTrip(tripId, { units: 3, naira: 5500 }, late);
    expect(bakery.getDriverAccount()).toMatchObject({
      shortage: fromNaira(1000),
      cash: fromNaira(500),
    });
  });
});

describe('a second close', () => {
  const declaration = { units: 30, naira: 0 };
  beforeEach(() => bakery.closeTrip(tripId, declaration));

  test('is refused when it is not late', () => {
    expect(() => bakery.closeTrip(tripId, declaration)).toThrow('already_closed');
  });

  test('is not flagged when it is late and agrees with the first', () => {
    bakery.closeTrip(tripId, declaration, { isLate: true });
    expect(bakery.listFlagReasons()).toEqual([]);
  });

  test.each([{ naira: 500 }, { damagedUnits: 1 }])(
    'is flagged when it is late and differs in %j',
    (difference) => {
      bakery.closeTrip(tripId, { ...declaration, ...difference }, { isLate: true });
      expect(bakery.listFlagReasons()).toMatchObject([{ code: 'conflicting_trip_close' }]);
    }
  );
});

test('the float of a load sent after an offline close moves to the next trip', () => {
  const at = bakery.advanceClock();
  const nextTripId = bakery.loadVan(10, { float: fromNaira(500) });
  bakery.closeTrip(tripId, { units: 30, naira: 0 }, { at, isLate: true });
  expect([tripId, nextTripId].map((id) => bakery.getExpectedCash(id))).toEqual([0, fromNaira(500)]);
});

test('an open trip cannot be confirmed', () => {
  expect(bakery.getRefusal('trip.confirm', { tripId })?.code).toBe('not_closed');
});

test("a trip's cash cannot be closed like a shift, without its leftovers", () => {
  expect(bakery.getRefusal('shift.close', { shiftId: tripId, countedCash: 0 })?.code).toBe(
    'van_on_trip'
  );
});

test('fuel bought on the trip lowers the expected cash', () => {
  bakery.sellFromVan(tripId, 5);
  bakery.submitRecord(
    'expense.add',
    { category: 'Fuel', amount: fromNaira(2000), date: '2026-03-02', tripId },
    AS_DRIVER
  );
  expect(bakery.getExpectedCash(tripId)).toBe(fromNaira(3000));
});

test('waste on a trip is counted in whole pieces', () => {
  const waste = { outletId: vanId, itemId, qty: fromUnits(0.5), reason: 'Crushed' };
  expect(bakery.getRefusal('stock.waste', waste)?.code).toBe('not_whole_units');
});

test('a shortage of a product without a price is a loss, but no debt', () => {
  const sampleId = bakery.addProduct({ name: 'Sample', retailPrice: null });
  bakery.receiveStock(sampleId, fromUnits(2), fromNaira(100));
  bakery.startTrip(2, { lines: [{ itemId: sampleId, units: 2 }] });
  bakery.closeTrip(tripId, { units: 30, naira: 0 });
  expect(bakery.getProfit().losses.shortage).toBe(fromNaira(200));
  expect(bakery.getDriverAccount().shortage).toBe(0);
});

test('a late return that was not brought back is short at the cost in force at the close', () => {
  const saleId = bakery.sellFromVan(tripId, 5);
  const at = bakery.advanceClock();
  bakery.receiveStock(itemId, fromUnits(1), fromNaira(700));
  bakery.closeTrip(tripId, { units: 25, naira: 4000 });
  bakery.returnLoaves(saleId, 1, { outletId: vanId, tripId }, { ...AS_DRIVER, at, isLate: true });
  expect(bakery.getProfit().losses.shortage).toBe(fromNaira(700));
});

describe('a float of ₦3,000 that was typed as ₦30,000, once corrected', () => {
  const [float, typedFloat] = [fromNaira(3000), fromNaira(30_000)];
  beforeEach(() => {
    bakery = new VanBakery();
    tripId = bakery.startTrip(30, { float: typedFloat });
    bakery.closeTrip(tripId, { units: 30, naira: 3000 });
    bakery.submitRecord('trip.confirm', { tripId, float });
  });

  test('leaves no cash short', () => {
    expect(bakery.getDriverAccount().cash).toBe(0);
    expect(bakery.getProfit().losses.cash).toBe(0);
  });

  test('is flagged with both amounts', () => {
    expect(bakery.listFlagReasons()).toEqual([
      { code: 'tally_corrected', field: 'float', previousAmount: typedFloat, amount: float },
    ]);
  });
});
