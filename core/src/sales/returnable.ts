// What can still be returned from a sale, and for how much.
import { scaleInteger } from '../arithmetic';
import type { Books } from '../books/books';
import { groupBy } from '../collections';
import { sumMoney, toMoney, type Money } from '../money';
import { convertQuantityToUnits, sumQuantity } from '../quantity';
import { listSaleLines } from './postSale';
import type { SaleLine } from './tables';

export interface ReturnableProduct {
  itemId: string;
  soldUnits: number;
  returnedUnits: number;
  /** What was paid for all `soldUnits`, after any discount. */
  paidAmount: Money;
}

function countUnits(lines: readonly SaleLine[]): number {
  return convertQuantityToUnits(sumQuantity(lines, (line) => Math.abs(line.qty)));
}

export function listReturnableProducts(books: Books, saleId: string): ReturnableProduct[] {
  const soldLines = listSaleLines(books, saleId).filter((line) => line.qty > 0);
  const returnedLines = books
    .findRows('sale', 'originalSaleId', saleId)
    .flatMap(({ id }) => listSaleLines(books, id));
  return [...groupBy(soldLines, (line) => line.itemId)].map(([itemId, lines]) => ({
    itemId,
    soldUnits: countUnits(lines),
    returnedUnits: countUnits(returnedLines.filter((line) => line.itemId === itemId)),
    paidAmount: sumMoney(lines, (line) => line.amount),
  }));
}

/** Rounds the running total, so that partial returns add up to exactly what was paid. */
export function calculateRefund(
  { paidAmount, soldUnits, returnedUnits }: ReturnableProduct,
  units: number
): Money {
  const refundedBefore = scaleInteger(paidAmount, returnedUnits, soldUnits);
  return toMoney(scaleInteger(paidAmount, returnedUnits + units, soldUnits) - refundedBefore);
}
