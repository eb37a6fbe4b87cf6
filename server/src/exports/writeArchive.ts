// Writes a bakery's rows and photos into a zip. A page is read only when the zip can take it.
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ROW_KINDS, type RowKind } from '@loafbook/core/books/tables';
import { BYTE_ORDER_MARK, formatCsvLines } from '@loafbook/core/exports/csv';
import { toTableCells } from '@loafbook/core/exports/tableRows';
import type { ZipFile } from 'yazl';

import { scanPages } from '../books/scanPages';
import type { BakeryReader } from '../store/bakeryStore';

const ROWS_PER_PAGE = 200;
const PHOTOS_PER_PAGE = 10;

async function* generateCsv(reader: BakeryReader, kind: RowKind): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  const columns: string[] = [];
  for await (const page of scanPages(reader, kind, ROWS_PER_PAGE)) {
    const rows = page.map((row) => toTableCells(kind, row));
    if (columns.length === 0) {
      columns.push(...new Set(rows.flatMap(Object.keys)));
      yield formatCsvLines([columns]);
    }
    yield formatCsvLines(rows.map((cells) => columns.map((column) => cells[column])));
  }
}

/** Resolves once `zip` has consumed the last entry. The caller ends `zip`. */
export async function writeArchive(
  zip: ZipFile,
  reader: BakeryReader,
  signal: AbortSignal
): Promise<void> {
  async function addEntry(path: string, chunks: AsyncIterable<string> | Buffer[]): Promise<void> {
    const stream = Readable.from(chunks, { objectMode: false, signal });
    zip.addReadStream(stream, path);
    await finished(stream);
  }

  for (const kind of ROW_KINDS) {
    if (kind !== 'photo') await addEntry(`${kind}.csv`, generateCsv(reader, kind));
  }
  for await (const photos of scanPages(reader, 'photo', PHOTOS_PER_PAGE)) {
    for (const { id, jpegBase64 } of photos) {
      await addEntry(`photos/${id}.jpg`, [Buffer.from(jpegBase64, 'base64')]);
    }
  }
}
