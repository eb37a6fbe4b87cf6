// The present state of every van and shop. It reads running totals, never single sales.
import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import type { Day, Instant } from '../calendar';
import { sortBy } from '../collections';
import { sumMoney, toMoney, ZERO_MONEY, type Money } from '../money';
import { convertQuantityToUnits } from '../quantity';
import { getOutletStock } from '../stock/levels';
import { isProduct } from '../stock/tables';
import type { Dispatch, Trip } from './tables';
import { calculateUnitsOnBoard, listOpenTrips } from './trips';

export interface OutletFigures {
  unitsInStock: number;
  /** Net of returns, as are `cash` and `credit`. */
  unitsSold: number;
  cash: Money;
  credit: Money;
}

export function getTripFigures(books: Books, tripId: string): OutletFigures {
  const lines = books.findRows('tripLine', 'tripId', tripId);
  const tally = books.getRow('shift', tripId)?.tally;
  return {
    unitsInStock: sumBy(lines, (line) => Math.max(calculateUnitsOnBoard(line), 0)),
    unitsSold: sumBy(lines, (line) => line.sold - line.customerReturns),
    cash: tally ? toMoney(tally.cashSales - tally.cashRefunds) : ZERO_MONEY,
    credit: tally?.credit ?? ZERO_MONEY,
  };
}

export function getShopFigures(books: Books, shopId: string, day: Day): OutletFigures {
  const isAtShop = (total: { outletId: string | null }): boolean => total.outletId === shopId;
  const dailyTotals = books.findRows('dailyTotal', 'day', day).filter(isAtShop);
  const productTotals = books.findRows('productTotal', 'day', day).filter(isAtShop);
  return {
    unitsInStock: sumBy(books.listRows('item').filter(isProduct), (product) =>
      Math.max(Math.floor(convertQuantityToUnits(getOutletStock(books, product.id, shopId))), 0)
    ),
    unitsSold: sumBy(productTotals, (total) => total.units),
    cash: sumMoney(dailyTotals, (total) => total.cash),
    credit: sumMoney(dailyTotals, (total) => total.credit),
  };
}

function listDispatchesTo(books: Books, outletId: string): Dispatch[] {
  return sortBy(books.findRows('dispatch', 'toOutletId', outletId), (dispatch) => dispatch.sentAt);
}

export function listDispatchesInTransit(books: Books, toOutletId: string): Dispatch[] {
  return listDispatchesTo(books, toOutletId).filter((dispatch) => dispatch.status === 'sent');
}

/** Returns the load that started the van's latest trip. Reloads are not part of it. */
export function findLastLoad(books: Books, vanId: string): Dispatch | undefined {
  const loads = listDispatchesTo(books, vanId).filter((load) => load.status !== 'cancelled');
  return loads.find((load) => load.tripId === loads.at(-1)?.tripId);
}

/** Returns the oldest trip left open since before `dayStart`, else the oldest unconfirmed one. */
export function findUrgentTrip(books: Books, dayStart: Instant): Trip | undefined {
  const overdue = listOpenTrips(books).filter((trip) => trip.openedAt < dayStart);
  const unconfirmed = books
    .findRows('trip', 'status', 'closed')
    .filter((trip) => trip.confirmedAt === null);
  return sortBy(overdue.length > 0 ? overdue : unconfirmed, (trip) => trip.openedAt)[0];
}
