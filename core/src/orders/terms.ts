// What is agreed with the customer: products, prices and when they are due.
import { z } from 'zod';

import { requireRow, type Books } from '../books/books';
import { LIMITS } from '../limits';
import { sumMoney, toMoney, type Money } from '../money';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { calculateLineAmount, calculateSaleTotal } from '../sales/amounts';
import { isOverDiscountLimit, reportExcessDiscount } from '../sales/discounts';
import { getSellingPrice, SELLING_MODES, type SellingMode } from '../sales/products';
import {
  createListSchema,
  createUniqueItemLinesSchema,
  daySchema,
  idSchema,
  moneySchema,
  noteSchema,
  positiveUnitsSchema,
} from '../schemas';
import { requireProduct } from '../stock/products';
import { WEEKDAYS } from './schedule';
import type { OrderLine } from './tables';

export const orderTermsSchema = z.object({
  mode: z.enum(SELLING_MODES).default('retail'),
  lines: createUniqueItemLinesSchema(
    z.object({ itemId: idSchema, units: positiveUnitsSchema, unitPrice: moneySchema })
  ),
  dueDay: daySchema,
  dueTime: z.iso.time({ precision: -1 }).nullable().default(null),
  note: noteSchema.nullable().default(null),
  weekdays: createListSchema(z.int().min(1).max(WEEKDAYS.length), 0, WEEKDAYS.length)
    .transform((weekdays) => [...new Set(weekdays)].sort())
    .default([]),
});

export type OrderTerms = z.output<typeof orderTermsSchema>;

/** Returns how far `line` is under its list price. A price above the list offsets nothing. */
export function calculateMarkdown(books: Books, line: OrderLine, mode: SellingMode): Money {
  const listedPrice = getSellingPrice(requireRow(books, 'item', line.itemId), mode) ?? 0;
  return toMoney(Math.max(0, listedPrice - line.unitPrice) * line.units);
}

/** Omits the lines that give away no more than `previous` did, so an edit needs no new approval. */
function listNewLines(terms: OrderTerms, previous?: OrderTerms): OrderLine[] {
  if (!previous || terms.weekdays.some((day) => !previous.weekdays.includes(day)))
    return terms.lines;
  return terms.lines.filter(({ itemId, units, unitPrice }) => {
    const agreed = previous.lines.find((line) => line.itemId === itemId);
    return !agreed || units > agreed.units || unitPrice < agreed.unitPrice;
  });
}

/** The discount limit applies to each line, because any one of them can be collected alone. */
export function checkOrderTerms(
  context: RuleContext,
  terms: OrderTerms,
  previous?: OrderTerms
): void {
  const { books, bakery } = context;
  if (calculateSaleTotal(terms.lines) > LIMITS.money) {
    throw new Refusal('amount_too_large', { problem: 'The total of lines exceeds LIMITS.money' });
  }
  const excessDiscounts = listNewLines(terms, previous).flatMap((line) => {
    const { itemId } = line;
    const item = requireProduct(books, itemId);
    const isLate = context.isLate('item', itemId);
    if (item.archived && !isLate) throw new Refusal('item_archived', { itemId });
    const markdown = calculateMarkdown(books, line, terms.mode);
    const listedAmount = toMoney(calculateLineAmount(line) + markdown);
    return isOverDiscountLimit(bakery, markdown, listedAmount) ? [{ markdown, isLate }] : [];
  });
  if (excessDiscounts.length === 0) return;
  reportExcessDiscount(
    context,
    sumMoney(excessDiscounts, ({ markdown }) => markdown),
    { isPriceLate: excessDiscounts.every(({ isLate }) => isLate) }
  );
}
