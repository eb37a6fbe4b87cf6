// A spreadsheet's content, whichever format it came in.
import { LIMITS } from '../limits';

/** Only .xlsx has number cells. They need no decimal mark. */
export type Cell = string | number;

export interface TableRow {
  /** The one-based number that a spreadsheet program shows. */
  rowNumber: number;
  cells: Cell[];
}

export interface Worksheet {
  name: string;
  /** Without empty rows. */
  rows: TableRow[];
}

type FileErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'notUtf8'
  | 'invalidQuotes'
  | 'invalidWorkbook'
  | 'empty';

export class ImportFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly rowNumber?: number
  ) {
    super(`Import file refused: ${code}`);
  }
}

/** The header is among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_WORKSHEET_ROW_COUNT = LIMITS.importRows + HEADER_SEARCH_ROW_COUNT;

const FORMULA_ESCAPE = /^'(?='*[=+\-@\t\r])/;
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

function sanitizeCell(cell: Cell): Cell {
  if (typeof cell === 'number') return cell;
  return cell
    .replace(FORMULA_ESCAPE, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Appends a row unless it is empty, and throws as soon as a limit is exceeded. */
export function appendRow(rows: TableRow[], rowNumber: number, rawCells: readonly Cell[]): void {
  if (rawCells.length > LIMITS.importColumns) throw new ImportFileError('tooManyColumns');
  const cells = rawCells.map(sanitizeCell);
  if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
  if (rows.length > MAX_WORKSHEET_ROW_COUNT) throw new ImportFileError('tooManyRows');
}
