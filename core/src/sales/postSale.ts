// Writes the rows that a sale and a return have in common.
import { requireRow, type Books } from '../books/books';
import { sortBy } from '../collections';
import { postCustomerEntry } from '../customers/ledger';
import { deriveRowId } from '../ids';
import { LIMITS } from '../limits';
import { toMoney, ZERO_MONEY } from '../money';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { createTextSchema, idSchema } from '../schemas';
import { sumPayments, type PaymentPart } from './amounts';
import { postPayments } from './payments';
import { getReceiptCounter } from './receiptNumber';
import type { Sale, SaleLine } from './tables';
import { tillSchema, type Till } from './till';

export const saleHeaderSchema = tillSchema.extend({
  customerId: idSchema.nullable().default(null),
  receiptNumber: createTextSchema(LIMITS.receiptNumberLength).nullable().default(null),
});

export type NewSaleLine = Pick<
  SaleLine,
  'itemId' | 'qty' | 'orderedUnits' | 'unitPrice' | 'amount'
>;

interface NewSale
  extends
    Pick<Sale, 'mode' | 'customerId' | 'receiptNumber'>,
    Partial<
      Pick<Sale, 'cashTendered' | 'discount' | 'originalSaleId' | 'orderId' | 'depositUsed'>
    > {
  lines: NewSaleLine[];
  payments: PaymentPart[];
}

export function listSaleLines(books: Books, saleId: string): SaleLine[] {
  return sortBy(books.findRows('saleLine', 'saleId', saleId), (line) => line.ordinal);
}

/** Credit and wholesale need a customer. */
export function isCustomerMissing(
  { customerId, mode }: Pick<Sale, 'customerId' | 'mode'>,
  payments: readonly PaymentPart[]
): boolean {
  return !customerId && (mode === 'wholesale' || sumPayments(payments, 'credit') !== 0);
}

/** The caller has checked that `payments` and `depositUsed` add up to the amount of any lines. */
export function postSale(context: RuleContext, till: Till, sale: NewSale): void {
  const { books, recordId: saleId } = context;
  const { outletId, shiftId, tripId } = till;
  const { customerId, mode, receiptNumber, lines, payments } = sale;
  const { originalSaleId = null, depositUsed = ZERO_MONEY } = sale;
  const total = toMoney(sumPayments(payments) + depositUsed);
  const credit = sumPayments(payments, 'credit');
  if (isCustomerMissing(sale, payments)) throw new Refusal('customer_required', { mode });

  if (customerId) {
    postCustomerEntry(context, {
      customerId,
      kind: mode === 'return' ? 'return' : 'sale',
      total: toMoney(Math.abs(total)),
      amount: credit,
      soldAt: originalSaleId ? requireRow(books, 'sale', originalSaleId).createdAt : undefined,
      note: receiptNumber,
      outletId,
    });
  }

  const common = { outletId, customerId, userId: context.author.userId, createdAt: context.at };
  books.putRow('sale', {
    id: saleId,
    ...common,
    mode,
    receiptNumber,
    originalSaleId,
    cashTendered: sale.cashTendered ?? null,
    discount: sale.discount ?? null,
    orderId: sale.orderId ?? null,
    tripId,
    shiftId,
    total,
    depositUsed,
    receiptCounter: getReceiptCounter(receiptNumber),
    balanceAfter: customerId ? requireRow(books, 'customer', customerId).balance : null,
    deviceId: context.deviceId,
  });
  lines.forEach((line, ordinal) => {
    books.putRow('saleLine', {
      id: deriveRowId(saleId, `line:${ordinal}`),
      saleId,
      ...common,
      ...line,
      ordinal,
    });
  });
  postPayments(context, payments, { ...till, purpose: 'sale', saleId, customerId });
}
