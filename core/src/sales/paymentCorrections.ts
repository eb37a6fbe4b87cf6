// Payments are append-only, so a wrong one is voided by an opposite payment with the same time.
import type { Books } from '../books/books';
import { addToTally } from '../cash/shifts';
import { toMoney } from '../money';
import type { RuleContext } from '../records/recordDefinition';
import { getReversalId } from '../stock/movements';
import type { PaymentPart } from './amounts';
import { getPaymentId, getTakingsField, postPayments, type PaymentOrigin } from './payments';
import type { Payment } from './tables';

function getOppositePaymentId({ id, purpose }: Payment): string {
  return getPaymentId(getReversalId(id), purpose, 0);
}

export function isPaymentVoided(books: Books, payment: Payment): boolean {
  return books.getRow('payment', getOppositePaymentId(payment)) !== undefined;
}

/** Drops each voided payment together with its opposite. */
export function omitVoidedPayments(payments: readonly Payment[]): readonly Payment[] {
  const negativeIds = new Set(payments.filter(({ amount }) => amount < 0).map(({ id }) => id));
  // Deriving an id computes a hash, which most sales do not need.
  if (negativeIds.size === 0) return payments;
  const omittedIds = new Set(
    payments.flatMap((payment) => {
      const oppositeId = getOppositePaymentId(payment);
      return negativeIds.has(oppositeId) ? [payment.id, oppositeId] : [];
    })
  );
  return payments.filter(({ id }) => !omittedIds.has(id));
}

/** Posts `part` as takings of `origin.shiftId`, even if that shift is closed. */
export function postCorrection(
  context: RuleContext,
  part: PaymentPart,
  { shiftId, ...origin }: PaymentOrigin
): void {
  // With `shiftId`, `postPayments` would tally a negative cash amount as a refund.
  postPayments(context, [part], origin);
  if (shiftId)
    addToTally(context, shiftId, getTakingsField(part.method, origin.purpose), part.amount);
}

/** Takes `payment` out of its day's totals, its shift's tally and the bank check. */
export function voidPayment(
  context: RuleContext,
  payment: Pick<Payment, 'id' | 'method' | 'amount' | 'createdAt'>,
  origin: PaymentOrigin
): void {
  const { id, method, amount, createdAt } = payment;
  // Payment ids derive from `recordId`, and the record's own is reserved for a replacement.
  const reversalContext = { ...context, recordId: getReversalId(id), at: createdAt };
  postCorrection(reversalContext, { method, amount: toMoney(-amount) }, origin);
  if (method === 'cash') return;
  context.books.putRow('paymentCheck', {
    id,
    hasArrived: false,
    isVoided: true,
    checkedBy: context.author.userId,
    checkedAt: context.at,
  });
}
