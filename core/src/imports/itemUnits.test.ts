import { ImportBakery } from '@loafbook/test/support/importBakery';
import { fromUnits } from '@loafbook/test/support/testBakery';

import { LIMITS } from '../limits';
import type { Answers } from './plan';

function importLine(line: string, answers?: Answers) {
  return new ImportBakery().importCsv('items', `Name,Category,Unit,Unit size\n${line}`, {
    answers,
  })[0];
}

test.each([
  ['Eggs,Raw,crate of 30,', 'crate of 30', 30, 'piece'],
  ['Sugar,Raw,,25 kg', 'pack', 25_000, 'g'],
  ['Rolls,Product,tray,12', 'tray', 12, 'piece'],
  ['Bun,Product,,1', 'piece', 1, 'piece'],
  ['Rolls,Product,,6', 'pack', 6, 'piece'],
])('in "%s", a %s holds %i × %s', (line, purchaseUnit, size, recipeUnit) => {
  expect(importLine(line)?.edit).toMatchObject({
    purchaseUnit,
    factor: fromUnits(size),
    recipeUnit,
  });
});

test('a material without a unit takes the answer', () => {
  expect(importLine('Salt,Raw,,', { unit: 'kg' })?.edit).toMatchObject({
    purchaseUnit: 'kg',
    factor: fromUnits(1000),
    recipeUnit: 'g',
  });
});

test('a unit of unknown size can be counted whole', () => {
  expect(importLine('Yeast,Raw,sachets,', { unit: 'piece' })?.edit).toMatchObject({
    purchaseUnit: 'sachet',
    factor: fromUnits(1),
    recipeUnit: 'piece',
  });
});

test.each([
  ['Sugar,Raw,50lb bag,', 'missingUnitSize'],
  ['Sugar,Raw,0kg bag,', 'missingUnitSize'],
  ['Sugar,Raw,bag,50', 'missingUnitSize'],
  ['Cake,Product,kg,', 'notInPieces'],
  [`Sugar,Raw,${'x'.repeat(LIMITS.unitNameLength + 1)},`, 'invalidText'],
])('"%s" is skipped with %s', (line, code) => {
  expect(importLine(line, { unit: 'kg' })).toMatchObject({ action: 'skip', problems: [{ code }] });
});
