// The receive form's values, and their conversion to a `stock.receive` record.
import { LIMITS } from '@loafbook/core/limits';
import { sumMoney, type Money } from '@loafbook/core/money';
import type { Quantity } from '@loafbook/core/quantity';
import type { RecordData } from '@loafbook/core/records/registry';
import { ENTRY_UNIT_KINDS, getEntryUnit } from '@loafbook/core/stock/entryUnits';
import type { Item } from '@loafbook/core/stock/tables';
import { calculateValue, type UnitCost } from '@loafbook/core/unitCost';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createMoneyField,
  createQuantityField,
  createTextField,
  formatMoneyField,
  parseDependentField,
} from '@/features/shared/fieldSchemas';
import { i18next } from '@/i18n';

export interface ReceiptLine {
  item: Item;
  qty: Quantity;
  typedCost: UnitCost;
}

const lineSchema = z
  .object({
    /** The item as it was when the line was added, so that the factor shown is the factor sent. */
    item: z.custom<Item>(),
    quantity: z.string(),
    unit: z.enum(ENTRY_UNIT_KINDS),
    cost: z.string(),
  })
  .transform(({ item, quantity, unit, cost }, context): ReceiptLine => {
    const quantityField = createQuantityField(getEntryUnit(item, unit).size);
    const qty = parseDependentField(quantityField, quantity, context, ['quantity']);
    const amount = parseDependentField(createMoneyField({ allowZero: true }), cost, context, [
      'cost',
    ]);
    // Each field may be within its limit while their product overflows `calculateValue`.
    if ((qty / item.factor) * amount > LIMITS.money) {
      context.addIssue({
        code: 'custom',
        message: i18next.t('forms.quantity.tooLarge'),
        path: ['quantity'],
      });
    }
    return { item, qty, typedCost: { amount, qty: item.factor } };
  });

export const receiveSchema = z.object({
  lines: z.array(lineSchema),
  supplier: allowBlank(createTextField()),
  opening: z.boolean(),
});

type LineValues = z.input<typeof lineSchema>;
export type ReceiveValues = z.input<typeof receiveSchema>;
export type Receipt = z.output<typeof receiveSchema>;
export type ReceiveForm = UseFormReturn<ReceiveValues, unknown, Receipt>;

export function createLineValues(item: Item): LineValues {
  return { item, quantity: '', unit: 'purchase', cost: formatMoneyField(item.costPerPurchaseUnit) };
}

export function createReceiveValues(item: Item | undefined): ReceiveValues {
  return { lines: item ? [createLineValues(item)] : [], supplier: '', opening: false };
}

/** Returns undefined while the line is incomplete or invalid. */
export function parseLine(values: LineValues): ReceiptLine | undefined {
  return lineSchema.safeParse(values).data;
}

export function calculateTotal(lines: ReceiptLine[]): Money {
  return sumMoney(lines, ({ qty, typedCost }) => calculateValue(qty, typedCost));
}

export function createReceiptRecord(
  { lines, ...receipt }: Receipt,
  outletId: string
): RecordData<'stock.receive'> {
  return {
    ...receipt,
    outletId,
    lines: lines.map(({ item, qty, typedCost }) => ({
      itemId: item.id,
      qty,
      costPerPurchaseUnit: typedCost.amount,
      factor: item.factor,
    })),
  };
}
