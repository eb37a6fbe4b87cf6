import Papa from 'papaparse';

import { groupBy, sortBy } from '../collections';
import { countKnownHeaders } from './columns';
import { appendRow, HEADER_SEARCH_ROW_COUNT, ImportFileError, type TableRow } from './table';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 50_000;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

/**
 * Prefers the delimiter that reveals a header, then the one that splits most rows equally. Title
 * rows and decimal commas mislead Papa Parse's own detection.
 */
function detectDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT };
    const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), options).data;
    const splitRows = rows.filter((cells) => cells.length > 1);
    const groups = [...groupBy(splitRows, (cells) => cells.length).values()];
    return {
      delimiter,
      headerCount: Math.max(0, ...splitRows.map(countKnownHeaders)),
      equalRowCount: Math.max(0, ...groups.map((group) => group.length)),
    };
  });
  return sortBy(
    candidates,
    ({ headerCount }) => -headerCount,
    ({ equalRowCount }) => -equalRowCount
  )[0]?.delimiter;
}

export function readCsv(bytes: Uint8Array): TableRow[] {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  // UTF-16 without a byte-order mark, and some binary files, are valid UTF-8.
  if (text.includes('\0')) throw new ImportFileError('notUtf8');

  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) throw new ImportFileError('invalidQuotes', rowNumber);
      appendRow(rows, rowNumber, data);
    },
  });
  return rows;
}
