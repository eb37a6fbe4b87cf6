// Adding stock to an outlet.
import { requireRow, type Books } from '../books/books';
import { toQuantity, ZERO_QUANTITY, type Quantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { correctLaterCount } from './counts';
import { getStockLevelId } from './levels';
import { getMovementId, postMovement, type NewMovement } from './movements';
import type { Movement } from './tables';

/** Posts the signed `deposit.qty` without checking the stock level. */
export function depositStock(context: RuleContext, deposit: NewMovement): Movement {
  correctLaterCount(context, deposit);
  return postMovement(context, deposit);
}

export function getUnsettledShortfall(books: Books, itemId: string, outletId: string): Quantity {
  return (
    books.getRow('stockLevel', getStockLevelId(itemId, outletId))?.shortfallQty ?? ZERO_QUANTITY
  );
}

function getSettlementKey(deposit: Movement): string {
  return `settlement:${deposit.id}`;
}

function findSettlement(books: Books, receipt: Movement): Movement | undefined {
  return books.getRow('movement', getMovementId(receipt.refId, getSettlementKey(receipt)));
}

export function getSettledQuantity(books: Books, receipt: Movement): Quantity {
  const settlement = findSettlement(books, receipt);
  return settlement ? toQuantity(-settlement.qty) : ZERO_QUANTITY;
}

/** Takes back as much of the item's shortfall adjustments as `deposit` covers. */
export function settleShortfall(context: RuleContext, deposit: Movement): void {
  const { itemId, outletId, refId } = deposit;
  const shortfall = getUnsettledShortfall(context.books, itemId, outletId);
  const settledQty = Math.min(shortfall, deposit.qty, deposit.balanceAfter);
  if (settledQty <= 0) return;
  depositStock(context, {
    key: getSettlementKey(deposit),
    item: requireRow(context.books, 'item', itemId),
    outletId,
    qty: toQuantity(-settledQty),
    type: 'adjust',
    cause: 'shortfall',
    refId,
  });
}

/** Restores the shortfall that `receipt` settled, if it settled any. */
export function reverseSettlement(context: RuleContext, receipt: Movement): void {
  const { itemId, outletId, refId } = receipt;
  const settlement = findSettlement(context.books, receipt);
  if (!settlement) return;
  depositStock(context, {
    key: settlement.id,
    item: requireRow(context.books, 'item', itemId),
    outletId,
    qty: toQuantity(-settlement.qty),
    type: 'adjust',
    cause: 'shortfall',
    refId,
    reversesId: settlement.id,
  });
}

/**
 * Moves as much of any settlement of `receipt` to `replacement` as that covers, so that undoing
 * `replacement` reverses it.
 */
export function transferSettlement(
  context: RuleContext,
  receipt: Movement,
  replacement: Movement
): void {
  const settlement = findSettlement(context.books, receipt);
  if (!settlement) return;
  const { id, itemId, outletId, type, cause, qty, refId, createdAt } = settlement;
  const fields = {
    item: requireRow(context.books, 'item', itemId),
    outletId,
    type,
    cause,
    createdAt,
  };
  postMovement(context, { ...fields, key: id, qty: toQuantity(-qty), refId, reversesId: id });
  const settledQty = Math.min(-qty, replacement.qty);
  postMovement(context, {
    ...fields,
    key: getSettlementKey(replacement),
    qty: toQuantity(-settledQty),
  });
}
