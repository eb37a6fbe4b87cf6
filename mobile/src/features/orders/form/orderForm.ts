// The order form: the text of its fields, and how that becomes an order.
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import { LIMITS } from '@loafbook/core/limits';
import { isStandingOrder } from '@loafbook/core/orders/schedule';
import type { CustomerOrder, OrderLine } from '@loafbook/core/orders/tables';
import { getSellingPrice, SELLING_MODES, type SellingMode } from '@loafbook/core/sales/products';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createTextField,
  createUnitsField,
  formatMoneyField,
} from '@/features/shared/fieldSchemas';
import { i18next } from '@/i18n';

export const ORDER_KINDS = ['single', 'standing'] as const;

const lineSchema = z.object({
  itemId: z.string(),
  units: createUnitsField(),
  unitPrice: createMoneyField({ allowZero: true }),
});

export const orderFormSchema = z
  .object({
    customerId: z.string().min(1, i18next.t('orders.form.customerMissing')),
    mode: z.enum(SELLING_MODES),
    lines: z.array(lineSchema).min(1, i18next.t('orders.form.productsMissing')),
    kind: z.enum(ORDER_KINDS),
    weekdays: z.array(z.number()),
    dueDay: z.string(),
    dueTime: allowBlank(z.string()),
    note: allowBlank(createTextField(LIMITS.noteLength)),
    depositAmount: allowBlank(createMoneyField({ allowZero: true })),
    depositMethod: z.enum(MONEY_METHODS),
  })
  .refine(({ kind, weekdays }) => kind === 'single' || weekdays.length > 0, {
    path: ['weekdays'],
    error: i18next.t('orders.form.weekdaysMissing'),
  })
  .transform(({ customerId, kind, weekdays, depositAmount, depositMethod, ...terms }) => ({
    customerId,
    terms: { ...terms, weekdays: kind === 'standing' ? weekdays : [] },
    deposit: depositAmount ? { amount: depositAmount, method: depositMethod } : null,
  }));

export type OrderFormValues = z.input<typeof orderFormSchema>;
export type OrderFormOutput = z.output<typeof orderFormSchema>;
export type OrderForm = UseFormReturn<OrderFormValues, unknown, OrderFormOutput>;

export function createBlankValues(kind: OrderFormValues['kind'], dueDay: Day): OrderFormValues {
  return {
    customerId: '',
    mode: 'retail',
    lines: [],
    kind,
    weekdays: [],
    dueDay,
    dueTime: '',
    note: '',
    depositAmount: '',
    depositMethod: 'cash',
  };
}

export function convertOrderToValues(order: CustomerOrder): OrderFormValues {
  return {
    ...createBlankValues(isStandingOrder(order) ? 'standing' : 'single', order.dueDay),
    customerId: order.customerId,
    mode: order.mode,
    lines: order.lines.map(({ itemId, units, unitPrice }) => ({
      itemId,
      units: String(units),
      unitPrice: formatMoneyField(unitPrice),
    })),
    weekdays: order.weekdays,
    dueTime: order.dueTime ?? '',
    note: order.note ?? '',
  };
}

/** Blank for a product without a price. */
export function formatListedPrice(books: Books, itemId: string, mode: SellingMode): string {
  const item = books.getRow('item', itemId);
  return formatMoneyField(item && getSellingPrice(item, mode));
}

/** Reads the lines while they are being typed, and omits those that are incomplete or too large. */
export function readLines(lines: OrderFormValues['lines']): OrderLine[] {
  return lines
    .flatMap((line) => lineSchema.safeParse(line).data ?? [])
    .filter(({ units, unitPrice }) => units * unitPrice <= LIMITS.money);
}
