import type { Books } from '../books/books';
import type { DraftBooks } from '../books/draftBooks';
import { sumQuantity, ZERO_QUANTITY, type Quantity } from '../quantity';
import type { Item } from './tables';

export function getStockLevelId(itemId: string, outletId: string): string {
  return `${itemId}:${outletId}`;
}

export function getOutletStock(books: Books, itemId: string, outletId: string): Quantity {
  return books.getRow('stockLevel', getStockLevelId(itemId, outletId))?.qty ?? ZERO_QUANTITY;
}

/** Stock that has been sent, and neither accepted nor cancelled. */
export function getInTransitStock(books: Books, itemId: string): Quantity {
  return sumQuantity(
    books.findRows('stockLevel', 'itemId', itemId),
    (level) => level.netDispatchedQty
  );
}

/** Includes stock on the way between outlets. */
export function getTotalStock(books: Books, itemId: string): Quantity {
  return sumQuantity(
    books.findRows('stockLevel', 'itemId', itemId),
    (level) => level.qty + level.netDispatchedQty
  );
}

/** The first movement of an item creates a stock level, and no rule removes one. */
export function hasStockHistory(books: Books, itemId: string): boolean {
  return books.findRows('stockLevel', 'itemId', itemId).length > 0;
}

/** A reorder level of zero turns the warning off. */
export function isLowStock(books: Books, item: Item): boolean {
  return (
    !item.archived && item.reorderLevel > 0 && getTotalStock(books, item.id) < item.reorderLevel
  );
}

/** Lists each item whose own row or stock level the draft wrote. */
export function listChangedItemIds(books: DraftBooks): string[] {
  const itemIds = new Set([
    ...books.listWrittenRows('stockLevel').map((level) => level.itemId),
    ...books.listWrittenRows('item').map((item) => item.id),
  ]);
  return [...itemIds];
}
