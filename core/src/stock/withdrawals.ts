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
 * Takes the positive `withdrawal.qty` out of stock. Short stock refuses the record unless it is
 * late or overridden. A shortfall adjustment then makes the stock stop at zero, except that a
 * late sale takes it negative.
 */
export function withdrawStock(context: RuleContext, withdrawal: NewMovement): Movement {
  const { key, item, outletId, qty: required } = withdrawal;
  const itemId = item.id;
  correctLaterCount(context, { ...withdrawal, qty: toQuantity(-required) });
  const available = getOutletStock(context.books, itemId, outletId);

  if (available < required) {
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
  return postMovement(context, { ...withdrawal, qty: toQuantity(-required) });
}

/** Deposits a positive `change.qty` and withdraws a negative one. */
export function changeStock(context: RuleContext, change: NewMovement): Movement {
  if (change.qty > 0) return depositStock(context, change);
  return withdrawStock(context, { ...change, qty: toQuantity(-change.qty) });
}
