// The expense list's filter, which lives in the URL so that reports can link to it.
import { createDayRange, getMonthStart } from '@loafbook/core/dayRanges';
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { daySchema, idSchema, nameSchema } from '@loafbook/core/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useToday } from '@/state/books';

export interface ExpenseFilter extends TotalsScope {
  category?: string;
}

const paramsSchema = z.object({
  from: daySchema.optional().catch(undefined),
  to: daySchema.optional().catch(undefined),
  category: nameSchema.optional().catch(undefined),
  outletId: idSchema.optional().catch(undefined),
});

/** The range defaults to this month. */
export function useExpenseFilter(): ExpenseFilter {
  const today = useToday();
  const { from, to = today, ...fields } = paramsSchema.parse(useLocalSearchParams());
  return { ...fields, ...createDayRange(from ?? getMonthStart(to), to) };
}

export function updateExpenseFilter(changes: Partial<ExpenseFilter>): void {
  router.setParams(changes);
}
