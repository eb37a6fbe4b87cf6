import { toMoney, type Money } from '../money';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { calculateSaleTotal, type PaymentPart } from '../sales/amounts';
import { moneyPaymentSchema, postPayments } from '../sales/payments';
import { requireTill, tillSchema, type Till } from '../sales/till';
import { idSchema } from '../schemas';
import { putOrder, reportStatusConflict, requireOrder } from './orders';
import { isStandingOrder } from './schedule';
import type { CustomerOrder } from './tables';

/** Returns what is left to pay at the order's next collection. */
export function calculateAmountDue({ lines, depositHeld }: CustomerOrder): Money {
  return toMoney(Math.max(0, calculateSaleTotal(lines) - depositHeld));
}

/** A standing order has no limit, since its deposit may pay for several days. */
export function checkDepositLimit(order: CustomerOrder, amount: Money): void {
  const amountDue = calculateAmountDue(order);
  if (amount > amountDue && !isStandingOrder(order)) {
    throw new Refusal('deposit_exceeds_total', { amountDue });
  }
}

/** A deposit is cash in, but neither revenue nor part of the customer's balance. */
export function postDeposit(
  context: RuleContext,
  till: Till,
  order: CustomerOrder,
  deposit: PaymentPart
): void {
  putOrder(context, { ...order, depositHeld: toMoney(order.depositHeld + deposit.amount) });
  postPayments(context, [deposit], { ...till, purpose: 'deposit', customerId: order.customerId });
}

export const takeDeposit = defineRecord({
  permission: 'sellAtCounter',
  schema: tillSchema.extend({ orderId: idSchema, deposit: moneyPaymentSchema }),

  checkAndMove(context, data) {
    const till = requireTill(context, data);
    const order = requireOrder(context, data.orderId);
    if (order.status !== 'open') reportStatusConflict(context, order, order.status);
    if (!context.isLate('customerOrder', order.id)) checkDepositLimit(order, data.deposit.amount);
    postDeposit(context, till, order, data.deposit);
  },
});
