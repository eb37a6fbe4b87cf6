// The pay sheet's form: the text of its fields, and how that becomes payments.
import { formatAmount, parseMoney, ZERO_MONEY, type Money } from '@loafbook/core/money';
import { sumPayments } from '@loafbook/core/sales/amounts';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  type FieldSchema,
  parseDependentField,
} from '@/features/shared/fieldSchemas';
import { describeReason } from '@/state/records';

import type { Checkout } from './useFinishSale';

export const TILL_METHODS = ['cash', 'transfer', 'card'] as const;
export type TillMethod = (typeof TILL_METHODS)[number];

export interface TillPayment {
  method: TillMethod;
  amount: Money;
}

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
    amounts: z.record(z.enum(TILL_METHODS), amountField),
    /** Blank means the exact amount. */
    cashTendered: z.string(),
  })
  .transform(({ amounts, cashTendered }, context): Checkout => {
    const payments = TILL_METHODS.flatMap((method) => {
      const amount = amounts[method];
      return amount ? [{ method, amount }] : [];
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
    amounts: { cash: formatAmount(total), transfer: '', card: '' },
    cashTendered: '',
  };
}

/** Reads the amounts while they are being typed. Text that is not yet an amount counts as zero. */
export function readPayments(amounts: PayFormValues['amounts']): TillPayment[] {
  return TILL_METHODS.map((method) => {
    const result = parseMoney(amounts[method]);
    return { method, amount: result.ok ? result.value : ZERO_MONEY };
  });
}
