import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { sumDebtChanges } from './debtChanges';

let bakery: ShopBakery;
beforeEach(() => {
  bakery = new ShopBakery();
});

const getChanges = () => sumDebtChanges(bakery.listRows('customerEntry').map((row) => ({ row })));

test('credit raises the debt and a payment lowers it', () => {
  bakery.sellOnCredit(3);
  bakery.sellOnCredit(1);
  bakery.submitRecord('customer.pay', bakery.buildRepayment(1500));
  expect(getChanges()).toMatchObject({ sale: fromNaira(4000), payment: fromNaira(-1500) });
});

test('a sale that is paid at once changes no debt', () => {
  bakery.sellLoaves(2, { customerId: bakery.customerId });
  expect(getChanges().sale).toBe(0);
});
