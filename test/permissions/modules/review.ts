import { randomUUID } from 'node:crypto';

import type { MemberClient } from '../../../dev/api/memberClient';
import { fromUnits } from '../../support/testBakery';
import type { BaseBakery } from '../baseBakery';
import { ALL_ROLES, MANAGERS, type ModulePolicy } from '../policy';

const OVERRIDE_REASON = 'Marker override';
const REJECTED_TEXT = 'Marker rejection';

/** Pushes an adjustment at an outlet that does not exist. */
async function createRejection({ loafId }: BaseBakery, author: MemberClient, reason = 'Recount') {
  const outletId = randomUUID();
  const data = { outletId, itemId: loafId, qty: fromUnits(1), reason };
  const record = author.createRecord('stock.adjust', data);
  await author.pushRecords([record]);
  return { rejectionId: record.id, outletId };
}

export const reviewPolicy: ModulePolicy = {
  rows: {
    reviewFlag: {
      roles: MANAGERS,
      fields: 'id recordId recordType reason dataJson userId createdAt settledAt settledBy',
    },
    rejection: {
      roles: (row, viewer) => (row.userId === viewer.userId ? ALL_ROLES : MANAGERS),
      fields:
        'id recordType dataJson reason deviceId sequence outcome dismissedByAuthor userId createdAt settledAt settledBy',
    },
    fieldVersion: {
      roles: MANAGERS,
      fields: 'id subjectId field value previousValue effectiveAt sequence userId',
    },
  },
  records: {
    'review.settle': {
      roles: MANAGERS,
      async buildData({ owner, outletId, loafId }) {
        const data = { outletId, itemId: loafId, qty: fromUnits(1), reason: 'Recount' };
        const id = await owner.saveRecord('stock.adjust', data, { override: OVERRIDE_REASON });
        const { books } = await owner.pullAll();
        return { flagIds: books.findRows('reviewFlag', 'recordId', id).map((flag) => flag.id) };
      },
    },
    'review.accept': {
      roles: MANAGERS,
      async buildData(bakery, author) {
        const { rejectionId, outletId } = await createRejection(bakery, author.client);
        await bakery.owner.saveRecord('outlet.save', { outletId, name: 'Kiosk', kind: 'shop' });
        return { rejectionId };
      },
    },
    'review.dismiss': {
      roles: ALL_ROLES,
      async buildData(bakery, author) {
        const { rejectionId } = await createRejection(bakery, author.client);
        return { rejectionId };
      },
    },
    "review.dismiss (the Owner's record)": {
      roles: MANAGERS,
      async buildData(bakery) {
        const { rejectionId } = await createRejection(bakery, bakery.owner, REJECTED_TEXT);
        return { rejectionId };
      },
    },
  },
  markers: {
    "an override's reason": { value: OVERRIDE_REASON, roles: MANAGERS },
    "the Owner's rejected record": { value: REJECTED_TEXT, roles: MANAGERS },
  },
};
