import { z } from 'zod';

import { requireRow } from '../books/books';
import { postCustomerEntry } from '../customers/ledger';
import { postLoss } from '../finance/losses';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { negatePayments, postPayments } from '../sales/payments';
import type { Payment } from '../sales/tables';
import { idSchema } from '../schemas';
import { postStaffEntry } from './staffAccounts';

export function isBankPayment({ method, amount }: Payment): boolean {
  return (method === 'transfer' || method === 'card') && amount > 0;
}

/** A payment that never arrived becomes a customer's debt, or else cash short against its taker. */
export const reverseUnreceivedPayment = defineRecord({
  permission: 'supervise',
  schema: z.object({ paymentId: idSchema, customerId: idSchema.nullable().default(null) }),

  checkAndMove(context, { paymentId, customerId }) {
    const { books, author, at } = context;
    const payment = requireRow(books, 'payment', paymentId);
    if (!isBankPayment(payment) || books.getRow('paymentCheck', paymentId)?.hasArrived === false) {
      throw new Refusal('payment_not_reversible', { paymentId });
    }
    const { amount, method, outletId, userId } = payment;
    books.putRow('paymentCheck', {
      id: paymentId,
      hasArrived: false,
      isVoided: false,
      checkedBy: author.userId,
      checkedAt: at,
    });
    postPayments(context, negatePayments([payment]), {
      outletId,
      purpose: 'unreceived',
      customerId,
    });
    if (customerId) {
      postCustomerEntry(context, { customerId, kind: 'unreceived', amount, method, outletId });
      return;
    }
    const refId = payment.saleId ?? paymentId;
    postLoss(context, paymentId, {
      kind: 'cash',
      amount,
      outletId,
      itemId: null,
      refId,
      source: payment.saleId
        ? { kind: 'sale', id: payment.saleId }
        : { kind: 'staffAccount', id: userId },
      userId,
    });
    postStaffEntry(context, { userId, debtKind: 'cash', action: 'unreceived', amount, refId });
  },
});
