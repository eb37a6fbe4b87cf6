import type { Books } from '../books/books';
import { groupBy, sortBy } from '../collections';
import type { Money } from '../money';
import { normalizeName } from '../search';
import type { Item } from '../stock/tables';

export const SELLING_MODES = ['retail', 'wholesale'] as const;
export type SellingMode = (typeof SELLING_MODES)[number];

/** Returns the price that the till charges. Zero counts as not set; wholesale defaults to retail. */
export function getSellingPrice(item: Item, mode: SellingMode): Money | null {
  return (mode === 'wholesale' && item.wholesalePrice) || item.retailPrice || null;
}

/** Returns item ids by how many of the outlet's sales in `books` include them, most first. */
export function rankUsualProducts(books: Books, outletId: string): string[] {
  const soldLines = books.findRows('saleLine', 'outletId', outletId).filter((line) => line.qty > 0);
  return sortBy(
    [...groupBy(soldLines, (line) => line.itemId)],
    ([, lines]) => -lines.length,
    ([itemId]) => itemId
  ).map(([itemId]) => itemId);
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
