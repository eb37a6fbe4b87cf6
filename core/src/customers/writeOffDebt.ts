import { z } from 'zod';

import { requireRow } from '../books/books';
import { postLoss } from '../finance/losses';
import { toMoney } from '../money';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema, positiveMoneySchema, reasonSchema } from '../schemas';
import { postCustomerEntry } from './ledger';

export const writeOffDebt = defineRecord({
  permission: 'supervise',
  schema: z.object({ customerId: idSchema, amount: positiveMoneySchema, reason: reasonSchema }),

  checkAndMove(context, { customerId, amount, reason }) {
    const { balance } = requireRow(context.books, 'customer', customerId);
    // No money changed hands, so even a late write-off beyond the balance is refused.
    if (amount > balance)
      throw new Refusal('exceeds_balance', { balance, excess: toMoney(amount - balance) });
    postCustomerEntry(context, {
      customerId,
      kind: 'write_off',
      amount: toMoney(-amount),
      note: reason,
    });
    postLoss(context, customerId, {
      kind: 'badDebt',
      amount,
      outletId: null,
      itemId: null,
      refId: customerId,
      source: { kind: 'customer', id: customerId },
      userId: context.author.userId,
    });
  },
});
