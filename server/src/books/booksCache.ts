import { LRUCache } from 'lru-cache';

import type { BakeryTransaction } from '../store/bakeryStore';
import { isSamePosition, type BakeryHead } from '../store/changeLog';
import { LazyBooks } from './lazyBooks';

const MAX_CACHED_ENTRIES = 100_000;
const MAX_REPLAY_BYTES = 2 * 1024 * 1024;

/** Keeps the rows that recent pushes read, so that the next push need not load them. */
export class BooksCache {
  private readonly cache = new LRUCache<string, BakeryHead & { books: LazyBooks }>({
    maxSize: MAX_CACHED_ENTRIES,
    sizeCalculation: ({ books }) => Math.max(books.entryCount, 1),
  });

  /**
   * Removes the bakery's books from the cache and returns them as of the transaction's head.
   * Commits by other writers are replayed from the log; if that fails, the books start empty.
   */
  async takeBooks(bakeryId: string, transaction: BakeryTransaction): Promise<LazyBooks> {
    const cached = this.cache.get(bakeryId);
    this.cache.delete(bakeryId);
    if (cached?.epoch !== transaction.head.epoch) return new LazyBooks();

    const { books, position } = cached;
    const head = transaction.head.position;
    if (isSamePosition(position, head)) return books;

    const entries = await transaction.readLog(position.sequence, head.sequence, MAX_REPLAY_BYTES);
    if (!isSamePosition(position, entries[0]?.from) || !isSamePosition(head, entries.at(-1)?.to)) {
      return new LazyBooks();
    }
    for (const entry of entries) books.applyChanges(entry.changes);
    return books;
  }

  /** `books` must match the committed state at `head`. */
  putBooks(bakeryId: string, books: LazyBooks, head: BakeryHead): void {
    this.cache.set(bakeryId, { ...head, books });
  }
}
