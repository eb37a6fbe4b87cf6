import { InsightBakery } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { findTopPaymentMethod, MAX_COUNTED_PAYMENTS } from './topPaymentMethod';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

test('the top method has the most payments, whatever their amount', () => {
  bakery.sellUnits(1);
  bakery.sellUnits(1);
  bakery.sellUnits(30, { method: 'transfer' });
  expect(findTopPaymentMethod(bakery.books)).toMatchObject({
    method: 'cash',
    amount: fromNaira(2000),
    paymentCount: 2,
    totalPaymentCount: 3,
  });
});

test('the larger amount breaks a tie', () => {
  bakery.sellUnits(1);
  bakery.sellUnits(3, { method: 'transfer' });
  expect(findTopPaymentMethod(bakery.books)?.method).toBe('transfer');
});

test('only the latest payments are counted', () => {
  bakery.sellUnits(1, { method: 'transfer', daysAgo: 2 });
  for (let index = 0; index < MAX_COUNTED_PAYMENTS; index += 1) bakery.sellUnits(1);
  expect(findTopPaymentMethod(bakery.books)).toMatchObject({
    paymentCount: MAX_COUNTED_PAYMENTS,
    totalPaymentCount: MAX_COUNTED_PAYMENTS,
  });
});

test('there is no top method without sales', () => {
  expect(findTopPaymentMethod(bakery.books)).toBeNull();
});
