import { calculateYield, formatYield, getOutputDeviation, isImplausibleCount } from './yield';

test.each([
  [9500, 'good'],
  [9499, 'amber'],
  [8500, 'amber'],
  [8499, 'red'],
])('%i of 10,000 units is %s', (actual, status) => {
  expect(calculateYield([{ expected: 10_000, actual }]).status).toBe(status);
});

test('45 of 50 loaves and 20 of 20 buns is 92.9%', () => {
  const outputs = [
    { expected: 50, actual: 45 },
    { expected: 20, actual: 20 },
  ];
  expect(formatYield(calculateYield(outputs))).toBe('92.9%');
});

test.each([
  [9499, 'under'],
  [9500, null],
  [10_500, null],
  [10_501, 'over'],
])('a product with %i of 10,000 units has deviation %s', (actual, deviation) => {
  expect(getOutputDeviation({ expected: 10_000, actual })).toBe(deviation);
});

test('an output is not marked before it is packed', () => {
  expect(getOutputDeviation({ expected: 50, actual: null })).toBeNull();
});

test('an output that is not packed adds no actual units', () => {
  expect(calculateYield([{ expected: 50, actual: null }])).toMatchObject({
    expected: 50,
    actual: 0,
  });
});

test.each([
  [39, true],
  [40, false],
  [160, false],
  [161, true],
])('whether a count of %d for 80 expected units is implausible is %s', (actual, expected) => {
  expect(isImplausibleCount(actual, 80)).toBe(expected);
});
