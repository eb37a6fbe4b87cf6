import { restrictFields, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { Money } from '../money';
import { canAccessOutlet, hasPermission } from '../permissions';
import type { ItemUnits, Quantity } from '../quantity';
import type { Member } from '../team/tables';

export const OPEN_TRIP_STATUSES = ['dispatched', 'accepted'] as const;
type TripStatus = (typeof OPEN_TRIP_STATUSES)[number] | 'closed' | 'cancelled';

/** Its `id` is that of its first dispatch. The shift with the same id holds the trip's cash. */
export interface Trip {
  id: string;
  /** The van. */
  outletId: string;
  /** Where leftovers return to. */
  fromOutletId: string;
  driverMemberId: string;
  status: TripStatus;
  openedAt: Instant;
  closedAt: Instant | null;
  confirmedAt: Instant | null;
  confirmedBy: string | null;
}

/** In whole units. */
export interface TripCounts {
  accepted: number;
  sold: number;
  customerReturns: number;
  /** Stale returns and waste recorded during the trip. */
  wasted: number;
  /** Leftovers declared unfit for sale at the close. */
  damaged: number;
  broughtBack: number;
}

export interface TripLine extends TripCounts {
  id: string;
  tripId: string;
  driverMemberId: string;
  itemId: string;
  /** Zero until the trip closes. A surplus is negative. */
  shortage: number;
  /** The price at which the shortage stands against the driver. Set at the close. */
  retailPrice: Money | null;
}

/** It repeats the item's name and units, because a receiver's role may not see the item. */
export interface DispatchLine extends ItemUnits {
  itemId: string;
  name: string;
  qty: Quantity;
  acceptedQty: Quantity | null;
}

/** Stock sent from one outlet to another. Its `id` is that of the record that sent it. */
export interface Dispatch {
  id: string;
  fromOutletId: string;
  toOutletId: string;
  /** Both are null unless it loads a van. */
  tripId: string | null;
  driverMemberId: string | null;
  lines: DispatchLine[];
  /** Cash for change that went with a van's load. */
  float?: Money;
  status: 'sent' | 'accepted' | 'cancelled';
  sentBy: string;
  sentAt: Instant;
  decidedBy: string | null;
  decidedAt: Instant | null;
}

function isDriverOrManager(viewer: Member, row: { driverMemberId: string | null }): boolean {
  return hasPermission(viewer, viewer.id === row.driverMemberId ? 'sell' : 'supervise');
}

export function canAcceptDispatch(member: Member, dispatch: Dispatch): boolean {
  if (dispatch.tripId) return isDriverOrManager(member, dispatch);
  if (hasPermission(member, 'supervise')) return true;
  const isAssignedElsewhere = member.outletId !== null && member.outletId !== dispatch.toOutletId;
  return !isAssignedElsewhere && canAccessOutlet(member, dispatch.toOutletId);
}

const trip: TableDefinition<Trip> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'closedAt', days: 30, maxRows: 60 },
  isVisible: isDriverOrManager,
};

const tripLine: TableDefinition<TripLine> = {
  isAppendOnly: false,
  retention: { type: 'withParent', parentKind: 'trip', parentIdField: 'tripId' },
  isVisible: isDriverOrManager,
};

const dispatch: TableDefinition<Dispatch> = {
  isAppendOnly: false,
  retention: { type: 'recent', field: 'decidedAt', days: 30, maxRows: 100 },
  isVisible: (viewer, row) => row.sentBy === viewer.userId || canAcceptDispatch(viewer, row),
  getHiddenFields: restrictFields('sell', ['float']),
};

export const distributionTables = { trip, tripLine, dispatch };
