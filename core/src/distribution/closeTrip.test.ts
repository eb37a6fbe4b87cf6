import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira, fromUnits, type RecordOptions } from '@loafbook/test/support/testBakery';

import { getStaffAccount } from '../cash/staffAccounts';
import { getOutletStock } from '../stock/levels';
import { findOpenTrip } from './trips';

const driver = { role: 'driver' } as const;

let bakery: ShopBakery;
let itemId: string;
let vanId: string;
let tripId: string;
beforeEach(() => {
  bakery = new ShopBakery();
  itemId = bakery.loafId;
  vanId = bakery.addOutlet('van');
  tripId = loadVan(30);
  bakery.submitRecord('trip.accept', { tripId }, driver);
});

function loadVan(units: number, fields = {}, options?: RecordOptions) {
  const data = {
    fromOutletId: bakery.outletId,
    vanId,
    driverId: bakery.getMember('driver').id,
    lines: [{ itemId, units }],
  };
  return bakery.submitRecord('trip.dispatch', { ...data, ...fields }, options);
}

const sellFromVan = (units: number, options?: RecordOptions) =>
  bakery.sellLoaves(units, { outletId: vanId, mode: 'van', tripId }, { ...driver, ...options });

function closeTrip(units: number, naira: number, options?: RecordOptions, damagedUnits = 0) {
  const data = {
    tripId,
    returned: [{ itemId, units, damagedUnits }],
    cashHandedIn: fromNaira(naira),
  };
  bakery.submitRecord('trip.close', data, { ...driver, ...options });
}

const getDriverAccount = () => getStaffAccount(bakery.books, bakery.getMember('driver').userId);
const getShortage = () => bakery.books.findRows('tripLine', 'tripId', tripId)[0]?.shortage;

describe('a driver who takes 30, sells 25, returns 4 and hands in ₦23,500', () => {
  beforeEach(() => {
    sellFromVan(25);
    closeTrip(4, 23_500);
  });

  test('loses the bakery one loaf at cost and, apart from it, ₦1,500', () => {
    expect(bakery.getProfit().losses).toMatchObject({
      shortage: fromNaira(600),
      cash: fromNaira(1500),
    });
  });

  test('owes the loaf at retail', () => {
    expect(getDriverAccount()).toMatchObject({ shortage: fromNaira(1000), cash: fromNaira(1500) });
  });

  test('leaves the van empty and the leftovers at the source', () => {
    const quantities = [vanId, bakery.outletId].map((id) =>
      getOutletStock(bakery.books, itemId, id)
    );
    expect(quantities).toEqual([0, fromUnits(74)]);
  });

  test('owes cash instead of the loaf after a late sale', () => {
    sellFromVan(1, { isLate: true });
    expect(getDriverAccount()).toMatchObject({ shortage: 0, cash: fromNaira(2500) });
  });

  test("owes nothing after a Manager's corrected counts", () => {
    bakery.submitRecord('trip.confirm', {
      tripId,
      returned: [{ itemId, units: 5 }],
      cashHandedIn: fromNaira(25_000),
    });
    expect(getDriverAccount()).toMatchObject({ shortage: 0, cash: 0 });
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
    closeTrip(5, 23_500, { isLate: true });
    expect(getShortage()).toBe(1);
    expect(bakery.listFlagReasons()).toMatchObject([{ code: 'conflicting_trip_close' }]);
  });

  test('lowers the loss by paying back', () => {
    const debt = {
      userId: getDriverAccount().id,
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
      userId: getDriverAccount().id,
      debtKind: 'cash',
      amount: fromNaira(1500),
    } as const;
    bakery.submitRecord('staff.settle', { ...debt, action: 'waiver', reason: 'First time' });
    expect([getDriverAccount().cash, bakery.getProfit().losses.cash]).toEqual([0, fromNaira(1500)]);
  });
});

test('a van sale is limited to what is on board', () => {
  expect(() => sellFromVan(31)).toThrow('insufficient_stock');
});

test("a cashier cannot sell from a driver's trip", () => {
  expect(() => sellFromVan(1, { role: 'cashier' })).toThrow('forbidden');
});

test('a van on a trip cannot be loaded for another driver', () => {
  expect(() => loadVan(5, { driverId: bakery.getMember('manager').id })).toThrow('van_on_trip');
});

test('returns, waste and damaged leftovers count towards the shortage', () => {
  const lines = [
    { itemId, units: 1 },
    { itemId, units: 2, stale: true },
  ];
  bakery.returnLoaves(sellFromVan(20), 3, { outletId: vanId, lines }, driver);
  bakery.submitRecord('stock.waste', {
    outletId: vanId,
    itemId,
    qty: fromUnits(1),
    reason: 'Rain',
  });
  closeTrip(5, 17_000, {}, 2);
  expect(getShortage()).toBe(30 - 20 + 3 - (2 + 1 + 2) - 5);
});

