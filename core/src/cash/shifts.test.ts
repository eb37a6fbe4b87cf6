import { buildPayments, ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira, type RecordOptions } from '@loafbook/test/support/testBakery';

import { calculateExpectedCash } from './shifts';
import { getStaffAccount } from './staffAccounts';

const cashier = { role: 'cashier' } as const;
const fuel = { category: 'Fuel', amount: fromNaira(300), date: '2026-03-02' };

let bakery: ShopBakery;
let shiftId: string;
beforeEach(() => {
  bakery = new ShopBakery();
  shiftId = openShift();
});

const openShift = () =>
  bakery.submitRecord('shift.open', { outletId: bakery.outletId, float: fromNaira(5000) }, cashier);
const closeShift = (naira: number, options?: RecordOptions) =>
  bakery.submitRecord(
    'shift.close',
    { shiftId, countedCash: fromNaira(naira) },
    { ...cashier, ...options }
  );
const getExpectedCash = () => calculateExpectedCash(bakery.getRow('shift', shiftId));
const getCashierDebt = () => getStaffAccount(bakery.books, bakery.getMember('cashier').userId).cash;

test('change handed back is not in the drawer', () => {
  bakery.submitRecord('item.save', { itemId: bakery.loafId, retailPrice: fromNaira(1700) });
  bakery.sellLoaves(1, { cashTendered: fromNaira(2000) }, cashier);
  expect(getExpectedCash()).toBe(fromNaira(6700));
});

test('expected cash follows every cash movement and no other', () => {
  bakery.returnLoaves(bakery.sellLoaves(3, {}, cashier), 1, {}, cashier);
  bakery.sellOnCredit(2, cashier);
  bakery.submitRecord('customer.pay', bakery.buildRepayment(500), cashier);
  bakery.submitRecord('expense.add', { ...fuel, shiftId }, cashier);
  bakery.submitRecord(
    'shift.handOver',
    { shiftId, amount: fromNaira(4000), takenBy: 'Owner' },
    cashier
  );
  expect(getExpectedCash()).toBe(fromNaira(5000 + 3000 - 1000 + 500 - 300 - 4000));
});

test.each([
  [4200, 800, 800],
  [5200, -200, 0],
])('a count of ₦%d is a loss of ₦%d and a charge of ₦%d', (counted, loss, charge) => {
  closeShift(counted);
  expect([bakery.getProfit().losses.cash, getCashierDebt()]).toEqual([
    fromNaira(loss),
    fromNaira(charge),
  ]);
});

test('a sale that arrives after the close corrects the difference', () => {
  closeShift(6000);
  bakery.sellLoaves(1, { shiftId }, { ...cashier, isLate: true });
  expect(bakery.getProfit().losses.cash).toBe(0);
});

test('a closed shift refuses a record that is not late', () => {
  closeShift(5000);
  expect(bakery.getRefusal('expense.add', { ...fuel, shiftId }, cashier)?.code).toBe(
    'already_closed'
  );
});

test('a late second close with another count is flagged', () => {
  closeShift(5000);
  closeShift(4000, { isLate: true });
  expect(bakery.listFlagReasons()).toMatchObject([{ code: 'conflicting_cash_count' }]);
});

test("a Manager's correction of the count clears the charge", () => {
  closeShift(500);
  bakery.submitRecord('shift.correct', { shiftId, countedCash: fromNaira(5000) });
  expect(getCashierDebt()).toBe(0);
});

test('a correction is flagged with the count that it replaced', () => {
  closeShift(500);
  bakery.submitRecord('shift.correct', { shiftId, countedCash: fromNaira(5000) });
  expect(bakery.listFlagReasons()).toEqual([
    { code: 'cash_count_corrected', shiftId, previousCash: fromNaira(500) },
  ]);
});

test('a correction of a mistyped float clears the charge', () => {
  closeShift(500);
  const amount = fromNaira(500);
  bakery.submitRecord('shift.correct', { shiftId, countedCash: amount, float: amount });
  expect(getCashierDebt()).toBe(0);
});

test('a correction of the cash handed over is flagged with both amounts', () => {
  closeShift(1000);
  const handedOver = fromNaira(4000);
  bakery.submitRecord('shift.correct', { shiftId, countedCash: fromNaira(1000), handedOver });
  expect(bakery.listFlagReasons()).toEqual([
    { code: 'tally_corrected', field: 'handedOver', previousAmount: 0, amount: handedOver },
  ]);
});

test('a second open shift is refused', () => {
  expect(openShift).toThrow('shift_already_open');
});

test('a cashier cannot add an expense outside a shift', () => {
  expect(bakery.getRefusal('expense.add', fuel, cashier)?.code).toBe('forbidden');
});

describe('a transfer that never arrived', () => {
  let paymentId: string;
  beforeEach(() => {
    bakery.sellLoaves(1, { payments: buildPayments('transfer', 1000) }, cashier);
    paymentId = bakery.listRows('payment')[0]!.id;
  });

  test('is cash short against the person who took it', () => {
    bakery.submitRecord('payment.reverse', { paymentId });
    expect(bakery.getProfit()).toMatchObject({ cashIn: 0, losses: { cash: fromNaira(1000) } });
    expect(getCashierDebt()).toBe(fromNaira(1000));
  });

  test("is no loss when moved to a customer's debt", () => {
    bakery.submitRecord('payment.reverse', { paymentId, customerId: bakery.customerId });
    expect(bakery.getProfit()).toMatchObject({ cashIn: 0, losses: { cash: 0 } });
    expect(bakery.getCustomer().balance).toBe(fromNaira(1000));
  });

  test.each([true, false])('is not reversed twice after isConfirmed %p', (isConfirmed) => {
    bakery.submitRecord('payment.reverse', { paymentId });
    bakery.submitRecord('payment.confirm', { paymentIds: [paymentId], isConfirmed });
    expect(bakery.getRefusal('payment.reverse', { paymentId })?.code).toBe(
      'payment_not_reversible'
    );
  });
});

test('a second close that is not late is refused', () => {
  closeShift(5000);
  expect(() => closeShift(4000)).toThrow('already_closed');
});

test('a late second close with the same count is not flagged', () => {
  closeShift(5000);
  closeShift(5000, { isLate: true });
  expect(bakery.listFlagReasons()).toEqual([]);
});

test('an open shift has no count to correct', () => {
  expect(bakery.getRefusal('shift.correct', { shiftId, countedCash: 0 })?.code).toBe('not_closed');
});

test.each([
  ['cashier', 1],
  ['manager', 0],
] as const)("a %s's handover raises %i flags", (role, flagCount) => {
  bakery.submitRecord(
    'shift.handOver',
    { shiftId, amount: fromNaira(1000), takenBy: 'Bank run' },
    { role }
  );
  expect(bakery.listFlagReasons()).toHaveLength(flagCount);
});

test("a sale cannot put its cash into another outlet's shift", () => {
  const sale = {
    ...bakery.buildSale(bakery.loafId, 1),
    outletId: bakery.addOutlet('shop'),
    shiftId,
  };
  expect(bakery.getRefusal('sale.make', sale)?.code).toBe('wrong_outlet');
});
