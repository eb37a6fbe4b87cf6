// Keeps a trip's counts, and after its close the shortage that follows from them.
import { requireRow } from '../books/books';
import { postStaffEntry } from '../cash/staffAccounts';
import { toMoney, ZERO_MONEY } from '../money';
import { convertQuantityToUnits, convertUnitsToQuantity, toQuantity } from '../quantity';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { getFieldValueAt } from '../review/fieldVersions';
import { flagRecord } from '../review/flagRecord';
import { depositStock } from '../stock/deposits';
import type { NewMovement, StockLine } from '../stock/movements';
import type { Trip, TripCounts, TripLine } from './tables';
import { calculateUnitsOnBoard, getTripLine } from './trips';

/** Books the change in a closed trip's shortage: a loss at cost, and a charge at retail. */
function settleShortage(context: RuleContext, trip: Trip, line: TripLine, closedAt: string): void {
  const { books } = context;
  const { id: refId, outletId } = trip;
  const item = requireRow(books, 'item', line.itemId);
  const retailPrice =
    line.retailPrice ?? getFieldValueAt(books, item, 'retailPrice', closedAt) ?? ZERO_MONEY;
  const shortage = calculateUnitsOnBoard(line);
  books.putRow('tripLine', { ...line, shortage, retailPrice });
  if (shortage === line.shortage) return;

  const { userId } = requireRow(books, 'member', trip.driverMemberId);
  depositStock(context, {
    key: `shortage:${books.listWrittenRows('movement').length}`,
    item,
    outletId,
    qty: convertUnitsToQuantity(line.shortage - shortage),
    type: 'adjust',
    cause: 'van_shortage',
    refId,
    userId,
    createdAt: closedAt,
  });
  const chargedUnits = Math.max(shortage, 0) - Math.max(line.shortage, 0);
  postStaffEntry(context, {
    userId,
    debtKind: 'shortage',
    action: 'charge',
    amount: toMoney(chargedUnits * retailPrice),
    refId,
  });
  if (shortage < 0)
    flagRecord(context, { code: 'van_surplus', itemId: item.id, units: -shortage }, item.id);
}

export function addTripCounts(
  context: RuleContext,
  tripId: string,
  itemId: string,
  increments: Partial<TripCounts>
): void {
  const trip = requireRow(context.books, 'trip', tripId);
  const line = { ...getTripLine(context.books, trip, itemId) };
  for (const [field, units] of Object.entries(increments)) line[field as keyof TripCounts] += units;
  if (trip.closedAt) settleShortage(context, trip, line, trip.closedAt);
  else context.books.putRow('tripLine', line);
}

/** The trip's counts, which its driver can see, limit the positive `withdrawal.qty`. */
export function checkUnitsOnBoard(
  context: RuleContext,
  tripId: string,
  withdrawal: StockLine
): void {
  const { key, item, outletId, qty: required } = withdrawal;
  const itemId = item.id;
  const line = getTripLine(context.books, requireRow(context.books, 'trip', tripId), itemId);
  const available = convertUnitsToQuantity(calculateUnitsOnBoard(line));
  if (available < required) {
    if (!context.isLate('tripLine', line.id)) {
      refuseUnlessOverridden(context.override, {
        code: 'insufficient_stock',
        itemId,
        outletId,
        available,
        required,
      });
    }
    flagRecord(
      context,
      { code: 'oversold', itemId, outletId, qty: toQuantity(required - Math.max(available, 0)) },
      key
    );
  }
}

/** Takes whole units out of a van. */
export function withdrawFromTrip(
  context: RuleContext,
  tripId: string,
  withdrawal: NewMovement & { type: 'sale' | 'waste' }
): void {
  const { item, qty } = withdrawal;
  checkUnitsOnBoard(context, tripId, withdrawal);
  const field = withdrawal.type === 'sale' ? 'sold' : 'wasted';
  addTripCounts(context, tripId, item.id, { [field]: convertQuantityToUnits(qty) });
  depositStock(context, { ...withdrawal, qty: toQuantity(-qty) });
}
