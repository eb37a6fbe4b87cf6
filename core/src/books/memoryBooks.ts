import type { WritableBooks } from './books';
import { IndexedTable } from './indexedTable';
import type { StringField } from './tableDefinition';
import type { Row, RowChange, RowKind } from './tables';

export class MemoryBooks implements WritableBooks {
  private readonly tables: Partial<Record<RowKind, unknown>> = {};

  getRow<Kind extends RowKind>(kind: Kind, id: string): Row<Kind> | undefined {
    return this.getTable(kind).getRow(id);
  }

  findRows<Kind extends RowKind>(
    kind: Kind,
    field: StringField<Row<Kind>>,
    value: string
  ): Row<Kind>[] {
    return this.getTable(kind).findRows(field, value);
  }

  listRows<Kind extends RowKind>(kind: Kind): Row<Kind>[] {
    return this.getTable(kind).listRows();
  }

  putRow<Kind extends RowKind>(kind: Kind, row: Row<Kind>): void {
    this.getTable(kind).putRow(row);
  }

  removeRow(kind: RowKind, id: string): void {
    this.getTable(kind).removeRow(id);
  }

  private getTable<Kind extends RowKind>(kind: Kind): IndexedTable<Row<Kind>> {
    this.tables[kind] ??= new IndexedTable();
    return this.tables[kind] as IndexedTable<Row<Kind>>;
  }
}

export function applyChanges(books: WritableBooks, changes: readonly RowChange[]): void {
  for (const { kind, id, row } of changes) {
    if (row) books.putRow(kind, row);
    else books.removeRow(kind, id);
  }
}
