import { ImportBakery } from '@loafbook/test/support/importBakery';

import { summarizePlan } from './plan';

const summary = summarizePlan(
  new ImportBakery().importCsv(
    'items',
    'Name,Category\nLoaf,Product\nBun,Pastries\nPie,Pastries\nCola,Drinks\nSalt,'
  )
);

test('a summary counts the rows of each action', () => {
  expect(summary.counts).toEqual({ add: 1, update: 0, unchanged: 0, skip: 4 });
});

test('a question is asked once, with its first example', () => {
  expect(summary.questions).toEqual([{ name: 'category', example: 'Pastries' }]);
});

test('each unknown category is listed once', () => {
  expect(summary.categoryLabels).toEqual(['Pastries', 'Drinks']);
});
