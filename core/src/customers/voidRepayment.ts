import { z } from 'zod';

import { requireRow, type Books } from '../books/books';
import { addToTally } from '../cash/shifts';
import { toInstant } from '../calendar';
import { toMoney } from '../money';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import type { PaymentPart } from '../sales/amounts';
import { getPaymentId, moneyPaymentSchema, postPayments } from '../sales/payments';
import type { PaymentMethod } from '../sales/tables';
import { idSchema, reasonSchema } from '../schemas';
import { getReversalId } from '../stock/movements';
import { postCustomerEntry } from './ledger';
import type { CustomerEntry } from './tables';

export type RepaymentEntry = CustomerEntry & {
  method: Exclude<PaymentMethod, 'credit'>;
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

/** Posts `part` under the outlet, user and shift of `original`, even if that shift is closed. */
function postCorrection(
  context: RuleContext,
  { outletId, userId, shiftId }: RepaymentEntry,
  part: PaymentPart & { customerId: string }
): void {
  const { customerId, method, amount } = part;
  // With `shiftId`, `postPayments` would tally a negative cash amount as a refund.
  postPayments(context, [part], { outletId, userId, customerId, purpose: 'repayment' });
  if (shiftId) addToTally(context, shiftId, method === 'cash' ? 'cashRepayments' : method, amount);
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
  // Payment ids derive from `recordId`, and the record's own is reserved for the replacement.
  const reversal = { customerId, method, amount: toMoney(-total) };
  postCorrection({ ...context, recordId: reversalId }, original, reversal);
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
  postCorrection(context, original, replacement);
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
    const { books, author, at } = context;
    const original = requireRow(books, 'customerEntry', entryId);
    if (!isVoidableRepayment(books, original)) throw new Refusal('repayment_voided', { entryId });
    const { customerId, createdAt, total } = original;

    postReversal({ ...context, at: createdAt }, original, reason);
    if (replacement) {
      // The offset of 1 ms sorts the replacement after the reversal in the ledger.
      const replacedAt = toInstant(Date.parse(createdAt) + 1);
      postReplacement({ ...context, at: replacedAt }, original, replacement);
    }
    if (original.method !== 'cash') {
      books.putRow('paymentCheck', {
        id: getRepaymentId(original),
        hasArrived: false,
        isVoided: true,
        checkedBy: author.userId,
        checkedAt: at,
      });
    }
    flagRecord(context, { code: 'repayment_voided', customerId, amount: total, reason });
  },
});
