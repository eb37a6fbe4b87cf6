import { fromNaira, TestBakery } from '@loafbook/test/support/testBakery';

import type { Role } from '../permissions';
import { getStaffAccount, sumStaffDebts } from './staffAccounts';

let bakery: TestBakery;
beforeEach(() => {
  bakery = new TestBakery();
});

/** Closes a shift of `role` ₦1,000 short, and returns their user id. */
function closeShiftShort(role: Role) {
  const shiftId = bakery.submitRecord(
    'shift.open',
    { outletId: bakery.outletId, float: fromNaira(1000) },
    { role }
  );
  bakery.submitRecord('shift.close', { shiftId, countedCash: 0 }, { role });
  return bakery.getMember(role).userId;
}

function buildRepayment(userId: string, naira: number) {
  return {
    action: 'repayment',
    userId,
    debtKind: 'cash',
    amount: fromNaira(naira),
    method: 'cash',
    outletId: bakery.outletId,
  } as const;
}

test('a repayment lowers what the person owes', () => {
  const userId = closeShiftShort('cashier');
  bakery.submitRecord('staff.settle', buildRepayment(userId, 400));
  expect(sumStaffDebts(getStaffAccount(bakery.books, userId))).toBe(fromNaira(600));
});

test('a repayment above the debt is refused with the excess', () => {
  expect(
    bakery.getRefusal('staff.settle', buildRepayment(closeShiftShort('cashier'), 1200))
  ).toEqual({ code: 'exceeds_balance', balance: fromNaira(1000), excess: fromNaira(200) });
});

test('a late repayment above the debt is still cash in', () => {
  bakery.submitRecord('staff.settle', buildRepayment(closeShiftShort('cashier'), 1200), {
    isLate: true,
  });
  expect(bakery.getProfit().cashIn).toBe(fromNaira(1200));
});

test('a Manager cannot settle their own debt', () => {
  const repayment = buildRepayment(closeShiftShort('manager'), 1000);
  expect(bakery.getRefusal('staff.settle', repayment, { role: 'manager' })?.code).toBe('forbidden');
});

test.each([
  ['cashier', true],
  ['manager', true],
  ['driver', false],
] as const)("whether a cashier's debt reaches the %s is %s", (role, isVisible) => {
  const userId = closeShiftShort('cashier');
  expect(bakery.buildVisibleBooks(role).getRow('staffAccount', userId) !== undefined).toBe(
    isVisible
  );
});
