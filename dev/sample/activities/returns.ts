// On some afternoons a buyer brings one piece back to the shop, usually because it is stale.
import type { Day } from '@loafbook/core/calendar';
import { formatReceiptNumber } from '@loafbook/core/sales/receiptNumber';
import { calculateRefund, listReturnableProducts } from '@loafbook/core/sales/returnable';

import type { Task, TaskContext } from '../activity';
import { getReceiptPrefix } from './retailSales';

const RETURN_LIKELIHOOD_PERCENT = 60;
const STALE_LIKELIHOOD_PERCENT = 70;
/** The receipt counters of the shop's morning sales. */
const MORNING_COUNTERS = { min: 25, max: 50 };

function returnOnePiece({ books, random, submitRecord }: TaskContext, day: Day): void {
  const prefix = getReceiptPrefix(day);
  const [sale] = books.findRows(
    'sale',
    'receiptNumber',
    formatReceiptNumber(prefix, random.integer(MORNING_COUNTERS))
  );
  const product = sale && listReturnableProducts(books, sale.id)[0];
  if (!sale || !product) return;
  submitRecord('cashier', 'sale.return', {
    outletId: sale.outletId,
    saleId: sale.id,
    receiptNumber: formatReceiptNumber(`R${prefix.slice(1)}`, 1),
    lines: [
      {
        itemId: product.itemId,
        units: 1,
        stale: random.bool({ likelihood: STALE_LIKELIHOOD_PERCENT }),
      },
    ],
    refunds: [{ method: 'cash', amount: calculateRefund(product, 1) }],
  });
}

export function planReturns(day: Day, random: Chance.Chance): Task[] {
  if (!random.bool({ likelihood: RETURN_LIKELIHOOD_PERCENT })) return [];
  return [
    {
      hour: random.floating({ min: 13, max: 17 }),
      execute: (context) => returnOnePiece(context, day),
    },
  ];
}
