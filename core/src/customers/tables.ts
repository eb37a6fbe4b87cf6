import { allowPermission, restrictFields, type TableDefinition } from '../books/tableDefinition';
import type { Day, Instant } from '../calendar';
import type { Money } from '../money';
import type { PaymentMethod } from '../sales/tables';

export interface Debt {
  day: Day;
  amount: Money;
}

export interface Customer {
  id: string;
  name: string;
  phone: string | null;
  /** Null means no limit. */
  creditLimit: Money | null;
  /** The sum of the customer's ledger entries. Never negative. */
  balance: Money;
  /** `balance` by the day it arose, oldest first. Payments clear the oldest. */
  debts: Debt[];
  openingBalance: Money;
  /** What the bakery owes back, after a late payment or return that exceeded the balance. */
  refundDue: Money;
  purchaseCount: number;
  /** The sum of those purchases, after discounts and before returns. */
  purchaseTotal: Money;
  firstPurchaseAt: Instant | null;
  lastPurchaseAt: Instant | null;
}

export const CUSTOMER_ENTRY_KINDS = [
  'opening',
  'sale',
  'return',
  'payment',
  'payment_void',
  'refund',
  'write_off',
  'unreceived',
] as const;
export type CustomerEntryKind = (typeof CUSTOMER_ENTRY_KINDS)[number];

export interface CustomerEntry {
  id: string;
  customerId: string;
  kind: CustomerEntryKind;
  /** The whole sale, return or payment, as a positive amount. */
  total: Money;
  /** The change in the balance. It is zero for a sale that was paid at once. */
  amount: Money;
  balanceAfter: Money;
  method: PaymentMethod | null;
  note: string | null;
  /** The record that made the entry, which for a sale or return is the sale. */
  refId: string;
  outletId: string | null;
  /** The shift or trip whose tally holds a repayment. */
  shiftId?: string | null;
  /** The debts that a negative `amount` cleared. Voiding a repayment restores them. */
  clearedDebts?: Debt[];
  userId: string;
  createdAt: Instant;
  /** Posting order. */
  sequence: number;
}

const customer: TableDefinition<Customer> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: allowPermission('sell'),
};

const customerEntry: TableDefinition<CustomerEntry> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'createdAt', days: 62, maxRows: 120 },
  isVisible: allowPermission('sell'),
  getHiddenFields: restrictFields('supervise', ['shiftId', 'clearedDebts']),
};

export const customerTables = { customer, customerEntry };
