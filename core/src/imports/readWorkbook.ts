// Reads .xlsx. The app loads this module on demand, because its libraries are large.
import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { concatBytes } from '@noble/hashes/utils';

import { appendRow, ImportFileError, type Cell, type TableRow, type Worksheet } from './table';

const MAX_INFLATED_BYTES = 60_000_000;
/** Deflate expands at most about 1,000 times, which bounds the output of one chunk. */
const CHUNK_BYTES = 16_384;
/** A value beyond column ZZ or row 99,999. The reader would allocate every cell before it. */
const DISTANT_CELL = /\sr=["'](?:\d{8,}["']|(?:[A-Z]{3,}\d+|[A-Z]+\d{6,})["'][^<>/]*>)/;

/** Counts the bytes as they inflate, because an archive can understate its sizes. */
function inflateXmlEntries(archive: Uint8Array): Record<string, Uint8Array> {
  const entries: Record<string, Uint8Array> = {};
  let inflatedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries[entry.name] = concatBytes(...chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (inflatedBytes > MAX_INFLATED_BYTES) throw new ImportFileError('tooLarge');
  }
  return entries;
}

function convertToCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'number' || typeof value === 'string' ? value : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const entries = inflateXmlEntries(bytes);
    const hasDistantCell = Object.entries(entries).some(
      ([path, xml]) => path.includes('worksheets/') && DISTANT_CELL.test(strFromU8(xml))
    );
    if (hasDistantCell) throw new ImportFileError('tooManyRows');

    // The reader inflates large entries in a Web Worker, which Hermes lacks. Stored ones need none.
    const sheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    return sheets.map(({ sheet, data }) => {
      const rows: TableRow[] = [];
      data.forEach((values, index) => appendRow(rows, index + 1, values.map(convertToCell)));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('invalidWorkbook');
  }
}
