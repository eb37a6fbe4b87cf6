import { buildPayments, ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { getStaffAccount } from '../cash/staffAccounts';
import { findTopPaymentMethod } from '../insights/topPaymentMethod';
import { sumMoney } from '../money';
import { omitVoidedPayments } from './paymentCorrections';
import type { MoneyMethod, PaymentMethod } from './tables';

const cashier = { role: 'cashier' } as const;
const reason = 'Wrong button';
const amount = fromNaira(1000);

let bakery: ShopBakery;
beforeEach(() => {
  bakery = new ShopBakery();
});

const sellLoaf = (method: PaymentMethod) =>
  bakery.sellLoaves(1, { payments: buildPayments(method, 1000) }, cashier);
const listPayments = (saleId: string) =>
  omitVoidedPayments(bakery.books.findRows('payment', 'saleId', saleId));
const buildChange = (saleId: string, method: MoneyMethod) => ({
  saleId,
  paymentId: listPayments(saleId)[0]!.id,
  method,
  reason,
});
const changeMethod = (saleId: string, method: MoneyMethod) =>
  bakery.submitRecord('payment.changeMethod', buildChange(saleId, method));
const getRefusalCode = (change: ReturnType<typeof buildChange>) =>
  bakery.getRefusal('payment.changeMethod', change)?.code;
const openShift = () =>
  bakery.submitRecord('shift.open', { outletId: bakery.outletId, float: 0 }, cashier);
const getCashierDebt = () => getStaffAccount(bakery.books, bakery.getMember('cashier').userId).cash;

test('the payment mix is corrected on the day of the sale', () => {
  const change = buildChange(sellLoaf('cash'), 'transfer');
  bakery.submitRecord('payment.changeMethod', change, { at: '2026-03-05T10:00:00.000Z' });
  expect(bakery.listRows('dailyTotal')).toMatchObject([
    { day: '2026-03-02', cash: 0, transfer: amount, cashIn: amount, sales: amount },
  ]);
});

test('the replacement has the time and seller of the sale', () => {
  const saleId = sellLoaf('cash');
  changeMethod(saleId, 'card');
  const { userId, createdAt } = bakery.getRow('sale', saleId);
  expect(listPayments(saleId)).toMatchObject([{ method: 'card', amount, userId, createdAt }]);
});

test('the other part of a split payment is unchanged', () => {
  const payments = [...buildPayments('cash', 400), ...buildPayments('card', 600)];
  const saleId = bakery.sellLoaves(1, { payments });
  changeMethod(saleId, 'transfer');
  expect(listPayments(saleId)).toMatchObject([
    ...buildPayments('card', 600),
    ...buildPayments('transfer', 400),
  ]);
});

test("the amount moves within the tally of the sale's shift", () => {
  const shiftId = openShift();
  changeMethod(sellLoaf('cash'), 'transfer');
  expect(bakery.getRow('shift', shiftId).tally).toMatchObject({
    cashSales: 0,
    cashRefunds: 0,
    transfer: amount,
  });
});

test('a shift that opened after the sale is unchanged', () => {
  const saleId = sellLoaf('cash');
  const shiftId = openShift();
  changeMethod(saleId, 'transfer');
  expect(bakery.getRow('shift', shiftId).tally).toMatchObject({ cashSales: 0, transfer: 0 });
});

test('a change after the close clears the cash short that the mistake caused', () => {
  const shiftId = openShift();
  const saleId = sellLoaf('cash');
  bakery.submitRecord('shift.close', { shiftId, countedCash: 0 }, cashier);
  changeMethod(saleId, 'transfer');
  expect(getCashierDebt()).toBe(0);
  expect(sumMoney(bakery.listRows('loss'), (loss) => loss.amount)).toBe(0);
});

test('a change to cash that the closing count lacks is charged to the seller', () => {
  const shiftId = openShift();
  const saleId = sellLoaf('transfer');
  bakery.submitRecord('shift.close', { shiftId, countedCash: 0 }, cashier);
  changeMethod(saleId, 'cash');
  expect(getCashierDebt()).toBe(amount);
});

test('a transfer that is changed leaves the bank check', () => {
  const change = buildChange(sellLoaf('transfer'), 'cash');
  bakery.submitRecord('payment.changeMethod', change);
  expect(bakery.listRows('paymentCheck')).toMatchObject([{ id: change.paymentId, isVoided: true }]);
});

test('a replacement can be changed back', () => {
  const saleId = sellLoaf('cash');
  changeMethod(saleId, 'transfer');
  changeMethod(saleId, 'cash');
  expect(listPayments(saleId)).toMatchObject([{ method: 'cash', amount }]);
});

test('the most common method counts only the replacement', () => {
  changeMethod(sellLoaf('cash'), 'transfer');
  expect(findTopPaymentMethod(bakery.books)).toMatchObject({
    method: 'transfer',
    totalPaymentCount: 1,
  });
});

test('a change is flagged with both methods and its reason', () => {
  changeMethod(sellLoaf('cash'), 'card');
  expect(bakery.listFlagReasons()).toEqual([
    { code: 'payment_method_changed', amount, previousMethod: 'cash', method: 'card', reason },
  ]);
});

test('a second change of one payment is refused', () => {
  const change = buildChange(sellLoaf('cash'), 'transfer');
  bakery.submitRecord('payment.changeMethod', change);
  expect(getRefusalCode(change)).toBe('payment_not_changeable');
});

test('a change to the same method is refused', () => {
  expect(getRefusalCode(buildChange(sellLoaf('cash'), 'cash'))).toBe('payment_not_changeable');
});

test('credit cannot be changed', () => {
  expect(getRefusalCode(buildChange(bakery.sellOnCredit(1), 'cash'))).toBe(
    'payment_not_changeable'
  );
});

test('a refund cannot be changed', () => {
  const returnId = bakery.returnLoaves(sellLoaf('cash'), 1);
  expect(getRefusalCode(buildChange(returnId, 'card'))).toBe('payment_not_changeable');
});

test('a transfer that the bank check reversed cannot be changed', () => {
  const change = buildChange(sellLoaf('transfer'), 'cash');
  bakery.submitRecord('payment.reverse', { paymentId: change.paymentId });
  expect(getRefusalCode(change)).toBe('payment_not_changeable');
});
