// Posting a movement is the only way that a stock level changes.
import { requireRow, type WritableBooks } from '../books/books';
import { deriveRowId } from '../ids';
import { toQuantity, type Quantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { calculateValue, type UnitCost } from '../unitCost';
import { getCostAt } from './costs';
import { getOutletStock, getStockLevelId } from './levels';
import { isProduct, type Item, type Movement, type MovementType } from './tables';

export interface StockLine {
  /** Unique and stable within the record. The movement's id derives from it. */
  key: string;
  item: Item;
  outletId: string;
  qty: Quantity;
}

export type NewMovement = StockLine & { type: MovementType } & Partial<
    Pick<Movement, 'cause' | 'refId' | 'reason' | 'supplier'>
  >;

export type StampedMovement = Required<Movement>;

export function getMovementId(recordId: string, key: string): string {
  return deriveRowId(recordId, `movement:${key}`);
}

/** Adds `qty` to the item's stock level at the outlet and returns the new balance. */
export function addToStockLevel(
  books: WritableBooks,
  movement: Pick<Movement, 'itemId' | 'outletId' | 'isProduct' | 'qty'>
): Quantity {
  const { itemId, outletId } = movement;
  const qty = toQuantity(getOutletStock(books, itemId, outletId) + movement.qty);
  const id = getStockLevelId(itemId, outletId);
  books.putRow('stockLevel', { id, itemId, outletId, isProduct: movement.isProduct, qty });
  return qty;
}

/** Posts a signed movement without checking availability. */
export function postMovement(context: RuleContext, input: NewMovement): Movement {
  const { books } = context;
  const change = {
    itemId: input.item.id,
    outletId: input.outletId,
    isProduct: isProduct(input.item),
    qty: input.qty,
  };
  const movement: Movement = {
    id: getMovementId(context.recordId, input.key),
    ...change,
    type: input.type,
    cause: input.cause ?? null,
    balanceAfter: addToStockLevel(books, change),
    refId: input.refId ?? context.recordId,
    reason: input.reason ?? null,
    supplier: input.supplier ?? null,
    userId: context.author.userId,
    createdAt: context.at,
    sequence: context.sequence,
    ordinal: books.listWrittenRows('movement').length,
  };
  books.putRow('movement', movement);
  return movement;
}

export function stampMovement(
  context: RuleContext,
  movement: Movement,
  unitCost: UnitCost | null
): StampedMovement {
  const stamped = { ...movement, unitCost, value: calculateValue(movement.qty, unitCost) };
  context.books.putRow('movement', stamped);
  return stamped;
}

function isStamped(movement: Movement): movement is StampedMovement {
  return movement.value !== undefined;
}

/** Stamps the record's unstamped movements with the cost in force, and returns all of them. */
export function stampRemainingMovements(context: RuleContext): StampedMovement[] {
  const { books, at } = context;
  return books.listWrittenRows('movement').map((movement) => {
    if (isStamped(movement)) return movement;
    const item = requireRow(books, 'item', movement.itemId);
    return stampMovement(context, movement, getCostAt(books, item, at));
  });
}
