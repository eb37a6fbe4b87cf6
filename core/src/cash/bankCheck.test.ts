import { toMoney } from '../money';
import { summarizeBankCheck } from './bankCheck';

const PAYMENTS = [
  { userId: 'ada', amount: toMoney(100), status: 'unchecked' },
  { userId: 'ada', amount: toMoney(200), status: 'arrived' },
  { userId: 'ada', amount: toMoney(500), status: 'unreceived' },
  { userId: 'tunde', amount: toMoney(300), status: 'unreceived' },
  { userId: 'tunde', amount: toMoney(400), status: 'unreceived' },
] as const;

test('payments are totalled by status', () => {
  expect(summarizeBankCheck(PAYMENTS).totals).toEqual({
    unchecked: 100,
    arrived: 200,
    unreceived: 1200,
  });
});

test('unreceived payments are grouped by user, largest amount first', () => {
  expect(summarizeBankCheck(PAYMENTS).unreceivedByUser).toEqual([
    { userId: 'tunde', count: 2, amount: 700 },
    { userId: 'ada', count: 1, amount: 500 },
  ]);
});

test('a day without payments totals zero', () => {
  expect(summarizeBankCheck([]).totals).toEqual({ unchecked: 0, arrived: 0, unreceived: 0 });
});
