import { requireSafeInteger, sumBy } from './arithmetic';
import { sortBy } from './collections';
import { formatFixedDecimal, parseDecimal, type ParseResult } from './decimal';
import { LIMITS } from './limits';

/** A whole number of kobo (hundredths of the bakery's currency). */
export type Money = number & { readonly brand: 'Money' };

export const CURRENCY_SYMBOLS = {
  NGN: '₦',
  GHS: 'GH₵',
  KES: 'KSh',
  ZAR: 'R',
  USD: '$',
  GBP: '£',
  EUR: '€',
} as const;

export type Currency = keyof typeof CURRENCY_SYMBOLS;

export const CURRENCIES = Object.keys(CURRENCY_SYMBOLS) as Currency[];

// Keyboards without ₦ lead people to type N or #.
const CURRENCY_PREFIX = /^([-−]?) ?(?:ngn|gh₵|ksh|[₦n#r$£€])/i;
const CURRENCY_SUFFIX = /(?:naira|ngn|₦)$/i;

export function toMoney(kobo: number): Money {
  return requireSafeInteger(kobo) as Money;
}

export const ZERO_MONEY = toMoney(0);

export function sumMoney<Element>(
  elements: readonly Element[],
  getAmount: (element: Element) => number
): Money {
  return toMoney(sumBy(elements, getAmount));
}

/**
 * Splits a non-negative `total` in proportion to the weights, by largest remainder, so that the
 * shares add up to `total` exactly. At least one weight must be positive.
 */
export function allocateMoney<Element>(
  total: Money,
  elements: readonly Element[],
  getWeight: (element: Element) => bigint
): { element: Element; share: Money }[] {
  const totalWeight = elements.reduce((sum, element) => sum + getWeight(element), 0n);
  const parts = elements.map((element) => {
    const product = BigInt(total) * getWeight(element);
    return { element, floor: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const unallocated = total - sumBy(parts, (part) => part.floor);
  const roundedUp = new Set(sortBy(parts, (part) => -part.remainder).slice(0, unallocated));
  return parts.map((part) => ({
    element: part.element,
    share: toMoney(roundedUp.has(part) ? part.floor + 1 : part.floor),
  }));
}

export function parseMoney(text: string): ParseResult<Money> {
  const number = text.trim().replace(CURRENCY_PREFIX, '$1').replace(CURRENCY_SUFFIX, '');
  const result = parseDecimal(number, 2);
  if (!result.ok) return result;
  if (Math.abs(result.value) > LIMITS.money) return { ok: false, failure: 'tooLarge' };
  return { ok: true, value: toMoney(result.value) };
}

/** Formats without a currency symbol, as in an input field. Kobo show only when non-zero. */
export function formatAmount(amount: Money): string {
  return formatFixedDecimal(amount, 2).replace(/\.00$/, '');
}

export function formatMoney(amount: Money, currency: Currency): string {
  const sign = amount < 0 ? '−' : '';
  return `${sign}${CURRENCY_SYMBOLS[currency]}${formatAmount(toMoney(Math.abs(amount)))}`;
}
