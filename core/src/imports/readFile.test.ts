import { buildWorkbook } from '@loafbook/test/support/buildWorkbook';
import { unzipSync, zipSync } from 'fflate';

import { LIMITS } from '../limits';
import { readImportFile } from './readFile';
import { readWorkbook } from './readWorkbook';

async function readRows(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  const [worksheet] = await readImportFile(
    { size: bytes.length, readBytes: async () => bytes },
    readWorkbook
  );
  return worksheet.rows;
}

test('row numbers count empty rows', async () => {
  expect(await readRows('Name\r\n\r\nBun')).toMatchObject([{ rowNumber: 1 }, { rowNumber: 3 }]);
});

test('a workbook keeps numbers apart from text', async () => {
  expect(await readRows(buildWorkbook([['0803', 1.125]]))).toEqual([
    { rowNumber: 1, cells: ['0803', 1.125] },
  ]);
});

test.each([
  ['a file over the size limit', () => Buffer.alloc(LIMITS.importBytes + 1), 'tooLarge'],
  ['a file over the row limit', () => 'Bun\n'.repeat(30_000), 'tooManyRows'],
  ['a file over the column limit', () => 'Name,'.repeat(LIMITS.importColumns), 'tooManyColumns'],
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'invalidWorkbook'],
  [
    'a workbook with corrupt content',
    () => buildWorkbook([['Name']]).fill(0xff, 45, 60),
    'invalidWorkbook',
  ],
  ['Latin-1 text', () => Buffer.from('Name\nCafé', 'latin1'), 'notUtf8'],
  ['UTF-16 text', () => Buffer.from('Name\nBun', 'utf16le'), 'notUtf8'],
  ['an unclosed quote', () => 'Name\n"Bun\nLoaf', 'invalidQuotes'],
  ['a file of empty rows', () => ',,\n,,', 'empty'],
  ['a truncated workbook', () => buildWorkbook([['Name']]).subarray(0, 90), 'invalidWorkbook'],
  ['a workbook with a distant cell', () => buildWorkbook([['Name']], 1_000_000), 'tooManyRows'],
  ['a zip bomb', () => zipSync({ 'a.xml': new Uint8Array(61_000_000) }, { level: 1 }), 'tooLarge'],
])(
  '%s is refused',
  async (_description, buildContent, code) => {
    await expect(readRows(buildContent())).rejects.toMatchObject({ code });
  },
  60_000
);

test.each([
  ['a date', new Date('2026-03-02'), '2026-03-02'],
  ['a boolean', true, 'true'],
  ['an empty cell', null, ''],
])('%s in a workbook is read as text', async (_description, value, expected) => {
  expect(await readRows(buildWorkbook([[value, 'Bun']]))).toMatchObject([
    { cells: [expected, 'Bun'] },
  ]);
});

test('a picture in a workbook is ignored', async () => {
  const entries = {
    ...unzipSync(buildWorkbook([['Bun']])),
    'xl/media/logo.png': new Uint8Array(100),
  };
  expect(await readRows(zipSync(entries))).toMatchObject([{ cells: ['Bun'] }]);
});
