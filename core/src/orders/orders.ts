// Reading and writing an order's row within a rule.
import { requireRow } from '../books/books';
import { ZERO_MONEY, type Money } from '../money';
import { canAccessOutlet } from '../permissions';
import { requirePermission, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import type { OrderDayStatus } from './schedule';
import type { CustomerOrder } from './tables';

export function requireOrder({ books, author }: RuleContext, orderId: string): CustomerOrder {
  requirePermission(author, 'sellAtCounter');
  const order = requireRow(books, 'customerOrder', orderId);
  const { outletId } = order;
  if (!canAccessOutlet(author, outletId)) throw new Refusal('wrong_outlet', { outletId });
  return order;
}

/** For records that move neither goods nor money, which a closed order refuses even when late. */
export function requireOpenOrder(context: RuleContext, orderId: string): CustomerOrder {
  const order = requireOrder(context, orderId);
  if (order.status !== 'open') throw new Refusal('order_not_due', { status: order.status });
  return order;
}

/** Refuses a record that `status` forbids. A late one is kept and flagged instead. */
export function reportStatusConflict(
  context: RuleContext,
  { id, customerId }: CustomerOrder,
  status: Exclude<OrderDayStatus, 'due'>
): void {
  if (!context.isLate('customerOrder', id)) throw new Refusal('order_not_due', { status });
  flagRecord(context, { code: 'order_conflict', customerId, status });
}

/** Refuses a record that expects a different deposit. A late one is kept and flagged instead. */
export function reportDepositConflict(
  context: RuleContext,
  { id, customerId, depositHeld }: CustomerOrder,
  addedDebt: Money
): void {
  if (!context.isLate('customerOrder', id)) throw new Refusal('deposit_mismatch', { depositHeld });
  flagRecord(context, { code: 'deposit_conflict', customerId, depositHeld, addedDebt });
}

export function putOrder({ books, at }: RuleContext, order: CustomerOrder): void {
  const isSettled = order.status !== 'open' && order.depositHeld === ZERO_MONEY;
  books.putRow('customerOrder', {
    ...order,
    settledAt: isSettled ? (order.settledAt ?? at) : null,
  });
}
