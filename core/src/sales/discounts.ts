import { allocateMoney, toMoney, type Money } from '../money';
import { convertUnitsToQuantity } from '../quantity';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { calculateLineAmount, type PricedLine } from './amounts';
import type { NewSaleLine } from './postSale';

export function checkDiscount(context: RuleContext, discount: Money, subtotal: Money): void {
  const { id: bakeryId, maxDiscountPercent: maxPercent = 0 } = context.bakery;
  if (discount > subtotal) throw new Refusal('discount_exceeds_total', { discount, subtotal });
  if (discount * 100 <= subtotal * maxPercent) return;
  if (!context.isLate('bakery', bakeryId)) {
    refuseUnlessOverridden(context.override, { code: 'discount_over_limit', discount, maxPercent });
  }
  flagRecord(context, { code: 'discount_over_limit', discount, maxPercent });
}

/** Spreads `discount` over the lines by value, so that a return refunds what was paid. */
export function buildDiscountedLines(
  lines: readonly (PricedLine & { itemId: string })[],
  discount: Money
): NewSaleLine[] {
  const parts =
    discount > 0
      ? allocateMoney(discount, lines, (line) => BigInt(calculateLineAmount(line)))
      : lines.map((element) => ({ element, share: 0 }));
  return parts.map(({ element: line, share }) => ({
    itemId: line.itemId,
    qty: convertUnitsToQuantity(line.units),
    unitPrice: line.unitPrice,
    amount: toMoney(calculateLineAmount(line) - share),
  }));
}
