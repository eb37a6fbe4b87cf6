import assert from 'node:assert/strict';

import type { Books } from '@loafbook/core/books/books';
import { groupBy } from '@loafbook/core/collections';
import type { Trip } from '@loafbook/core/distribution/tables';
import { calculateUnitsOnBoard, getTripLine } from '@loafbook/core/distribution/trips';
import { sumQuantity } from '@loafbook/core/quantity';
import { isDispatchMovement, type Movement } from '@loafbook/core/stock/tables';

import { fromUnits } from '../../support/testBakery';
import type { SimulatedBakery } from '../simulatedBakery';

function listVanMovements(books: Books, trip: Trip) {
  return books
    .findRows('movement', 'outletId', trip.outletId)
    .filter(({ refId }) => refId === trip.id || books.getRow('sale', refId)?.tripId === trip.id);
}

function sumTripMovements(movements: Movement[]) {
  const groups = groupBy(movements, ({ type, cause }): string =>
    type === 'adjust' ? `${cause}` : type
  );
  const sumInflow = (key: string) => sumQuantity(groups.get(key) ?? [], ({ qty }) => qty);
  const sumOutflow = (key: string) => sumQuantity(groups.get(key) ?? [], ({ qty }) => -qty);
  return {
    accepted: sumInflow('dispatch_in') + sumInflow('transit'),
    customerReturns: sumInflow('return'),
    sold: sumOutflow('sale'),
    broughtBack: sumOutflow('dispatch_out'),
    wasted: sumOutflow('waste'),
    shortage: sumOutflow('van_shortage'),
  };
}

/** Per trip and product, the movements balance and agree with the counts that the driver sees. */
export function checkTripsMatchLedger({ stored: { books } }: SimulatedBakery) {
  for (const trip of books.listRows('trip')) {
    const movements = listVanMovements(books, trip);
    for (const { id: itemId } of books.listRows('item')) {
      const ledger = sumTripMovements(movements.filter((movement) => movement.itemId === itemId));
      const line = getTripLine(books, trip, itemId);
      const onBoard = trip.closedAt ? 0 : fromUnits(calculateUnitsOnBoard(line));
      assert.equal(
        ledger.accepted + ledger.customerReturns,
        ledger.sold + ledger.broughtBack + ledger.wasted + ledger.shortage + onBoard
      );
      assert.deepEqual(ledger, {
        accepted: fromUnits(line.accepted),
        customerReturns: fromUnits(line.customerReturns),
        sold: fromUnits(line.sold),
        broughtBack: fromUnits(line.broughtBack),
        wasted: fromUnits(line.wasted + line.damaged),
        shortage: fromUnits(line.shortage),
      });
    }
  }
}

/** Stock that has left one outlet and reached no other is exactly what awaits acceptance. */
export function checkDispatchesMatchLedger({ stored: { books } }: SimulatedBakery) {
  const sentLines = books.findRows('dispatch', 'status', 'sent').flatMap(({ lines }) => lines);
  for (const { id } of books.listRows('item')) {
    const movements = books.findRows('movement', 'itemId', id).filter(isDispatchMovement);
    assert.equal(
      sumQuantity(movements, ({ qty }) => -qty),
      sumQuantity(sentLines, ({ itemId, qty }) => (itemId === id ? qty : 0))
    );
  }
}
