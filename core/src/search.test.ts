import { createSearch } from './search';

const searchNames = createSearch(['Àkàrà bread', 'Ƙosai', 'Family loaf'], (name) => name);

test.each([
  ['AKARA', ['Àkàrà bread']],
  ['kosai', ['Ƙosai']],
  [' loaf  fam', ['Family loaf']],
  ['', ['Àkàrà bread', 'Ƙosai', 'Family loaf']],
])('the query %p finds %p', (query, expected) => {
  expect(searchNames(query)).toEqual(expected);
});
