// A shift's running totals, and the difference between its cash and its count.
import { requireRow, type Books } from '../books/books';
import { sortBy } from '../collections';
import { postLoss } from '../finance/losses';
import { toMoney, ZERO_MONEY, type Money } from '../money';
import { requirePermission, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { postStaffEntry } from './staffAccounts';
import type { Shift, ShiftTally } from './tables';

const EMPTY_TALLY: ShiftTally = {
  float: ZERO_MONEY,
  cashSales: ZERO_MONEY,
  cashDeposits: ZERO_MONEY,
  cashRepayments: ZERO_MONEY,
  cashRefunds: ZERO_MONEY,
  paidOut: ZERO_MONEY,
  handedOver: ZERO_MONEY,
  transfer: ZERO_MONEY,
  card: ZERO_MONEY,
  credit: ZERO_MONEY,
};

export function createShift(
  fields: Pick<Shift, 'id' | 'outletId' | 'userId' | 'openedAt'>,
  float: Money
): Shift {
  return {
    ...fields,
    status: 'open',
    tally: { ...EMPTY_TALLY, float },
    countedCash: null,
    closedAt: null,
    closedBy: null,
  };
}

/** Returns the newest, since a person on two offline devices can open two. */
export function findOpenShift(books: Books, userId: string, outletId: string): Shift | undefined {
  const shifts = books
    .findRows('shift', 'status', 'open')
    .filter((shift) => shift.userId === userId && shift.outletId === outletId);
  return sortBy(shifts, (shift) => shift.openedAt).at(-1);
}

export function calculateExpectedCash({ tally }: Shift): Money {
  const cashIn = tally.cashSales + tally.cashDeposits + tally.cashRepayments;
  const cashOut = tally.cashRefunds + tally.paidOut + tally.handedOver;
  return toMoney(tally.float + cashIn - cashOut);
}

/** Negative when the count is over. Zero until the cash is counted. */
export function calculateCashShort(shift: Shift): Money {
  return shift.countedCash === null
    ? ZERO_MONEY
    : toMoney(calculateExpectedCash(shift) - shift.countedCash);
}

/** Returns the author's own shift, or anyone's for a Manager. */
export function requireShift({ books, author }: RuleContext, shiftId: string): Shift {
  const shift = requireRow(books, 'shift', shiftId);
  if (shift.userId !== author.userId) requirePermission(author, 'supervise');
  return shift;
}

/** A closed shift takes only late records, which are flagged because they change its result. */
export function requireOpenShift(context: RuleContext, shiftId: string): Shift {
  const shift = requireShift(context, shiftId);
  if (shift.status === 'open') return shift;
  if (!context.isLate('shift', shiftId)) throw new Refusal('already_closed', { id: shiftId });
  flagRecord(context, { code: 'after_close', shiftId });
  return shift;
}

/** Books any change in the cash short as a loss, and against the person. Cash over is not theirs. */
export function updateShift(context: RuleContext, shiftId: string, changes: Partial<Shift>): void {
  const { books } = context;
  const before = requireRow(books, 'shift', shiftId);
  const shift = { ...before, ...changes };
  books.putRow('shift', shift);

  const { id: refId, outletId, userId, closedAt } = shift;
  const shortBefore = calculateCashShort(before);
  const short = calculateCashShort(shift);
  if (closedAt === null || short === shortBefore) return;
  const lossKey = `cash:${books.countChanges('loss')}`;
  postLoss(
    context,
    lossKey,
    {
      kind: 'cash',
      amount: toMoney(short - shortBefore),
      outletId,
      itemId: null,
      refId,
      source: { kind: books.getRow('trip', refId) ? 'trip' : 'shift', id: refId },
      userId,
    },
    closedAt
  );
  const charge = toMoney(Math.max(short, 0) - Math.max(shortBefore, 0));
  postStaffEntry(context, { userId, debtKind: 'cash', action: 'charge', amount: charge, refId });
}

export function addToTally(
  context: RuleContext,
  shiftId: string,
  field: keyof ShiftTally,
  amount: number
): void {
  const { tally } = requireRow(context.books, 'shift', shiftId);
  updateShift(context, shiftId, { tally: { ...tally, [field]: toMoney(tally[field] + amount) } });
}
