// Adding stock to an outlet.
import { requireRow, type Books } from '../books/books';
import { toQuantity, ZERO_QUANTITY, type Quantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { correctLaterCount } from './counts';
import { getStockLevelId } from './levels';
import { postMovement, type NewMovement } from './movements';
import type { Movement } from './tables';

export function depositStock(context: RuleContext, deposit: NewMovement): Movement {
  correctLaterCount(context, deposit);
  return postMovement(context, deposit);
}

export function getUnsettledShortfall(books: Books, itemId: string, outletId: string): Quantity {
  return (
    books.getRow('stockLevel', getStockLevelId(itemId, outletId))?.shortfallQty ?? ZERO_QUANTITY
  );
}

/** Takes back as much of the item's shortfall adjustments as `deposit` covers. */
export function settleShortfall(context: RuleContext, deposit: Movement): void {
  const { itemId, outletId, refId } = deposit;
  const shortfall = getUnsettledShortfall(context.books, itemId, outletId);
  const settledQty = Math.min(shortfall, deposit.qty, deposit.balanceAfter);
  if (settledQty <= 0) return;
  postMovement(context, {
    key: `settlement:${deposit.id}`,
    item: requireRow(context.books, 'item', itemId),
    outletId,
    qty: toQuantity(-settledQty),
    type: 'adjust',
    cause: 'shortfall',
    refId,
  });
}
