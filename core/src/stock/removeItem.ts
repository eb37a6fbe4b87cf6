import { z } from 'zod';

import { requireRow, type Books } from '../books/books';
import { listOpenOrders } from '../orders/demand';
import { listRunOutputs } from '../production/outputs';
import { listUnpackedRuns } from '../production/stages';
import { defineRecord } from '../records/recordDefinition';
import { idSchema } from '../schemas';
import { isItemInUse } from './saveItem';

/** Whether removing the item archives it instead of deleting it. */
export function hasItemHistory(books: Books, itemId: string): boolean {
  const pendingOutputs = listUnpackedRuns(books).flatMap((run) => listRunOutputs(books, run.id));
  const orderLines = listOpenOrders(books).flatMap((order) => order.lines);
  // Cost history and queued runs refer to a recipe's past versions.
  const versionLines = books
    .listRows('recipeVersion')
    .flatMap(({ lines, outputs }) => [...lines, ...outputs]);
  return (
    isItemInUse(books, itemId) ||
    books.findRows('adjustmentRequest', 'itemId', itemId).length > 0 ||
    [...orderLines, ...versionLines].some((line) => line.itemId === itemId) ||
    pendingOutputs.some((output) => output.productItemId === itemId)
  );
}

export const removeItem = defineRecord({
  permission: 'supervise',
  schema: z.object({ itemId: idSchema }),

  checkAndMove({ books }, { itemId }) {
    const item = requireRow(books, 'item', itemId);
    if (hasItemHistory(books, itemId)) {
      books.putRow('item', { ...item, archived: true });
      return;
    }
    books.removeRow('item', itemId);
    if (item.photoUrl) books.removeRow('photo', itemId);
  },
});
