import { createSearch } from '@loafbook/core/search';
import { useMemo } from 'react';

/** The items that match `query`. Declare `getText` outside the component, to index only once. */
export function useSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string
): Item[] {
  const findMatches = useMemo(() => createSearch(items, getText), [items, getText]);
  return useMemo(() => findMatches(query), [findMatches, query]);
}
