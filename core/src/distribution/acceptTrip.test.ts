import { randomUUID } from 'node:crypto';

import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';
import { AS_DRIVER, VanBakery } from '@loafbook/test/support/vanBakery';

import { getOutletStock } from '../stock/levels';

let bakery: VanBakery;
let tripId: string;
beforeEach(() => {
  bakery = new VanBakery();
  tripId = bakery.loadVan(30);
});

test('a load is counted in whole pieces', () => {
  const counts = [{ itemId: bakery.loafId, qty: fromUnits(29.5) }];
  expect(
    bakery.getRefusal('dispatch.accept', { dispatchId: tripId, counts }, AS_DRIVER)?.code
  ).toBe('not_whole_units');
});

test('a second accept that is not late is refused', () => {
  bakery.submitRecord('trip.accept', { tripId }, AS_DRIVER);
  expect(bakery.getRefusal('trip.accept', { tripId }, AS_DRIVER)?.code).toBe('dispatch_decided');
});

test('an unknown trip cannot be accepted', () => {
  const id = randomUUID();
  expect(bakery.getRefusal('trip.accept', { tripId: id })).toEqual({
    code: 'not_found',
    kind: 'trip',
    id,
  });
});

describe('a cancelled reload that an offline driver had accepted', () => {
  beforeEach(() => {
    bakery.submitRecord('trip.accept', { tripId }, AS_DRIVER);
    const dispatchId = bakery.loadVan(10, { float: fromNaira(500) });
    bakery.submitRecord('dispatch.cancel', { dispatchId });
    bakery.submitRecord('dispatch.accept', { dispatchId }, { ...AS_DRIVER, isLate: true });
  });

  test('is back on the van', () => {
    expect(getOutletStock(bakery.books, bakery.loafId, bakery.vanId)).toBe(fromUnits(40));
  });

  test('adds its float to the expected cash', () => {
    expect(bakery.getExpectedCash(tripId)).toBe(fromNaira(500));
  });
});
