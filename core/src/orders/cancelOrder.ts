import { toMoney, ZERO_MONEY } from '../money';
import { defineRecord } from '../records/recordDefinition';
import { moneyPaymentSchema } from '../sales/payments';
import { postSale } from '../sales/postSale';
import { requireTill, tillSchema } from '../sales/till';
import { idSchema, moneySchema } from '../schemas';
import { putOrder, reportDepositConflict, reportStatusConflict, requireOrder } from './orders';
import { postRefund } from './refundDeposit';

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
