import { randomUUID } from 'node:crypto';

import type { Dispatch } from '@loafbook/core/distribution/tables';
import type { Role } from '@loafbook/core/permissions';

import { fromUnits } from '../../support/testBakery';
import type { Actor, BaseBakery } from '../baseBakery';
import { ALL_ROLES, MANAGERS, SELLERS, STORE_STAFF, type ModulePolicy } from '../policy';
import { buildSale } from './sales';

const DRIVERS: Role[] = [...MANAGERS, 'driver'];
const SENDERS: Role[] = [...STORE_STAFF, 'cashier'];

function getTripReaders(row: { driverMemberId: string | null }, viewer: Actor) {
  return row.driverMemberId === viewer.client.identity.memberId ? DRIVERS : MANAGERS;
}

function getDispatchReaders(row: Dispatch, viewer: Actor) {
  if (row.tripId) return getTripReaders(row, viewer);
  return row.sentBy === viewer.userId || row.toOutletId === viewer.outletId ? ALL_ROLES : MANAGERS;
}

function buildDispatch({ outletId, otherOutletId, loafId }: BaseBakery, itemId = loafId) {
  return {
    fromOutletId: outletId,
    toOutletId: otherOutletId,
    lines: [{ itemId, qty: fromUnits(2) }],
  };
}

export async function addVan({ owner }: BaseBakery) {
  const outletId = randomUUID();
  await owner.saveRecord('outlet.save', { outletId, name: 'Van', kind: 'van' });
  return outletId;
}

export function buildLoad({ outletId, loafId }: BaseBakery, vanId: string, driverId: string) {
  return { fromOutletId: outletId, vanId, driverId, lines: [{ itemId: loafId, units: 2 }] };
}

/** Loads a new van for `author`, or for the driver if `author` may not drive. */
async function dispatchTrip(bakery: BaseBakery, author: Actor) {
  const { client } = DRIVERS.includes(author.role) ? author : bakery.actors.driver;
  const outletId = await addVan(bakery);
  const load = buildLoad(bakery, outletId, client.identity.memberId);
  return { outletId, tripId: await bakery.owner.saveRecord('trip.dispatch', load) };
}

async function startTrip(bakery: BaseBakery, author: Actor) {
  const trip = await dispatchTrip(bakery, author);
  await bakery.owner.saveRecord('trip.accept', trip);
  return trip;
}

async function buildClose(bakery: BaseBakery, author: Actor) {
  const { tripId } = await startTrip(bakery, author);
  return { tripId, returned: [{ itemId: bakery.loafId, units: 1 }], cashHandedIn: 0 };
}

export const distributionPolicy: ModulePolicy = {
  rows: {
    trip: {
      roles: getTripReaders,
      fields:
        'id outletId fromOutletId driverMemberId status openedAt closedAt confirmedAt confirmedBy',
    },
    tripLine: {
      roles: getTripReaders,
      fields: `id tripId driverMemberId itemId accepted sold customerReturns wasted damaged
        broughtBack shortage retailPrice`,
    },
    dispatch: {
      roles: getDispatchReaders,
      fields: `id fromOutletId toOutletId tripId driverMemberId lines status sentBy sentAt
        decidedBy decidedAt`,
      restrictedFields: { float: SELLERS },
    },
  },
  records: {
    'dispatch.send': { roles: SENDERS, buildData: (bakery) => buildDispatch(bakery) },
    'dispatch.send (materials)': {
      roles: STORE_STAFF,
      buildData: (bakery) => buildDispatch(bakery, bakery.flourId),
    },
    'dispatch.accept': {
      roles: ALL_ROLES,
      async buildData(bakery) {
        const route = { fromOutletId: bakery.otherOutletId, toOutletId: bakery.outletId };
        return {
          dispatchId: await bakery.owner.saveRecord('dispatch.send', {
            ...buildDispatch(bakery),
            ...route,
          }),
        };
      },
    },
    'dispatch.accept (another outlet)': {
      roles: MANAGERS,
      buildData: async (bakery) => ({
        dispatchId: await bakery.owner.saveRecord('dispatch.send', buildDispatch(bakery)),
      }),
    },
    'dispatch.correct': {
      roles: MANAGERS,
      async buildData(bakery) {
        const dispatchId = await bakery.owner.saveRecord('dispatch.send', buildDispatch(bakery));
        await bakery.owner.saveRecord('dispatch.accept', { dispatchId });
        return { dispatchId, counts: [{ itemId: bakery.loafId, qty: fromUnits(1) }] };
      },
    },
    "dispatch.cancel (the cashier's dispatch)": {
      roles: [...MANAGERS, 'cashier'],
      buildData: async (bakery) => ({
        dispatchId: await bakery.actors.cashier.client.saveRecord(
          'dispatch.send',
          buildDispatch(bakery)
        ),
      }),
    },
    'trip.dispatch': {
      roles: MANAGERS,
      buildData: async (bakery) =>
        buildLoad(bakery, await addVan(bakery), bakery.actors.driver.client.identity.memberId),
    },
    'trip.accept': { roles: DRIVERS, buildData: dispatchTrip },
    'sale.make (van)': {
      roles: DRIVERS,
      buildData: async (bakery, author) => ({
        ...buildSale(bakery),
        ...(await startTrip(bakery, author)),
        mode: 'van',
      }),
    },
    'trip.close': { roles: DRIVERS, buildData: buildClose },
    'trip.confirm': {
      roles: MANAGERS,
      async buildData(bakery) {
        const close = await buildClose(bakery, bakery.actors.driver);
        await bakery.owner.saveRecord('trip.close', close);
        return { tripId: close.tripId };
      },
    },
  },
};
