// Posting an entry is the only way that a customer's balance changes.
import { requireRow } from '../books/books';
import { getLocalDay, type Day, type Instant } from '../calendar';
import { sortBy } from '../collections';
import { deriveRowId } from '../ids';
import { toMoney, type Money } from '../money';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import type { CustomerEntry, Debt } from './tables';

type NewEntry = Pick<CustomerEntry, 'customerId' | 'kind' | 'amount'> &
  Partial<Pick<CustomerEntry, 'total' | 'method' | 'note' | 'outletId'>> & {
    /** For a return, the time of its sale. That day's debt is cleared before any other. */
    soldAt?: Instant;
  };

function addDebt(debts: readonly Debt[], day: Day, amount: Money): Debt[] {
  const sameDayAmount = debts.find((debt) => debt.day === day)?.amount ?? 0;
  const otherDays = debts.filter((debt) => debt.day !== day);
  return sortBy(
    [...otherDays, { day, amount: toMoney(sameDayAmount + amount) }],
    (debt) => debt.day
  );
}

/** Clears the debt of `priorityDay`, then the oldest. */
function clearDebts(debts: readonly Debt[], paidAmount: number, priorityDay?: Day): Debt[] {
  let unallocated = paidAmount;
  const clearingOrder = sortBy(debts, ({ day }) => Number(day !== priorityDay));
  const remainingDebts = clearingOrder.flatMap(({ day, amount }) => {
    const cleared = Math.min(unallocated, amount);
    unallocated -= cleared;
    return cleared < amount ? [{ day, amount: toMoney(amount - cleared) }] : [];
  });
  return sortBy(remainingDebts, (debt) => debt.day);
}

/** A reduction beyond the balance is refused. If it is late, the excess becomes a refund due. */
export function postCustomerEntry(context: RuleContext, entry: NewEntry): void {
  const { books, recordId, at } = context;
  const { timeZone } = context.bakery;
  const { customerId, soldAt } = entry;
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
  const debts =
    amount > 0
      ? addDebt(customer.debts, getLocalDay(at, timeZone), amount)
      : clearDebts(customer.debts, -amount, soldAt && getLocalDay(soldAt, timeZone));
  books.putRow('customer', {
    ...customer,
    balance,
    debts,
    refundDue: toMoney(customer.refundDue + excess),
  });
  books.putRow('customerEntry', {
    id: deriveRowId(recordId, `customer:${customerId}:${entry.kind}`),
    customerId,
    kind: entry.kind,
    total: entry.total ?? toMoney(Math.abs(entry.amount)),
    amount,
    balanceAfter: balance,
    method: entry.method ?? null,
    note: entry.note ?? null,
    refId: recordId,
    outletId: entry.outletId ?? null,
    userId: context.author.userId,
    createdAt: at,
    sequence: context.sequence,
  });
}
