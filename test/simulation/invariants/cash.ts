import assert from 'node:assert/strict';

import { calculateExpectedCash } from '@loafbook/core/cash/shifts';
import { getStaffAccount } from '@loafbook/core/cash/staffAccounts';
import { STAFF_DEBT_KINDS } from '@loafbook/core/cash/tables';
import { sumMoney } from '@loafbook/core/money';

import type { SimulatedBakery } from '../simulatedBakery';

function sumAmounts(rows: { amount: number }[]) {
  return sumMoney(rows, (row) => row.amount);
}

/** The loss is expected less counted cash. The person is charged with it unless it is negative. */
export function checkCashLossesMatchShifts({ stored: { books } }: SimulatedBakery) {
  for (const shift of books.listRows('shift')) {
    const { id, countedCash } = shift;
    const cashShort = countedCash === null ? 0 : calculateExpectedCash(shift) - countedCash;
    const losses = books.findRows('loss', 'refId', id).filter(({ kind }) => kind === 'cash');
    const charges = books
      .findRows('staffEntry', 'refId', id)
      .filter(({ debtKind }) => debtKind === 'cash');
    assert.equal(sumAmounts(losses), cashShort);
    assert.equal(sumAmounts(charges), Math.max(0, cashShort));
  }
}

export function checkStaffAccountsMatchEntries({ stored: { books } }: SimulatedBakery) {
  for (const { userId } of books.listRows('member')) {
    const entries = books.findRows('staffEntry', 'userId', userId);
    for (const kind of STAFF_DEBT_KINDS) {
      assert.equal(
        getStaffAccount(books, userId)[kind],
        sumAmounts(entries.filter(({ debtKind }) => debtKind === kind))
      );
    }
  }
}
