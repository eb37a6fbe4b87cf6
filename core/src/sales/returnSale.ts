import { requireRow } from '../books/books';
import { addTripCounts } from '../distribution/tripCounts';
import { sumMoney } from '../money';
import { convertUnitsToQuantity, toQuantity } from '../quantity';
import { defineRecord, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createLinesSchema, idSchema } from '../schemas';
import { getCostAt } from '../stock/costs';
import { depositStock } from '../stock/deposits';
import { postMovement, stampMovement, type StockLine } from '../stock/movements';
import { requireProduct } from '../stock/products';
import { calculateValue, type UnitCost } from '../unitCost';
import { checkPaymentsTotal, negatePayments, paymentPartsSchema } from './payments';
import { listSaleLines, postSale, saleHeaderSchema } from './postSale';
import { priceAsTyped, priceFromSale, returnLineSchema } from './returnPricing';
import { isTillRowVisible } from './tables';
import { requireTill } from './till';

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
    lines: createLinesSchema(returnLineSchema),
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
