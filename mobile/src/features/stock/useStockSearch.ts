import type { StockSummary } from '@loafbook/core/stock/summaries';

import { useSearch } from '@/hooks/useSearch';

function getItemName({ item }: StockSummary): string {
  return item.name;
}

export function useStockSearch(summaries: StockSummary[], query: string): StockSummary[] {
  return useSearch(summaries, getItemName, query);
}
