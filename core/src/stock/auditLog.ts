import type { Books } from '../books/books';
import { sortBy } from '../collections';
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
