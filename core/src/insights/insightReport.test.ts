import { randomUUID } from 'node:crypto';

import { InsightBakery, TODAY } from '@loafbook/test/support/insightBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { buildInsightReport } from './insightReport';

let bakery: InsightBakery;
beforeEach(() => {
  bakery = new InsightBakery();
});

function buildAfterSalesDays(dayCount: number) {
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) bakery.sellUnits(1, { daysAgo });
  return buildInsightReport(
    bakery.buildVisibleBooks('manager'),
    bakery.getRow('bakery', bakery.id),
    TODAY
  );
}

function addDebtor(naira: number) {
  bakery.submitRecord('customer.save', {
    customerId: randomUUID(),
    name: `Debtor ${naira}`,
    openingBalance: fromNaira(naira),
  });
}

test('six days of sales give no insights', () => {
  expect(buildAfterSalesDays(6)).toEqual({ salesDayCount: 6, problems: [], patterns: [] });
});

test('seven days of sales give the three patterns', () => {
  expect(buildAfterSalesDays(7).patterns.map(({ kind }) => kind)).toEqual([
    'peakHour',
    'bestSeller',
    'topPaymentMethod',
  ]);
});

test('problems of different kinds rank by amount', () => {
  [100, 90_000].forEach(addDebtor);
  expect(buildAfterSalesDays(7).problems).toMatchObject([
    { amount: fromNaira(90_000) },
    { kind: 'lowMargin' },
    { amount: fromNaira(100) },
  ]);
});

test('a rule contributes only its five largest', () => {
  bakery.setFlourCost(30_000);
  [1, 2, 3, 4, 5, 6].forEach(addDebtor);
  expect(buildAfterSalesDays(7).problems.map(({ amount }) => amount)).toEqual(
    [6, 5, 4, 3, 2].map(fromNaira)
  );
});
