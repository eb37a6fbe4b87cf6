import { allocateMoney, toMoney, type Money } from '../money';
import { convertUnitsToQuantity } from '../quantity';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { getBakerySetting, type Bakery } from '../team/tables';
import { calculateLineAmount, type PricedLine } from './amounts';
import type { NewSaleLine } from './postSale';

export function isOverDiscountLimit(bakery: Bakery, discount: Money, subtotal: Money): boolean {
  return discount * 100 > subtotal * getBakerySetting(bakery, 'maxDiscountPercent');
}

/** Flags a discount over the limit. It needs an override unless the limit or the price is late. */
export function reportExcessDiscount(
  context: RuleContext,
  discount: Money,
  { isPriceLate = false } = {}
): void {
  const maxPercent = getBakerySetting(context.bakery, 'maxDiscountPercent');
  if (!isPriceLate && !context.isLate('bakery', context.bakery.id)) {
    refuseUnlessOverridden(context.override, { code: 'discount_over_limit', discount, maxPercent });
  }
  flagRecord(context, { code: 'discount_over_limit', discount, maxPercent });
}

/** `markdown` is how far `subtotal` already is under list prices. It counts towards the limit. */
export function checkDiscount(
  context: RuleContext,
  discount: Money,
  subtotal: Money,
  markdown: Money
): void {
  if (discount > subtotal) throw new Refusal('discount_exceeds_total', { discount, subtotal });
  const reduction = toMoney(discount + markdown);
  if (isOverDiscountLimit(context.bakery, reduction, toMoney(subtotal + markdown))) {
    reportExcessDiscount(context, reduction);
  }
}

/** Spreads `discount` over the lines by value, so that a return refunds what was paid. */
export function buildDiscountedLines(
  lines: readonly (PricedLine & Pick<NewSaleLine, 'itemId' | 'orderedUnits'>)[],
  discount: Money
): NewSaleLine[] {
  const parts =
    discount > 0
      ? allocateMoney(discount, lines, (line) => BigInt(calculateLineAmount(line)))
      : lines.map((element) => ({ element, share: 0 }));
  return parts.map(({ element: line, share }) => ({
    itemId: line.itemId,
    qty: convertUnitsToQuantity(line.units),
    orderedUnits: line.orderedUnits,
    unitPrice: line.unitPrice,
    amount: toMoney(calculateLineAmount(line) - share),
  }));
}
