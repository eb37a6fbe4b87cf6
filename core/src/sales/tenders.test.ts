import { fromNaira } from '@loafbook/test/support/testBakery';

import { toMoney } from '../money';
import { suggestTenders } from './tenders';

test.each([
  [250, [500, 1000]],
  [1500, [2000, 5000]],
  [1700, [2000, 5000]],
  [4100, [4500, 5000]],
  [10_000, []],
])('₦%d due suggests %j', (cashDue, expectedTenders) => {
  expect(suggestTenders(fromNaira(cashDue), 'NGN')).toEqual(expectedTenders.map(fromNaira));
});

test("uses the notes of the bakery's currency", () => {
  expect(suggestTenders(toMoney(350), 'GBP')).toEqual([500, 1000]);
});
