// The one CSV writer. Text stays text in a spreadsheet, and numbers can be added.
import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;
export type CsvRow = readonly CsvCell[];

/** Without it, Excel reads UTF-8 in the system's code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_BREAK = '\r\n';

/**
 * Papa's default pattern escapes "-5" and misses text with a line break. Text that already looks
 * escaped is escaped again, so that an import can always remove exactly one apostrophe.
 */
const FORMULA_START = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** Every line is terminated, so that results can be concatenated. */
export function formatCsvLines(rows: readonly CsvRow[]): string {
  if (rows.length === 0) return '';
  return (
    Papa.unparse([...rows], { escapeFormulae: FORMULA_START, newline: LINE_BREAK }) + LINE_BREAK
  );
}

export function formatCsv(rows: readonly CsvRow[]): string {
  return BYTE_ORDER_MARK + formatCsvLines(rows);
}

/** Converts kobo to naira. An unknown or hidden amount is an empty cell, never zero. */
export function toMoneyCell(kobo: number | null | undefined): number | null {
  return typeof kobo === 'number' ? kobo / 100 : null;
}
