import { TestBakery } from '@loafbook/test/support/testBakery';

import { findMaterialName, isSameCategory, omitVoidedExpenses, sumByCategory } from './expenses';

test('categories that differ only in case have one sum', () => {
  const totals = [
    { category: 'diesel', amount: 1 },
    { category: 'Diesel', amount: 20 },
  ];
  expect(sumByCategory(totals)).toEqual([{ category: 'Diesel', amount: 21 }]);
});

test('a corrected expense is listed as its replacement only', () => {
  const bakery = new TestBakery();
  const expense = { category: 'Gas', amount: 900, date: '2026-03-02' };
  const expenseId = bakery.submitRecord('expense.add', expense);
  bakery.submitRecord('expense.void', { expenseId, replacement: { ...expense, amount: 90 } });
  expect(omitVoidedExpenses(bakery.listRows('expense'))).toMatchObject([{ amount: 90 }]);
});

test.each([
  ['Other 2 rolls of BREAD BAGS.', 'Bread bags'],
  ['flour', 'Flour'],
  ['Rent to Flourish Estates', undefined],
  ['Loaf tin repair', undefined],
])('the material in "%s" is %s', (text, expected) => {
  const bakery = new TestBakery();
  bakery.addMaterial({ name: 'Bread bags' });
  bakery.addProduct();
  expect(findMaterialName(bakery.books, text, ['Flour'])).toBe(expected);
});

test.each([
  [' DIESEL ', true],
  ['Diesel oil', false],
])('whether "%s" is the category Diesel is %s', (category, expected) => {
  expect(isSameCategory(category, 'Diesel')).toBe(expected);
});
