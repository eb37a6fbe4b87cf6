import { VanBakery } from '@loafbook/test/support/vanBakery';

import { toInstant, type Day } from '../calendar';
import {
  findLastLoad,
  findUrgentTrip,
  getShopFigures,
  getTripFigures,
  listDispatchesInTransit,
} from './overview';

const DAY = '2026-03-04' as Day;
const getInstant = (time: string) => toInstant(Date.parse(`${DAY}T${time}+01:00`));

let bakery: VanBakery;
let vanId: string;
let tripId: string;
beforeEach(() => {
  bakery = new VanBakery();
  vanId = bakery.vanId;
  tripId = loadVan(10, '05:00');
  bakery.submitRecord('trip.accept', { tripId }, { at: getInstant('05:10') });
});

const loadVan = (units: number, time: string) =>
  bakery.loadVan(units, {}, { at: getInstant(time) });

function sellForCash(outletId: string, mode: 'van' | 'retail', units: number) {
  const unitPrice = bakery.getRow('item', bakery.loafId).retailPrice!;
  const amount = units * unitPrice;
  const lines = [{ itemId: bakery.loafId, units, unitPrice }];
  bakery.submitRecord(
    'sale.make',
    { outletId, mode, lines, payments: [{ method: 'cash', amount }] },
    { at: getInstant('08:00') }
  );
  return amount;
}

function closeTrip() {
  bakery.submitRecord('trip.close', { tripId, returned: [] }, { at: getInstant('12:00') });
}

test("a van's figures exclude the shop's sales", () => {
  const cash = sellForCash(vanId, 'van', 3);
  sellForCash(bakery.outletId, 'retail', 2);
  expect(getTripFigures(bakery.books, tripId)).toEqual({
    unitsInStock: 7,
    unitsSold: 3,
    cash,
    credit: 0,
  });
});

test("a shop's figures exclude the van's sales", () => {
  sellForCash(vanId, 'van', 3);
  const cash = sellForCash(bakery.outletId, 'retail', 2);
  expect(getShopFigures(bakery.books, bakery.outletId, DAY)).toMatchObject({ unitsSold: 2, cash });
});

test('a reload is not the last load', () => {
  loadVan(4, '09:00');
  expect(findLastLoad(bakery.books, vanId)?.id).toBe(tripId);
});

test('a cancelled load is not the last load', () => {
  closeTrip();
  bakery.submitRecord('dispatch.cancel', { dispatchId: loadVan(4, '13:00') });
  expect(findLastLoad(bakery.books, vanId)?.id).toBe(tripId);
});

test('an open trip is urgent only if it opened before dayStart', () => {
  expect(findUrgentTrip(bakery.books, getInstant('00:00'))).toBeUndefined();
  expect(findUrgentTrip(bakery.books, getInstant('24:00'))?.id).toBe(tripId);
});

test('a closed trip is urgent until it is confirmed', () => {
  closeTrip();
  expect(findUrgentTrip(bakery.books, getInstant('00:00'))?.id).toBe(tripId);
  bakery.submitRecord('trip.confirm', { tripId });
  expect(findUrgentTrip(bakery.books, getInstant('00:00'))).toBeUndefined();
});

test('only a load that awaits its count is in transit', () => {
  const id = loadVan(5, '09:00');
  expect(listDispatchesInTransit(bakery.books, vanId)).toMatchObject([{ id }]);
});

test("a cashier's books reveal no figure of a trip", () => {
  sellForCash(vanId, 'van', 2);
  expect(getTripFigures(bakery.buildVisibleBooks('cashier'), tripId)).toEqual({
    unitsInStock: 0,
    unitsSold: 0,
    cash: 0,
    credit: 0,
  });
});
