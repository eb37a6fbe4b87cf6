import { z } from 'zod';

import { requireRow } from '../books/books';
import { addToTally } from '../cash/shifts';
import { toMoney } from '../money';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { idSchema } from '../schemas';
import { getReversalId } from '../stock/movements';
import { addExpense } from './addExpense';

/** Cancels an expense with a negative one on the same date, and optionally enters it afresh. */
export const voidExpense = defineRecord({
  permission: 'addExpenses',
  schema: z.object({
    expenseId: idSchema,
    replacement: addExpense.schema.omit({ shiftId: true, tripId: true }).optional(),
  }),

  checkAndMove(context, { expenseId, replacement }) {
    const { books } = context;
    const original = requireRow(books, 'expense', expenseId);
    const id = getReversalId(expenseId);
    if (original.reversesId || books.getRow('expense', id))
      throw new Refusal('expense_voided', { expenseId });

    // A seller's device receives only their own expenses, so a corrected pay-out stays theirs.
    const { userId } = original.shiftId ? original : context.author;
    const corrected = { ...original, userId, createdAt: context.at };
    books.putRow('expense', {
      ...corrected,
      id,
      amount: toMoney(-original.amount),
      reversesId: expenseId,
    });
    if (replacement) {
      const outletId = original.shiftId ? original.outletId : replacement.outletId;
      if (outletId) requireRow(books, 'outlet', outletId);
      books.putRow('expense', { ...corrected, ...replacement, id: context.recordId, outletId });
    }
    if (original.shiftId)
      addToTally(
        context,
        original.shiftId,
        'paidOut',
        (replacement?.amount ?? 0) - original.amount
      );
  },
});
