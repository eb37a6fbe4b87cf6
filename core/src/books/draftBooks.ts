import type { Books, WritableBooks } from './books';
import { MemoryBooks } from './memoryBooks';
import type { StringField } from './tableDefinition';
import type { Row, RowChange, RowKind } from './tables';

/** Writes layered over `base`, which stays untouched. Discarding the draft undoes them. */
export class DraftBooks implements WritableBooks {
  private readonly writtenRows = new MemoryBooks();
  private readonly changedIds = new Map<RowKind, Set<string>>();

  constructor(readonly base: Books) {}

  getRow<Kind extends RowKind>(kind: Kind, id: string): Row<Kind> | undefined {
    const source = this.changedIds.get(kind)?.has(id) ? this.writtenRows : this.base;
    return source.getRow(kind, id);
  }

  findRows<Kind extends RowKind>(
    kind: Kind,
    field: StringField<Row<Kind>>,
    value: string
  ): Row<Kind>[] {
    return this.mergeLayers(kind, (layer) => layer.findRows(kind, field, value));
  }

  listRows<Kind extends RowKind>(kind: Kind): Row<Kind>[] {
    return this.mergeLayers(kind, (layer) => layer.listRows(kind));
  }

  putRow<Kind extends RowKind>(kind: Kind, row: Row<Kind>): void {
    this.markChanged(kind, row.id);
    this.writtenRows.putRow(kind, row);
  }

  removeRow(kind: RowKind, id: string): void {
    this.markChanged(kind, id);
    this.writtenRows.removeRow(kind, id);
  }

  /** Lists the rows that this draft added or replaced, in order of first write. */
  listWrittenRows<Kind extends RowKind>(kind: Kind): Row<Kind>[] {
    return this.changedIds.has(kind) ? this.writtenRows.listRows(kind) : [];
  }

  countChanges(kind: RowKind): number {
    return this.changedIds.get(kind)?.size ?? 0;
  }

  /** Lists the final state of every row that this draft wrote or removed. */
  listChanges(): RowChange[] {
    const changes: RowChange[] = [];
    this.changedIds.forEach((ids, kind) => {
      for (const id of ids) {
        changes.push({ kind, id, row: this.writtenRows.getRow(kind, id) ?? null } as RowChange);
      }
    });
    return changes;
  }

  private markChanged(kind: RowKind, id: string): void {
    this.changedIds.set(kind, (this.changedIds.get(kind) ?? new Set<string>()).add(id));
  }

  private mergeLayers<Kind extends RowKind>(
    kind: Kind,
    readRows: (layer: Books) => Row<Kind>[]
  ): Row<Kind>[] {
    const changedIds = this.changedIds.get(kind);
    if (!changedIds) return readRows(this.base);
    const unchangedRows = readRows(this.base).filter((row) => !changedIds.has(row.id));
    return [...unchangedRows, ...readRows(this.writtenRows)];
  }
}
