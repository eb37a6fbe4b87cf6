import { z } from 'zod';

import { requireRow, type Books } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema, reasonSchema } from '../schemas';
import { isPaymentVoided, postCorrection, voidPayment } from './paymentCorrections';
import { MONEY_METHODS, type MoneyMethod, type Payment } from './tables';

export type ChangeablePayment = Payment & { method: MoneyMethod };

/** Omits credit, refunds, voided payments and those that the bank check reversed. */
export function listChangeablePayments(books: Books, saleId: string): ChangeablePayment[] {
  return books
    .findRows('payment', 'saleId', saleId)
    .filter(
      (payment): payment is ChangeablePayment =>
        payment.method !== 'credit' &&
        payment.amount > 0 &&
        !isPaymentVoided(books, payment) &&
        books.getRow('paymentCheck', payment.id)?.hasArrived !== false
    );
}

/** Voids a sale's payment, and posts its amount by `method` with the sale's time, seller and shift. */
export const changePaymentMethod = defineRecord({
  permission: 'supervise',
  schema: z.object({
    saleId: idSchema,
    paymentId: idSchema,
    method: z.enum(MONEY_METHODS),
    reason: reasonSchema,
  }),

  checkAndMove(context, { saleId, paymentId, method, reason }) {
    const { books } = context;
    const { outletId, customerId, userId, shiftId } = requireRow(books, 'sale', saleId);
    const payment = listChangeablePayments(books, saleId).find(({ id }) => id === paymentId);
    if (!payment || payment.method === method)
      throw new Refusal('payment_not_changeable', { paymentId });

    const { amount, createdAt, method: previousMethod } = payment;
    const origin = { purpose: 'sale', saleId, outletId, customerId, userId, shiftId } as const;
    voidPayment(context, payment, origin);
    postCorrection({ ...context, at: createdAt }, { method, amount }, origin);
    flagRecord(context, { code: 'payment_method_changed', amount, previousMethod, method, reason });
  },
});
