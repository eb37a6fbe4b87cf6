import { DEFAULT_TIME_ZONE } from '../calendar';
import {
  createFilterSchema,
  getIndexedConditions,
  matchesConditions,
  toConditions,
} from './filter';

const ID = '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f';

test.each([
  ['2026-03-01T22:59:59.999Z', false],
  ['2026-03-01T23:00:00.000Z', true],
  ['2026-03-02T22:59:59.999Z', true],
  ['2026-03-02T23:00:00.000Z', false],
])('whether a sale at %s is on 2 March in Lagos is %s', (createdAt, expected) => {
  const conditions = toConditions(
    'sale',
    { from: '2026-03-02', to: '2026-03-02' },
    DEFAULT_TIME_ZONE
  );
  expect(matchesConditions({ createdAt }, conditions)).toBe(expected);
});

test.each([
  ['2026-03-01T22:59:59.999Z', false],
  ['2026-03-01T23:00:00.000Z', true],
  ['2026-03-05T23:59:59.999Z', true],
  ['2026-03-06T00:00:00.000Z', false],
])('whether a sale at %s is in hour 0 in Lagos is %s', (createdAt, expected) => {
  const conditions = toConditions('sale', { hour: 0 }, DEFAULT_TIME_ZONE);
  expect(matchesConditions({ createdAt }, conditions)).toBe(expected);
});

test('an expense has no hour to filter by', () => {
  expect(createFilterSchema('expense').parse({ hour: '7' })).toEqual({});
});

test("an expense's date is compared without a time zone", () => {
  expect(
    toConditions('expense', { from: '2026-03-02', to: '2026-03-02' }, DEFAULT_TIME_ZONE)
  ).toMatchObject({ start: '2026-03-02', end: '2026-03-03' });
});

test('a row must match every field of the filter', () => {
  const conditions = toConditions('movement', { itemId: ID, type: 'waste' }, DEFAULT_TIME_ZONE);
  expect(matchesConditions({ itemId: ID, type: 'issue' }, conditions)).toBe(false);
});

test('an undefined field filters nothing', () => {
  const conditions = toConditions('movement', { itemId: undefined }, DEFAULT_TIME_ZONE);
  expect(matchesConditions({ itemId: ID }, conditions)).toBe(true);
});

test('the most selective index serves a filter of several fields', () => {
  const conditions = toConditions(
    'movement',
    { userId: ID, type: 'waste', itemId: ID },
    DEFAULT_TIME_ZONE
  );
  expect(getIndexedConditions(conditions).equalities).toEqual([{ field: 'itemId', value: ID }]);
});

test('a range that ends before it starts is refused', () => {
  expect(() => createFilterSchema('sale').parse({ from: '2026-03-02', to: '2026-03-01' })).toThrow(
    'must not be after'
  );
});

test('a filter keeps only the fields of its kind', () => {
  expect(createFilterSchema('expense').parse({ outletId: ID, itemId: ID })).toEqual({
    outletId: ID,
  });
});

test('a kind without an indexed field is read by time alone', () => {
  const conditions = toConditions(
    'expense',
    { outletId: ID, from: '2026-03-02' },
    DEFAULT_TIME_ZONE
  );
  expect(getIndexedConditions(conditions)).toMatchObject({ start: '2026-03-02', equalities: [] });
});
