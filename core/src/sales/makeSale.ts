import { z } from 'zod';

import { requireRow } from '../books/books';
import { deriveRowId } from '../ids';
import { LIMITS } from '../limits';
import { convertUnitsToQuantity } from '../quantity';
import { defineRecord, requireOutlet } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import {
  createLinesSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  moneySchema,
  positiveUnitsSchema,
} from '../schemas';
import { getCostAt } from '../stock/costs';
import { withdrawStock } from '../stock/withdrawals';
import { calculateValue } from '../unitCost';
import { calculateChange, calculateLineAmount, calculateSaleTotal, sumPayments } from './amounts';
import { checkSalePrice } from './priceCheck';
import { PAYMENT_METHODS } from './tables';

const lineSchema = z.object({
  itemId: idSchema,
  units: positiveUnitsSchema,
  unitPrice: moneySchema,
});

const paymentSchema = z.object({
  method: z.enum(PAYMENT_METHODS).exclude(['credit']),
  amount: moneySchema,
});

export const makeSale = defineRecord({
  permission: 'sellAtCounter',
  schema: z.object({
    outletId: idSchema,
    mode: z.literal('retail'),
    lines: createLinesSchema(lineSchema),
    payments: createListSchema(paymentSchema, 0, LIMITS.paymentsPerSale),
    receiptNumber: createTextSchema(LIMITS.receiptNumberLength).nullable().default(null),
    cashTendered: moneySchema.nullable().default(null),
  }),

  checkAndMove(context, { outletId, mode, lines, payments, receiptNumber, cashTendered }) {
    const { books, recordId: saleId, at: createdAt } = context;
    requireOutlet(context, outletId);
    const total = calculateSaleTotal(lines);
    const paid = sumPayments(payments);
    if (paid !== total) throw new Refusal('payments_mismatch', { total, paid });
    if (cashTendered !== null && calculateChange(cashTendered, payments) < 0) {
      throw new Refusal('tender_too_low', { cashTendered, cashDue: sumPayments(payments, 'cash') });
    }

    books.putRow('sale', {
      id: saleId,
      outletId,
      mode,
      customerId: null,
      tripId: null,
      total,
      receiptNumber,
      cashTendered,
      userId: context.author.userId,
      deviceId: context.deviceId,
      createdAt,
    });
    lines.forEach((line, ordinal) => {
      const item = requireRow(books, 'item', line.itemId);
      const qty = convertUnitsToQuantity(line.units);
      checkSalePrice(context, item, line.unitPrice);
      withdrawStock(context, { key: String(ordinal), item, outletId, qty, type: 'sale' });
      books.putRow('saleLine', {
        id: deriveRowId(saleId, `line:${ordinal}`),
        saleId,
        outletId,
        itemId: item.id,
        qty,
        unitPrice: line.unitPrice,
        amount: calculateLineAmount(line),
        ordinal,
        createdAt,
      });
    });
    payments.forEach((payment, index) => {
      if (payment.amount === 0) return;
      const id = deriveRowId(saleId, `payment:${index}`);
      books.putRow('payment', { id, saleId, outletId, customerId: null, ...payment, createdAt });
    });
  },

  applyCosts({ books, at }) {
    for (const line of books.listWrittenRows('saleLine')) {
      const unitCost = getCostAt(books, requireRow(books, 'item', line.itemId), at);
      books.putRow('saleLine', { ...line, unitCost, cost: calculateValue(line.qty, unitCost) });
    }
  },
});
