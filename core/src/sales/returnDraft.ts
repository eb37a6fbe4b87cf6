// Turns the choices on a return form into the lines and refunds of a `sale.return` record.
import { toMoney, type Money } from '../money';
import { sumPayments, type PaymentPart } from './amounts';
import { MONEY_METHODS } from './tables';

/** The returned units of one product, by condition. */
export interface ReturnCount {
  good: number;
  stale: number;
}

export interface RefundChoice {
  reducesDebt: boolean;
  /** Pays whatever does not come off the balance. */
  method: (typeof MONEY_METHODS)[number];
}

export const EMPTY_RETURN_COUNT: ReturnCount = { good: 0, stale: 0 };

export function sumReturnCount({ good, stale }: ReturnCount): number {
  return good + stale;
}

export function buildReturnLines(
  itemId: string,
  count: ReturnCount
): { itemId: string; units: number; stale: boolean }[] {
  return [
    { itemId, units: count.good, stale: false },
    { itemId, units: count.stale, stale: true },
  ].filter(({ units }) => units > 0);
}

/** Mirrors the sale's `payments`, so that no money is paid out for goods that were not paid for. */
export function suggestRefund(payments: readonly PaymentPart[]): RefundChoice {
  return {
    reducesDebt: sumPayments(payments, 'credit') > 0,
    method: MONEY_METHODS.find((method) => sumPayments(payments, method) > 0) ?? 'cash',
  };
}

export function splitRefund(
  total: Money,
  { reducesDebt, method }: RefundChoice,
  balance: Money
): PaymentPart[] {
  const credit = toMoney(reducesDebt ? Math.min(total, balance) : 0);
  const parts: PaymentPart[] = [
    { method: 'credit', amount: credit },
    { method, amount: toMoney(total - credit) },
  ];
  return parts.filter(({ amount }) => amount > 0);
}
