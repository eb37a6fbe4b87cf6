import { getPastInstant, InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { listRepeatedShortages } from './repeatedShortages';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

function closeShiftShort(naira: number, daysAgo: number) {
  const options = { role: 'cashier', at: getPastInstant(daysAgo) } as const;
  const shiftId = bakery.submitRecord(
    'shift.open',
    { outletId: bakery.outletId, float: fromNaira(5000) },
    options
  );
  bakery.submitRecord('shift.close', { shiftId, countedCash: fromNaira(5000 - naira) }, options);
}

test("one person's shortages on two days add up", () => {
  closeShiftShort(1500, 29);
  closeShiftShort(1000, 0);
  expect(listRepeatedShortages(bakery.books, TODAY)).toMatchObject([
    { userId: bakery.getMember('cashier').userId, dayCount: 2, amount: fromNaira(2500) },
  ]);
});

test('a shortage before the window makes no repeat', () => {
  closeShiftShort(1500, 30);
  closeShiftShort(1000, 0);
  expect(listRepeatedShortages(bakery.books, TODAY)).toEqual([]);
});

test('shortages that an overage offsets are left out', () => {
  closeShiftShort(500, 2);
  closeShiftShort(500, 1);
  closeShiftShort(-1000, 0);
  expect(listRepeatedShortages(bakery.books, TODAY)).toEqual([]);
});
