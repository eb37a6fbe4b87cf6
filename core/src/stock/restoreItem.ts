import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { idSchema } from '../schemas';

export const restoreItem = defineRecord({
  permission: 'supervise',
  schema: z.object({ itemId: idSchema }),

  checkAndMove({ books }, { itemId }) {
    books.putRow('item', { ...requireRow(books, 'item', itemId), archived: false });
  },
});
