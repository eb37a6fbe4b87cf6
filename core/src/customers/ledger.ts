// Posting an entry is the only way that a customer's balance changes.
import { requireRow } from '../books/books';
import { getLocalDay, type Day, type Instant } from '../calendar';
import { groupBy, sortBy } from '../collections';
import { deriveRowId } from '../ids';
import { sumMoney, toMoney } from '../money';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import type { CustomerEntry, Debt } from './tables';

type NewEntry = Pick<CustomerEntry, 'customerId' | 'kind' | 'amount'> &
  Partial<
    Pick<CustomerEntry, 'id' | 'total' | 'method' | 'note' | 'outletId' | 'shiftId' | 'userId'>
  > & {
    /** For a return, the time of its sale. That day's debt is cleared before any other. */
    soldAt?: Instant;
    /** The parts of a positive `amount` that date from earlier days. */
    restoredDebts?: Debt[];
  };

/** Sums `debts` by day, oldest first, and drops the days that sum to zero. */
function mergeDebts(debts: readonly Debt[]): Debt[] {
  const totals = [...groupBy(debts, ({ day }) => day)].map(([day, group]) => ({
    day,
    amount: sumMoney(group, ({ amount }) => amount),
  }));
  return sortBy(totals, ({ day }) => day).filter(({ amount }) => amount !== 0);
}

/** Allocates `paidAmount` to the debt of `priorityDay`, then to the oldest. */
function listClearedDebts(debts: readonly Debt[], paidAmount: number, priorityDay?: Day): Debt[] {
  let unallocated = paidAmount;
  const clearingOrder = sortBy(debts, ({ day }) => Number(day !== priorityDay));
  return clearingOrder.flatMap(({ day, amount }) => {
    const cleared = toMoney(Math.min(unallocated, amount));
    unallocated -= cleared;
    return cleared > 0 ? [{ day, amount: cleared }] : [];
  });
}

/** A reduction beyond the balance is refused. If it is late, the excess becomes a refund due. */
export function postCustomerEntry(context: RuleContext, entry: NewEntry): void {
  const { books, recordId, at } = context;
  const { timeZone } = context.bakery;
  const { customerId, soldAt, restoredDebts = [] } = entry;
  const customer = requireRow(books, 'customer', customerId);
  const excess = toMoney(Math.max(0, -entry.amount - customer.balance));
  if (excess > 0) {
    if (!context.isLate('customer', customerId)) {
      throw new Refusal('exceeds_balance', { balance: customer.balance, excess });
    }
    flagRecord(context, { code: 'refund_due', customerId, amount: excess });
  }

  const amount = toMoney(entry.amount + excess);
  const balance = toMoney(customer.balance + amount);
  const saleDay = soldAt && getLocalDay(soldAt, timeZone);
  const clearedDebts = listClearedDebts(customer.debts, Math.max(0, -amount), saleDay);
  const newDebt = toMoney(Math.max(0, amount) - sumMoney(restoredDebts, (debt) => debt.amount));
  const debts = mergeDebts([
    ...customer.debts,
    ...restoredDebts,
    { day: getLocalDay(at, timeZone), amount: newDebt },
    ...clearedDebts.map((debt) => ({ ...debt, amount: toMoney(-debt.amount) })),
  ]);
  books.putRow('customer', {
    ...customer,
    balance,
    debts,
    refundDue: toMoney(customer.refundDue + excess),
  });
  books.putRow('customerEntry', {
    id: entry.id ?? deriveRowId(recordId, `customer:${customerId}:${entry.kind}`),
    customerId,
    kind: entry.kind,
    total: entry.total ?? toMoney(Math.abs(entry.amount)),
    amount,
    balanceAfter: balance,
    method: entry.method ?? null,
    note: entry.note ?? null,
    refId: recordId,
    outletId: entry.outletId ?? null,
    shiftId: entry.shiftId ?? null,
    clearedDebts,
    userId: entry.userId ?? context.author.userId,
    createdAt: at,
    sequence: context.sequence,
  });
}
