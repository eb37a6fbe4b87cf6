import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { addDays } from '../calendar';
import { getOldestDebtAge, sumDebtsByAge } from './debtAges';

function createDebtor() {
  const bakery = new ShopBakery();
  bakery.sellOnCredit(3, { at: '2026-03-03T08:00:00.000Z' });
  bakery.sellOnCredit(1, { at: '2026-03-05T08:00:00.000Z' });
  return bakery.getCustomer();
}

test.each([
  [7, 'current'],
  [8, 'late'],
  [30, 'late'],
  [31, 'overdue'],
])('a debt of %i days is %s', (dayCount, band) => {
  expect(getOldestDebtAge(createDebtor(), addDays('2026-03-03', dayCount))).toEqual({
    dayCount,
    band,
  });
});

test("one customer's debts are split between bands", () => {
  expect(sumDebtsByAge([createDebtor()], '2026-03-12')).toEqual([
    { band: 'current', amount: fromNaira(1000) },
    { band: 'late', amount: fromNaira(3000) },
    { band: 'overdue', amount: 0 },
  ]);
});

test('a customer who owes nothing has no debt age', () => {
  expect(getOldestDebtAge(new ShopBakery().getCustomer(), '2026-03-02')).toBeNull();
});
