// Runs core's synchronous rules over an asynchronous store.
import type { Books } from '@loafbook/core/books/books';
import { MemoryBooks } from '@loafbook/core/books/memoryBooks';
import type { StringField } from '@loafbook/core/books/tableDefinition';
import { TABLES, type Row, type RowKind } from '@loafbook/core/books/tables';
import { getTotalDay, isTotalKind } from '@loafbook/core/finance/totals';

import type { BakeryReader } from '../store/bakeryStore';
import type { Revision, StoredChange } from '../store/changeLog';
import { getRowKey, type RevisionSource } from './revisions';
import { RowSelection } from './rowSelection';

/** The rows of one bakery that have been read so far. A read of any other row is a miss. */
export class LazyBooks implements Books, RevisionSource {
  private readonly rows = new MemoryBooks();
  /** Has a key for every row in `rows`. */
  private readonly revisions = new Map<string, Revision | undefined>();
  private readonly loaded = new RowSelection();
  private loadedValueCount = 0;
  private misses = new RowSelection();

  /** A measure of memory use. */
  get entryCount(): number {
    return this.revisions.size + this.loadedValueCount;
  }

  /**
   * Calls the pure function `compute` until a pass has no miss. A miss reads as "no rows", so the
   * result or exception of such a pass is discarded, and all its misses load in one round trip.
   */
  async evaluate<Result>(reader: BakeryReader, compute: (books: Books) => Result): Promise<Result> {
    while (true) {
      this.misses = new RowSelection();
      try {
        const result = compute(this);
        if (this.misses.isEmpty) return result;
      } catch (error) {
        if (this.misses.isEmpty) throw error;
      }
      await this.loadMisses(reader);
    }
  }

  getRow<Kind extends RowKind>(kind: Kind, id: string): Row<Kind> | undefined {
    const row = this.rows.getRow(kind, id);
    if (!row && !this.hasDayOfTotal(kind, id)) this.requestRows(kind, 'id', id);
    return row;
  }

  findRows<Kind extends RowKind>(
    kind: Kind,
    field: StringField<Row<Kind>>,
    value: string
  ): Row<Kind>[] {
    this.requestRows(kind, field, value);
    return this.rows.findRows(kind, field, value);
  }

  listRows<Kind extends RowKind>(kind: Kind): Row<Kind>[] {
    if (!this.loaded.hasTable(kind)) this.misses.addQuery({ kind });
    return this.rows.listRows(kind);
  }

  /** Knows only the rows that have been read. */
  getRevision(kind: RowKind, id: string): Revision | undefined {
    return this.revisions.get(getRowKey(kind, id));
  }

  /** A row that no past read selects, such as a sale, is not kept. */
  applyChanges(changes: readonly StoredChange[]): void {
    for (const { kind, id, row, revision } of changes) {
      if (row && this.loaded.hasRow(kind, row)) {
        this.rows.putRow(kind, row);
        this.revisions.set(getRowKey(kind, id), revision ?? undefined);
      } else if (this.rows.getRow(kind, id)) {
        this.rows.removeRow(kind, id);
        this.revisions.delete(getRowKey(kind, id));
      }
    }
  }

  /** Counts as a miss unless the rows whose `field` is `value` are loaded. */
  requestRows(kind: RowKind, field: string, value: string): void {
    if (this.loaded.hasValue(kind, field, value)) return;
    // A rule stops at its first missing item, so loading by row would take one pass per line.
    // Tables that every device holds whole are small enough to load whole.
    const isMasterData = TABLES[kind].retention.type === 'all';
    this.misses.addQuery(isMasterData ? { kind } : { kind, filter: { field, values: [value] } });
  }

  private hasDayOfTotal(kind: RowKind, id: string): boolean {
    return isTotalKind(kind) && this.loaded.hasValue(kind, 'day', getTotalDay(id));
  }

  private async loadMisses(reader: BakeryReader): Promise<void> {
    const queries = this.misses.listQueries();
    const rows = await reader.loadRows(queries);
    for (const query of queries) {
      this.loaded.addQuery(query);
      this.loadedValueCount += query.filter?.values.length ?? 1;
    }
    // A row that is already held may have changes that are not written yet.
    this.applyChanges(rows.filter(({ kind, id }) => !this.rows.getRow(kind, id)));
  }
}

/** Evaluates the pure function `compute` over the stored rows, with no cache. */
export function queryBooks<Result>(
  reader: BakeryReader,
  compute: (books: Books) => Result
): Promise<Result> {
  return new LazyBooks().evaluate(reader, compute);
}
