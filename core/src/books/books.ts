import { Refusal } from '../records/refusal';
import type { StringField } from './tableDefinition';
import type { Row, RowKind } from './tables';

/** Read access to one bakery's rows. Rows are immutable values and lists have no defined order. */
export interface Books {
  getRow<Kind extends RowKind>(kind: Kind, id: string): Row<Kind> | undefined;
  /** A field that a rule searches by needs an index in PostgreSQL. */
  findRows<Kind extends RowKind>(
    kind: Kind,
    field: StringField<Row<Kind>>,
    value: string
  ): Row<Kind>[];
  /** On the server this loads the whole table, so rules use it for master data only. */
  listRows<Kind extends RowKind>(kind: Kind): Row<Kind>[];
}

export interface WritableBooks extends Books {
  putRow<Kind extends RowKind>(kind: Kind, row: Row<Kind>): void;
  removeRow(kind: RowKind, id: string): void;
}

/** Returns the row, or refuses the current record if it does not exist. */
export function requireRow<Kind extends RowKind>(books: Books, kind: Kind, id: string): Row<Kind> {
  const row = books.getRow(kind, id);
  if (!row) throw new Refusal('not_found', { kind, id });
  return row;
}
