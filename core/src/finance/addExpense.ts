import { z } from 'zod';

import { requireRow } from '../books/books';
import { addToTally, requireOpenShift } from '../cash/shifts';
import { requireTrip } from '../distribution/trips';
import { defineRecord, requirePermission } from '../records/recordDefinition';
import { daySchema, idSchema, nameSchema, noteSchema, positiveMoneySchema } from '../schemas';

export const addExpense = defineRecord({
  permission: 'sell',
  schema: z.object({
    category: nameSchema,
    amount: positiveMoneySchema,
    date: daySchema,
    note: noteSchema.nullable().default(null),
    outletId: idSchema.nullable().default(null),
    /** Pays the expense from that shift's cash, which any seller may do from their own. */
    shiftId: idSchema.nullish(),
    tripId: idSchema.nullish(),
  }),

  checkAndMove(context, { tripId, ...expense }) {
    const shiftId = tripId ? requireTrip(context.books, tripId).id : (expense.shiftId ?? null);
    const shift = shiftId ? requireOpenShift(context, shiftId) : null;
    if (shift) addToTally(context, shift.id, 'paidOut', expense.amount);
    else requirePermission(context.author, 'addExpenses');
    const outletId = shift?.outletId ?? expense.outletId;
    if (outletId) requireRow(context.books, 'outlet', outletId);
    context.books.putRow('expense', {
      id: context.recordId,
      ...expense,
      outletId,
      shiftId,
      reversesId: null,
      userId: context.author.userId,
      createdAt: context.at,
    });
  },
});
