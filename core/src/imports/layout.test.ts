import { readLayout } from '@loafbook/test/support/importBakery';

import { listFields } from './columns';
import {
  buildLayout,
  detectHeaderIndex,
  findLayoutError,
  listUnusedHeaders,
  NO_HEADER_INDEX,
} from './layout';
import { CUSTOMER_TEMPLATE, ITEM_TEMPLATE } from './ownFiles';
import { readCsv } from './readCsv';

test.each([
  ['Name,In stock [Yaba],In stock [Ikeja]', 2],
  ['Item Name,Current Quantity Old Shop', 1],
  ['Name,Yaba stock,Ikeja stock', 2],
  ['Name,In stock [Yaba]', undefined],
  ['Name,In stock [North],In stock [South]', 'ambiguous'],
])('the stock column for Ikeja in "%s" is %s', (header, expected) => {
  expect(readLayout('items', header).mapping.stock).toBe(expected);
});

test('a header in another language is found beneath a title', () => {
  expect(readLayout('items', 'Liste\nNom;Prix\nPain;1,50').header).toEqual(['Nom', 'Prix']);
});

test.each([
  [20_000, undefined],
  [20_001, 'tooManyRows'],
])('the layout error for %i rows is %s', (rowCount, expected) => {
  expect(findLayoutError(readLayout('items', `Name\n${'Bun\n'.repeat(rowCount)}`))).toBe(expected);
});

test.each([
  ['Name,Price', 'empty'],
  ['Cost,Price\n90,200', 'missingName'],
  ['Name,Stock,Stock\nBun,1,2', 'ambiguousColumn'],
])('the layout error of %j is %s', (csv, expected) => {
  expect(findLayoutError(readLayout('items', csv))).toBe(expected);
});

test('a worksheet without rows has no header', () => {
  expect(detectHeaderIndex([])).toBe(NO_HEADER_INDEX);
});

test('without a header, the first row is data', () => {
  const rows = readCsv(Buffer.from('Bun,200\nLoaf,1000'));
  expect(
    buildLayout('items', rows, NO_HEADER_INDEX, { selected: 'Ikeja', others: [] })
  ).toMatchObject({ header: ['', ''], rows });
});

test('the columns that the import ignores are named', () => {
  expect(listUnusedHeaders(readLayout('items', 'Name,Barcode,,Price'))).toEqual(['Barcode']);
});

test.each([
  ['items', ITEM_TEMPLATE],
  ['customers', CUSTOMER_TEMPLATE],
] as const)('the template for %s has a column for every field', (kind, { header }) => {
  const { mapping } = readLayout(kind, header.join(','));
  expect(listFields(kind).map((field) => mapping[field])).toEqual([...header.keys()]);
});
