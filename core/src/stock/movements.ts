// Posting a movement is the only way that a stock level changes.
import { requireRow, type Books, type WritableBooks } from '../books/books';
import { getLaterInstant, getUtcDate } from '../calendar';
import { addFields } from '../collections';
import { deriveRowId } from '../ids';
import { toQuantity, type Quantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { calculateValue, type UnitCost } from '../unitCost';
import { getCostAt } from './costs';
import { getStockLevelId } from './levels';
import {
  isDispatchMovement,
  isProduct,
  type Item,
  type Movement,
  type MovementType,
} from './tables';

export interface StockLine {
  /** Unique and stable within the record. The movement's id derives from it. */
  key: string;
  item: Item;
  outletId: string;
  qty: Quantity;
}

type OptionalField =
  'cause' | 'refId' | 'reason' | 'supplier' | 'takenBy' | 'reversesId' | 'userId' | 'createdAt';

export type NewMovement = StockLine & { type: MovementType } & Partial<
    Pick<Movement, OptionalField>
  >;

export type StampedMovement = Required<Movement>;

export function getMovementId(recordId: string, key: string): string {
  return deriveRowId(recordId, `movement:${key}`);
}

/** A reversal's id derives from the original's, so a movement can have only one. */
export function getReversalId(movementId: string): string {
  return deriveRowId(movementId, 'reversal');
}

/** Adds `movement` to its stock level and returns the new balance. */
export function addToStockLevel(
  books: WritableBooks,
  movement: Pick<
    Movement,
    'itemId' | 'outletId' | 'isProduct' | 'qty' | 'type' | 'cause' | 'createdAt'
  >
): Quantity {
  const { itemId, outletId, createdAt } = movement;
  const id = getStockLevelId(itemId, outletId);
  const level = books.getRow('stockLevel', id) ?? {
    qty: 0,
    shortfallQty: 0,
    netDispatchedQty: 0,
    lastMovedAt: createdAt,
  };
  const qty = toQuantity(level.qty + movement.qty);
  books.putRow('stockLevel', {
    id,
    itemId,
    outletId,
    isProduct: movement.isProduct,
    qty,
    shortfallQty: toQuantity(
      level.shortfallQty + (movement.cause === 'shortfall' ? movement.qty : 0)
    ),
    netDispatchedQty: toQuantity(
      level.netDispatchedQty - (isDispatchMovement(movement) ? movement.qty : 0)
    ),
    lastMovedAt: getLaterInstant(level.lastMovedAt, createdAt),
  });
  return qty;
}

/** Writes a signed movement. Unlike `withdrawStock`, it checks no stock and corrects no count. */
export function postMovement(context: RuleContext, input: NewMovement): Movement {
  const { books, recordId } = context;
  const { reversesId = null, createdAt = context.at } = input;
  const change = {
    itemId: input.item.id,
    outletId: input.outletId,
    isProduct: isProduct(input.item),
    qty: input.qty,
    type: input.type,
    cause: input.cause ?? null,
    createdAt,
  };
  const movement: Movement = {
    id: reversesId ? getReversalId(reversesId) : getMovementId(recordId, input.key),
    ...change,
    balanceAfter: addToStockLevel(books, change),
    refId: input.refId ?? recordId,
    reason: input.reason ?? null,
    supplier: input.supplier ?? null,
    takenBy: input.takenBy ?? null,
    reversesId,
    userId: input.userId ?? context.author.userId,
    utcDate: getUtcDate(createdAt),
    sequence: context.sequence,
    ordinal: books.countChanges('movement'),
  };
  books.putRow('movement', movement);
  return movement;
}

export function stampMovement(
  context: RuleContext,
  movement: Movement,
  unitCost: UnitCost | null
): StampedMovement {
  const stamped = addFields(movement, { unitCost, value: calculateValue(movement.qty, unitCost) });
  context.books.putRow('movement', stamped);
  return stamped;
}

function isStamped(movement: Movement): movement is StampedMovement {
  return movement.value !== undefined;
}

/**
 * Returns the cost of the movement `originalId`, or else the cost in force. A device that has pruned
 * the original shows the latter until the server answers.
 */
export function getMovementCost(
  books: Books,
  movement: Movement,
  originalId = movement.reversesId
): UnitCost | null {
  const original = originalId ? books.getRow('movement', originalId) : undefined;
  if (original) return original.unitCost ?? null;
  return getCostAt(books, requireRow(books, 'item', movement.itemId), movement.createdAt);
}

/** Stamps the record's unstamped movements, and returns all of them. */
export function stampRemainingMovements(context: RuleContext): StampedMovement[] {
  const { books } = context;
  return books.listWrittenRows('movement').map((movement) => {
    if (isStamped(movement)) return movement;
    return stampMovement(context, movement, getMovementCost(books, movement));
  });
}
