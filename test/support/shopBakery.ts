import { randomUUID } from 'node:crypto';

import type { RecordData } from '@loafbook/core/records/registry';
import type { PaymentMethod } from '@loafbook/core/sales/tables';

import { fromNaira, fromUnits, TestBakery, type RecordOptions } from './testBakery';

export const buildPayments = (method: PaymentMethod, naira: number) => [
  { method, amount: fromNaira(naira) },
];

/** Holds 100 loaves (cost ₦600, retail ₦1,000, wholesale ₦850) and a customer with a ₦5,000 limit. */
export class ShopBakery extends TestBakery {
  readonly loafId = this.addProduct({ wholesalePrice: fromNaira(850) });
  readonly customerId: string = randomUUID();

  constructor() {
    super();
    this.receiveStock(this.loafId, fromUnits(100), fromNaira(600));
    this.submitRecord('customer.save', {
      customerId: this.customerId,
      name: 'Corner shop',
      creditLimit: fromNaira(5000),
    });
  }

  getCustomer() {
    return this.getRow('customer', this.customerId);
  }

  sellLoaves(units: number, fields?: Partial<RecordData<'sale.make'>>, options?: RecordOptions) {
    return this.submitRecord(
      'sale.make',
      { ...this.buildSale(this.loafId, units), ...fields },
      options
    );
  }

  sellOnCredit(units: number, options?: RecordOptions) {
    return this.sellLoaves(
      units,
      { customerId: this.customerId, payments: buildPayments('credit', units * 1000) },
      options
    );
  }

  /** Defaults to a cash refund at the retail price. */
  returnLoaves(
    saleId: string | null,
    units: number,
    fields?: Partial<RecordData<'sale.return'>>,
    options?: RecordOptions
  ) {
    const lines = [{ itemId: this.loafId, units, unitPrice: fromNaira(1000) }];
    const refunds = buildPayments('cash', units * 1000);
    return this.submitRecord(
      'sale.return',
      { outletId: this.outletId, saleId, lines, refunds, ...fields },
      options
    );
  }

  buildRepayment(naira: number) {
    const { customerId, outletId } = this;
    return { customerId, outletId, method: 'cash' as const, amount: fromNaira(naira) };
  }
}
