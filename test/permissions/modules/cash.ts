import { deriveRowId } from '@loafbook/core/ids';

import { LOAF_PRICE, type Actor, type BaseBakery } from '../baseBakery';
import { COUNTER_STAFF, MANAGERS, SELLERS, type ModulePolicy } from '../policy';
import { buildSale } from './sales';

const FLOAT = 500_000;
const OWNER_CASH_COUNT = 314_573;

export function getOwnRowReaders(row: { userId: string }, viewer: Actor) {
  return row.userId === viewer.userId ? SELLERS : MANAGERS;
}

/** Opens a shift for `author`, or for the Owner if `author` may have none. */
export function openShift({ owner, outletId }: BaseBakery, author: Actor) {
  const client = COUNTER_STAFF.includes(author.role) ? author.client : owner;
  // An offline record is accepted even if an earlier example left a shift open.
  return client.saveRecord('shift.open', { outletId, float: FLOAT }, { offline: true });
}

async function buildOwnerCount(bakery: BaseBakery) {
  return { shiftId: await openShift(bakery, bakery.actors.owner), countedCash: OWNER_CASH_COUNT };
}

/** Returns the payment's `id`. */
async function saveTransfer(bakery: BaseBakery) {
  const payments = [{ method: 'transfer' as const, amount: LOAF_PRICE }];
  const saleId = await bakery.owner.saveRecord('sale.make', { ...buildSale(bakery), payments });
  return deriveRowId(saleId, 'payment:sale:0');
}

export const cashPolicy: ModulePolicy = {
  rows: {
    shift: {
      roles: getOwnRowReaders,
      fields: 'id status outletId userId tally countedCash openedAt closedAt closedBy',
    },
    staffAccount: {
      roles: ({ id: userId }, viewer) => getOwnRowReaders({ userId }, viewer),
      fields: 'id cash shortage',
    },
    staffEntry: {
      roles: getOwnRowReaders,
      fields: 'id userId debtKind action amount note refId enteredBy createdAt',
    },
    paymentCheck: { roles: MANAGERS, fields: 'id hasArrived isVoided checkedBy checkedAt' },
  },
  records: {
    'shift.open': {
      roles: COUNTER_STAFF,
      buildData: ({ outletId }) => ({ outletId, float: FLOAT }),
    },
    'shift.handOver': {
      roles: COUNTER_STAFF,
      buildData: async (bakery, author) => ({
        shiftId: await openShift(bakery, author),
        amount: FLOAT,
        takenBy: 'Owner',
      }),
    },
    'shift.close': {
      roles: COUNTER_STAFF,
      buildData: async (bakery, author) => ({
        shiftId: await openShift(bakery, author),
        countedCash: 0,
      }),
    },
    "shift.close (the Owner's shift)": { roles: MANAGERS, buildData: buildOwnerCount },
    'shift.correct': {
      roles: MANAGERS,
      async buildData(bakery, author) {
        const shiftId = await openShift(bakery, author);
        await bakery.owner.saveRecord('shift.close', { shiftId, countedCash: 0 });
        return { shiftId, countedCash: FLOAT };
      },
    },
    'staff.settle': {
      roles: MANAGERS,
      async buildData(bakery) {
        const { cashier } = bakery.actors;
        const shiftId = await openShift(bakery, cashier);
        await bakery.owner.saveRecord('shift.close', { shiftId, countedCash: 0 });
        return {
          userId: cashier.userId,
          debtKind: 'cash',
          amount: FLOAT,
          action: 'waiver',
          reason: 'First time',
        };
      },
    },
    'payment.confirm': {
      roles: MANAGERS,
      buildData: async (bakery) => ({
        paymentIds: [await saveTransfer(bakery)],
        isConfirmed: true,
      }),
    },
    'payment.confirm (withdrawn)': {
      roles: MANAGERS,
      async buildData(bakery) {
        const paymentIds = [await saveTransfer(bakery)];
        await bakery.owner.saveRecord('payment.confirm', { paymentIds, isConfirmed: true });
        return { paymentIds, isConfirmed: false };
      },
    },
    'payment.reverse': {
      roles: MANAGERS,
      buildData: async (bakery) => ({ paymentId: await saveTransfer(bakery) }),
    },
  },
  markers: { "the Owner's cash count": { value: OWNER_CASH_COUNT, roles: MANAGERS } },
};
