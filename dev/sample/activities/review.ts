// Each day has an overridden sale and a flagged one. The owner checks them two days later.
import { addDays, type Day } from '@loafbook/core/calendar';
import type { Role } from '@loafbook/core/permissions';

import type { RecordOptions, Task, TaskContext } from '../activity';
import { convertNairaToMoney } from '../catalogue/amounts';
import { PRODUCTS } from '../catalogue/products';
import { getSampleId } from '../ids';
import type { OutletKey } from '../outlets';
import { getUnitsOnHand } from '../stock';

interface DiscountedSale {
  hour: number;
  seller: Role;
  outlet: OutletKey;
  options: RecordOptions;
}

const DISCOUNTED_SALES: DiscountedSale[] = [
  { hour: 6.2, seller: 'manager', outlet: 'store', options: { override: 'Squashed in the tray' } },
  { hour: 8.4, seller: 'cashier', outlet: 'shop', options: { offline: true } },
];
const DISCOUNT = convertNairaToMoney(200);
const UNITS_PER_SALE = 2;
const DAYS_UNTIL_CHECKED = 2;

function getSaleId(day: Day, { seller }: DiscountedSale): string {
  return getSampleId('record', `${day}:discount:${seller}`);
}

function makeDiscountedSale(context: TaskContext, day: Day, sale: DiscountedSale): void {
  const itemId = PRODUCTS.agegeBread.id;
  const unitPrice = (context.books.getRow('item', itemId)?.retailPrice ?? 0) - DISCOUNT;
  if (unitPrice <= 0 || getUnitsOnHand(context, itemId, sale.outlet) <= UNITS_PER_SALE) return;
  context.submitRecord(
    sale.seller,
    'sale.make',
    {
      outletId: context.outletIds[sale.outlet],
      mode: 'retail',
      lines: [{ itemId, units: UNITS_PER_SALE, unitPrice }],
      payments: [{ method: 'cash', amount: UNITS_PER_SALE * unitPrice }],
    },
    { ...sale.options, id: getSaleId(day, sale) }
  );
}

export function settleRecordFlags({ books, submitRecord }: TaskContext, recordIds: string[]): void {
  const flagIds = recordIds.flatMap((recordId) =>
    books.findRows('reviewFlag', 'recordId', recordId).map((flag) => flag.id)
  );
  if (flagIds.length > 0) submitRecord('owner', 'review.settle', { flagIds });
}

export function planReview(day: Day): Task[] {
  const checkedDay = addDays(day, -DAYS_UNTIL_CHECKED);
  const checkedIds = DISCOUNTED_SALES.map((sale) => getSaleId(checkedDay, sale));
  const saleTasks = DISCOUNTED_SALES.map((sale): Task => ({
    hour: sale.hour,
    execute: (context) => makeDiscountedSale(context, day, sale),
  }));
  return [...saleTasks, { hour: 10, execute: (context) => settleRecordFlags(context, checkedIds) }];
}
