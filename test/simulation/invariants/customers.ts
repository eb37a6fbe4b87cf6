import assert from 'node:assert/strict';

import { sortBy } from '@loafbook/core/collections';
import { sumMoney } from '@loafbook/core/money';

import type { SimulatedBakery } from '../simulatedBakery';

export function checkBalancesMatchLedgers({ stored: { books } }: SimulatedBakery) {
  for (const { id, balance, debts } of books.listRows('customer')) {
    let runningBalance = 0;
    for (const entry of sortBy(
      books.findRows('customerEntry', 'customerId', id),
      (row) => row.sequence
    )) {
      runningBalance += entry.amount;
      assert.equal(entry.balanceAfter, runningBalance);
    }
    assert.equal(balance, runningBalance);
    assert.equal(
      balance,
      sumMoney(debts, (debt) => debt.amount)
    );
  }
}

/** Derives what each customer owes from payments and losses, without the customer's ledger. */
export function checkBalancesMatchPayments({ stored: { books } }: SimulatedBakery) {
  for (const { id, balance, refundDue, openingBalance } of books.listRows('customer')) {
    const payments = books.findRows('payment', 'customerId', id);
    const credit = sumMoney(payments, ({ method, amount }) => (method === 'credit' ? amount : 0));
    const repaid = sumMoney(payments, ({ purpose, amount }) =>
      purpose === 'sale' || purpose === 'deposit' ? 0 : amount
    );
    const writtenOff = sumMoney(books.findRows('loss', 'refId', id), (loss) => loss.amount);
    assert.equal(balance - refundDue, openingBalance + credit - repaid - writtenOff);
  }
}
