import { ImportBakery, listProblemCodes } from '@loafbook/test/support/importBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { formatCsv } from '../exports/csv';
import { buildCustomerFile } from './ownFiles';

const HEADER = 'Name,Phone,Debt';
const FILE = `${HEADER}\nCorner shop,08035550101,4000\nCanteen,+234 803 555 0102,500`;

let bakery: ImportBakery;
beforeEach(() => {
  bakery = new ImportBakery();
  bakery.importCsv('customers', FILE);
});

test('each opening debt has its own ledger entry', () => {
  expect(bakery.books.listRows('customerEntry')).toMatchObject([
    { kind: 'opening', amount: fromNaira(4000) },
    { kind: 'opening', amount: fromNaira(500) },
  ]);
});

test.each([
  ['CORNER SHOP,+2348035550101,4000', 'unchanged', []],
  ['Corner shop,,', 'unchanged', []],
  ['Corner shop,,9000', 'unchanged', [{ code: 'hasDebtHistory' }]],
  ['Corner shop,08035550199,', 'add', [{ code: 'sameName' }]],
  ['Kiosk,08035550101,', 'skip', [{ code: 'phoneTaken' }]],
  ['Kiosk,2.34804E+12,', 'add', [{ code: 'invalidPhone' }]],
])('"%s" is planned as %s', (line, action, problems) => {
  expect(bakery.importCsv('customers', `${HEADER}\n${line}`)).toMatchObject([{ action, problems }]);
});

test('a mobile number regains its leading zero', () => {
  expect(bakery.importCsv('customers', `${HEADER}\nKiosk,8035550103,`)).toMatchObject([
    { edit: { phone: '08035550103' } },
  ]);
});

test('an interrupted import adds only the remaining rows', () => {
  const rows = bakery.importCsv('customers', `${FILE}\nKiosk,,200`);
  expect(rows.map(({ action }) => action)).toEqual(['unchanged', 'unchanged', 'add']);
});

test("a cashier's import explains why a debt is left out", () => {
  const rows = bakery.importCsv('customers', `${HEADER}\nKiosk,,200`, { role: 'cashier' });
  expect(listProblemCodes(rows)).toEqual(['needsManager']);
});

test('an exported file recreates the customers in another bakery', () => {
  const file = buildCustomerFile(bakery.books);
  const otherBakery = new ImportBakery();
  otherBakery.importCsv('customers', formatCsv([file.header, ...file.rows]));
  expect(buildCustomerFile(otherBakery.books)).toEqual(file);
});
