// A count states what an outlet held at one moment, whatever order the records arrive in.
import type { Books } from '../books/books';
import { countDays, getUtcDate, listDays, type Instant } from '../calendar';
import { sortBy } from '../collections';
import { sumQuantity, toQuantity, ZERO_QUANTITY, type Quantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { getStockLevelId } from './levels';
import { postMovement, type NewMovement } from './movements';
import type { AdjustmentRequest, Movement } from './tables';

/** Bounds the movements that one late count loads. */
const MAX_COUNT_AGE_DAYS = 31;

interface StockMoment {
  itemId: string;
  outletId: string;
  at: Instant;
}

export function calculateStockAt(books: Books, { itemId, outletId, at }: StockMoment): Quantity {
  const level = books.getRow('stockLevel', getStockLevelId(itemId, outletId));
  if (!level) return ZERO_QUANTITY;
  if (level.lastMovedAt <= at) return level.qty;

  const range = { from: getUtcDate(at), to: getUtcDate(level.lastMovedAt) };
  if (countDays(range) > MAX_COUNT_AGE_DAYS) {
    throw new Refusal('count_too_old', { maxDays: MAX_COUNT_AGE_DAYS });
  }
  const laterMovements = listDays(range)
    .flatMap((date) => books.findRows('movement', 'utcDate', date))
    .filter((row) => row.itemId === itemId && row.outletId === outletId && row.createdAt > at);
  return toQuantity(level.qty - sumQuantity(laterMovements, (movement) => movement.qty));
}

export function findNextCount(
  books: Books,
  { itemId, outletId, at }: StockMoment
): AdjustmentRequest | undefined {
  const lastCount = books.getRow('lastCount', getStockLevelId(itemId, outletId));
  if (!lastCount || lastCount.countedAt <= at) return undefined;
  const laterCounts = books
    .findRows('adjustmentRequest', 'itemId', itemId)
    .filter((request) => request.outletId === outletId && request.createdAt > at)
    .filter((request) => request.countedQty !== null && request.status !== 'declined');
  return sortBy(laterCounts, (count) => count.createdAt)[0];
}

/**
 * Call before posting the signed `movement`. A count made after it has already seen its effect, so
 * that count's difference changes by the opposite quantity. An approved count also moves the stock,
 * which absorbs the movement; a pending one leaves it for the next count to see too.
 * Returns the absorbing movement, if there is one.
 */
export function correctLaterCount(
  context: RuleContext,
  movement: NewMovement
): Movement | undefined {
  const { item, outletId, createdAt: at = context.at } = movement;
  const count = findNextCount(context.books, { itemId: item.id, outletId, at });
  if (!count) return undefined;

  context.books.putRow('adjustmentRequest', {
    ...count,
    qty: toQuantity(count.qty - movement.qty),
  });
  if (count.status === 'pending') {
    return correctLaterCount(context, { ...movement, createdAt: count.createdAt });
  }
  return postMovement(context, {
    key: `correction:${movement.key}`,
    item,
    outletId,
    qty: toQuantity(-movement.qty),
    type: 'adjust',
    cause: 'count_correction',
    refId: count.recordId,
    userId: count.userId,
    createdAt: count.createdAt,
  });
}

/** Returns the difference that the count of `correction` first posted, unless it found none. */
export function findCountMovement(books: Books, correction: Movement): Movement | undefined {
  const { utcDate, refId, itemId } = correction;
  return books
    .findRows('movement', 'utcDate', utcDate)
    .find((row) => row.cause === 'count' && row.refId === refId && row.itemId === itemId);
}
