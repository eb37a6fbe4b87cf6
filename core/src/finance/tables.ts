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
  /** Null for what belongs to no outlet, such as a write-off or an expense of the whole bakery. */
  outletId: string | null;
}

interface DailyTotal extends Total, Measures<'dailyTotal'> {}

interface HourlyTotal extends Total, Measures<'hourlyTotal'> {
  hour: number;
}

interface ProductTotal extends Total, Measures<'productTotal'> {
  itemId: string;
}

interface SellerTotal extends Total, Measures<'sellerTotal'> {
  userId: string;
  mode: SaleMode;
}

interface LossTotal extends Total, Measures<'lossTotal'> {
  userId: string;
  cause: LossCause;
}

interface ExpenseTotal extends Total, Measures<'expenseTotal'> {
  category: string;
}

interface SupplierTotal extends Total, Measures<'supplierTotal'> {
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

/** Totals have no row cap, because part of a day would add up to a wrong figure. */
type TotalTable<Row> = TableDefinition<Row> & { retention: { days: number } };

const summaryTable = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: DAILY_TOTAL_RETENTION_DAYS },
  isVisible,
} as const;

const dailyTotal: TotalTable<DailyTotal> = summaryTable;
const lossTotal: TotalTable<LossTotal> = summaryTable;
const expenseTotal: TotalTable<ExpenseTotal> = summaryTable;
const supplierTotal: TotalTable<SupplierTotal> = summaryTable;

const breakdownTable = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: 7 },
  isVisible,
} as const;

const hourlyTotal: TotalTable<HourlyTotal> = breakdownTable;
const productTotal: TotalTable<ProductTotal> = breakdownTable;
const debtTotal: TotalTable<DebtTotal> = breakdownTable;
const sellerTotal: TotalTable<SellerTotal> = breakdownTable;

const stockTotal: TotalTable<StockTotal> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: 7 },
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
