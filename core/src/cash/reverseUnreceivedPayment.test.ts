import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

test("the loss of an unreceived repayment refers to its taker's account", () => {
  const bakery = new ShopBakery();
  bakery.sellOnCredit(2);
  bakery.submitRecord(
    'customer.pay',
    { ...bakery.buildRepayment(2000), method: 'transfer' },
    { role: 'cashier' }
  );
  const [repayment] = bakery.books.findRows('payment', 'purpose', 'repayment');
  bakery.submitRecord('payment.reverse', { paymentId: repayment!.id });
  expect(bakery.listRows('loss')).toMatchObject([
    {
      amount: fromNaira(2000),
      source: { kind: 'staffAccount', id: bakery.getMember('cashier').userId },
    },
  ]);
});
