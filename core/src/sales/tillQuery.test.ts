import { findBestMatch, parseTillQuery } from './tillQuery';

test.each([
  ['loaf', 1, 'loaf'],
  ['12 loaf', 12, 'loaf'],
  ['12*loaf', 12, 'loaf'],
  [' 12 X loaf', 12, 'loaf'],
  ['1,200 loaf', 1200, 'loaf'],
  ['0 loaf', 1, '0 loaf'],
  ['6 inch', 1, '6 inch'],
  ['2 6 inch', 2, '6 inch'],
])('parses "%s" as %i of "%s"', (query, units, searchText) => {
  expect(parseTillQuery(query, [{ name: '6 inch cake' }])).toEqual({ units, searchText });
});

test('an exact name is preferred to an earlier match', () => {
  expect(findBestMatch([{ name: 'Family loaf' }, { name: 'Loaf' }], 'loaf')).toEqual({
    name: 'Loaf',
  });
});

test('without an exact name, the first match is best', () => {
  expect(findBestMatch([{ name: 'Family loaf' }, { name: 'Mini loaf' }], 'loaf')).toEqual({
    name: 'Family loaf',
  });
});

test('blank text has no best match', () => {
  expect(findBestMatch([{ name: 'Family loaf' }], ' ')).toBeUndefined();
});
