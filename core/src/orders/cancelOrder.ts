import { postCustomerEntry } from '../customers/ledger';
import { toMoney, ZERO_MONEY, type Money } from '../money';
import { hasPermission } from '../permissions';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { flagRecord } from '../review/flagRecord';
import type { PaymentPart } from '../sales/amounts';
import { moneyPaymentSchema, postPayments } from '../sales/payments';
import { postSale } from '../sales/postSale';
import { requireTill, tillSchema, type Till } from '../sales/till';
import { idSchema, moneySchema } from '../schemas';
import { putOrder, reportDepositConflict, reportStatusConflict, requireOrder } from './orders';

/** `excess` is the part of `refund` that no deposit covers. The customer owes it back. */
function postRefund(
  context: RuleContext,
  origin: Till & { customerId: string },
  refund: PaymentPart,
  excess: Money
): void {
  const { customerId, outletId } = origin;
  const coveredPart = { ...refund, amount: toMoney(excess - refund.amount) };
  postPayments(context, [coveredPart], { ...origin, purpose: 'deposit' });
  // No goods come back to prove this refund, so a Manager sees each one that a cashier pays.
  if (!hasPermission(context.author, 'supervise')) {
    flagRecord(context, { code: 'deposit_refunded', customerId, amount: refund.amount });
  }
  if (excess === 0) return;
  postPayments(context, [{ ...refund, amount: toMoney(-excess) }], {
    ...origin,
    purpose: 'repayment',
  });
  postCustomerEntry(context, {
    customerId,
    kind: 'refund',
    amount: excess,
    method: refund.method,
    outletId,
  });
}

/** Cancels an order and settles its deposit. It also settles a deposit that a closed order holds. */
export const cancelOrder = defineRecord({
  permission: 'sellAtCounter',
  schema: tillSchema.extend({
    orderId: idSchema,
    refund: moneyPaymentSchema.nullable().default(null),
    keptAmount: moneySchema.default(ZERO_MONEY),
  }),

  checkAndMove(context, data) {
    const { orderId, refund, keptAmount } = data;
    const till = requireTill(context, data);
    const order = requireOrder(context, orderId);
    const { customerId, depositHeld, status } = order;
    const refundAmount = refund?.amount ?? 0;
    const refunded = Math.min(refundAmount, depositHeld);
    const excess = toMoney(refundAmount - refunded);
    const kept = toMoney(Math.min(keptAmount, depositHeld - refunded));
    if (status !== 'open' && depositHeld === 0) reportStatusConflict(context, order, status);
    if (refundAmount + keptAmount !== depositHeld) reportDepositConflict(context, order, excess);

    putOrder(context, {
      ...order,
      status: status === 'open' ? 'cancelled' : status,
      depositHeld: toMoney(depositHeld - refunded - kept),
    });
    if (refund) postRefund(context, { ...till, customerId }, refund, excess);
    if (kept === 0) return;
    postSale(context, till, {
      mode: 'keptDeposit',
      customerId,
      receiptNumber: null,
      orderId,
      depositUsed: kept,
      lines: [],
      payments: [],
    });
  },
});
