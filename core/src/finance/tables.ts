import { allowPermission, type TableDefinition } from '../books/tableDefinition';
import type { Day, Instant } from '../calendar';
import { isOwnOrSupervised } from '../cash/tables';
import type { CustomerEntryKind } from '../customers/tables';
import type { Money } from '../money';
import { hasPermission } from '../permissions';
import type { Quantity } from '../quantity';
import type { SaleMode } from '../sales/tables';

export interface Expense {
  id: string;
  category: string;
  amount: Money;
  date: Day;
  note: string | null;
  outletId: string | null;
  /** The shift whose cash paid it. */
  shiftId: string | null;
  /** The expense that this negative one cancels. */
  reversesId: string | null;
  userId: string;
  createdAt: Instant;
}

export const LOSS_KINDS = [
  'yield',
  'waste',
  'issued',
  'shortage',
  'count',
  'cash',
  'badDebt',
] as const;
export type LossKind = (typeof LOSS_KINDS)[number];

/** Waste from cancelled runs and stale returns is reported apart from other waste. */
export const LOSS_CAUSES = [...LOSS_KINDS, 'cancelled_run', 'stale'] as const;
export type LossCause = (typeof LOSS_CAUSES)[number];

export interface LossSource {
  kind: 'productionRun' | 'trip' | 'shift' | 'sale' | 'movement' | 'customer' | 'staffAccount';
  id: string;
}

/** Value that left the bakery without being sold. A negative `amount` is value recovered. */
export interface Loss {
  id: string;
  kind: LossKind;
  cause: LossCause;
  amount: Money;
  outletId: string | null;
  itemId: string | null;
  /** How much of the item was lost. It has the sign of `amount`. */
  qty: Quantity | null;
  refId: string;
  /** The row that explains the loss. */
  source: LossSource;
  /** Who held the stock or cash. */
  userId: string;
  createdAt: Instant;
}

/** The additive columns of each total. */
export const TOTAL_MEASURES = {
  dailyTotal: [
    'sales',
    'returns',
    'cogs',
    'cash',
    'transfer',
    'card',
    'credit',
    'depositsUsed',
    'cashIn',
    'expenses',
    'purchases',
    ...LOSS_KINDS.map((kind) => `${kind}Loss` as const),
  ],
  hourlyTotal: ['count', 'revenue'],
  productTotal: ['units', 'orderedUnits', 'revenue', 'cogs'],
  stockTotal: ['netQty', 'usedQty', 'netDispatchedQty'],
  sellerTotal: ['count', 'revenue'],
  lossTotal: ['amount'],
  expenseTotal: ['amount'],
  supplierTotal: ['amount'],
  debtTotal: ['amount'],
} as const;

export type TotalKind = keyof typeof TOTAL_MEASURES;
export type Measures<Kind extends TotalKind> = Record<
  (typeof TOTAL_MEASURES)[Kind][number],
  number
>;

/** Totals are caches of the ledger by day and outlet. */
interface Total {
  id: string;
  day: Day;
  /** Null for expenses of the bakery as a whole. */
  outletId: string | null;
}

export interface DailyTotal extends Total, Measures<'dailyTotal'> {}

export interface HourlyTotal extends Total, Measures<'hourlyTotal'> {
  hour: number;
}

export interface ProductTotal extends Total, Measures<'productTotal'> {
  itemId: string;
}

export interface SellerTotal extends Total, Measures<'sellerTotal'> {
  userId: string;
  mode: SaleMode;
}

export interface LossTotal extends Total, Measures<'lossTotal'> {
  userId: string;
  cause: LossCause;
}

export interface ExpenseTotal extends Total, Measures<'expenseTotal'> {
  category: string;
}

export interface SupplierTotal extends Total, Measures<'supplierTotal'> {
  supplier: string | null;
}

/** A positive amount raised what customers owe. */
export interface DebtTotal extends Total, Measures<'debtTotal'> {
  entryKind: CustomerEntryKind;
}

export const DAILY_TOTAL_RETENTION_DAYS = 62;

/** Covers every movement except sales and returns, whose units `ProductTotal` already holds. */
export interface StockTotal extends Total, Measures<'stockTotal'> {
  itemId: string;
  isProduct: boolean;
}

const isVisible = allowPermission('readFinance');

const expense: TableDefinition<Expense> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'date', days: 62, maxRows: 300 },
  isVisible: (viewer, row) => (row.shiftId ? isOwnOrSupervised(viewer, row) : isVisible(viewer)),
};

const loss: TableDefinition<Loss> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'createdAt', days: 8 },
  isVisible,
};

// Totals have no row cap, because part of a day would add up to a wrong figure.
const summaryTable = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: DAILY_TOTAL_RETENTION_DAYS },
  isVisible,
} as const;

const dailyTotal: TableDefinition<DailyTotal> = summaryTable;
const lossTotal: TableDefinition<LossTotal> = summaryTable;
const expenseTotal: TableDefinition<ExpenseTotal> = summaryTable;
const supplierTotal: TableDefinition<SupplierTotal> = summaryTable;

const breakdownTable = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: 8 },
  isVisible,
} as const;

const hourlyTotal: TableDefinition<HourlyTotal> = breakdownTable;
const productTotal: TableDefinition<ProductTotal> = breakdownTable;
const debtTotal: TableDefinition<DebtTotal> = breakdownTable;
const sellerTotal: TableDefinition<SellerTotal> = breakdownTable;

const stockTotal: TableDefinition<StockTotal> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: 8 },
  isVisible: (viewer, row) => hasPermission(viewer, row.isProduct ? 'readFinance' : 'manageStock'),
};

export const financeTables = {
  expense,
  loss,
  dailyTotal,
  hourlyTotal,
  productTotal,
  stockTotal,
  sellerTotal,
  lossTotal,
  expenseTotal,
  supplierTotal,
  debtTotal,
};
