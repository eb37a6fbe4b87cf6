import { fromNaira, TestBakery } from '@loafbook/test/support/testBakery';

const buildExpense = (naira: number) => ({
  category: 'Fuel',
  amount: fromNaira(naira),
  date: '2026-03-02',
});

let bakery: TestBakery;
let shiftId: string;
let expenseId: string;
beforeEach(() => {
  bakery = new TestBakery();
  shiftId = bakery.submitRecord('shift.open', { outletId: bakery.outletId, float: 0 });
  expenseId = bakery.submitRecord('expense.add', { ...buildExpense(80_000), shiftId });
});

test('only the replacement counts as an expense', () => {
  bakery.submitRecord('expense.void', { expenseId, replacement: buildExpense(8000) });
  expect(bakery.getProfit().expenses).toBe(fromNaira(8000));
});

test('a voided expense is no longer paid out of its shift', () => {
  bakery.submitRecord('expense.void', { expenseId });
  expect(bakery.getRow('shift', shiftId).tally.paidOut).toBe(0);
});

test('an expense can be voided only once', () => {
  bakery.submitRecord('expense.void', { expenseId });
  expect(bakery.getRefusal('expense.void', { expenseId })?.code).toBe('expense_voided');
});

test('a cashier receives the correction of their own pay-out', () => {
  const options = { role: 'cashier' } as const;
  const ownShiftId = bakery.submitRecord(
    'shift.open',
    { outletId: bakery.outletId, float: 0 },
    options
  );
  const payOutId = bakery.submitRecord(
    'expense.add',
    { ...buildExpense(50), shiftId: ownShiftId },
    options
  );
  bakery.submitRecord('expense.void', { expenseId: payOutId });
  expect(
    bakery.buildVisibleBooks('cashier').findRows('expense', 'reversesId', payOutId)
  ).toHaveLength(1);
});
