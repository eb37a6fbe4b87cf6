import { allowPermission, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { Money } from '../money';
import { hasPermission } from '../permissions';
import type { Member } from '../team/tables';

/** What passed through a shift. Refunds by other methods lower those methods' totals. */
export interface ShiftTally {
  float: Money;
  cashSales: Money;
  cashDeposits: Money;
  /** Cash taken other than for a sale or an order. */
  cashRepayments: Money;
  cashRefunds: Money;
  paidOut: Money;
  handedOver: Money;
  transfer: Money;
  card: Money;
  credit: Money;
}

/** The totals that a person types, and that no sale, payment or expense stands behind. */
export const TYPED_TALLY_FIELDS = ['float', 'handedOver'] as const;
export type TypedTallyField = (typeof TYPED_TALLY_FIELDS)[number];

/** One person's responsibility for cash. Its `id` is that of the record that opened it. */
export interface Shift {
  id: string;
  status: 'open' | 'closed';
  outletId: string;
  userId: string;
  tally: ShiftTally;
  countedCash: Money | null;
  openedAt: Instant;
  closedAt: Instant | null;
  closedBy: string | null;
}

export const STAFF_DEBT_KINDS = ['cash', 'shortage'] as const;
export type StaffDebtKind = (typeof STAFF_DEBT_KINDS)[number];

/** What stands against a person: cash short, and van shortages at retail. `id` is their user id. */
export interface StaffAccount extends Record<StaffDebtKind, Money> {
  id: string;
}

export interface StaffEntry {
  id: string;
  userId: string;
  debtKind: StaffDebtKind;
  /** A `charge` refers to a shift, and `unreceived` to a payment that never arrived or its sale. */
  action: 'charge' | 'unreceived' | 'repayment' | 'waiver';
  /** The change in the account. A negative charge corrects an earlier one. */
  amount: Money;
  note: string | null;
  refId: string;
  enteredBy: string;
  createdAt: Instant;
}

/** The result of checking a transfer or card payment against the bank. `id` is the payment's. */
export interface PaymentCheck {
  id: string;
  hasArrived: boolean;
  /** The payment was entered by mistake, so the bank check omits it. */
  isVoided: boolean;
  checkedBy: string;
  checkedAt: Instant;
}

export function isOwnOrSupervised(viewer: Member, { userId }: { userId: string }): boolean {
  return hasPermission(viewer, viewer.userId === userId ? 'sell' : 'supervise');
}

const shift: TableDefinition<Shift> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'closedAt', days: 30, maxRows: 120 },
  isVisible: isOwnOrSupervised,
};

const staffAccount: TableDefinition<StaffAccount> = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: (viewer, row) => isOwnOrSupervised(viewer, { userId: row.id }),
};

const staffEntry: TableDefinition<StaffEntry> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'createdAt', days: 90, maxRows: 200 },
  isVisible: isOwnOrSupervised,
};

const paymentCheck: TableDefinition<PaymentCheck> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'checkedAt', days: 15, maxRows: 1000 },
  isVisible: allowPermission('supervise'),
  isRemovalVisible: allowPermission('supervise'),
};

export const cashTables = { shift, staffAccount, staffEntry, paymentCheck };
