import type { Books } from '@loafbook/core/books/books';
import type { RowKind } from '@loafbook/core/books/tables';

import { getWorkspace, type Workspace } from './workspace';

function trackReads(books: Books, readKinds: Set<RowKind>): Books {
  function markRead<Kind extends RowKind>(kind: Kind): Kind {
    readKinds.add(kind);
    return kind;
  }
  return {
    getRow: (kind, id) => books.getRow(markRead(kind), id),
    findRows: (kind, field, value) => books.findRows(markRead(kind), field, value),
    listRows: (kind) => books.listRows(markRead(kind)),
  };
}

/** Returns a getter that runs `selector` again only after a row kind that it read has changed. */
export function createTrackedSelector<Value>(selector: (books: Books) => Value): () => Value {
  const readKinds = new Set<RowKind>();
  let cached: { workspace: Workspace; value: Value } | undefined;

  function isUnchanged(previous: Workspace, current: Workspace): boolean {
    return (
      previous.engine === current.engine &&
      [...readKinds].every((kind) => previous.revisions[kind] === current.revisions[kind])
    );
  }

  return () => {
    const workspace = getWorkspace();
    if (!cached || !isUnchanged(cached.workspace, workspace)) {
      cached = { workspace, value: selector(trackReads(workspace.books, readKinds)) };
    }
    return cached.value;
  };
}
