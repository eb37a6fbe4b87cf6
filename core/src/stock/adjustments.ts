// The approval of adjustments and counts.
import { requireRow } from '../books/books';
import { hasPermission } from '../permissions';
import type { RuleContext } from '../records/recordDefinition';
import type { AdjustmentRequest } from './tables';
import { changeStock } from './withdrawals';

/** An approval moves the stock as of the request's time and under its author's name. */
export function decideAdjustment(
  context: RuleContext,
  request: AdjustmentRequest,
  status: 'approved' | 'declined'
): void {
  const { books, author, at } = context;
  books.putRow('adjustmentRequest', {
    ...request,
    status,
    decidedBy: author.userId,
    decidedAt: at,
  });
  if (status === 'declined' || request.qty === 0) return;

  const { id: key, outletId, qty, reason, userId, createdAt, recordId: refId } = request;
  const item = requireRow(books, 'item', request.itemId);
  const cause = request.countedQty === null ? null : 'count';
  changeStock(context, {
    key,
    item,
    outletId,
    qty,
    type: 'adjust',
    cause,
    reason,
    refId,
    userId,
    createdAt,
  });
}

/** A Manager's own request is approved at once. */
export function requestAdjustment(
  context: RuleContext,
  fields: Omit<AdjustmentRequest, 'recordId' | 'status' | 'userId' | 'decidedBy' | 'decidedAt'>
): void {
  const request: AdjustmentRequest = {
    ...fields,
    recordId: context.recordId,
    status: 'pending',
    userId: context.author.userId,
    decidedBy: null,
    decidedAt: null,
  };
  if (hasPermission(context.author, 'supervise')) decideAdjustment(context, request, 'approved');
  else context.books.putRow('adjustmentRequest', request);
}
