// The part of a sale that collects an order.
import { z } from 'zod';

import type { Books } from '../books/books';
import { getLocalDay } from '../calendar';
import { sumMoney, toMoney, ZERO_MONEY, type Money } from '../money';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { daySchema, idSchema, moneySchema } from '../schemas';
import { putOrder, reportDepositConflict, reportStatusConflict, requireOrder } from './orders';
import { addRecentDay, getDayStatus, isStandingOrder } from './schedule';
import type { CustomerOrder, OrderLine } from './tables';
import { calculateMarkdown } from './terms';

export const collectionSchema = z.object({
  orderId: idSchema,
  /** The day of a standing order that is collected. Defaults to the day of the sale. */
  day: daySchema.optional(),
  depositUsed: moneySchema.default(ZERO_MONEY),
});

export interface MatchedLine extends OrderLine {
  /** How many of `units` the order covers. */
  orderedUnits: number;
  hasAgreedPrice: boolean;
}

export function requireCustomerOrder(
  context: RuleContext,
  orderId: string,
  customerId: string | null
): CustomerOrder {
  const order = requireOrder(context, orderId);
  if (order.customerId === customerId) return order;
  throw new Refusal('invalid_record', { problem: "customerId: Must be the order's customerId" });
}

export function matchOrderLines(
  soldLines: readonly OrderLine[],
  order: CustomerOrder | null
): MatchedLine[] {
  // A sale may list a product twice.
  const unmatchedLines = new Map(order?.lines.map((line) => [line.itemId, line]));
  return soldLines.map((line) => {
    const agreed = unmatchedLines.get(line.itemId);
    const orderedUnits = Math.min(line.units, agreed?.units ?? 0);
    if (agreed) unmatchedLines.set(line.itemId, { ...agreed, units: agreed.units - orderedUnits });
    return { orderedUnits, hasAgreedPrice: line.unitPrice === agreed?.unitPrice, ...line };
  });
}

/**
 * Returns the markdown that counts towards the discount limit at collection. The agreed one was
 * checked with the order, so it counts only if the sale adds `discount` or more marked-down units.
 */
export function calculateUncheckedMarkdown(
  books: Books,
  order: CustomerOrder,
  lines: readonly MatchedLine[],
  discount: Money
): Money {
  const markedDownLines = lines.filter(
    (line) => line.hasAgreedPrice && calculateMarkdown(books, line, order.mode) > 0
  );
  const hasExtraUnits = markedDownLines.some((line) => line.units > line.orderedUnits);
  if (discount === 0 && !hasExtraUnits) return ZERO_MONEY;
  return sumMoney(markedDownLines, (line) => calculateMarkdown(books, line, order.mode));
}

/** Returns how much of the claimed deposit was still held, and the rest, which becomes debt. */
export function collectOrder(
  context: RuleContext,
  order: CustomerOrder,
  collection: z.output<typeof collectionSchema>
): { depositUsed: Money; addedDebt: Money } {
  const today = getLocalDay(context.at, context.bakery.timeZone);
  const isStanding = isStandingOrder(order);
  const day = isStanding ? (collection.day ?? today) : order.dueDay;
  const dayStatus = getDayStatus(order, day);
  if (dayStatus !== 'due') reportStatusConflict(context, order, dayStatus);
  const depositUsed = toMoney(Math.min(collection.depositUsed, order.depositHeld));
  const addedDebt = toMoney(collection.depositUsed - depositUsed);
  if (addedDebt > 0) reportDepositConflict(context, order, addedDebt);

  putOrder(context, {
    ...order,
    status: isStanding ? order.status : 'collected',
    collectedDays: addRecentDay(order.collectedDays, day, today),
    depositHeld: toMoney(order.depositHeld - depositUsed),
    saleId: context.recordId,
  });
  return { depositUsed, addedDebt };
}
