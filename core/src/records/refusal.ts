import type { z } from 'zod';

import type { Money } from '../money';
import type { OrderDayStatus } from '../orders/schedule';
import type { Permission, Role } from '../permissions';
import type { RunStage } from '../production/tables';
import type { Quantity } from '../quantity';
import { describeSchemaError } from '../schemas';

/**
 * The closed list of reasons to refuse a record. The details go back to the record's author, so
 * they hold nothing that the author's role may not see.
 */
export interface RefusalDetails {
  invalid_record: { problem: string };
  id_conflict: { id: string };
  forbidden: { role: Role; permission: Permission };
  invalid_approval: { approvedBy: string };
  wrong_outlet: { outletId: string };
  member_deactivated: { memberId: string };
  last_owner: { memberId: string };
  already_settled: { id: string };
  not_reapplicable: { recordType: string };
  not_found: { kind: string; id: string };
  amount_too_large: { problem: string };
  insufficient_stock: { itemId: string; outletId: string; available: Quantity; required: Quantity };
  item_archived: { itemId: string };
  recipe_unit_locked: { itemId: string };
  category_locked: { itemId: string };
  product_not_in_pieces: { itemId: string };
  not_a_product: { itemId: string };
  not_a_material: { itemId: string };
  batch_too_small: { itemId: string; batches: number };
  wrong_stage: { runId: string; stage: RunStage };
  run_not_packed: { runId: string };
  already_packed: { runId: string };
  outputs_mismatch: { runId: string };
  price_mismatch: { itemId: string; unitPrice: Money; listedPrice: Money | null };
  payments_mismatch: { total: Money; paid: Money };
  tender_too_low: { cashTendered: Money; cashDue: Money };
  count_too_old: { maxDays: number };
  already_decided: { requestId: string };
  not_reversible: { movementId: string };
  not_a_receipt: { movementId: string };
  already_counted: { itemId: string };
  already_reversed: { movementId: string };
  recipe_inactive: { recipeId: string };
  cancel_needs_manager: { runId: string; stage: Exclude<RunStage, 'cancelled'> };
  customer_required: { mode: string };
  over_credit_limit: { customerId: string; creditLeft: Money; excess: Money };
  exceeds_balance: { balance: Money; excess: Money };
  discount_exceeds_total: { discount: Money; subtotal: Money };
  discount_over_limit: { discount: Money; maxPercent: number };
  over_return: { itemId: string; returnableUnits: number };
  return_needs_manager: { refund: Money };
  order_not_due: { status: Exclude<OrderDayStatus, 'due'> };
  not_a_standing_order: { orderId: string };
  deposit_mismatch: { depositHeld: Money };
  deposit_exceeds_total: { amountDue: Money };
  shift_already_open: { shiftId: string };
  already_closed: { id: string };
  not_closed: { id: string };
  payment_not_reversible: { paymentId: string };
  payment_not_changeable: { paymentId: string };
  repayment_voided: { entryId: string };
  invalid_destination: { outletId: string };
  dispatch_decided: { id: string };
  not_accepted: { id: string };
  not_a_driver: { memberId: string };
  van_on_trip: { outletId: string };
  van_count_outdated: { outletId: string };
  trip_required: { outletId: string };
  not_whole_units: { itemId: string };
  expense_voided: { expenseId: string };
}

export type RefusalCode = keyof RefusalDetails;

export type RefusalReason = {
  [Code in RefusalCode]: { code: Code } & RefusalDetails[Code];
}[RefusalCode];

