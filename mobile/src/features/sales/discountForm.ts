// The discount sheet's form: the text of its fields, and how that becomes a discount.
import { LIMITS } from '@loafbook/core/limits';
import { formatAmount, type Money } from '@loafbook/core/money';
import type { CartDiscount } from '@loafbook/core/sales/cart';
import { z } from 'zod';

import {
  createMoneyField,
  createPercentField,
  createTextField,
  parseDependentField,
} from '@/features/shared/fieldSchemas';
import { i18next } from '@/i18n';
import { describeReason } from '@/state/records';

export const DISCOUNT_KINDS = ['amount', 'percent'] as const;

const fieldsSchema = z.object({
  kind: z.enum(DISCOUNT_KINDS),
  value: z.string(),
  reason: createTextField(LIMITS.noteLength),
});
const percentField = createPercentField().refine((percent) => percent > 0, i18next.t('forms.zero'));

type DiscountFormValues = z.input<typeof fieldsSchema>;

export function createDiscountFormSchema(
  subtotal: Money
): z.ZodType<CartDiscount, DiscountFormValues> {
  const amountField = createMoneyField().superRefine((discount, context) => {
    if (discount > subtotal)
      context.addIssue(describeReason({ code: 'discount_exceeds_total', discount, subtotal }));
  });
  return fieldsSchema.transform(({ kind, value, reason }, context) =>
    kind === 'amount'
      ? { reason, amount: parseDependentField(amountField, value, context, ['value']) }
      : { reason, percent: parseDependentField(percentField, value, context, ['value']) }
  );
}

export function createDiscountFormValues(discount: CartDiscount | null): DiscountFormValues {
  if (!discount) return { kind: 'amount', value: '', reason: '' };
  const { reason } = discount;
  return 'amount' in discount
    ? { kind: 'amount', value: formatAmount(discount.amount), reason }
    : { kind: 'percent', value: String(discount.percent), reason };
}
