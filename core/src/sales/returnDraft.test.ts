import { toMoney } from '../money';
import { buildReturnLines, splitRefund, suggestRefund, sumReturnCount } from './returnDraft';

const creditSaleChoice = suggestRefund([
  { method: 'transfer', amount: toMoney(200) },
  { method: 'credit', amount: toMoney(800) },
]);

test('the refund of an unpaid credit sale reduces the debt', () => {
  expect(splitRefund(toMoney(500), creditSaleChoice, toMoney(800))).toEqual([
    { method: 'credit', amount: 500 },
  ]);
});

test('a refund beyond the balance goes back by the method of the sale', () => {
  expect(splitRefund(toMoney(500), creditSaleChoice, toMoney(300))).toEqual([
    { method: 'credit', amount: 300 },
    { method: 'transfer', amount: 200 },
  ]);
});

test('the refund of a paid sale leaves other debts alone', () => {
  const choice = suggestRefund([{ method: 'cash', amount: toMoney(500) }]);
  expect(splitRefund(toMoney(500), choice, toMoney(900))).toEqual([
    { method: 'cash', amount: 500 },
  ]);
});

test('a credit sale that has since been repaid is refunded in cash', () => {
  const choice = suggestRefund([{ method: 'credit', amount: toMoney(800) }]);
  expect(splitRefund(toMoney(800), choice, toMoney(0))).toEqual([{ method: 'cash', amount: 800 }]);
});

test('good and stale units both count as returned', () => {
  expect(sumReturnCount({ good: 2, stale: 3 })).toBe(5);
});

test('a condition without units gets no line', () => {
  expect(buildReturnLines('loaf', { good: 0, stale: 3 })).toEqual([
    { itemId: 'loaf', units: 3, stale: true },
  ]);
});
