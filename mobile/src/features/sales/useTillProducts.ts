import { listTillProducts, rankUsualProducts } from '@loafbook/core/sales/products';
import type { Till } from '@loafbook/core/sales/till';
import type { Item } from '@loafbook/core/stock/tables';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { getBooks, useBooks, useToday } from '@/state/books';
import { defineMemberValue, getMemberValue, updateMemberValue } from '@/state/memberValues';

import { selectTillProducts } from './tillStock';

const rankingSchema = z.object({
  day: z.string(),
  outletId: z.string(),
  itemIds: z.array(z.string()),
});
const rankingValue = defineMemberValue('tillRanking', rankingSchema.nullable(), null);

/** One ranking lasts the day, so that the day's own sales move no tile. */
function loadRanking(day: string, outletId: string): z.infer<typeof rankingSchema> {
  const storedRanking = getMemberValue(rankingValue);
  if (storedRanking?.day === day && storedRanking.outletId === outletId) return storedRanking;
  return { day, outletId, itemIds: rankUsualProducts(getBooks(), outletId) };
}

/** Lists usual products first. It sorts only on mount, so a change from another device moves no tile. */
export function useTillProducts(till: Till): Item[] {
  const today = useToday();
  const [ranking] = useState(() => loadRanking(today, till.outletId));
  useEffect(() => updateMemberValue(rankingValue, () => ranking), [ranking]);
  const [pinnedIds] = useState(() =>
    listTillProducts(getBooks(), ranking.itemIds)
      .filter((product) => !product.archived)
      .map((product) => product.id)
  );
  return useBooks(selectTillProducts, till, pinnedIds);
}
