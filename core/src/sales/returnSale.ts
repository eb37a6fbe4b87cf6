import { z } from 'zod';

import { sumBy } from '../arithmetic';
import { requireRow } from '../books/books';
import { addTripCounts } from '../distribution/tripCounts';
import { sumMoney, toMoney, type Money } from '../money';
import { hasPermission } from '../permissions';
import { convertUnitsToQuantity, toQuantity } from '../quantity';
import { refuseUnlessOverridden } from '../records/override';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { parseOrRefuse, Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { createLinesSchema, idSchema, moneySchema, positiveUnitsSchema } from '../schemas';
import { getCostAt } from '../stock/costs';
import { depositStock } from '../stock/deposits';
import { postMovement, stampMovement, type StockLine } from '../stock/movements';
import { requireProduct } from '../stock/products';
import { calculateValue, type UnitCost } from '../unitCost';
import { calculateLineAmount } from './amounts';
import { checkPaymentsTotal, negatePayments, paymentPartsSchema } from './payments';
import { listSaleLines, postSale, saleHeaderSchema, type NewSaleLine } from './postSale';
import { calculateRefund, listReturnableProducts } from './returnable';
import { isTillRowVisible } from './tables';
import { requireTill } from './till';

const lineSchema = z.object({
  itemId: idSchema,
  units: positiveUnitsSchema,
  stale: z.boolean().optional(),
  /** Required without `saleId`, and ignored with it. */
  unitPrice: moneySchema.optional(),
});

type ReturnLine = z.output<typeof lineSchema>;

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

function priceFromSale(
  context: RuleContext,
  saleId: string,
  lines: readonly ReturnLine[]
): NewSaleLine[] {
  const { books } = context;
  const products = listReturnableProducts(books, saleId);
  const soldLines = listSaleLines(books, saleId);
  return lines.map((line) => {
    const { itemId, units } = line;
    const product = products.find((candidate) => candidate.itemId === itemId);
    if (!product) throw new Refusal('over_return', { itemId, returnableUnits: 0 });

    const returnableUnits = Math.max(0, product.soldUnits - product.returnedUnits);
    if (units > returnableUnits) {
      if (!context.isLate('returnedSale', saleId))
        throw new Refusal('over_return', { itemId, returnableUnits });
      flagRecord(
        context,
        { code: 'over_return', itemId, excessUnits: units - returnableUnits },
        itemId
      );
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

function priceAsTyped(context: RuleContext, lines: readonly ReturnLine[]): NewSaleLine[] {
  const pricedLines = parseOrRefuse(z.array(lineSchema.required({ unitPrice: true })), lines);
  if (!hasPermission(context.author, 'supervise')) {
    refuseUnlessOverridden(context.override, {
      code: 'return_needs_manager',
      refund: sumMoney(pricedLines, calculateLineAmount),
    });
  }
  return pricedLines.map((line) => buildReturnLine(line, calculateLineAmount(line)));
}

function restockReturn(context: RuleContext, line: StockLine, isStale = false): void {
  if (!isStale) {
    depositStock(context, { ...line, type: 'return' });
    return;
  }
  postMovement(context, { ...line, type: 'return' });
  postMovement(context, {
    ...line,
    key: `waste:${line.key}`,
    qty: toQuantity(-line.qty),
    type: 'waste',
    cause: 'stale',
  });
}

/** A return is stored as a sale with negative quantities, amounts and payments. */
export const returnSale = defineRecord({
  permission: 'sell',
  schema: saleHeaderSchema.extend({
    saleId: idSchema.nullable().default(null),
    lines: createLinesSchema(lineSchema),
    refunds: paymentPartsSchema,
  }),

  checkAndMove(context, data) {
    const { books } = context;
    const { outletId, saleId, refunds, receiptNumber } = data;
    const till = requireTill(context, data);
    const original = saleId ? requireRow(books, 'sale', saleId) : undefined;
    if (original && !isTillRowVisible(context.author, original)) {
      throw new Refusal('wrong_outlet', { outletId: original.outletId });
    }
    const lines = saleId
      ? priceFromSale(context, saleId, data.lines)
      : priceAsTyped(context, data.lines);
    checkPaymentsTotal(
      refunds,
      sumMoney(lines, (line) => -line.amount)
    );

    postSale(context, till, {
      mode: 'return',
      customerId: original?.customerId ?? data.customerId,
      originalSaleId: saleId,
      receiptNumber,
      lines,
      payments: negatePayments(refunds),
    });
    if (saleId) books.putRow('returnedSale', { id: saleId, lastReturnAt: context.at });
    data.lines.forEach(({ itemId, units, stale }, index) => {
      const item = requireProduct(books, itemId);
      if (till.tripId) {
        addTripCounts(context, till.tripId, itemId, {
          customerReturns: units,
          wasted: stale ? units : 0,
        });
      }
      restockReturn(
        context,
        { key: String(index), item, outletId, qty: convertUnitsToQuantity(units) },
        stale
      );
    });
  },

  applyCosts(context, { saleId }) {
    const { books, at } = context;
    const originalLines = saleId ? listSaleLines(books, saleId) : [];
    function getReturnCost(itemId: string): UnitCost | null {
      const originalLine = originalLines.find((line) => line.itemId === itemId);
      if (originalLine) return originalLine.unitCost ?? null;
      return getCostAt(books, requireRow(books, 'item', itemId), at);
    }

    for (const line of books.listWrittenRows('saleLine')) {
      const unitCost = getReturnCost(line.itemId);
      books.putRow('saleLine', { ...line, unitCost, cost: calculateValue(line.qty, unitCost) });
    }
    for (const movement of books.listWrittenRows('movement')) {
      if (movement.type !== 'adjust')
        stampMovement(context, movement, getReturnCost(movement.itemId));
    }
  },
});
