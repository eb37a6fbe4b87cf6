import type { Books } from '../books/books';
import { sortBy } from '../collections';
import type { Money } from '../money';
import { normalizeName } from '../search';
import type { Item } from '../stock/tables';

/** Returns the price that the till charges. A price of zero counts as not set. */
export function getSellingPrice(item: Item): Money | null {
  return item.retailPrice || null;
}

/**
 * Lists the products in `pinnedIds` in that order, even if archived or renamed since, followed by
 * the other active products by name.
 */
export function listTillProducts(books: Books, pinnedIds: readonly string[] = []): Item[] {
  const pinnedIndexes = new Map(pinnedIds.map((id, index) => [id, index]));
  const entries = books
    .findRows('item', 'category', 'finished')
    .filter((item) => !item.archived || pinnedIndexes.has(item.id))
    .map((item) => ({ item, normalizedName: normalizeName(item.name) }));
  return sortBy(
    entries,
    ({ item }) => pinnedIndexes.get(item.id) ?? pinnedIds.length,
    ({ normalizedName }) => normalizedName,
    ({ item }) => item.id
  ).map(({ item }) => item);
}
