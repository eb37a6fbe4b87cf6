import { toMoney, type Currency, type Money } from '../money';

const SUGGESTION_COUNT = 2;
const MINOR_UNITS_PER_UNIT = 100;

/** The multiples that buyers round up to, in whole units of each currency. */
const ROUNDING_STEPS: Record<Currency, number[]> = {
  NGN: [500, 1000, 5000, 10_000],
  GHS: [10, 20, 50, 100],
  KES: [100, 200, 500, 1000],
  ZAR: [20, 50, 100, 200],
  USD: [5, 10, 20, 50],
  GBP: [5, 10, 20, 50],
  EUR: [5, 10, 20, 50],
};

/** Lists the round amounts above `cashDue` that a buyer is likely to hand over, lowest first. */
export function suggestTenders(cashDue: Money, currency: Currency): Money[] {
  const roundedAmounts = ROUNDING_STEPS[currency]
    .map((step) => step * MINOR_UNITS_PER_UNIT)
    .map((step) => toMoney(Math.ceil(cashDue / step) * step));
  return [...new Set(roundedAmounts)]
    .filter((amount) => amount > cashDue)
    .sort((left, right) => left - right)
    .slice(0, SUGGESTION_COUNT);
}
