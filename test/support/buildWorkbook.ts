import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCell(value: string | number, address: string) {
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** Builds a minimal .xlsx file of one worksheet. Text is not escaped. */
export function buildWorkbook(rows: (string | number)[][], firstRowNumber = 1) {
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
        `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`
      ),
      'xl/worksheets/sheet1.xml': strToU8(
        `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`
      ),
    })
  );
}
