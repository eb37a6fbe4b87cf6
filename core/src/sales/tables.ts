import { allowPermission, restrictFields, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { Money } from '../money';
import { canAccessOutlet, hasPermission } from '../permissions';
import type { Quantity } from '../quantity';
import type { Member } from '../team/tables';
import type { UnitCost } from '../unitCost';

/** A `keptDeposit` has no lines: it is the revenue from a cancelled order. */
export const SALE_MODES = ['retail', 'wholesale', 'return', 'van', 'keptDeposit'] as const;
export type SaleMode = (typeof SALE_MODES)[number];

/** The methods by which money changes hands. */
export const MONEY_METHODS = ['cash', 'transfer', 'card'] as const;
export type MoneyMethod = (typeof MONEY_METHODS)[number];
export const PAYMENT_METHODS = [...MONEY_METHODS, 'credit'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Lines and payments repeat these fields of their sale, so each row can be filtered alone. */
interface TillRow {
  id: string;
  outletId: string;
  customerId: string | null;
  userId: string;
  createdAt: Instant;
}

/** Its `id` is that of the record that made it. */
export interface Sale extends TillRow {
  mode: SaleMode;
  tripId?: string | null;
  /** The shift or trip whose tally holds the sale's payments. */
  shiftId?: string | null;
  /** The sale that a return belongs to. */
  originalSaleId: string | null;
  /** The order that the sale collects, or whose deposit it keeps. */
  orderId: string | null;
  /** The part of `total` that the order's deposit paid. Payments make up the rest. */
  depositUsed: Money;
  /** After the discount. Negative for a return. */
  total: Money;
  discount: { amount: Money; reason: string } | null;
  receiptNumber: string | null;
  /** The digits that end `receiptNumber`, by which people search. */
  receiptCounter: string | null;
  /** What the customer owed once the sale was posted, for the receipt. */
  balanceAfter: Money | null;
  /** Cash handed over, for the receipt. Change is never part of a payment. */
  cashTendered: Money | null;
  deviceId: string;
}

export interface SaleLine extends TillRow {
  saleId: string;
  itemId: string;
  qty: Quantity;
  /** How many of the units were sold against an order. It has the sign of `qty`. */
  orderedUnits: number;
  unitPrice: Money;
  /** What the line adds to revenue. */
  amount: Money;
  unitCost?: UnitCost | null;
  /** What the line adds to cost of goods sold. */
  cost?: Money;
  ordinal: number;
}

export const PAYMENT_PURPOSES = ['sale', 'repayment', 'deposit', 'staff', 'unreceived'] as const;

export interface Payment extends TillRow {
  saleId: string | null;
  purpose: (typeof PAYMENT_PURPOSES)[number];
  method: PaymentMethod;
  /** Negative when money goes back. */
  amount: Money;
  reference: string | null;
}

/**
 * Marks a sale, by `id`, that has returns. Sales never change, so this is the row whose revision
 * tells whether another device returned part of the sale first.
 */
interface ReturnedSale {
  id: string;
  lastReturnAt: Instant;
}

/** A customer's sales reach every seller, so that any of them can take goods back offline. */
export function isTillRowVisible(viewer: Member, row: TillRow): boolean {
  if (row.customerId !== null || row.userId === viewer.userId) return hasPermission(viewer, 'sell');
  return hasPermission(viewer, 'sellAtCounter') && canAccessOutlet(viewer, row.outletId);
}

const TILL_WINDOW = { field: 'createdAt', days: 14, maxRows: 250 } as const;

const sale: TableDefinition<Sale> = {
  isAppendOnly: true,
  retention: { type: 'recent', ...TILL_WINDOW },
  isVisible: isTillRowVisible,
  getHiddenFields(viewer, row) {
    if (hasPermission(viewer, 'supervise')) return [];
    return !row.tripId || row.userId === viewer.userId ? ['shiftId'] : ['shiftId', 'tripId'];
  },
};

const saleLine: TableDefinition<SaleLine> = {
  isAppendOnly: true,
  retention: { type: 'withParent', parentKind: 'sale', parentIdField: 'saleId' },
  isVisible: isTillRowVisible,
  getHiddenFields: restrictFields('readFinance', ['unitCost', 'cost']),
};

const payment: TableDefinition<Payment> = {
  isAppendOnly: true,
  retention: {
    type: 'withParent',
    parentKind: 'sale',
    parentIdField: 'saleId',
    withoutParent: { ...TILL_WINDOW, maxRows: 100 },
  },
  isVisible: isTillRowVisible,
};

const returnedSale: TableDefinition<ReturnedSale> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'lastReturnAt', days: 1, maxRows: 100 },
  isVisible: allowPermission('supervise'),
};

export const salesTables = { sale, saleLine, payment, returnedSale };