test('a surplus is flagged', () => {
  closeTrip(32, 0);
  expect(bakery.listFlagReasons()).toEqual([{ code: 'van_surplus', itemId, units: 2 }]);
});

test('a reload that an offline driver never saw counts as accepted', () => {
  loadVan(10);
  sellFromVan(40, { isLate: true });
  closeTrip(0, 40_000, { isLate: true });
  expect(getShortage()).toBe(0);
});

test('a load sent after an offline close starts the next trip', () => {
  const at = bakery.advanceClock();
  const loadId = loadVan(10);
  closeTrip(30, 0, { at, isLate: true });
  expect(findOpenTrip(bakery.books, vanId)).toMatchObject({ id: loadId, status: 'dispatched' });
});

test('an offline accept leaves a later reload waiting', () => {
  const at = bakery.advanceClock();
  const loadId = loadVan(10);
  bakery.submitRecord('trip.accept', { tripId }, { ...driver, at, isLate: true });
  expect(bakery.getRow('dispatch', loadId).status).toBe('sent');
});

describe("a driver's repayment", () => {
  const collectDebt = (naira: number) =>
    bakery.submitRecord(
      'customer.pay',
      { ...bakery.buildRepayment(naira), outletId: vanId },
      driver
    );

  beforeEach(() => {
    bakery.sellOnCredit(4);
  });

  test('is still expected after the only load is cancelled', () => {
    closeTrip(30, 0);
    tripId = loadVan(10);
    collectDebt(1500);
    bakery.submitRecord('dispatch.cancel', { dispatchId: tripId });
    bakery.submitRecord('trip.close', { tripId, returned: [], cashHandedIn: 0 }, driver);
    expect(getDriverAccount().cash).toBe(fromNaira(1500));
  });

  test('is not flagged during a trip', () => {
    collectDebt(1500);
    expect(bakery.listFlagReasons()).toEqual([]);
  });

  test('is flagged between trips', () => {
    closeTrip(30, 0);
    bakery.books.putRow('member', { ...bakery.getMember('driver'), outletId: vanId });
    collectDebt(1500);
    expect(bakery.listFlagReasons()).toEqual([
      { code: 'cash_outside_trip', amount: fromNaira(1500) },
    ]);
  });
});

test("a cancelled reload's float is not expected from the driver", () => {
  const dispatchId = loadVan(10, { float: fromNaira(2000) });
  bakery.submitRecord('dispatch.cancel', { dispatchId });
  closeTrip(30, 0);
  expect(getDriverAccount().cash).toBe(0);
});

test("a sale that names a reload as its trip joins the reload's trip", () => {
  const saleId = bakery.sellLoaves(
    1,
    { outletId: vanId, mode: 'van', tripId: loadVan(10) },
    driver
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
    closeTrip(28, 0);
  });

  test("lowers that trip's shortage if it is a sale, even with the next trip open", () => {
    loadVan(10);
    bakery.sellLoaves(2, { outletId: vanId, mode: 'van' }, { ...driver, ...late });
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
  closeTrip(30, 0);
  const late = { at: bakery.advanceClock(), isLate: true };
  bakery.submitRecord('stock.count', { outletId: vanId, lines: [{ itemId, countedQty: 0 }] });
  tripId = loadVan(10, {}, late);
  bakery.submitRecord('trip.accept', { tripId }, late);
  sellFromVan(6, late);
  closeTrip(3, 6000, late);
  expect(getOutletStock(bakery.books, itemId, vanId)).toBe(0);
});

describe('a cancelled load that an offline driver had accepted', () => {
  const late = { ...driver, isLate: true };
  beforeEach(() => {
    closeTrip(30, 0);
    tripId = loadVan(10);
    bakery.submitRecord('dispatch.cancel', { dispatchId: tripId });
  });

  test('reopens its trip and is flagged', () => {
    bakery.submitRecord('trip.accept', { tripId }, late);
    expect(findOpenTrip(bakery.books, vanId)).toMatchObject({ id: tripId, status: 'accepted' });
    expect(bakery.listFlagReasons()).toMatchObject([{ code: 'cancelled_load_accepted' }]);
  });

  test('is settled even if the van has been loaded again', () => {
    loadVan(5);
    bakery.submitRecord('dispatch.accept', { dispatchId: tripId }, late);
    sellFromVan(6, late);
    closeTrip(3, 5500, late);
    expect(getDriverAccount()).toMatchObject({ shortage: fromNaira(1000), cash: fromNaira(500) });
  });
});
