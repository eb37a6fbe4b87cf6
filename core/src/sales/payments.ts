// Posting payments, which also keeps the shift's totals.
import { z } from 'zod';

import { addToTally } from '../cash/shifts';
import type { ShiftTally } from '../cash/tables';
import { deriveRowId } from '../ids';
import { LIMITS } from '../limits';
import { toMoney, type Money } from '../money';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createListSchema, moneySchema, nameSchema, positiveMoneySchema } from '../schemas';
import { sumPayments, type PaymentPart } from './amounts';
import { MONEY_METHODS, PAYMENT_METHODS, type Payment, type PaymentMethod } from './tables';

const referenceSchema = nameSchema.nullish();

/** One payment in which money changes hands. */
export const moneyPaymentSchema = z.object({
  method: z.enum(MONEY_METHODS),
  amount: positiveMoneySchema,
  reference: referenceSchema,
});

export const paymentPartsSchema = createListSchema(
  z.object({ method: z.enum(PAYMENT_METHODS), amount: moneySchema, reference: referenceSchema }),
  0,
  LIMITS.paymentsPerSale
);

export type PaymentOrigin = Pick<Payment, 'outletId' | 'purpose'> &
  Partial<Pick<Payment, 'saleId' | 'customerId' | 'userId'> & { shiftId: string | null }>;

export function getPaymentId(recordId: string, purpose: Payment['purpose'], index: number): string {
  return deriveRowId(recordId, `payment:${purpose}:${index}`);
}

export function checkPaymentsTotal(parts: readonly PaymentPart[], total: Money): void {
  const paid = sumPayments(parts);
  if (paid !== total) throw new Refusal('payments_mismatch', { total, paid });
}

export function negatePayments(parts: readonly PaymentPart[]): PaymentPart[] {
  return parts.map((part) => ({ ...part, amount: toMoney(-part.amount) }));
}

export function getTakingsField(
  method: PaymentMethod,
  purpose: Payment['purpose']
): keyof ShiftTally {
  if (method !== 'cash') return method;
  if (purpose === 'deposit') return 'cashDeposits';
  return purpose === 'sale' ? 'cashSales' : 'cashRepayments';
}

function addPaymentToTally(
  context: RuleContext,
  shiftId: string,
  { method, amount, purpose }: Payment
): void {
  if (method === 'cash' && amount < 0) addToTally(context, shiftId, 'cashRefunds', -amount);
  else addToTally(context, shiftId, getTakingsField(method, purpose), amount);
}

export function postPayments(
  context: RuleContext,
  parts: readonly PaymentPart[],
  origin: PaymentOrigin
): void {
  const { outletId, purpose, saleId = null, customerId = null, shiftId } = origin;
  parts.forEach(({ method, amount, reference = null }, index) => {
    if (amount === 0) return;
    const payment: Payment = {
      id: getPaymentId(context.recordId, purpose, index),
      saleId,
      outletId,
      customerId,
      purpose,
      method,
      amount,
      reference,
      userId: origin.userId ?? context.author.userId,
      createdAt: context.at,
    };
    context.books.putRow('payment', payment);
    if (shiftId) addPaymentToTally(context, shiftId, payment);
  });
}
