import { z } from 'zod';

import { postLoss } from '../finance/losses';
import { toMoney } from '../money';
import { defineRecord, requirePermission } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { postPayments } from '../sales/payments';
import { MONEY_METHODS } from '../sales/tables';
import { requireTill, tillSchema } from '../sales/till';
import { idSchema, positiveMoneySchema, reasonSchema } from '../schemas';
import { getSettlePermission, getStaffAccount, postStaffEntry } from './staffAccounts';
import { STAFF_DEBT_KINDS } from './tables';

const debtSchema = z.object({
  userId: idSchema,
  debtKind: z.enum(STAFF_DEBT_KINDS),
  amount: positiveMoneySchema,
});

/** A repayment is cash in and lowers the loss. A waiver only clears the account. */
export const settleStaffDebt = defineRecord({
  permission: 'supervise',
  schema: z.discriminatedUnion('action', [
    debtSchema.extend({
      action: z.literal('repayment'),
      method: z.enum(MONEY_METHODS),
      ...tillSchema.shape,
    }),
    debtSchema.extend({ action: z.literal('waiver'), reason: reasonSchema }),
  ]),

  checkAndMove(context, settlement) {
    const { userId, debtKind, action } = settlement;
    requirePermission(context.author, getSettlePermission(context.author.userId, userId));
    const balance = getStaffAccount(context.books, userId)[debtKind];
    const isLateRepayment = action === 'repayment' && context.isLate('staffAccount', userId);
    if (settlement.amount > balance && !isLateRepayment) {
      throw new Refusal('exceeds_balance', {
        balance,
        excess: toMoney(settlement.amount - balance),
      });
    }

    const entry = { userId, amount: toMoney(-settlement.amount), refId: context.recordId };
    if (action === 'waiver') {
      postStaffEntry(context, { ...entry, debtKind, action, note: settlement.reason });
      return;
    }
    const till = requireTill(context, settlement);
    postStaffEntry(context, { ...entry, debtKind, action });
    postPayments(context, [settlement], { ...till, purpose: 'staff' });
    postLoss(context, debtKind, {
      ...entry,
      kind: debtKind,
      outletId: till.outletId,
      itemId: null,
      source: { kind: 'staffAccount', id: userId },
    });
  },
});
