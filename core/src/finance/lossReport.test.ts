import { toMoney } from '../money';
import { buildLossReport, calculateLossRate, isExtraYield } from './lossReport';

const report = buildLossReport([
  { cause: 'cash', userId: 'sani', amount: -500 },
  { cause: 'waste', userId: 'sani', amount: 200 },
  { cause: 'waste', userId: 'tunde', amount: 900 },
  { cause: 'yield', userId: 'tunde', amount: 1000 },
]);

it('subtracts recoveries from the total', () => {
  expect(report.total).toBe(1600);
});

it('ranks causes by amount, with net recoveries last', () => {
  expect(report.byCause).toMatchObject([
    { key: 'waste', amount: 1100, parts: [{ userId: 'tunde' }, { userId: 'sani' }] },
    { key: 'yield', amount: 1000 },
    { key: 'cash', amount: -500 },
  ]);
});

it('ranks people by their net amount', () => {
  expect(report.byPerson).toMatchObject([
    { key: 'tunde', amount: 1900 },
    { key: 'sani', amount: -300 },
  ]);
});

it.each([
  [2500, 10_000, 2500],
  [2500, 0, null],
  [-2500, 10_000, null],
])('gives a loss of %i on revenue of %i the rate %p', (loss, revenue, expected) => {
  expect(calculateLossRate(toMoney(loss), toMoney(revenue))).toBe(expected);
});

test('ranks equal amounts in the same order whatever order the sums came in', () => {
  const sums = [
    { cause: 'waste', userId: 'tunde', amount: 200 },
    { cause: 'cash', userId: 'sani', amount: 200 },
  ] as const;
  expect(buildLossReport(sums)).toEqual(buildLossReport([...sums].reverse()));
});

test.each([
  ['yield', -600, true],
  ['yield', 600, false],
  ['cash', -600, false],
] as const)('isExtraYield of a %s loss of %d is %p', (cause, amount, expected) => {
  expect(isExtraYield(cause, amount)).toBe(expected);
});
