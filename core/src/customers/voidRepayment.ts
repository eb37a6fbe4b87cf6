import { z } from 'zod';

import { requireRow, type Books } from '../books/books';
import { toInstant } from '../calendar';
import { toMoney } from '../money';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { postCorrection, voidPayment } from '../sales/paymentCorrections';
import { getPaymentId, moneyPaymentSchema, type PaymentOrigin } from '../sales/payments';
import type { MoneyMethod } from '../sales/tables';
import { idSchema, reasonSchema } from '../schemas';
import { getReversalId } from '../stock/movements';
import { postCustomerEntry } from './ledger';
import type { CustomerEntry } from './tables';

export type RepaymentEntry = CustomerEntry & {
  method: MoneyMethod;
  outletId: string;
};

const replacementSchema = moneyPaymentSchema.extend({ customerId: idSchema });

function getRepaymentId({ refId }: CustomerEntry): string {
  return getPaymentId(refId, 'repayment', 0);
}

/** False once the repayment is voided, or reversed by the bank check. */
export function isVoidableRepayment(books: Books, entry: CustomerEntry): entry is RepaymentEntry {
  return (
    entry.kind === 'payment' &&
    !books.getRow('customerEntry', getReversalId(entry.id)) &&
    books.getRow('paymentCheck', getRepaymentId(entry))?.hasArrived !== false
  );
}

function getOrigin({ outletId, customerId, userId, shiftId }: RepaymentEntry): PaymentOrigin {
  return { purpose: 'repayment', outletId, customerId, userId, shiftId };
}

function postReversal(context: RuleContext, original: RepaymentEntry, reason: string): void {
  const { customerId, outletId, method, total } = original;
  const customer = requireRow(context.books, 'customer', customerId);
  // The part of `total` above the balance became a refund due. Any of it since paid out is now owed.
  const cancelledRefund = Math.min(total + original.amount, customer.refundDue);
  context.books.putRow('customer', {
    ...customer,
    refundDue: toMoney(customer.refundDue - cancelledRefund),
  });
  const reversalId = getReversalId(original.id);
  postCustomerEntry(context, {
    id: reversalId,
    customerId,
    kind: 'payment_void',
    total,
    amount: toMoney(total - cancelledRefund),
    method,
    note: reason,
    outletId,
    restoredDebts: original.clearedDebts,
  });
}

function postReplacement(
  context: RuleContext,
  original: RepaymentEntry,
  replacement: z.output<typeof replacementSchema>
): void {
  const { outletId, userId, shiftId } = original;
  const { customerId, method, amount } = replacement;
  postCustomerEntry(context, {
    customerId,
    kind: 'payment',
    amount: toMoney(-amount),
    method,
    outletId,
    userId,
    shiftId,
  });
  postCorrection(context, replacement, { ...getOrigin(original), customerId });
}

/** Reverses a repayment as of its own time, and optionally posts the correct one in its place. */
export const voidRepayment = defineRecord({
  permission: 'supervise',
  schema: z.object({
    entryId: idSchema,
    reason: reasonSchema,
    replacement: replacementSchema.optional(),
  }),

  checkAndMove(context, { entryId, reason, replacement }) {
    const { books } = context;
    const original = requireRow(books, 'customerEntry', entryId);
    if (!isVoidableRepayment(books, original)) throw new Refusal('repayment_voided', { entryId });
    const { customerId, createdAt, method, total } = original;

    postReversal({ ...context, at: createdAt }, original, reason);
    const payment = { id: getRepaymentId(original), method, amount: total, createdAt };
    voidPayment(context, payment, getOrigin(original));
    if (replacement) {
      // The offset of 1 ms sorts the replacement after the reversal in the ledger.
      const replacedAt = toInstant(Date.parse(createdAt) + 1);
      postReplacement({ ...context, at: replacedAt }, original, replacement);
    }
    flagRecord(context, { code: 'repayment_voided', customerId, amount: total, reason });
  },
});
