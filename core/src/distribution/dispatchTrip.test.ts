import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';
import { AS_DRIVER, VanBakery } from '@loafbook/test/support/vanBakery';

let bakery: VanBakery;
beforeEach(() => {
  bakery = new VanBakery();
});

test('only a van can go on a trip', () => {
  const load = bakery.buildLoad(10, { vanId: bakery.addOutlet('shop') });
  expect(bakery.getRefusal('trip.dispatch', load)?.code).toBe('invalid_destination');
});

test('a cashier cannot be the driver', () => {
  const load = bakery.buildLoad(10, { driverId: bakery.getMember('cashier').id });
  expect(bakery.getRefusal('trip.dispatch', load)?.code).toBe('not_a_driver');
});

test('a late load for a driver who was deactivated since is kept', () => {
  bakery.submitRecord('member.update', { memberId: bakery.getMember('driver').id, active: false });
  expect(bakery.getRefusal('trip.dispatch', bakery.buildLoad(10), { isLate: true })).toBeNull();
});

test('a van cannot be sent stock outside a trip', () => {
  const lines = [{ itemId: bakery.loafId, qty: fromUnits(10) }];
  const dispatch = { fromOutletId: bakery.outletId, toOutletId: bakery.vanId, lines };
  expect(bakery.getRefusal('dispatch.send', dispatch)?.code).toBe('invalid_destination');
});

test('a van on a trip cannot receive stock', () => {
  bakery.startTrip(10);
  const lines = [{ itemId: bakery.loafId, qty: fromUnits(5), costPerPurchaseUnit: fromNaira(600) }];
  expect(bakery.getRefusal('stock.receive', { outletId: bakery.vanId, lines })?.code).toBe(
    'van_on_trip'
  );
});

test.each([
  ['driver', 1],
  ['manager', 1],
  ['cashier', 0],
  ['storekeeper', 0],
] as const)("the %s receives %i of a driver's loads", (role, loadCount) => {
  bakery.loadVan(10);
  expect(bakery.buildVisibleBooks(role).listRows('dispatch')).toHaveLength(loadCount);
});

test("a cashier receives a van's sale to a customer without its trip", () => {
  const { vanId: outletId, customerId } = bakery;
  const tripId = bakery.startTrip(10);
  const saleId = bakery.sellLoaves(1, { outletId, mode: 'van', tripId, customerId }, AS_DRIVER);
  expect(bakery.buildVisibleBooks('cashier').getRow('sale', saleId)).not.toHaveProperty('tripId');
});
