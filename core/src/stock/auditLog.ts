import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { getStockLevelId } from './levels';
import type { Movement } from './tables';

/**
 * Lists the movements of one item, or of all, in reverse posting order. In time order, a late
 * record's `balanceAfter` would not follow from the row before it.
 */
export function listMovements(books: Books, itemId?: string): Movement[] {
  return sortBy(
    itemId ? books.findRows('movement', 'itemId', itemId) : books.listRows('movement'),
    (movement) => -movement.sequence,
    (movement) => -movement.ordinal
  );
}

/**
 * Given movements in descending time order, returns the ids of those posted after a newer one of
 * the same item and outlet. Their `balanceAfter` does not follow from the row before them.
 */
export function findLateMovementIds(movements: readonly Movement[]): Set<string> {
  const lateIds = new Set<string>();
  const minSequences = new Map<string, number>();
  for (const { id, itemId, outletId, sequence } of movements) {
    const levelId = getStockLevelId(itemId, outletId);
    if (sequence > (minSequences.get(levelId) ?? Infinity)) lateIds.add(id);
    else minSequences.set(levelId, sequence);
  }
  return lateIds;
}
