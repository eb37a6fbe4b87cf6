// Lets a device check a record that refers to rows which it has pruned.
import type { Books } from '../books/books';
import { DraftBooks } from '../books/draftBooks';
import { listChildKinds, type HistoryEntry } from './entries';
import { HISTORY_KINDS, type HistoryKind } from './kinds';

export type ReferencedEntries = { [Kind in HistoryKind]?: readonly HistoryEntry<Kind>[] };

/** Returns a view of `books` with `entries` added. A row that `books` holds takes precedence. */
export function includeEntries(books: Books, entries?: ReferencedEntries): Books {
  if (!entries) return books;
  const draft = new DraftBooks(books);
  for (const kind of HISTORY_KINDS) {
    for (const { row, children } of entries[kind] ?? []) {
      if (!books.getRow(kind, row.id)) draft.putRow(kind, row);
      for (const { kind: childKind } of listChildKinds(kind)) {
        for (const child of children[childKind] ?? []) {
          if (!books.getRow(childKind, child.id)) draft.putRow(childKind, child);
        }
      }
    }
  }
  return draft;
}
