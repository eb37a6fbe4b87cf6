import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

let bakery: ShopBakery;
beforeEach(() => {
  bakery = new ShopBakery();
});

test('credit raises the debt and a payment lowers it', () => {
  bakery.sellOnCredit(3);
  bakery.sellOnCredit(1);
  bakery.submitRecord('customer.pay', bakery.buildRepayment(1500));
  expect(bakery.listRows('debtTotal')).toMatchObject([
    { entryKind: 'sale', amount: fromNaira(4000) },
    { entryKind: 'payment', amount: fromNaira(-1500) },
  ]);
});

test('a sale that is paid at once changes no debt', () => {
  bakery.sellLoaves(2, { customerId: bakery.customerId });
  expect(bakery.listRows('debtTotal')).toEqual([]);
});
