import { toTableCells } from './tableRows';

it.each([
  ['movement', { balanceAfter: 1500, value: -250 }, { balanceAfter: 1.5, value: -2.5 }],
  ['customerEntry', { balanceAfter: 1500, sequence: 7 }, { balanceAfter: 15, sequence: 7 }],
  ['tripLine', { shortage: 2 }, { shortage: 2 }],
  ['staffAccount', { shortage: 200 }, { shortage: 2 }],
  ['dailyTotal', { wasteLoss: 200 }, { wasteLoss: 2 }],
  ['fieldVersion', { field: 'factor', value: 5000 }, { value: 5 }],
  ['fieldVersion', { field: 'retailPrice', previousValue: 5000 }, { previousValue: 50 }],
  ['shift', { tally: { float: 5000 } }, { float: 50 }],
  [
    'sale',
    { discount: { amount: 500, reason: 'Stale' } },
    { discount: 5, discountReason: 'Stale' },
  ],
  ['recipeVersion', { lines: [{ qty: 2500 }] }, { lines: '[{"qty":2.5}]' }],
] as const)('converts the %s fields %j', (kind, row, expected) => {
  expect(toTableCells(kind, row as never)).toMatchObject(expected);
});

it("keeps a flag's reason in kobo, like the record's data beside it", () => {
  const reason = { code: 'cash_outside_trip', amount: 5000 };
  expect(toTableCells('reviewFlag', { reason } as never)).toEqual({
    reason: JSON.stringify(reason),
  });
});
