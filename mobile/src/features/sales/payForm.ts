// The pay sheet's form: the text of its fields, and how that becomes payments.
import { formatAmount, parseMoney, ZERO_MONEY, type Money } from '@loafbook/core/money';
import { sumPayments, type PaymentPart } from '@loafbook/core/sales/amounts';
import { PAYMENT_METHODS } from '@loafbook/core/sales/tables';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createTextField,
  type FieldSchema,
  parseDependentField,
} from '@/features/shared/fieldSchemas';
import { describeReason } from '@/state/records';

import type { Checkout } from './useFinishSale';

const amountField = allowBlank(createMoneyField({ allowZero: true }));

function createTenderField(cashDue: Money): FieldSchema<Money | null> {
  return amountField.transform((cashTendered, context) => {
    if (cashTendered === null || cashTendered >= cashDue) return cashTendered;
    context.addIssue(describeReason({ code: 'tender_too_low', cashTendered, cashDue }));
    return z.NEVER;
  });
}

export const payFormSchema = z
  .object({
    amounts: z.record(z.enum(PAYMENT_METHODS), amountField),
    /** Blank means the exact amount. */
    cashTendered: z.string(),
    transferReference: allowBlank(createTextField()),
  })
  .transform(({ amounts, cashTendered, transferReference }, context): Checkout => {
    const payments = PAYMENT_METHODS.flatMap((method) => {
      const amount = amounts[method];
      const reference = method === 'transfer' ? transferReference : null;
      return amount ? [{ method, amount, reference }] : [];
    });
    const cashDue = sumPayments(payments, 'cash');
    return {
      payments,
      cashTendered:
        cashDue > 0
          ? parseDependentField(createTenderField(cashDue), cashTendered, context, ['cashTendered'])
          : null,
    };
  });

export type PayFormValues = z.input<typeof payFormSchema>;
export type PayForm = UseFormReturn<PayFormValues, unknown, Checkout>;

export function createPayFormValues(total: Money): PayFormValues {
  return {
    amounts: { cash: formatAmount(total), transfer: '', card: '', credit: '' },
    transferReference: '',
    cashTendered: '',
  };
}

/** Reads the amounts while they are being typed. Text that is not yet an amount counts as zero. */
export function readPayments(amounts: PayFormValues['amounts']): PaymentPart[] {
  return PAYMENT_METHODS.map((method) => {
    const result = parseMoney(amounts[method]);
    return { method, amount: result.ok ? result.value : ZERO_MONEY };
  });
}
