import { fromNaira } from '@loafbook/test/support/testBakery';

import { assignRemainder } from './split';

const TOTAL = fromNaira(1000);

const createSplit = (cash: number, transfer: number, card: number) =>
  [
    { method: 'cash', amount: fromNaira(cash) },
    { method: 'transfer', amount: fromNaira(transfer) },
    { method: 'card', amount: fromNaira(card) },
  ] as const;

test('assigns the remainder to the kobo', () => {
  const payments = assignRemainder(TOTAL, createSplit(333.33, 333.33, 0), 'card');
  expect(payments).toEqual(createSplit(333.33, 333.33, 333.34));
});

test('lowers a part that takes the split over the total', () => {
  const payments = assignRemainder(TOTAL, createSplit(1000, 400, 0), 'cash');
  expect(payments).toEqual(createSplit(600, 400, 0));
});

test('moves the whole total when the other methods leave no remainder', () => {
  const payments = assignRemainder(TOTAL, createSplit(600, 400, 0), 'card');
  expect(payments).toEqual(createSplit(0, 0, 1000));
});
