import { randomUUID } from 'node:crypto';

import { addDays } from '@loafbook/core/calendar';
import type { PaymentMethod } from '@loafbook/core/sales/tables';

import { DoughBakery } from './doughBakery';
import { fromNaira, fromUnits } from './testBakery';

export const TODAY = '2026-06-20';

/** `hour` is in Lagos, which is one hour ahead of UTC. */
export function getPastInstant(daysAgo: number, hour = 9) {
  return `${addDays(TODAY, -daysAgo)}T${String(hour - 1).padStart(2, '0')}:00:00.000Z`;
}

interface SaleOptions {
  itemId?: string;
  daysAgo?: number;
  hour?: number;
  method?: PaymentMethod;
}

/** Adds a customer and 500 of each product, for sales in the days before `TODAY`. */
export class InsightBakery extends DoughBakery {
  readonly customerId = randomUUID();

  constructor() {
    super();
    this.submitRecord('customer.save', {
      customerId: this.customerId,
      name: 'Corner shop',
      creditLimit: null,
    });
    this.receiveStock(this.loafId, fromUnits(500), fromNaira(600));
    this.receiveStock(this.bunId, fromUnits(500), fromNaira(120));
  }

  sellUnits(units: number, options: SaleOptions = {}) {
    const { itemId = this.loafId, daysAgo = 1, hour, method = 'cash' } = options;
    const sale = this.buildSale(itemId, units);
    const payments = sale.payments.map((payment) => ({ ...payment, method }));
    this.submitRecord(
      'sale.make',
      { ...sale, customerId: this.customerId, payments },
      { at: getPastInstant(daysAgo, hour) }
    );
  }

  setFlourCost(naira: number) {
    this.submitRecord('item.save', { itemId: this.flourId, costPerPurchaseUnit: fromNaira(naira) });
  }
}
