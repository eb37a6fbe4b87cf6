import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira } from '@loafbook/test/support/testBakery';

import { listEntries } from '../history/entries';
import { buildStatement, listLedgerLines } from './statement';

function createLedgerWithLateSale() {
  const bakery = new ShopBakery();
  bakery.sellOnCredit(2, { at: '2026-03-03T08:00:00.000Z' });
  bakery.submitRecord('customer.pay', bakery.buildRepayment(1500), {
    at: '2026-03-05T08:00:00.000Z',
  });
  bakery.sellOnCredit(3, { at: '2026-03-06T08:00:00.000Z' });
  bakery.sellOnCredit(1, { at: '2026-03-04T08:00:00.000Z', isLate: true });
  const entries = listEntries(bakery.books, { kind: 'customerEntry', equalities: [] });
  return { entries: entries.map(({ row }) => row), balance: bakery.getCustomer().balance };
}

test('the running balance chains across a late sale', () => {
  const { entries, balance } = createLedgerWithLateSale();
  expect(listLedgerLines(entries, balance).map((line) => line.runningBalance)).toEqual(
    [4500, 1500, 3000, 2000].map(fromNaira)
  );
});

test('a past period has the opening and closing balances of its own time', () => {
  const { entries, balance } = createLedgerWithLateSale();
  const period = { start: '2026-03-04T08:00:00.000Z', end: '2026-03-06T08:00:00.000Z' };
  expect(buildStatement(entries, balance, period)).toMatchObject({
    opening: fromNaira(2000),
    charged: fromNaira(1000),
    cleared: fromNaira(1500),
    closing: fromNaira(1500),
    lines: [{ entry: { kind: 'sale' } }, { entry: { kind: 'payment' } }],
  });
});

test('a period without entries opens and closes at the same balance', () => {
  const { entries, balance } = createLedgerWithLateSale();
  const period = { start: '2026-03-03T09:00:00.000Z', end: '2026-03-04T00:00:00.000Z' };
  expect(buildStatement(entries, balance, period)).toMatchObject({
    opening: fromNaira(2000),
    closing: fromNaira(2000),
    lines: [],
  });
});
