// What a member sees of dispatches, and what they may send.
import type { Books } from '../books/books';
import { sortBy } from '../collections';
import { hasPermission } from '../permissions';
import { normalizeName } from '../search';
import { getOutletStock } from '../stock/levels';
import { isProduct, type Item } from '../stock/tables';
import { OUTLET_KINDS, type Member, type Outlet } from '../team/tables';
import { canAcceptDispatch, type Dispatch } from './tables';

export const DELIVERY_GROUPS = ['incoming', 'inTransit', 'recent'] as const;
export type DeliveryGroup = (typeof DELIVERY_GROUPS)[number];

/** A member's own dispatch is incoming only while they work at its destination. */
function getDeliveryGroup(
  dispatch: Dispatch,
  member: Member,
  workingOutletId?: string
): DeliveryGroup {
  if (dispatch.status !== 'sent') return 'recent';
  const isRecipient = dispatch.tripId
    ? dispatch.driverMemberId === member.id
    : dispatch.sentBy !== member.userId || dispatch.toOutletId === workingOutletId;
  return isRecipient && canAcceptDispatch(member, dispatch) ? 'incoming' : 'inTransit';
}

/** Each group is newest first. */
export function groupDeliveries(
  books: Books,
  member: Member,
  workingOutletId?: string
): Record<DeliveryGroup, Dispatch[]> {
  const groups: Record<DeliveryGroup, Dispatch[]> = { incoming: [], inTransit: [], recent: [] };
  const dispatches = sortBy(
    books.listRows('dispatch'),
    ({ decidedAt, sentAt }) => -Date.parse(decidedAt ?? sentAt)
  );
  for (const dispatch of dispatches)
    groups[getDeliveryGroup(dispatch, member, workingOutletId)].push(dispatch);
  return groups;
}

/** Whether `member` may cancel `dispatch`, and is shown its quantities before it is counted. */
export function canManageDispatch(member: Member, dispatch: Dispatch): boolean {
  return hasPermission(member, dispatch.sentBy === member.userId ? 'sendStock' : 'supervise');
}

export function hasCountDifference({ lines }: Dispatch): boolean {
  return lines.some(({ qty, acceptedQty }) => acceptedQty !== null && acceptedQty !== qty);
}

/** Stores, then shops. A van's stock moves only through its trip. */
export function listDeliveryOutlets(books: Books): Outlet[] {
  return sortBy(
    books.listRows('outlet').filter(({ kind }) => kind !== 'van'),
    ({ kind }) => OUTLET_KINDS.indexOf(kind),
    ({ name }) => normalizeName(name)
  );
}

/** The items in stock at `outletId` that `member` may send, by name. */
export function listSendableItems(books: Books, member: Member, outletId: string): Item[] {
  const canSendMaterials = hasPermission(member, 'manageStock');
  const items = books
    .listRows('item')
    .filter((item) => canSendMaterials || isProduct(item))
    .filter((item) => getOutletStock(books, item.id, outletId) > 0);
  return sortBy(items, ({ name }) => normalizeName(name));
}
