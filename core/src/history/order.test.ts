import {
  createCursorSchema,
  getCursorAfter,
  getCursorAt,
  getCursorTime,
  sortNewestFirst,
} from './order';

const ID = '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f';
const TIME = '2026-03-02T05:00:00.000Z';
const movement = { id: ID, createdAt: TIME, sequence: 12, ordinal: 3 };

const parseCursor = (cursor: string) => createCursorSchema('movement').parse(cursor);

test("a cursor parses to its row's position", () => {
  expect(parseCursor(getCursorAfter('movement', movement))).toEqual([TIME, 12, 3, ID]);
});

test("a cursor's time is that of its row", () => {
  expect(getCursorTime(getCursorAfter('movement', movement))).toBe(TIME);
});

test('the cursor at a time precedes the rows of that time', () => {
  const [createdAt, sequence, ordinal, id] = parseCursor(getCursorAt('movement', TIME));
  const cursorEntry = { row: { createdAt, sequence, ordinal, id } };
  expect(sortNewestFirst('movement', [cursorEntry, { row: movement }])[0]).toBe(cursorEntry);
});

test.each([
  ['the year 0', `0000-01-01T00:00:00.000Z_1_0_${ID}`],
  ['the fields of another kind', getCursorAfter('sale', movement)],
])('a cursor with %s is refused', (_description, cursor) => {
  expect(() => parseCursor(cursor)).toThrow();
});

test("an expense's cursor holds a day and an id", () => {
  expect(createCursorSchema('expense').parse(getCursorAt('expense', '2026-03-02'))).toEqual([
    '2026-03-02',
    expect.any(String),
  ]);
});
