import { ImportBakery, listProblemCodes } from '@loafbook/test/support/importBakery';
import { fromBags, fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import { formatCsv } from '../exports/csv';
import { LIMITS } from '../limits';
import { buildItemFile, ITEM_TEMPLATE } from './ownFiles';

const HEADER = 'Name,Category,Unit,Cost,Stock';
const CLEAN_FILE = `${HEADER}\nFlour,Raw,50kg bag,60000.5,2.5`;

let bakery: ImportBakery;
beforeEach(() => {
  bakery = new ImportBakery();
});

test.each([
  ['a clean file', CLEAN_FILE],
  [
    'semicolons and decimal commas',
    'Name;Category;Unit;Cost;Stock\nFlour;Raw;50kg bag;60.000,50;2,5',
  ],
  ['a currency and grouping', `${HEADER}\nFlour,Raw,50kg bag,"₦60,000.50",2.5`],
  ['a title and empty rows', `\ufeffStock list, January\n\n${CLEAN_FILE}\n,,,,\n`],
  ['upper case', CLEAN_FILE.toUpperCase()],
  ['a unit in the stock cell', `${HEADER}\nFlour,Raw,50kg bag,60000.5,125 kg`],
  ['a unit in the stock header', `${HEADER} (kg)\nFlour,Raw,50kg bag,60000.5,125`],
])('%s posts the same opening stock', (_description, csv) => {
  bakery.importCsv('items', csv);
  expect(bakery.books.listRows('movement')).toMatchObject([
    { cause: 'opening', qty: fromBags(2.5), value: fromNaira(150_001.25) },
  ]);
});

test('a second import changes nothing', () => {
  bakery.importCsv('items', CLEAN_FILE);
  expect(bakery.importCsv('items', CLEAN_FILE)).toMatchObject([
    { action: 'unchanged', problems: [] },
  ]);
});

test('a blank cell changes nothing', () => {
  const itemId = bakery.addMaterial();
  const [row] = bakery.importCsv('items', 'Name,Cost,Reorder level\n FLOUR ,,2');
  expect(row?.edit).toEqual({ itemId, reorderLevel: fromBags(2) });
});

test('the plan leaves out stock where the item has history', () => {
  bakery.receiveStock(bakery.addMaterial(), fromBags(1), 1);
  expect(listProblemCodes(bakery.importCsv('items', 'Name,Stock\nFlour,9'))).toEqual([
    'hasStockHistory',
  ]);
});

test('two devices that import the same opening stock post it once', () => {
  const itemId = bakery.addMaterial();
  const data = { outletId: bakery.outletId, lines: [{ itemId, openingQty: fromBags(2) }] };
  bakery.submitRecord('item.import', data);
  bakery.submitRecord('item.import', data);
  expect(bakery.getStock(itemId)).toBe(fromBags(2));
});

test('a word for a price and negative stock are left out of an added row', () => {
  expect(
    bakery.importCsv('items', 'Name,Type,Price,Stock\nCake,Product,variable,-3')
  ).toMatchObject([{ action: 'add', problems: [{ code: 'notANumber' }, { code: 'negative' }] }]);
});

test.each([
  ['category', 'Bun,Pastries,,,'],
  ['unit', 'Salt,Raw,,,'],
  ['decimalMark', 'Salt,Raw,kg,,1.500'],
  ['decimalMark', 'Salt,Raw,kg,1.500,2.5'],
])('the %s is asked for "%s"', (name, line) => {
  expect(bakery.importCsv('items', `${HEADER}\n${line}`)).toMatchObject([
    { questions: [{ name }] },
  ]);
});

test.each([
  ['point', 1_500_000],
  ['comma', 1_500_000_000],
] as const)('a decimal %s decides what 1.500 kg is', (decimalMark, openingQty) => {
  const rows = bakery.importCsv('items', `${HEADER}\nSalt,Raw,kg,,1.500`, {
    answers: { decimalMark },
  });
  expect(rows).toMatchObject([{ edit: { openingQty } }]);
});

test.each([
  ['Flour,Raw,kg,1200,', 'unitMismatch'],
  ['Flour,Product,,,', 'categoryLocked'],
  ['Sugar,Raw,bag,,', 'missingUnitSize'],
  ['Salt,Raw,kg,1,500,4', 'extraCells'],
  ['TOTAL,,,9000,', 'totalRow'],
  [',Raw,kg,,', 'missingName'],
])('"%s" is skipped with %s', (line, code) => {
  bakery.addMaterial();
  const rows = bakery.importCsv('items', `${HEADER}\n${line}`, { answers: { unit: 'kg' } });
  expect(rows).toMatchObject([{ action: 'skip', problems: [{ code }] }]);
});

test('a repeated name is added once', () => {
  bakery.importCsv('items', 'Name,Type\nBun,Product\nBUN,Product');
  expect(bakery.books.listRows('item')).toHaveLength(1);
});

test("a storekeeper's import explains a product's forbidden cells", () => {
  const rows = bakery.importCsv('items', 'Name,Type,Cost,Price,Stock\nBun,Product,90,200,5', {
    role: 'storekeeper',
  });
  expect(listProblemCodes(rows)).toEqual(['needsManager', 'needsOwner', 'needsManager']);
});

test('the template imports without problems or questions', () => {
  const rows = bakery.importCsv('items', formatCsv([ITEM_TEMPLATE.header, ...ITEM_TEMPLATE.rows]));
  expect(rows).toMatchObject(Array(3).fill({ action: 'add', problems: [], questions: [] }));
});

test('an exported file imports unchanged', () => {
  const eggsId = bakery.addMaterial({
    name: '=Eggs',
    recipeUnit: 'piece',
    purchaseUnit: 'crate',
    factor: 30_000,
  });
  bakery.receiveStock(eggsId, 10_000, fromNaira(4100));
  bakery.receiveStock(bakery.addMaterial(), fromBags(1.125), fromNaira(60_000));
  bakery.addProduct();
  const { header, rows } = buildItemFile(bakery.books);
  expect(bakery.importCsv('items', formatCsv([header, ...rows]))).toMatchObject(
    Array(3).fill({ action: 'unchanged', problems: [], questions: [] })
  );
});

test.each([
  ['Bun,Product,,90,2.5', 'notInPieces'],
  ['Flour,Raw,50kg bag,60000,3 sacks', 'unknownUnit'],
  ['Saffron,Raw,g,9000000,9000000', 'tooLarge'],
  ['Salt,Raw,kg,100,99999999999', 'tooLarge'],
  ['Salt,Raw,kg,100,1.2.3', 'notANumber'],
  [`Salt,Raw,kg,100,${'1'.repeat(100)}`, 'notANumber'],
])('the stock of "%s" is left out with %s', (line, code) => {
  const rows = bakery.importCsv('items', `${HEADER}\n${line}`);
  expect(rows).toMatchObject([{ action: 'add', problems: [{ code, field: 'stock' }] }]);
  expect(bakery.listRows('movement')).toEqual([]);
});

test('a stock cell may name the purchase unit in the plural', () => {
  const itemId = bakery.addMaterial();
  bakery.importCsv('items', 'Name,Stock\nFlour,3 Bags');
  expect(bakery.getStock(itemId)).toBe(fromBags(3));
});

test("a product's opening stock is valued at its cost", () => {
  bakery.importCsv('items', `${HEADER}\nBun,Product,,90,5`);
  expect(bakery.listRows('movement')).toMatchObject([{ value: fromNaira(450) }]);
});

test("a storekeeper's import of a product's stock is refused, because it would reveal the cost", () => {
  const lines = [{ itemId: bakery.addProduct(), openingQty: fromUnits(5) }];
  expect(
    bakery.getRefusal('item.import', { outletId: bakery.outletId, lines }, { role: 'storekeeper' })
      ?.code
  ).toBe('forbidden');
});

test.each([
  ['a placeholder', 'Salt,Raw,kg,N/A,-'],
  ['a missing cell', 'Salt,Raw,kg'],
])('%s is blank', (_description, line) => {
  expect(bakery.importCsv('items', `${HEADER}\n${line}`)).toMatchObject([
    { action: 'add', problems: [] },
  ]);
});

test.each([
  ['1,500', '2.500'],
  ['1.500', '2,5'],
])('a cost of %s and a stock of %s show what the separators mean', (cost, stock) => {
  expect(bakery.importCsv('items', `${HEADER}\nSalt,Raw,kg,"${cost}","${stock}"`)).toMatchObject([
    { edit: { costPerPurchaseUnit: fromNaira(1500), openingQty: fromUnits(2500) }, questions: [] },
  ]);
});

test('a material gets no selling price', () => {
  expect(
    listProblemCodes(bakery.importCsv('items', 'Name,Type,Unit,Price\nSalt,Raw,kg,500'))
  ).toEqual(['notSold']);
});

test("a file cannot replace the cost that a product's recipe gives", () => {
  bakery.addRecipe({
    lines: [{ itemId: bakery.addMaterial(), qty: fromBags(1) }],
    outputs: [{ itemId: bakery.addProduct(), expectedUnits: 100 }],
  });
  expect(listProblemCodes(bakery.importCsv('items', 'Name,Cost\nLoaf,450'))).toEqual([
    'calculatedCost',
  ]);
});

test('a raw material can become packaging', () => {
  const itemId = bakery.addMaterial({ name: 'Wrapper' });
  bakery.importCsv('items', 'Name,Category\nWrapper,Packaging');
  expect(bakery.getRow('item', itemId).category).toBe('packaging');
});

test('a name that two items have updates neither', () => {
  bakery.addMaterial();
  bakery.addMaterial();
  expect(bakery.importCsv('items', CLEAN_FILE)).toMatchObject([
    { action: 'skip', problems: [{ code: 'severalMatches' }] },
  ]);
});

test('an archived item is not added again', () => {
  const itemId = bakery.addMaterial();
  bakery.receiveStock(itemId, fromBags(1), fromNaira(60_000));
  bakery.submitRecord('item.remove', { itemId });
  expect(bakery.importCsv('items', CLEAN_FILE)).toMatchObject([
    { action: 'skip', problems: [{ code: 'archived' }] },
  ]);
});

test("a storekeeper's export leaves a product's cost and prices blank", () => {
  bakery.addProduct({ costPerPurchaseUnit: fromNaira(600) });
  expect(buildItemFile(bakery.buildVisibleBooks('storekeeper')).rows).toEqual([
    ['Loaf', 'Finished good', 'piece', '1', 'piece', '', '', '', '0', '0'],
  ]);
});

test('a row whose name is too long is skipped', () => {
  expect(
    bakery.importCsv('items', `${HEADER}\n${'x'.repeat(LIMITS.nameLength + 1)},Raw,kg,,`)
  ).toMatchObject([{ action: 'skip', problems: [{ code: 'invalidText' }] }]);
});
