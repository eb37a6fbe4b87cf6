import { getLocalDay } from '@loafbook/core/calendar';
import { listTillProducts, rankUsualProducts } from '@loafbook/core/sales/products';
import type { Till } from '@loafbook/core/sales/till';
import type { Item } from '@loafbook/core/stock/tables';
import { use, useEffect, useState } from 'react';
import { z } from 'zod';

import { getBooks, selectBakery, useBooks } from '@/state/books';
import { getCurrentTime } from '@/state/clock';
import { defineMemberValue, getMemberValue, updateMemberValue } from '@/state/memberValues';
import { UpdateGateContext } from '@/state/updateGate';

import { selectTillProducts } from './tillStock';

const rankingSchema = z.object({
  day: z.string(),
  outletId: z.string(),
  itemIds: z.array(z.string()),
});
type Ranking = z.infer<typeof rankingSchema>;

const rankingValue = defineMemberValue('tillRanking', rankingSchema.nullable(), null);

/** One ranking lasts the day, so that the day's own sales move no tile. */
function loadRanking(day: string, outletId: string): Ranking {
  const storedRanking = getMemberValue(rankingValue);
  if (storedRanking?.day === day && storedRanking.outletId === outletId) return storedRanking;
  return { day, outletId, itemIds: rankUsualProducts(getBooks(), outletId) };
}

function listPinnedIds(ranking: Ranking): string[] {
  return listTillProducts(getBooks(), ranking.itemIds)
    .filter((product) => !product.archived)
    .map((product) => product.id);
}

function loadOrder(outletId: string): { ranking: Ranking; pinnedIds: string[] } {
  const today = getLocalDay(getCurrentTime(), selectBakery(getBooks()).timeZone);
  const ranking = loadRanking(today, outletId);
  return { ranking, pinnedIds: listPinnedIds(ranking) };
}

/** Lists usual products first. It sorts only as the till opens, so no change moves a visible tile. */
export function useTillProducts(till: Till): Item[] {
  const { outletId } = till;
  const gate = use(UpdateGateContext);
  const [{ ranking, pinnedIds }, setOrder] = useState(() => loadOrder(outletId));
  useEffect(() => gate.subscribeToResume(() => setOrder(loadOrder(outletId))), [gate, outletId]);
  useEffect(() => updateMemberValue(rankingValue, () => ranking), [ranking]);
  return useBooks(selectTillProducts, till, pinnedIds);
}
