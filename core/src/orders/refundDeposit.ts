import { postCustomerEntry } from '../customers/ledger';
import { toMoney, type Money } from '../money';
import { hasPermission } from '../permissions';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { flagRecord } from '../review/flagRecord';
import type { PaymentPart } from '../sales/amounts';
import { moneyPaymentSchema, postPayments } from '../sales/payments';
import { requireTill, tillSchema, type Till } from '../sales/till';
import { idSchema } from '../schemas';
import { putOrder, reportDepositConflict, requireOrder } from './orders';

/** `excess` is the part of `refund` that no deposit covers. The customer owes it back. */
export function postRefund(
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

/** Refunds part or all of a deposit and leaves the order's status unchanged. */
export const refundDeposit = defineRecord({
  permission: 'sellAtCounter',
  schema: tillSchema.extend({ orderId: idSchema, deposit: moneyPaymentSchema }),

  checkAndMove(context, data) {
    const { deposit } = data;
    const till = requireTill(context, data);
    const order = requireOrder(context, data.orderId);
    const { customerId, depositHeld } = order;
    const excess = toMoney(Math.max(0, deposit.amount - depositHeld));
    if (excess > 0) reportDepositConflict(context, order, excess);
    putOrder(context, { ...order, depositHeld: toMoney(depositHeld - deposit.amount + excess) });
    postRefund(context, { ...till, customerId }, deposit, excess);
  },
});
