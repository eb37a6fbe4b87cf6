// How each ledger row adds to the totals. Posting and rebuilding both go through this module.
import { requireSafeInteger } from '../arithmetic';
import type { WritableBooks } from '../books/books';
import type { Row, RowKind } from '../books/tables';
import { getLocalDay, getLocalHour, type Day, type Instant } from '../calendar';
import { convertQuantityToUnits } from '../quantity';
import { isDispatchMovement } from '../stock/tables';
import { TOTAL_MEASURES, type Measures, type TotalKind } from './tables';

export const LEDGER_KINDS = [
  'sale',
  'saleLine',
  'payment',
  'movement',
  'expense',
  'loss',
  'customerEntry',
] as const;
type LedgerKind = (typeof LEDGER_KINDS)[number];

export const TOTAL_KINDS = Object.keys(TOTAL_MEASURES) as TotalKind[];

export function isLedgerKind(kind: RowKind): kind is LedgerKind {
  return LEDGER_KINDS.some((ledgerKind) => ledgerKind === kind);
}

export function isTotalKind(kind: RowKind): kind is TotalKind {
  return kind in TOTAL_MEASURES;
}

export function getTotalDay(totalId: string): Day {
  return totalId.slice(0, totalId.indexOf(':'));
}

type Dimensions<Kind extends TotalKind> = Omit<Row<Kind>, 'id' | keyof Measures<Kind>>;

function createZeroMeasures(kind: TotalKind): Record<string, number> {
  return Object.fromEntries(TOTAL_MEASURES[kind].map((measure) => [measure, 0]));
}

function putSum<Kind extends TotalKind>(
  books: WritableBooks,
  kind: Kind,
  previous: object,
  increments: Partial<Measures<Kind>>
): Row<Kind> {
  const measures: readonly (keyof Measures<Kind>)[] = TOTAL_MEASURES[kind];
  const total = { ...previous } as Measures<Kind>;
  for (const measure of measures) {
    total[measure] = requireSafeInteger(total[measure] + (increments[measure] ?? 0));
  }
  books.putRow(kind, total as Row<Kind>);
  return total as Row<Kind>;
}

/** Adds a total that was calculated apart to the one with the same id, and returns the sum. */
export function addIncrement(
  books: WritableBooks,
  kind: TotalKind,
  increment: Row<TotalKind>
): Row<TotalKind> {
  const previous = books.getRow(kind, increment.id) ?? {
    ...increment,
    ...createZeroMeasures(kind),
  };
  return putSum(books, kind, previous, increment);
}

/** A total's id joins its dimension values: the day, the outlet, then any other. */
function addToTotal<Kind extends TotalKind>(
  books: WritableBooks,
  kind: Kind,
  dimensions: Dimensions<Kind>,
  increments: Partial<Measures<Kind>>
): void {
  const id = Object.values(dimensions).join(':');
  const previous = books.getRow(kind, id) ?? { id, ...dimensions, ...createZeroMeasures(kind) };
  putSum(books, kind, previous, increments);
}

function getDayAndOutlet(
  row: { createdAt: Instant; outletId: string | null },
  timeZone: string
): { day: Day; outletId: string | null } {
  return { day: getLocalDay(row.createdAt, timeZone), outletId: row.outletId };
}

const ACCUMULATORS: {
  [Kind in LedgerKind]: (books: WritableBooks, row: Row<Kind>, timeZone: string) => void;
} = {
  sale(books, sale, timeZone) {
    const { day, outletId } = getDayAndOutlet(sale, timeZone);
    const hour = getLocalHour(sale.createdAt, timeZone);
    const { userId, mode } = sale;
    const isReturn = mode === 'return';
    addToTotal(
      books,
      'dailyTotal',
      { day, outletId },
      isReturn ? { returns: -sale.total } : { sales: sale.total, depositsUsed: sale.depositUsed }
    );
    const increments = { count: isReturn || mode === 'keptDeposit' ? 0 : 1, revenue: sale.total };
    addToTotal(books, 'hourlyTotal', { day, outletId, hour }, increments);
    addToTotal(books, 'sellerTotal', { day, outletId, userId, mode }, increments);
  },

  saleLine(books, line, timeZone) {
    const { itemId, orderedUnits, amount: revenue, cost: cogs } = line;
    const { day, outletId } = getDayAndOutlet(line, timeZone);
    const units = convertQuantityToUnits(line.qty);
    addToTotal(books, 'dailyTotal', { day, outletId }, { cogs });
    addToTotal(
      books,
      'productTotal',
      { day, outletId, itemId },
      { units, orderedUnits, revenue, cogs }
    );
  },

  payment(books, payment, timeZone) {
    const { method, amount, purpose } = payment;
    // The payment mix covers sales and returns. Cash in covers all money, whatever it was for.
    const increments = {
      [method]: purpose === 'sale' ? amount : 0,
      cashIn: method === 'credit' ? 0 : amount,
    };
    addToTotal(books, 'dailyTotal', getDayAndOutlet(payment, timeZone), increments);
  },

  movement(books, movement, timeZone) {
    const { type, itemId, isProduct, qty, supplier } = movement;
    if (type === 'sale' || type === 'return') return;
    const { day, outletId } = getDayAndOutlet(movement, timeZone);
    const usedQty = type === 'production_use' || type === 'issue' ? -qty : 0;
    const netDispatchedQty = isDispatchMovement(movement) ? -qty : 0;
    addToTotal(
      books,
      'stockTotal',
      { day, outletId, itemId, isProduct },
      { netQty: qty, usedQty, netDispatchedQty }
    );
    if (type === 'receive' && movement.cause !== 'opening') {
      addToTotal(books, 'dailyTotal', { day, outletId }, { purchases: movement.value });
      addToTotal(books, 'supplierTotal', { day, outletId, supplier }, { amount: movement.value });
    }
  },

  expense(books, { date, outletId, category, amount }) {
    addToTotal(books, 'dailyTotal', { day: date, outletId }, { expenses: amount });
    addToTotal(books, 'expenseTotal', { day: date, outletId, category }, { amount });
  },

  loss(books, loss, timeZone) {
    const { kind, cause, userId, amount } = loss;
    const { day, outletId } = getDayAndOutlet(loss, timeZone);
    addToTotal(books, 'dailyTotal', { day, outletId }, { [`${kind}Loss`]: amount });
    addToTotal(books, 'lossTotal', { day, outletId, userId, cause }, { amount });
  },

  customerEntry(books, entry, timeZone) {
    const { kind: entryKind, amount } = entry;
    const { day, outletId } = getDayAndOutlet(entry, timeZone);
    if (amount !== 0) addToTotal(books, 'debtTotal', { day, outletId, entryKind }, { amount });
  },
};

export function addLedgerRowToTotals<Kind extends LedgerKind>(
  books: WritableBooks,
  kind: Kind,
  row: Row<Kind>,
  timeZone: string
): void {
  ACCUMULATORS[kind](books, row, timeZone);
}
