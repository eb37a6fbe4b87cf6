import { fromBags } from '../../support/testBakery';
import { MANAGERS, STORE_STAFF, type ModulePolicy } from '../policy';

export const alertsPolicy: ModulePolicy = {
  rows: {
    alert: {
      roles: (row) => (row.kind === 'margin_drop' ? MANAGERS : STORE_STAFF),
      fields: 'id kind itemId message details readBy createdAt',
      getViewerFields: (row, viewer) => ({ read: row.readBy.includes(viewer.userId) }),
    },
  },
  records: {
    'alert.read': {
      roles: STORE_STAFF,
      async buildData({ owner, flourId: itemId }) {
        await owner.saveRecord('item.save', { itemId, reorderLevel: fromBags(10_000) });
        const { books } = await owner.pullAll();
        return { alertIds: books.findRows('alert', 'kind', 'low_stock').map(({ id }) => id) };
      },
    },
  },
};
