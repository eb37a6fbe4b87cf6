import type { Row, RowKind } from '@loafbook/core/books/tables';

import type { BakeryReader, ScanKey } from '../store/bakeryStore';

/** Yields every row of `kind`, in pages of at most `limit` rows. A page is read only on demand. */
export async function* scanPages<Kind extends RowKind>(
  reader: BakeryReader,
  kind: Kind,
  limit: number
): AsyncGenerator<Row<Kind>[]> {
  let before: ScanKey | undefined;
  do {
    const rows: Row<Kind>[] = await reader.scanRows({
      kind,
      range: { type: 'all' },
      before,
      limit,
    });
    if (rows.length > 0) yield rows;
    const lastRow = rows[limit - 1];
    before = lastRow && { id: lastRow.id };
  } while (before);
}
