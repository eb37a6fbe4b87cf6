import assert from 'node:assert/strict';

import type { Books } from '@loafbook/core/books/books';
import { hasPermission } from '@loafbook/core/permissions';
import { sumQuantity } from '@loafbook/core/quantity';
import { getStockLevelId } from '@loafbook/core/stock/levels';
import { getMovementId } from '@loafbook/core/stock/movements';

import type { SimulatedBakery } from '../simulatedBakery';
import { listAppliedRecords } from './appliedRecords';
import { sumByKey } from './sumByKey';

function compareLevelsWithMovements(books: Books) {
  const sumRows = (kind: 'stockLevel' | 'movement') =>
    sumByKey(
      books.listRows(kind).map((row) => [getStockLevelId(row.itemId, row.outletId), row.qty])
    );
  assert.deepEqual(sumRows('stockLevel'), sumRows('movement'));
}

export function checkServerStock({ stored }: SimulatedBakery) {
  compareLevelsWithMovements(stored.books);
}

/** A record that is both confirmed and replayed adds to a level twice, but has one movement. */
export function checkDeviceStock({ devices }: SimulatedBakery) {
  for (const device of devices) {
    const view = device.getView();
    if (view && hasPermission(view.member, 'readFinance')) compareLevelsWithMovements(view.books);
  }
}

export function checkReceiptsMatchRecords(bakery: SimulatedBakery) {
  const correctionIds = new Set(listAppliedRecords(bakery, 'stock.correct').map(({ id }) => id));
  const movements = bakery.stored.books
    .findRows('movement', 'type', 'receive')
    .filter(({ reversesId, refId }) => !reversesId && !correctionIds.has(refId));
  const lines = [
    ...listAppliedRecords(bakery, 'stock.receive').flatMap(({ data }) => data.lines),
    ...listPostedImportLines(bakery),
  ];
  assert.deepEqual(
    sumByKey(movements.map(({ itemId, qty }) => [itemId, qty])),
    sumByKey(lines.map(({ itemId, qty }) => [itemId, qty]))
  );
}

/** In any order of arrival, the movements before a count plus its difference equal what was counted. */
export function checkCountsMatchMovements({ stored: { books } }: SimulatedBakery) {
  for (const count of books.listRows('adjustmentRequest')) {
    if (count.countedQty === null || count.status === 'declined') continue;
    const movements = books
      .findRows('movement', 'itemId', count.itemId)
      .filter((row) => row.outletId === count.outletId && row.createdAt <= count.createdAt);
    const otherMovements = movements.filter(({ refId }) => refId !== count.recordId);
    // A movement in the count's own millisecond is neither before nor after it.
    if (otherMovements.some(({ createdAt }) => createdAt === count.createdAt)) continue;

    assert.equal(sumQuantity(otherMovements, ({ qty }) => qty) + count.qty, count.countedQty);
    if (count.status === 'approved')
      assert.equal(
        sumQuantity(movements, ({ qty }) => qty),
        count.countedQty
      );
  }
}

/** An import ignores the opening stock of an item that has history at the outlet. */
function listPostedImportLines(bakery: SimulatedBakery) {
  return listAppliedRecords(bakery, 'item.import').flatMap(({ id, data }) =>
    data.lines
      .filter(({ itemId }) => bakery.stored.books.getRow('movement', getMovementId(id, itemId)))
      .map(({ itemId, openingQty = 0 }) => ({ itemId, qty: openingQty }))
  );
}
