import { requireSafeInteger, scaleInteger } from './arithmetic';

test.each([
  [5, 1, 2, 3],
  [-5, 1, 2, -3],
  [4, 1, 3, 1],
  [5, 1, 3, 2],
])('%i × %i ÷ %i rounds to %i', (value, multiplier, divisor, expected) => {
  expect(scaleInteger(value, multiplier, divisor)).toBe(expected);
});

test('an intermediate product beyond 2^53 stays exact', () => {
  expect(scaleInteger(999_999_999_999, 999_999_999_997, 999_999_999_999)).toBe(999_999_999_997);
});

test.each([0.5, NaN, 2 ** 53])('%p is not a safe integer', (value) => {
  expect(() => requireSafeInteger(value)).toThrow(`received ${value}`);
});

test('negative zero becomes zero', () => {
  expect(requireSafeInteger(-0)).toBe(0);
});
