// What a till has to sell. On a trip, that is what the trip's counts leave on board.
import type { Books } from '@loafbook/core/books/books';
import { calculateUnitsOnBoard } from '@loafbook/core/distribution/trips';
import { convertUnitsToQuantity, type Quantity } from '@loafbook/core/quantity';
import { listTillProducts } from '@loafbook/core/sales/products';
import type { Till } from '@loafbook/core/sales/till';
import { getOutletStock } from '@loafbook/core/stock/levels';
import type { Item } from '@loafbook/core/stock/tables';

export function selectTillStock(books: Books, till: Till, itemId: string): Quantity {
  if (!till.tripId) return getOutletStock(books, itemId, till.outletId);
  const line = books
    .findRows('tripLine', 'tripId', till.tripId)
    .find((row) => row.itemId === itemId);
  return convertUnitsToQuantity(line ? calculateUnitsOnBoard(line) : 0);
}

export function selectTillProducts(
  books: Books,
  till: Till,
  pinnedIds?: readonly string[]
): Item[] {
  const products = listTillProducts(books, pinnedIds);
  if (!till.tripId) return products;
  const lines = books.findRows('tripLine', 'tripId', till.tripId);
  const loadedIds = new Set(lines.map((line) => line.itemId));
  return products.filter((product) => loadedIds.has(product.id));
}
