import { toMoney, ZERO_MONEY, type Money } from '../money';
import { sumPayments, type PaymentPart } from './amounts';
import type { PaymentMethod } from './tables';

/**
 * Gives `method` whatever the other methods leave of `total`. If they leave nothing, the whole
 * total moves to `method`. `payments` must hold one part per method.
 */
export function assignRemainder<Part extends PaymentPart>(
  total: Money,
  payments: readonly Part[],
  method: PaymentMethod
): Part[] {
  const otherPayments = payments.filter((part) => part.method !== method);
  const remainder = toMoney(total - sumPayments(otherPayments));
  if (remainder > 0) {
    return payments.map((part) => (part.method === method ? { ...part, amount: remainder } : part));
  }
  return payments.map((part) => ({ ...part, amount: part.method === method ? total : ZERO_MONEY }));
}
