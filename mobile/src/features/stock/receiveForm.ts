// The receive form's values, and their conversion to a `stock.receive` record.
import type { Books } from '@loafbook/core/books/books';
import { sumMoney, type Money } from '@loafbook/core/money';
import type { Quantity } from '@loafbook/core/quantity';
import type { RecordData } from '@loafbook/core/records/registry';
import { getUnsettledShortfall } from '@loafbook/core/stock/deposits';
import type { Item } from '@loafbook/core/stock/tables';
import { calculateValue, exceedsMoneyLimit, type UnitCost } from '@loafbook/core/unitCost';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createTextField,
  formatMoneyField,
  parseDependentField,
} from '@/features/shared/fieldSchemas';
import {
  BLANK_QUANTITY,
  mixedQuantitySchema,
  parseMixedQuantity,
} from '@/features/shared/mixedQuantity';
import { i18next } from '@/i18n';

export interface ReceiptLine {
  item: Item;
  qty: Quantity;
  typedCost: UnitCost;
  settlesShortfall: boolean;
}

const lineSchema = mixedQuantitySchema
  .extend({
    /** The item as it was when the line was added, so that the factor shown is the factor sent. */
    item: z.custom<Item>(),
    cost: z.string(),
    /** `cost` is the price of the whole line, not of one purchase unit. */
    isLineTotal: z.boolean(),
    settlesShortfall: z.boolean(),
  })
  .transform(
    ({ item, cost, isLineTotal, settlesShortfall, ...quantityValues }, context): ReceiptLine => {
      const qty = parseMixedQuantity(item, quantityValues, context);
      const amount = parseDependentField(createMoneyField({ allowZero: true }), cost, context, [
        'cost',
      ]);
      const enteredCost = { amount, qty: isLineTotal ? qty : item.factor };
      if (exceedsMoneyLimit(isLineTotal ? item.factor : qty, enteredCost)) {
        context.addIssue({
          code: 'custom',
          message: i18next.t('forms.quantity.tooLarge'),
          path: ['quantity'],
        });
      }
      if (context.issues.length > 0) return z.NEVER;
      const typedCost = { amount: calculateValue(item.factor, enteredCost), qty: item.factor };
      return { item, qty, typedCost, settlesShortfall };
    }
  );

export const receiveSchema = z
  .object({
    lines: z.array(lineSchema),
    supplier: allowBlank(createTextField()),
    opening: z.boolean(),
  })
  .transform((receipt) => (receipt.opening ? { ...receipt, supplier: null } : receipt));

type LineValues = z.input<typeof lineSchema>;
export type ReceiveValues = z.input<typeof receiveSchema>;
export type Receipt = z.output<typeof receiveSchema>;
export type ReceiveForm = UseFormReturn<ReceiveValues, unknown, Receipt>;

export function createLineValues(item: Item): LineValues {
  return {
    ...BLANK_QUANTITY,
    item,
    cost: formatMoneyField(item.costPerPurchaseUnit),
    isLineTotal: false,
    settlesShortfall: true,
  };
}

/** Returns undefined while the line is incomplete or invalid. */
export function parseLine(values: LineValues): ReceiptLine | undefined {
  return lineSchema.safeParse(values).data;
}

export function calculateTotal(lines: ReceiptLine[]): Money {
  return sumMoney(lines, ({ qty, typedCost }) => calculateValue(qty, typedCost));
}

export function createReceiptRecord(
  books: Books,
  { lines, ...receipt }: Receipt,
  outletId: string
): RecordData<'stock.receive'> {
  return {
    ...receipt,
    outletId,
    lines: lines.map(({ item, qty, typedCost, settlesShortfall }) => ({
      itemId: item.id,
      qty,
      costPerPurchaseUnit: typedCost.amount,
      factor: item.factor,
      // The server must not settle a shortfall that this device never showed.
      settlesShortfall: settlesShortfall && getUnsettledShortfall(books, item.id, outletId) > 0,
    })),
  };
}
