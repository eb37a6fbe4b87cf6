import { getPastInstant, InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { DEFAULT_TIME_ZONE } from '../calendar';
import { listRedRuns } from './redRuns';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

function listAfterPacking(loafCount: number, daysAgo: number) {
  bakery.setFlourCost(54_000);
  bakery.packRun(bakery.startRunAtPackaging(), loafCount, 20, { at: getPastInstant(daysAgo) });
  return listRedRuns(bakery.books, TODAY, DEFAULT_TIME_ZONE);
}

test('a red run is priced at the cost of its missing units', () => {
  expect(listAfterPacking(30, 0)).toMatchObject([
    { amount: fromNaira(20_000), actual: 50, expected: 70 },
  ]);
});

test('an amber run is left out', () => {
  expect(listAfterPacking(45, 0)).toEqual([]);
});

test('a red run expires after a week', () => {
  expect(listAfterPacking(30, 8)).toEqual([]);
});
