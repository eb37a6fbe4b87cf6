import { toMoney } from '../money';
import { hasPermission } from '../permissions';
import { defineRecord } from '../records/recordDefinition';
import { flagRecord } from '../review/flagRecord';
import { moneyPaymentSchema, postPayments } from '../sales/payments';
import { requireTill, tillSchema } from '../sales/till';
import { idSchema } from '../schemas';
import { postCustomerEntry } from './ledger';

export const recordRepayment = defineRecord({
  permission: 'sell',
  schema: tillSchema.extend({ customerId: idSchema, ...moneyPaymentSchema.shape }),

  checkAndMove(context, repayment) {
    const { customerId, outletId, method, amount } = repayment;
    const till = requireTill(context, repayment);
    postCustomerEntry(context, {
      customerId,
      kind: 'payment',
      amount: toMoney(-amount),
      method,
      outletId,
      shiftId: till.shiftId,
    });
    postPayments(context, [repayment], { ...till, purpose: 'repayment', customerId });
    // A driver has no drawer, so no count would ever cover this cash.
    if (method === 'cash' && !till.shiftId && !hasPermission(context.author, 'sellAtCounter')) {
      flagRecord(context, { code: 'cash_outside_trip', amount });
    }
  },
});
