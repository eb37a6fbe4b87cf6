import { fromNaira } from '@loafbook/test/support/testBakery';
import { VanBakery } from '@loafbook/test/support/vanBakery';

import { listEntries } from '../history/entries';
import { sumDriverResults } from './driverReport';

let bakery: VanBakery;
beforeEach(() => {
  bakery = new VanBakery();
});

const listResults = () =>
  sumDriverResults(listEntries(bakery.books, { kind: 'trip', equalities: [] }));

function runTripSelling25Of30(leftoverUnits: number, naira: number) {
  const tripId = bakery.startTrip(30);
  bakery.sellFromVan(tripId, 25);
  bakery.closeTrip(tripId, { units: leftoverUnits, naira });
}

test("a driver's closed trips add up", () => {
  runTripSelling25Of30(4, 25_000);
  runTripSelling25Of30(5, 24_500);
  expect(listResults()).toEqual([
    {
      userId: bakery.getMember('driver').userId,
      tripCount: 2,
      acceptedUnits: 60,
      soldUnits: 50,
      returnedUnits: 9,
      shortUnits: 1,
      cashShort: fromNaira(500),
      totalShort: fromNaira(1500),
    },
  ]);
});

test('an open trip has no result yet', () => {
  bakery.startTrip(30);
  expect(listResults()).toEqual([]);
});
