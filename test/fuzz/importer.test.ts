import { readImportFile } from '@loafbook/core/imports/readFile';
import { readWorkbook } from '@loafbook/core/imports/readWorkbook';
import { ImportFileError } from '@loafbook/core/imports/table';
import fc from 'fast-check';

import { buildWorkbook } from '../support/buildWorkbook';
import { ImportBakery } from '../support/importBakery';
import { junkText, numberLikeText, scaleRuns } from './junk';

const TABLES = {
  items: [
    'Name,Category,Purchase unit,Unit size,Recipe unit,Cost,Retail price,Reorder level,Stock',
    'Flour,Raw material,bag,50,kg,60000,,2,10',
    'Loaf,Finished good,piece,1,piece,600,1000,20,50',
  ].map((line) => line.split(',')),
  customers: ['Name,Phone,Credit limit,Debt', 'Nkechi,08035550101,5000,1500', 'Sani,,0,200'].map(
    (line) => line.split(',')
  ),
};

/** A NUL makes the reader refuse the whole file. */
const junkCell = junkText.filter((text) => !text.includes('\0'));

function formatCsv(rows: string[][]) {
  return rows.map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`)).join('\n');
}

it.each([
  ['CSV', Buffer.from(formatCsv(TABLES.items))],
  ['.xlsx', buildWorkbook(TABLES.items)],
])('reads a damaged %s file, or refuses it with a reason', async (_format, validBytes) => {
  const offsets = fc.nat(validBytes.length);
  const property = fc.asyncProperty(offsets, offsets, fc.uint8Array(), async (start, end, junk) => {
    const bytes = Buffer.concat([validBytes.subarray(0, start), junk, validBytes.subarray(end)]);
    const file = { size: bytes.length, readBytes: async () => bytes };
    await readImportFile(file, readWorkbook).catch((error: unknown) => {
      expect(error).toBeInstanceOf(ImportFileError);
    });
  });
  await fc.assert(property, scaleRuns(100));
});

it.each(['items', 'customers'] as const)(
  'plans records that the rules accept from %s with junk cells',
  (kind) => {
    const [header, ...validRows] = TABLES[kind];
    const damageCell = (cell: string) =>
      fc.oneof({ arbitrary: fc.constant(cell), weight: 6 }, junkCell, numberLikeText);
    const tables = fc.tuple(...validRows.map((cells) => fc.tuple(...cells.map(damageCell))));
    const answerSets = fc.record({
      decimalMark: fc.constantFrom('.', ','),
      category: fc.constantFrom('raw', 'finished'),
      unit: fc.constantFrom('piece', 'kg'),
    });

    const property = fc.property(tables, answerSets, (rows, answers) => {
      // importCsv throws if a rule refuses a planned record.
      const plan = new ImportBakery().importCsv(kind, formatCsv([header!, ...rows]), { answers });
      const unexplainedRows = plan.filter((row) => row.action === 'skip' && !row.problems.length);
      expect(unexplainedRows).toEqual([]);
    });
    fc.assert(property, scaleRuns(100));
  }
);
