import fc from 'fast-check';

import { LIMITS } from './limits';
import { allocateMoney, formatMoney, parseMoney, sumMoney, toMoney } from './money';

describe('parseMoney', () => {
  test.each([
    '60000',
    '60,000',
    '60 000',
    '60\u00a0000',
    '60, 000',
    '₦60,000.00',
    'N60000',
    '#60,000',
    'ngn 60000',
    '60,000 naira',
    '60.000,00',
    ' 60000. ',
  ])('reads %p as ₦60,000', (text) => {
    expect(parseMoney(text)).toEqual({ ok: true, value: 6_000_000 });
  });

  test.each([
    ['6,5', 650],
    ['.5', 50],
    ['-₦1,500', -150_000],
    ['1,234,567.89', 123_456_789],
  ])('reads %p as %i kobo', (text, value) => {
    expect(parseMoney(text)).toEqual({ ok: true, value });
  });

  test.each([
    [' ', 'empty'],
    ['sixty', 'notANumber'],
    ['.', 'notANumber'],
    ['6 5', 'notANumber'],
    ['1e5', 'notANumber'],
    ['60,0000', 'notANumber'],
    ['60.000', 'tooManyDecimals'],
    ['10,000,000,001', 'tooLarge'],
    ['9'.repeat(30), 'tooLarge'],
  ])('refuses %p as %s', (text, failure) => {
    expect(parseMoney(text)).toEqual({ ok: false, failure });
  });

  test('reads back any formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: -LIMITS.money, max: LIMITS.money }), (kobo) => {
        expect(parseMoney(formatMoney(toMoney(kobo), 'NGN'))).toEqual({ ok: true, value: kobo });
      })
    );
  });
});

test.each([
  [0, '₦0'],
  [1, '₦0.01'],
  [650, '₦6.50'],
  [1_250_000_000, '₦12,500,000'],
  [-800_000, '−₦8,000'],
])('formatMoney shows %i kobo as %s', (kobo, expected) => {
  expect(formatMoney(toMoney(kobo), 'NGN')).toBe(expected);
});

describe('allocateMoney', () => {
  test('gives the odd kobo to the largest remainder', () => {
    const shares = allocateMoney(toMoney(100), [1, 2], BigInt).map(({ share }) => share);
    expect(shares).toEqual([33, 67]);
  });

  test('always adds up to the total', () => {
    const weights = fc.array(fc.bigInt({ min: 1n, max: 10n ** 20n }), { minLength: 1 });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: LIMITS.money }), weights, (total, values) => {
        const parts = allocateMoney(toMoney(total), values, BigInt);
        expect(sumMoney(parts, (part) => part.share)).toBe(total);
      })
    );
  });
});
