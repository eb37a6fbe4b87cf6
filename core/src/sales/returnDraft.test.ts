import { toMoney } from '../money';
import { splitRefund, suggestRefund } from './returnDraft';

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
