import { groupBy, sortBy } from './collections';

test('groupBy keeps input order within a group', () => {
  expect([...groupBy([1, 2, 3], (value) => value % 2)]).toEqual([
    [1, [1, 3]],
    [0, [2]],
  ]);
});

test('sortBy keeps input order between equal keys', () => {
  expect(sortBy(['bb', 'c', 'aa'], (text) => text.length)).toEqual(['c', 'bb', 'aa']);
});

test('sortBy puts a null key before any text', () => {
  expect(sortBy(['b', null, 'a'], (key) => key)).toEqual([null, 'a', 'b']);
});
