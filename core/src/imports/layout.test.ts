import { readLayout } from '@loafbook/test/support/importBakery';

import { findLayoutError } from './layout';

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
