// Prices a return's lines: from their sale or, without one, as typed.
import { z } from 'zod';

import { sumBy } from '../arithmetic';
import { sumMoney, toMoney, type Money } from '../money';
import { hasPermission } from '../permissions';
import { convertUnitsToQuantity } from '../quantity';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { parseOrRefuse, Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { idSchema, moneySchema, positiveUnitsSchema } from '../schemas';
import { calculateLineAmount } from './amounts';
import { listSaleLines, type NewSaleLine } from './postSale';
import { calculateRefund, listReturnableProducts } from './returnable';

export const returnLineSchema = z.object({
  itemId: idSchema,
  units: positiveUnitsSchema,
  stale: z.boolean().optional(),
  /** Required without `saleId`, and ignored with it. */
  unitPrice: moneySchema.optional(),
});

type ReturnLine = z.output<typeof returnLineSchema>;

function buildReturnLine(
  { itemId, units }: ReturnLine,
  refund: Money,
  orderedUnits = 0
): NewSaleLine {
  const unitPrice = toMoney(Math.round(refund / units));
  return {
    itemId,
    qty: convertUnitsToQuantity(-units),
    orderedUnits,
    unitPrice,
    amount: toMoney(-refund),
  };
}

export function priceFromSale(
  context: RuleContext,
  saleId: string,
  lines: readonly ReturnLine[]
): NewSaleLine[] {
  const { books } = context;
  const products = listReturnableProducts(books, saleId);
  const soldLines = listSaleLines(books, saleId);
  const excessByItemId = new Map<string, number>();
  return lines.map((line) => {
    const { itemId, units } = line;
    const product = products.find((candidate) => candidate.itemId === itemId);
    if (!product) throw new Refusal('over_return', { itemId, returnableUnits: 0 });

    const returnableUnits = Math.max(0, product.soldUnits - product.returnedUnits);
    if (units > returnableUnits) {
      if (!context.isLate('returnedSale', saleId))
        throw new Refusal('over_return', { itemId, returnableUnits });
      const excessUnits = (excessByItemId.get(itemId) ?? 0) + units - returnableUnits;
      excessByItemId.set(itemId, excessUnits);
      flagRecord(context, { code: 'over_return', itemId, excessUnits }, itemId);
    }
    const refund = calculateRefund(product, units);
    // One return may list a product twice, as good and as stale.
    product.returnedUnits += units;
    // Units bought on top of an order are returned before the ordered ones.
    const orderedUnits = sumBy(soldLines, (sold) =>
      sold.itemId === itemId ? sold.orderedUnits : 0
    );
    const orderedBefore = Math.min(orderedUnits, returnableUnits);
    const orderedAfter = Math.min(orderedUnits, Math.max(0, returnableUnits - units));
    return buildReturnLine(line, refund, orderedAfter - orderedBefore);
  });
}

export function priceAsTyped(context: RuleContext, lines: readonly ReturnLine[]): NewSaleLine[] {
  const pricedLines = parseOrRefuse(z.array(returnLineSchema.required({ unitPrice: true })), lines);
  if (!hasPermission(context.author, 'supervise')) {
    refuseUnlessOverridden(context.override, {
      code: 'return_needs_manager',
      refund: sumMoney(pricedLines, calculateLineAmount),
    });
  }
  return pricedLines.map((line) => buildReturnLine(line, calculateLineAmount(line)));
}
