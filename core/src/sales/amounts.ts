import { sumMoney, toMoney, type Money } from '../money';
import type { PaymentMethod } from './tables';

export interface PricedLine {
  units: number;
  unitPrice: Money;
}

export interface PaymentPart {
  method: PaymentMethod;
  amount: Money;
  reference?: string | null;
}

export function calculateLineAmount({ units, unitPrice }: PricedLine): Money {
  return toMoney(units * unitPrice);
}

export function calculateSaleTotal(lines: readonly PricedLine[]): Money {
  return sumMoney(lines, calculateLineAmount);
}

/** Adds up `payments`, or only those made by `method`. */
export function sumPayments(payments: readonly PaymentPart[], method?: PaymentMethod): Money {
  return sumMoney(payments, (part) => (!method || part.method === method ? part.amount : 0));
}

/** Negative when `cashTendered` does not cover the cash part of `payments`. */
export function calculateChange(cashTendered: Money, payments: readonly PaymentPart[]): Money {
  return toMoney(cashTendered - sumPayments(payments, 'cash'));
}
