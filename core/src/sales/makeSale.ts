import { z } from 'zod';

import { requireRow } from '../books/books';
import { getLaterInstant } from '../calendar';
import { addFields } from '../collections';
import { checkCreditLimit } from '../customers/credit';
import type { Customer } from '../customers/tables';
import { withdrawFromTrip } from '../distribution/tripCounts';
import { toMoney, ZERO_MONEY, type Money } from '../money';
import {
  calculateUncheckedMarkdown,
  collectionSchema,
  collectOrder,
  matchOrderLines,
  requireCustomerOrder,
  type MatchedLine,
} from '../orders/collection';
import { convertUnitsToQuantity } from '../quantity';
import { defineRecord, requirePermission, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import {
  createLinesSchema,
  idSchema,
  moneySchema,
  positiveMoneySchema,
  positiveUnitsSchema,
  reasonSchema,
} from '../schemas';
import { getCostAt } from '../stock/costs';
import { requireProduct } from '../stock/products';
import { withdrawStock } from '../stock/withdrawals';
import { calculateValue } from '../unitCost';
import { calculateChange, calculateSaleTotal, sumPayments } from './amounts';
import { buildDiscountedLines, checkDiscount } from './discounts';
import { checkPaymentsTotal, paymentPartsSchema } from './payments';
import { postSale, saleHeaderSchema } from './postSale';
import { checkSalePrice } from './priceCheck';
import { requireTill, type Till } from './till';

const schema = saleHeaderSchema.extend({
  mode: z.enum(['retail', 'wholesale', 'van']),
  lines: createLinesSchema(
    z.object({ itemId: idSchema, units: positiveUnitsSchema, unitPrice: moneySchema })
  ),
  discount: z
    .object({ amount: positiveMoneySchema, reason: reasonSchema })
    .nullable()
    .default(null),
  payments: paymentPartsSchema,
  cashTendered: moneySchema.nullable().default(null),
  collection: collectionSchema.nullish(),
});

type SaleData = z.output<typeof schema>;

const NO_DEPOSIT = { depositUsed: ZERO_MONEY, addedDebt: ZERO_MONEY };

function countPurchase({ books, at }: RuleContext, customer: Customer, total: Money): void {
  const { firstPurchaseAt } = customer;
  books.putRow('customer', {
    ...customer,
    purchaseCount: customer.purchaseCount + 1,
    purchaseTotal: toMoney(customer.purchaseTotal + total),
    firstPurchaseAt: firstPurchaseAt && firstPurchaseAt < at ? firstPurchaseAt : at,
    lastPurchaseAt: getLaterInstant(customer.lastPurchaseAt ?? at, at),
  });
}

function requireSellingTill(context: RuleContext, sale: SaleData): Till {
  const till = requireTill(context, sale);
  if (!till.tripId) {
    if (sale.mode === 'van') throw new Refusal('trip_required', { outletId: sale.outletId });
    requirePermission(context.author, 'sellAtCounter');
  }
  return till;
}

function checkTender({ cashTendered, payments }: SaleData): void {
  if (cashTendered !== null && calculateChange(cashTendered, payments) < 0) {
    throw new Refusal('tender_too_low', { cashTendered, cashDue: sumPayments(payments, 'cash') });
  }
}

function withdrawLines(
  context: RuleContext,
  { outletId, tripId }: Till,
  sale: SaleData,
  lines: readonly MatchedLine[]
): void {
  lines.forEach((line, index) => {
    const item = requireProduct(context.books, line.itemId);
    checkSalePrice(context, item, line, sale);
    const qty = convertUnitsToQuantity(line.units);
    const withdrawal = { key: String(index), item, outletId, qty, type: 'sale' } as const;
    if (tripId) withdrawFromTrip(context, tripId, withdrawal);
    else withdrawStock(context, withdrawal);
  });
}

export const makeSale = defineRecord({
  permission: 'sell',
  schema,

  checkAndMove(context, sale) {
    const { mode, customerId, collection, discount, payments, receiptNumber, cashTendered } = sale;
    const till = requireSellingTill(context, sale);
    const order = collection ? requireCustomerOrder(context, collection.orderId, customerId) : null;
    const lines = matchOrderLines(sale.lines, order);
    const subtotal = calculateSaleTotal(lines);
    const discountAmount = discount?.amount ?? ZERO_MONEY;
    const markdown = order
      ? calculateUncheckedMarkdown(context.books, order, lines, discountAmount)
      : ZERO_MONEY;
    checkDiscount(context, discountAmount, subtotal, markdown);

    const total = toMoney(subtotal - discountAmount);
    const { depositUsed, addedDebt } =
      order && collection ? collectOrder(context, order, collection) : NO_DEPOSIT;
    checkPaymentsTotal(payments, toMoney(total - depositUsed - addedDebt));
    checkTender(sale);
    if (customerId) {
      const customer = requireRow(context.books, 'customer', customerId);
      checkCreditLimit(context, customer, sumPayments(payments, 'credit'));
      countPurchase(context, customer, total);
    }

    postSale(context, till, {
      mode,
      customerId,
      receiptNumber,
      cashTendered,
      discount,
      lines: buildDiscountedLines(lines, discountAmount),
      orderId: order?.id ?? null,
      depositUsed,
      payments: [...payments, { method: 'credit', amount: addedDebt }],
    });
    withdrawLines(context, till, sale, lines);
  },

  applyCosts({ books, at }) {
    for (const line of books.listWrittenRows('saleLine')) {
      const unitCost = getCostAt(books, requireRow(books, 'item', line.itemId), at);
      const cost = calculateValue(line.qty, unitCost);
      books.putRow('saleLine', addFields(line, { unitCost, cost }));
    }
  },
});
