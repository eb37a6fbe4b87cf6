// Taking stock out of an outlet that may hold too little.
import { toQuantity, type Quantity } from '../quantity';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { flagRecord } from '../review/flagRecord';
import { correctLaterCount } from './counts';
import { depositStock } from './deposits';
import { getOutletStock, getStockLevelId } from './levels';
import { postMovement, type NewMovement, type StockLine } from './movements';
import type { Movement } from './tables';

function postShortfall(context: RuleContext, line: StockLine, qty: Quantity): void {
  const { key, item, outletId } = line;
  depositStock(context, {
    key: `shortfall:${key}`,
    item,
    outletId,
    qty,
    type: 'adjust',
    cause: 'shortfall',
    reason: context.override?.reason,
  });
  flagRecord(context, { code: 'shortfall', itemId: item.id, outletId, qty }, key);
}

/**
 * Checks that the outlet holds the positive `withdrawal.qty`. Short stock refuses the record unless
 * it is late or overridden. A shortfall adjustment then makes the stock stop at zero, except that a
 * late sale takes it negative.
 */
export function coverWithdrawal(context: RuleContext, withdrawal: NewMovement): void {
  const { key, item, outletId, qty: required } = withdrawal;
  const itemId = item.id;
  const available = getOutletStock(context.books, itemId, outletId);
  if (available >= required) return;

  if (!context.isLate('stockLevel', getStockLevelId(itemId, outletId))) {
    const details = { itemId, outletId, available, required };
    refuseUnlessOverridden(context.override, { code: 'insufficient_stock', ...details });
  }
  if (withdrawal.type === 'sale' && !context.override) {
    const qty = toQuantity(required - Math.max(available, 0));
    flagRecord(context, { code: 'oversold', itemId, outletId, qty }, key);
  } else {
    postShortfall(context, withdrawal, toQuantity(required - available));
  }
}

/** Takes the positive `withdrawal.qty` out of stock. */
export function withdrawStock(context: RuleContext, withdrawal: NewMovement): Movement {
  const movement = { ...withdrawal, qty: toQuantity(-withdrawal.qty) };
  correctLaterCount(context, movement);
  coverWithdrawal(context, withdrawal);
  return postMovement(context, movement);
}

/** Deposits a positive `change.qty` and withdraws a negative one. */
export function changeStock(context: RuleContext, change: NewMovement): Movement {
  if (change.qty > 0) return depositStock(context, change);
  return withdrawStock(context, { ...change, qty: toQuantity(-change.qty) });
}
