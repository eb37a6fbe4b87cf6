import { allowPermission, type TableDefinition } from '../books/tableDefinition';
import type { Day, Instant } from '../calendar';
import { isOwnOrSupervised } from '../cash/tables';
import type { Money } from '../money';
import { hasPermission } from '../permissions';

export interface Expense {
  id: string;
  category: string;
  amount: Money;
  date: Day;
  note: string | null;
  outletId: string | null;
  /** The shift whose cash paid it. */
  shiftId: string | null;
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

/** Value that left the bakery without being sold. A negative `amount` is value recovered. */
export interface Loss {
  id: string;
  kind: LossKind;
  amount: Money;
  outletId: string | null;
  itemId: string | null;
  refId: string;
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
    'cashIn',
    'expenses',
    'purchases',
    ...LOSS_KINDS.map((kind) => `${kind}Loss` as const),
  ],
  hourlyTotal: ['count', 'revenue'],
  productTotal: ['units', 'revenue', 'cogs'],
  stockTotal: ['netQty', 'usedQty', 'netDispatchedQty'],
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
const dailyTotal: TableDefinition<DailyTotal> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: DAILY_TOTAL_RETENTION_DAYS },
  isVisible,
};

const hourlyTotal: TableDefinition<HourlyTotal> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: 8 },
  isVisible,
};

const productTotal: TableDefinition<ProductTotal> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: 8 },
  isVisible,
};

const stockTotal: TableDefinition<StockTotal> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'day', days: 8 },
  isVisible: (viewer, row) => hasPermission(viewer, row.isProduct ? 'readFinance' : 'manageStock'),
};

export const financeTables = { expense, loss, dailyTotal, hourlyTotal, productTotal, stockTotal };
