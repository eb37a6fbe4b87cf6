import { z } from 'zod';

import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { daySchema, idSchema, nameSchema, noteSchema, positiveMoneySchema } from '../schemas';

export const addExpense = defineRecord({
  permission: 'addExpenses',
  schema: z.object({
    category: nameSchema,
    amount: positiveMoneySchema,
    date: daySchema,
    note: noteSchema.nullable().default(null),
    outletId: idSchema.nullable().default(null),
  }),

  checkAndMove(context, expense) {
    if (expense.outletId) requireOutlet(context, expense.outletId);
    context.books.putRow('expense', {
      id: context.recordId,
      ...expense,
      userId: context.author.userId,
      createdAt: context.at,
    });
  },
});
