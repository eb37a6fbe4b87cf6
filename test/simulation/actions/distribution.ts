import type { Dispatch, Trip } from '@loafbook/core/distribution/tables';
import { findOpenTrip, listOpenTrips } from '@loafbook/core/distribution/trips';
import { hasPermission } from '@loafbook/core/permissions';

import { fromNaira, fromUnits } from '../../support/testBakery';
import { pickOutletId, type ActionContext, type Actions } from './action';
import { pickCountedCash } from './cash';

function pickSentDispatch({ runtime, books }: ActionContext) {
  return runtime.pickElement(books.findRows('dispatch', 'status', 'sent'));
}

function buildDeclaration({ runtime, books }: ActionContext, trips: Trip[]) {
  const trip = runtime.pickElement(trips);
  const shift = trip && books.getRow('shift', trip.id);
  if (!shift) return undefined;
  const returned = books.findRows('tripLine', 'tripId', trip.id).map((line) => ({
    itemId: line.itemId,
    units: Math.max(0, line.accepted - line.sold + runtime.pickInteger(-3, 1)),
    damagedUnits: runtime.pickInteger(0, 1),
  }));
  return { tripId: trip.id, returned, cashHandedIn: pickCountedCash(runtime, shift) };
}

function buildCounts({ runtime }: ActionContext, dispatch: Dispatch) {
  const counts = dispatch.lines.map(({ itemId, qty }) => ({
    itemId,
    qty: qty + fromUnits(runtime.pickInteger(-1, 1)),
  }));
  return { dispatchId: dispatch.id, counts };
}

export const distributionActions = {
  'dispatch.send': {
    weight: 3,
    buildData(context) {
      const { runtime, books } = context;
      const items = runtime.pickSubset(books.listRows('item'));
      return {
        fromOutletId: pickOutletId(context),
        toOutletId: runtime.random.pickone(books.listRows('outlet')).id,
        lines: items.map(({ id }) => ({ itemId: id, qty: fromUnits(runtime.pickInteger(1, 4)) })),
      };
    },
  },

  'dispatch.accept': {
    weight: 8,
    buildData(context) {
      const dispatch = pickSentDispatch(context);
      return dispatch && buildCounts(context, dispatch);
    },
  },

  'dispatch.correct': {
    weight: 3,
    buildData(context) {
      const { runtime, books } = context;
      const dispatch = runtime.pickElement(books.findRows('dispatch', 'status', 'accepted'));
      return dispatch && buildCounts(context, dispatch);
    },
  },

  'dispatch.cancel': {
    weight: 4,
    buildData(context) {
      const dispatch = pickSentDispatch(context);
      return dispatch && { dispatchId: dispatch.id };
    },
  },

  'trip.dispatch': {
    weight: 6,
    buildData(context) {
      const { runtime, books } = context;
      const van = runtime.pickElement(books.findRows('outlet', 'kind', 'van'));
      if (!van) return undefined;
      const drivers = books.listRows('member').filter((member) => hasPermission(member, 'drive'));
      const products = runtime.pickSubset(books.findRows('item', 'category', 'finished'));
      return {
        fromOutletId: pickOutletId(context),
        vanId: van.id,
        driverId: findOpenTrip(books, van.id)?.driverMemberId ?? runtime.random.pickone(drivers).id,
        lines: products.map(({ id }) => ({ itemId: id, units: runtime.pickInteger(1, 6) })),
        float: fromNaira(500) * runtime.pickInteger(0, 2),
      };
    },
  },

  'trip.accept': {
    weight: 8,
    buildData(context) {
      const tripId = pickSentDispatch(context)?.tripId;
      return tripId ? { tripId } : undefined;
    },
  },

  'trip.close': {
    weight: 8,
    buildData: (context) => buildDeclaration(context, listOpenTrips(context.books)),
  },

  'trip.confirm': {
    weight: 12,
    buildData: (context) =>
      buildDeclaration(context, context.books.findRows('trip', 'status', 'closed')),
  },
} satisfies Partial<Actions>;
