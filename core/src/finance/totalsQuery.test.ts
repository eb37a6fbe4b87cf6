import { TestBakery } from '@loafbook/test/support/testBakery';

import { splitAtRetention, sumTotals } from './totalsQuery';

const bakery = new TestBakery();
const { outletId } = bakery;
bakery.submitRecord('expense.add', { category: 'Gas', amount: 1, date: '2026-02-28' });
bakery.submitRecord('expense.add', { category: 'Gas', amount: 20, date: '2026-03-01', outletId });
bakery.submitRecord('expense.add', { category: 'Gas', amount: 300, date: '2026-03-02' });

const query = {
  kind: 'expenseTotal',
  from: '2026-03-01',
  to: '2026-03-02',
  groupFields: ['category'],
} as const;

test('a sum covers the days of its range', () => {
  expect(sumTotals(bakery.books, query)).toEqual([{ category: 'Gas', amount: 320 }]);
});

test('a sum can be limited to one outlet', () => {
  expect(sumTotals(bakery.books, { ...query, outletId })).toEqual([
    { category: 'Gas', amount: 20 },
  ]);
});

test.each([
  ['2026-03-13', '2026-03-20', null],
  ['2026-03-01', '2026-03-20', { from: '2026-03-01', to: '2026-03-12' }],
  ['2026-03-01', '2026-03-05', { from: '2026-03-01', to: '2026-03-05' }],
])('on 20 March, hourly totals from %s to %s need %j from the server', (from, to, expected) => {
  expect(splitAtRetention('hourlyTotal', { from, to }, '2026-03-20').older).toEqual(expected);
});
