import { buildPayments, ShopBakery } from '@loafbook/test/support/shopBakery';

import { getBankStatus } from './bankCheck';

let bakery: ShopBakery;
let paymentId: string;
beforeEach(() => {
  bakery = new ShopBakery();
  bakery.sellLoaves(1, { payments: buildPayments('card', 1000) });
  paymentId = bakery.listRows('payment')[0]!.id;
});

const setConfirmed = (isConfirmed: boolean) =>
  bakery.submitRecord('payment.confirm', { paymentIds: [paymentId], isConfirmed });
const getStatus = () => getBankStatus(bakery.books.getRow('paymentCheck', paymentId));

test('a confirmed payment has arrived', () => {
  setConfirmed(true);
  expect(getStatus()).toBe('arrived');
});

test('a confirmation can be withdrawn', () => {
  setConfirmed(true);
  setConfirmed(false);
  expect(getStatus()).toBe('unchecked');
});

test.each([true, false])(
  'a reversed payment stays unreceived when isConfirmed is %s',
  (isConfirmed) => {
    bakery.submitRecord('payment.reverse', { paymentId });
    setConfirmed(isConfirmed);
    expect(getStatus()).toBe('unreceived');
  }
);
