import { listOrderedUnits } from '@loafbook/core/orders/demand';
import type { RecordData } from '@loafbook/core/records/registry';

import { buildPayments, ShopBakery } from './shopBakery';
import { fromNaira, type RecordOptions } from './testBakery';

/** The day on which a test bakery's clock starts. */
export const MONDAY = '2026-03-02';

export const buildCashPayment = (naira: number) => ({
  method: 'cash' as const,
  amount: fromNaira(naira),
});

/** A shop whose orders default to 10 loaves at ₦1,000, due on Monday. Amounts are in naira. */
export class OrderBakery extends ShopBakery {
  buildLines(units = 10, price = 1000) {
    return [{ itemId: this.loafId, units, unitPrice: fromNaira(price) }];
  }

  buildOrder(fields?: Partial<RecordData<'order.place'>>) {
    const { outletId, customerId } = this;
    return { outletId, customerId, lines: this.buildLines(), dueDay: MONDAY, ...fields };
  }

  placeOrder(fields?: Partial<RecordData<'order.place'>>, options?: RecordOptions) {
    return this.submitRecord('order.place', this.buildOrder(fields), options);
  }

  buildCollection(orderId: string, { deposit = 0, units = 10, price = 1000 } = {}) {
    return {
      outletId: this.outletId,
      mode: 'retail' as const,
      customerId: this.customerId,
      lines: this.buildLines(units, price),
      collection: { orderId, depositUsed: fromNaira(deposit) },
      payments: buildPayments('cash', units * price - deposit),
    };
  }

  buildCancellation(orderId: string, { refund = 0, kept = 0 } = {}) {
    return {
      outletId: this.outletId,
      orderId,
      refund: refund > 0 ? buildCashPayment(refund) : null,
      keptAmount: fromNaira(kept),
    };
  }

  getOrderedUnits(day = MONDAY, today = MONDAY) {
    return listOrderedUnits(this.books, day, today)[0]?.units ?? 0;
  }

  getFigures() {
    const { revenue, cashIn } = this.getProfit();
    return { revenue: revenue / 100, cashIn: cashIn / 100, debt: this.getCustomer().balance / 100 };
  }
}
