import { allowPermission, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { TypedTallyField } from '../cash/tables';
import type { Money } from '../money';
import type { OrderDayStatus } from '../orders/schedule';
import { hasPermission, type Role } from '../permissions';
import type { RunStage } from '../production/tables';
import type { Quantity } from '../quantity';
import type { RefusalReason } from '../records/refusal';
import type { MoneyMethod } from '../sales/tables';
import type { MovementType } from '../stock/tables';

/** Why an accepted record needs a Manager's attention. */
export type FlagReason =
  | { code: 'override'; reason: string; approvedBy: string }
  | { code: 'former_access'; role: Role; outletId: string | null }
  | { code: 'shortfall'; itemId: string; outletId: string; qty: Quantity }
  | { code: 'reversal'; movementType: MovementType; itemId: string; qty: Quantity }
  | {
      code: 'receipt_corrected';
      itemId: string;
      previousQty: Quantity;
      qty: Quantity;
      previousValue: Money;
      value: Money;
    }
  | { code: 'run_cancelled'; runId: string; stage: RunStage; reason: string }
  | { code: 'conflicting_cancel'; runId: string; reason: string }
  | { code: 'over_credit_limit'; customerId: string; excess: Money }
  | { code: 'refund_due'; customerId: string; amount: Money }
  | { code: 'over_refund'; customerId: string; excess: Money }
  | { code: 'repayment_voided'; customerId: string; amount: Money; reason: string }
  | {
      code: 'payment_method_changed';
      amount: Money;
      previousMethod: MoneyMethod;
      method: MoneyMethod;
      reason: string;
    }
  | { code: 'tally_corrected'; field: TypedTallyField; previousAmount: Money; amount: Money }
  | { code: 'cash_count_corrected'; shiftId: string; previousCash: Money }
  | { code: 'discount_over_limit'; discount: Money; maxPercent: number }
  | { code: 'over_return'; itemId: string; excessUnits: number }
  | { code: 'order_conflict'; customerId: string; status: Exclude<OrderDayStatus, 'due'> }
  | { code: 'deposit_conflict'; customerId: string; depositHeld: Money; addedDebt: Money }
  | { code: 'deposit_refunded'; customerId: string; amount: Money }
  | { code: 'after_close'; shiftId: string }
  | { code: 'cash_handed_over'; amount: Money; takenBy: string }
  | { code: 'cash_outside_trip'; amount: Money }
  | { code: 'conflicting_cash_count'; shiftId: string; countedCash: Money }
  | { code: 'dispatch_corrected'; itemId: string; previousQty: Quantity; qty: Quantity }
  | { code: 'dispatch_difference'; itemId: string; sentQty: Quantity; acceptedQty: Quantity }
  | { code: 'conflicting_count'; itemId: string; qty: Quantity }
  | { code: 'load_not_counted'; dispatchId: string }
  | { code: 'cancelled_load_accepted'; dispatchId: string }
  | {
      code: 'leftovers_corrected';
      itemId: string;
      previousUnits: number;
      previousDamagedUnits: number;
    }
  | { code: 'van_surplus'; itemId: string; units: number }
  | {
      code: 'conflicting_trip_close';
      tripId: string;
      returned: { itemId: string; units: number; damagedUnits: number }[];
      countedCash: Money | null;
    }
  | { code: 'oversold'; itemId: string; outletId: string; qty: Quantity }
  | { code: 'unlisted_price'; itemId: string; unitPrice: Money }
  | { code: 'conflicting_pack'; runId: string; outputs: { itemId: string; units: number }[] };

export interface ReviewRow {
  id: string;
  recordType: string;
  userId: string;
  createdAt: Instant;
  settledAt: Instant | null;
  settledBy: string | null;
}

export interface ReviewFlag extends ReviewRow {
  recordId: string;
  reason: FlagReason;
  /** The record's `data`. Only its first flag has it, because a record can raise hundreds. */
  dataJson: string | null;
}

/** A record that the server refused. Its `id` is the record's. */
export interface Rejection extends ReviewRow {
  /** The record's `data` as sent. It is JSON text because it may match no schema. */
  dataJson: string;
  /** Null if the record's envelope was malformed. */
  deviceId: string | null;
  /** The record's position in the bakery's arrival order. */
  sequence: number;
  reason: RefusalReason;
  outcome: 'accepted' | 'dismissed' | null;
  /** The author cleared it from their own list. It stays in Review until a Manager settles it. */
  dismissedByAuthor: boolean;
}

export type VersionedField =
  | 'retailPrice'
  | 'wholesalePrice'
  | 'factor'
  | 'creditLimit'
  | 'role'
  | 'outletId'
  | 'active'
  | 'name';
export type FieldValue = number | string | boolean | null;

/** One dated value of a field. The versions of a field are also its change log. */
export interface FieldVersion {
  id: string;
  subjectId: string;
  field: VersionedField;
  value: FieldValue;
  previousValue: FieldValue;
  effectiveAt: Instant;
  sequence: number;
  userId: string;
}

const reviewFlag: TableDefinition<ReviewFlag> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'settledAt', days: 7, maxRows: 100 },
  isVisible: allowPermission('supervise'),
};

const rejection: TableDefinition<Rejection> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'settledAt', days: 7, maxRows: 100 },
  isVisible: (viewer, row) => viewer.userId === row.userId || hasPermission(viewer, 'supervise'),
};

const fieldVersion: TableDefinition<FieldVersion> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'effectiveAt', days: 30, maxRows: 200 },
  isVisible: allowPermission('supervise'),
};

export const reviewTables = { reviewFlag, rejection, fieldVersion };
