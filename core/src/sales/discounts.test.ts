import { buildPayments, ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

test.each([
  [100, undefined],
  [101, 'discount_over_limit'],
  [1001, 'discount_exceeds_total'],
])('₦%d off ₦1,000 under a limit of 10 percent has the refusal %p', (naira, code) => {
  const bakery = new ShopBakery();
  bakery.submitRecord('bakery.update', { maxDiscountPercent: 10 });
  const sale = {
    ...bakery.buildSale(bakery.loafId, 1),
    discount: { amount: fromNaira(naira), reason: 'Regular' },
    payments: buildPayments('cash', Math.max(0, 1000 - naira)),
  };
  expect(bakery.getRefusal('sale.make', sale)?.code).toBe(code);
});

test('a late discount over the limit is kept and flagged', () => {
  const bakery = new ShopBakery();
  const discount = { amount: fromNaira(100), reason: 'Regular' };
  bakery.sellLoaves(
    1,
    { discount, payments: buildPayments('cash', 900) },
    { role: 'cashier', isLate: true }
  );
  expect(bakery.listFlagReasons()).toEqual([
    { code: 'discount_over_limit', discount: fromNaira(100), maxPercent: 0 },
  ]);
});
