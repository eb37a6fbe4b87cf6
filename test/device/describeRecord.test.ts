import { randomUUID } from 'node:crypto';

import { MemoryBooks } from '@loafbook/core/books/memoryBooks';
import { LIMITS } from '@loafbook/core/limits';

import { describeRecord } from '@/features/sync/describeRecord';

const books = new MemoryBooks();

test('a valid record has a title and details', () => {
  const data = { category: 'Diesel', amount: 800_000, date: '2026-03-02' };
  expect(describeRecord(books, 'expense.add', data)).toEqual({
    title: 'Expense',
    subtitle: 'Diesel',
    amount: 800_000,
    lines: [
      { label: 'Diesel', detail: null, amount: 800_000 },
      { label: 'Date', detail: '2 Mar 2026' },
    ],
  });
});

test('a record with malformed data has only a title', () => {
  expect(describeRecord(books, 'sale.make', { lines: null })).toEqual({ title: 'Sale' });
});

test('a sale whose amount overflows has only a title', () => {
  const lines = [{ itemId: randomUUID(), units: LIMITS.units, unitPrice: LIMITS.money }];
  const data = { outletId: randomUUID(), mode: 'retail', lines, payments: [] };
  expect(describeRecord(books, 'sale.make', data)).toEqual({ title: 'Sale' });
});

test('a record of an unknown type has a generic title', () => {
  expect(describeRecord(books, 'sale.future', {})).toEqual({ title: 'Record' });
});
