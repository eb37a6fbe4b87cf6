// Stock leaves its source when it is sent, and reaches its destination when it is accepted.
import { requireRow } from '../books/books';
import { ZERO_MONEY } from '../money';
import { convertQuantityToUnits, toQuantity, type Quantity } from '../quantity';
import { requireOutlet, type RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { flagRecord } from '../review/flagRecord';
import { depositStock } from '../stock/deposits';
import type { NewMovement } from '../stock/movements';
import type { Item } from '../stock/tables';
import { withdrawStock } from '../stock/withdrawals';
import type { Dispatch, DispatchLine } from './tables';
import { addTripCounts } from './tripCounts';

interface ItemQuantity {
  itemId: string;
  qty: Quantity;
}

type Route = Pick<Dispatch, 'fromOutletId' | 'toOutletId' | 'tripId' | 'driverMemberId' | 'float'>;

export function sendDispatch(
  context: RuleContext,
  route: Route,
  quantities: readonly ItemQuantity[]
): void {
  const { books, recordId: id } = context;
  const outletId = route.fromOutletId;
  requireOutlet(context, outletId);
  if (outletId === route.toOutletId) throw new Refusal('invalid_destination', { outletId });

  const lines = quantities.map(({ itemId, qty }) => {
    const item = requireRow(books, 'item', itemId);
    withdrawStock(context, {
      key: itemId,
      item,
      outletId,
      qty,
      type: 'dispatch_out',
      refId: route.tripId ?? id,
    });
    const { name, recipeUnit, purchaseUnit, factor } = item;
    return { itemId, name, recipeUnit, purchaseUnit, factor, qty, acceptedQty: null };
  });
  books.putRow('dispatch', {
    id,
    float: ZERO_MONEY,
    ...route,
    lines,
    status: 'sent',
    sentBy: context.author.userId,
    sentAt: context.at,
    decidedBy: null,
    decidedAt: null,
  });
}

/** A difference from what was sent is a count difference under the sender's name. */
export function createTransitDifference(
  dispatch: Dispatch,
  item: Item,
  qty: Quantity
): NewMovement {
  return {
    key: `difference:${dispatch.id}:${item.id}`,
    item,
    outletId: dispatch.toOutletId,
    qty,
    type: 'adjust',
    cause: 'transit',
    refId: dispatch.tripId ?? dispatch.id,
    userId: dispatch.sentBy,
  };
}

function receiveLine(
  context: RuleContext,
  dispatch: Dispatch,
  line: DispatchLine & { acceptedQty: Quantity }
): void {
  const { id, tripId, toOutletId: outletId } = dispatch;
  const { itemId, qty, acceptedQty } = line;
  const key = `${id}:${itemId}`;
  if (tripId)
    addTripCounts(context, tripId, itemId, { accepted: convertQuantityToUnits(acceptedQty) });
  // A cashier's device holds no materials, so there only the dispatch changes.
  const item = context.books.getRow('item', itemId);
  if (!item) return;

  depositStock(context, { key, item, outletId, qty, type: 'dispatch_in', refId: tripId ?? id });
  if (acceptedQty === qty) return;
  depositStock(context, createTransitDifference(dispatch, item, toQuantity(acceptedQty - qty)));
  flagRecord(context, { code: 'dispatch_difference', itemId, sentQty: qty, acceptedQty }, key);
}

/** A line that `counts` omits is accepted in full. */
export function applyAcceptedCounts(
  dispatch: Dispatch,
  counts: readonly ItemQuantity[]
): (DispatchLine & { acceptedQty: Quantity })[] {
  return dispatch.lines.map((line) => ({
    ...line,
    acceptedQty: counts.find(({ itemId }) => itemId === line.itemId)?.qty ?? line.qty,
  }));
}

export function receiveDispatch(
  context: RuleContext,
  dispatch: Dispatch,
  counts: readonly ItemQuantity[] = []
): void {
  const lines = applyAcceptedCounts(dispatch, counts);
  for (const line of lines) receiveLine(context, dispatch, line);
  decideDispatch(context, { ...dispatch, lines }, 'accepted');
  const trip = dispatch.tripId ? requireRow(context.books, 'trip', dispatch.tripId) : null;
  if (trip?.status === 'dispatched') context.books.putRow('trip', { ...trip, status: 'accepted' });
}

export function decideDispatch(
  { books, author, at }: RuleContext,
  dispatch: Dispatch,
  status: 'accepted' | 'cancelled'
): void {
  books.putRow('dispatch', { ...dispatch, status, decidedBy: author.userId, decidedAt: at });
}
