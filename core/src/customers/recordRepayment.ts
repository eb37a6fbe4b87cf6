import { z } from 'zod';

import { toMoney } from '../money';
import { defineRecord } from '../records/recordDefinition';
import { postPayments, referenceSchema } from '../sales/payments';
import { MONEY_METHODS } from '../sales/tables';
import { requireTill, tillSchema } from '../sales/till';
import { idSchema, positiveMoneySchema } from '../schemas';
import { postCustomerEntry } from './ledger';

export const recordRepayment = defineRecord({
  permission: 'sell',
  schema: tillSchema.extend({
    customerId: idSchema,
    method: z.enum(MONEY_METHODS),
    amount: positiveMoneySchema,
    reference: referenceSchema,
  }),

  checkAndMove(context, repayment) {
    const { customerId, outletId, method, amount } = repayment;
    const till = requireTill(context, repayment);
    postCustomerEntry(context, {
      customerId,
      kind: 'payment',
      amount: toMoney(-amount),
      method,
      outletId,
    });
    postPayments(context, [repayment], { ...till, purpose: 'repayment', customerId });
  },
});
