import { DAY_MS } from '@loafbook/core/calendar';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** The serial number of 1 January 1970 in a spreadsheet. */
const EPOCH_SERIAL = 25_569;

type CellValue = string | number | boolean | Date | null;

function buildCell(value: CellValue, address: string) {
  if (value === null) return '';
  if (typeof value === 'boolean') return `<c r="${address}" t="b"><v>${Number(value)}</v></c>`;
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${value.getTime() / DAY_MS + EPOCH_SERIAL}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** Builds a minimal .xlsx file of one worksheet. Text is not escaped. */
export function buildWorkbook(rows: CellValue[][], firstRowNumber = 1) {
  const rowElements = rows.map((values, rowIndex) => {
    const rowNumber = firstRowNumber + rowIndex;
    const cells = values.map((value, index) =>
      buildCell(value, `${'ABCDEFGHIJ'[index]}${rowNumber}`)
    );
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  });
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="List" sheetId="1" r:id="rId1"/></sheets></workbook>`
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`
      ),
      // The second style is the built-in date format.
      'xl/styles.xml': strToU8(
        '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>'
      ),
      'xl/worksheets/sheet1.xml': strToU8(
        `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`
      ),
    })
  );
}
