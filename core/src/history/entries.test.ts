import { MemoryBooks } from '../books/memoryBooks';
import { MINUTE_MS, toInstant } from '../calendar';
import type { Loss } from '../finance/tables';
import type { Payment } from '../sales/tables';
import type { Movement } from '../stock/tables';
import { findRetentionBoundary, getFirstHeldDay, isHeldByDevice, mergeEntries } from './entries';
import { toConditions } from './filter';

const TODAY = '2025-03-31';

function createEntry(minute: number, fields: Partial<Movement> = {}) {
  const createdAt = toInstant(Date.parse(TODAY) + minute * MINUTE_MS);
  const row = { id: `movement-${minute}`, createdAt, sequence: 1, ordinal: 0, ...fields };
  return { row: row as Movement, children: {} };
}

function createBooks(minutes: number[]) {
  const books = new MemoryBooks();
  for (const minute of minutes) books.putRow('movement', createEntry(minute).row);
  return books;
}

function findBoundary(minutes: number[]) {
  return findRetentionBoundary(createBooks(minutes), 'movement', TODAY);
}

test('merging interleaves device and server rows, newest first', () => {
  const page = { entries: [createEntry(2)], nextCursor: null };
  expect(mergeEntries('movement', [createEntry(3), createEntry(1)], [page])).toEqual(
    [3, 2, 1].map((minute) => createEntry(minute))
  );
});

test("merging keeps only the device's version of a row", () => {
  const deviceEntry = createEntry(1, { reason: 'Device' });
  const page = { entries: [createEntry(1, { reason: 'Server' })], nextCursor: null };
  expect(mergeEntries('movement', [deviceEntry], [page])).toEqual([deviceEntry]);
});

test('the retention boundary ignores a late row past the retained days', () => {
  expect(findBoundary([5, 9, -40 * 24 * 60])?.id).toBe('movement-5');
});

test('the retention boundary ignores rows past maxRows', () => {
  expect(findBoundary(Array.from({ length: 153 }, (_, minute) => minute))?.id).toBe('movement-3');
});

test.each([
  { from: TODAY, expected: true },
  { from: '2025-03-30', expected: false },
  { from: undefined, expected: false },
])('isHeldByDevice is $expected from $from with a boundary on 2025-03-30', ({ from, expected }) => {
  const conditions = toConditions('movement', { from }, 'Africa/Lagos');
  expect(isHeldByDevice(conditions, findBoundary([-600]))).toBe(expected);
});

test('below maxRows, a device holds every day of the retention period', () => {
  expect(getFirstHeldDay(new MemoryBooks(), 'trip', TODAY, 'Africa/Lagos')).toBe('2025-03-02');
});

test('at maxRows, a device does not hold the day of its oldest row', () => {
  const books = createBooks(Array.from({ length: 150 }, (_, index) => index - 120));
  expect(getFirstHeldDay(books, 'movement', TODAY, 'Africa/Lagos')).toBe(TODAY);
});

test('a kind without maxRows is held back to its oldest row', () => {
  const books = new MemoryBooks();
  for (const minute of [2, 1])
    books.putRow('loss', {
      id: `loss-${minute}`,
      createdAt: createEntry(minute).row.createdAt,
    } as Loss);
  expect(findRetentionBoundary(books, 'loss', TODAY)?.id).toBe('loss-1');
});

describe('payments, which are retained with their sales,', () => {
  test('have no retention boundary', () => {
    const books = new MemoryBooks();
    books.putRow('payment', { id: 'payment', createdAt: createEntry(1).row.createdAt } as Payment);
    expect(findRetentionBoundary(books, 'payment', TODAY)).toBeUndefined();
  });

  test('have no first held day', () => {
    expect(() => getFirstHeldDay(new MemoryBooks(), 'payment', TODAY, 'Africa/Lagos')).toThrow(
      'has no retention period'
    );
  });
});
