// Where a worksheet's header, fields and data are.
import { sortBy } from '../collections';
import { LIMITS } from '../limits';
import {
  countKnownHeaders,
  matchColumns,
  type ColumnMapping,
  type ImportKind,
  type OutletNames,
} from './columns';
import { HEADER_SEARCH_ROW_COUNT, type Cell, type TableRow } from './table';

export const NO_HEADER_INDEX = -1;

export interface Layout {
  /** One cell per column. All are blank if the worksheet has no header. */
  header: Cell[];
  rows: TableRow[];
  mapping: ColumnMapping;
}

function countLabels({ cells }: TableRow): number {
  return cells.filter((cell) => typeof cell === 'string' && /^\D/.test(cell)).length;
}

/** A title has one cell. Where no header is known, as in another language, most labels wins. */
export function detectHeaderIndex(rows: readonly TableRow[]): number {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const [header] = sortBy(
    leadingRows,
    (row) => Number(countLabels(row) < 2),
    (row) => -countKnownHeaders(row.cells),
    (row) => -countLabels(row)
  );
  return header ? leadingRows.indexOf(header) : NO_HEADER_INDEX;
}

export function buildLayout(
  kind: ImportKind,
  rows: readonly TableRow[],
  headerIndex: number,
  outletNames: OutletNames
): Layout {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const header = rows[headerIndex]?.cells ?? Array<Cell>(columnCount).fill('');
  // A printed report repeats its header on every page.
  const isHeader = ({ cells }: TableRow): boolean =>
    header.every((cell, index) => cell === cells[index]);
  return {
    header,
    rows: rows.slice(headerIndex + 1).filter((row) => !isHeader(row)),
    mapping: matchColumns(kind, header, outletNames),
  };
}

type LayoutError = 'empty' | 'tooManyRows' | 'missingName' | 'ambiguousColumn';

/** Returns what keeps the layout from being planned. */
export function findLayoutError({ rows, mapping }: Layout): LayoutError | undefined {
  if (rows.length === 0) return 'empty';
  if (rows.length > LIMITS.importRows) return 'tooManyRows';
  if (mapping.name === undefined) return 'missingName';
  return Object.values(mapping).includes('ambiguous') ? 'ambiguousColumn' : undefined;
}

export function listUnusedHeaders({ header, mapping }: Layout): Cell[] {
  const usedIndexes = new Set(Object.values(mapping));
  return header.filter((cell, index) => cell !== '' && !usedIndexes.has(index));
}
