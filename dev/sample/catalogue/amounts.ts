import { toMoney, type Money } from '@loafbook/core/money';

const KOBO_PER_NAIRA = 100;

export function convertNairaToMoney(naira: number): Money {
  return toMoney(naira * KOBO_PER_NAIRA);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