const REFUSAL_SUMMARIES: Record<RefusalCode, string> = {
  invalid_record: 'The record does not match its schema',
  id_conflict: 'The id belongs to a record with different content',
  forbidden: 'The role lacks the permission',
  invalid_approval: "The approval is not an active Manager's signature of this record",
  wrong_outlet: 'The member is assigned to a different outlet',
  member_deactivated: 'The member is deactivated, so the record is held for a Manager to accept',
  last_owner: 'The bakery must keep one active Owner',
  already_settled: 'The rejection is already settled',
  not_reapplicable: 'A record of this type cannot be applied on behalf of its author',
  not_found: 'A referenced row does not exist',
  amount_too_large: 'A computed amount exceeds the safe integer range',
  insufficient_stock: 'The outlet holds less than the required quantity',
  item_archived: 'The item is archived',
  recipe_unit_locked: 'recipeUnit cannot change once movements or recipes refer to the item',
  category_locked: 'An item cannot change between material and finished product',
  product_not_in_pieces: 'A finished item must have recipeUnit "piece"',
  not_a_product: 'The item must be in category "finished"',
  not_a_material: 'The item must be in category "raw" or "packaging"',
  batch_too_small: 'The expected units of an output round to zero',
  wrong_stage: "The run's stage does not allow this record",
  run_not_packed: 'run.pack must precede the stage "ready"',
  already_packed: 'The run is already packed',
  outputs_mismatch: "outputs must list exactly the run's products",
  price_mismatch: "unitPrice differs from the item's price",
  payments_mismatch: 'The payments do not add up to the total',
  tender_too_low: 'cashTendered is less than the cash payment',
  count_too_old: 'Later movements span too many days to measure the count against',
  already_decided: 'The adjustment request is not pending',
  not_reversible: 'Only a receipt, issue, waste or adjustment that a person entered can be undone',
  not_a_receipt: 'The movement must have type "receive"',
  already_counted: 'The item was counted after the movement',
  already_reversed: 'The movement already has a reversal',
  recipe_inactive: 'The recipe is deactivated',
  cancel_needs_manager: 'Only a Manager can cancel a run after Mixing',
  customer_required: 'Wholesale and credit need a customerId',
  over_credit_limit: "The credit exceeds what is left of the customer's limit",
  exceeds_balance: 'The amount exceeds the outstanding balance',
  discount_exceeds_total: 'The discount exceeds the value of the lines',
  discount_over_limit: "The discount exceeds the bakery's maxDiscountPercent",
  over_return: 'The returns would exceed the units sold',
  return_needs_manager: 'A return without a saleId needs a Manager',
  order_not_due: 'The order is closed, or is not due on that day',
  not_a_standing_order: 'Only an order with weekdays can be paused or skipped',
  deposit_mismatch: "The deposit used, refunded or kept does not match the order's depositHeld",
  deposit_exceeds_total: 'The deposit exceeds what is left to pay for the order',
  shift_already_open: 'The member already has an open shift at the outlet',
  already_closed: 'The shift or trip is already closed',
  not_closed: 'The shift or trip is still open',
  payment_not_reversible: 'Only a transfer or card payment can be reversed, and only once',
  payment_not_changeable:
    "Only a sale's cash, transfer or card payment can change to another method, and only once",
  repayment_voided: 'Only a repayment can be voided, and only once',
  invalid_destination: 'A trip needs a van, and other dispatches a different store or shop',
  dispatch_decided: 'The dispatch is already accepted or cancelled',
  not_accepted: 'The dispatch must have status "accepted"',
  not_a_driver: 'The driver must be an active driver, Manager or Owner',
  van_on_trip: 'The van has an open trip',
  van_count_outdated: "The van's stock has changed since the count",
  trip_required: 'A van sale needs a trip',
  not_whole_units: "A trip's quantities must be whole pieces",
  expense_voided: 'The expense is already voided, or is itself a reversal',
};

/** Describes a refusal for API clients. The app words it for people from the code and details. */
export function describeRefusal({ code, ...details }: RefusalReason): string {
  const values = Object.entries(details).map(([name, value]) => `${name}: ${value}`);
  return `${REFUSAL_SUMMARIES[code]} (${values.join(', ')})`;
}

/** Thrown by a rule. `applyRecord` catches it and discards the record's writes. */
export class Refusal<Code extends RefusalCode = RefusalCode> extends Error {
  readonly reason: RefusalReason;

  constructor(code: Code, details: RefusalDetails[Code]) {
    const reason = { code, ...details } as RefusalReason;
    super(describeRefusal(reason));
    this.reason = reason;
  }
}

export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal('invalid_record', { problem: describeSchemaError(result.error) });
}
