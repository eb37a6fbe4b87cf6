import { restrictFields, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { Money } from '../money';
import { canAccessOutlet, hasPermission } from '../permissions';
import type { Quantity } from '../quantity';
import type { Member } from '../team/tables';
import type { UnitCost } from '../unitCost';

export type SaleMode = 'retail' | 'wholesale' | 'return' | 'van';

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'credit'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Lines and payments repeat these fields of their sale, so each row can be filtered alone. */
interface TillRow {
  id: string;
  outletId: string;
  createdAt: Instant;
}

/** Its `id` is that of the record that made it. */
export interface Sale extends TillRow {
  mode: SaleMode;
  customerId: string | null;
  tripId: string | null;
  total: Money;
  receiptNumber: string | null;
  /** Cash handed over, for the receipt. Change is never part of a payment. */
  cashTendered: Money | null;
  userId: string;
  deviceId: string;
}

export interface SaleLine extends TillRow {
  saleId: string;
  itemId: string;
  qty: Quantity;
  unitPrice: Money;
  /** What the line adds to revenue. */
  amount: Money;
  unitCost?: UnitCost | null;
  /** What the line adds to cost of goods sold. */
  cost?: Money;
  ordinal: number;
}

export interface Payment extends TillRow {
  saleId: string | null;
  customerId: string | null;
  method: PaymentMethod;
  amount: Money;
}

function isTillRowVisible(viewer: Member, row: TillRow): boolean {
  return hasPermission(viewer, 'sell') && canAccessOutlet(viewer, row.outletId);
}

const sale: TableDefinition<Sale> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'createdAt', days: 14, maxRows: 400 },
  isVisible: isTillRowVisible,
};

const saleLine: TableDefinition<SaleLine> = {
  isAppendOnly: true,
  retention: { type: 'withParent', parentKind: 'sale', parentIdField: 'saleId' },
  isVisible: isTillRowVisible,
  getHiddenFields: restrictFields('readFinance', ['unitCost', 'cost']),
};

const payment: TableDefinition<Payment> = {
  isAppendOnly: true,
  retention: { type: 'withParent', parentKind: 'sale', parentIdField: 'saleId' },
  isVisible: isTillRowVisible,
};

export const salesTables = { sale, saleLine, payment };
