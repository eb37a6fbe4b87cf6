import assert from 'node:assert/strict';

import { sumMoney } from '@loafbook/core/money';

import type { SimulatedBakery } from '../simulatedBakery';

/** Deposits held equal deposit payments less those used, refunded and kept. */
export function checkDepositsMatchPayments({ stored: { books } }: SimulatedBakery) {
  for (const { id } of books.listRows('customer')) {
    const payments = books.findRows('payment', 'customerId', id);
    const paidLessRefunded = sumMoney(payments, ({ purpose, amount }) =>
      purpose === 'deposit' ? amount : 0
    );
    const usedOrKept = sumMoney(
      books.findRows('sale', 'customerId', id),
      (sale) => sale.depositUsed
    );
    const held = sumMoney(
      books.findRows('customerOrder', 'customerId', id),
      (order) => order.depositHeld
    );
    assert.equal(held, paidLessRefunded - usedOrKept);
  }
}
