import { formatDecimal } from './decimal';

test('a whole count keeps its trailing zeros', () => {
  expect(formatDecimal(12_000)).toBe('12,000');
});

test('a fraction loses its trailing zeros', () => {
  expect(formatDecimal(1_200_500, 3)).toBe('1,200.5');
});
