// At dawn the bakehouse loads the van and supplies the shop. The van is settled in the afternoon.
import { requireRow } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import { calculateExpectedCash } from '@loafbook/core/cash/shifts';
import { calculateCreditLeft } from '@loafbook/core/customers/credit';
import type { Trip } from '@loafbook/core/distribution/tables';
import {
  calculateUnitsOnBoard,
  findOpenTrip,
  getTripLine,
  listUnacceptedLoads,
} from '@loafbook/core/distribution/trips';
import { convertUnitsToQuantity } from '@loafbook/core/quantity';
import { formatReceiptNumber } from '@loafbook/core/sales/receiptNumber';

import type { Task, TaskContext } from '../activity';
import { convertNairaToMoney } from '../catalogue/amounts';
import { CUSTOMERS } from '../catalogue/customers';
import { PRODUCTS } from '../catalogue/products';
import { getSampleId } from '../ids';
import { VAN } from '../outlets';
import { getSellableUnits } from '../stock';
import { getReceiptPrefix } from './retailSales';

const VAN_PRODUCTS = [
  PRODUCTS.agegeBread,
  PRODUCTS.familyLoaf,
  PRODUCTS.slicedBread,
  PRODUCTS.butterBun,
];
const LOADED_STOCK_FRACTION = 0.6;
const SHOP_DELIVERY_UNITS = 3;
const SALE_HOURS = [6, 6.4, 6.8, 7.2, 7.6, 8.1, 8.7, 9.4, 10.2, 11.1, 13.2, 14.4];
const FLOAT = convertNairaToMoney(3000);
const FUEL = { category: 'Fuel', amount: convertNairaToMoney(4000) };
const SHORT_NAIRA = [0, 0, 0, 0, 0, 0, 500, 1500];
const MISSING_UNIT_LIKELIHOOD_PERCENT = 12;
const CREDIT_CUSTOMERS = CUSTOMERS.filter((customer) => customer.repaymentWeekdays);

/** The task runs only while the sample driver has an open trip in the sample van. */
function createTripTask(hour: number, execute: (context: TaskContext, trip: Trip) => void): Task {
  return {
    hour,
    execute(context) {
      const trip = findOpenTrip(context.books, VAN.id);
      if (trip && trip.driverMemberId === context.members.driver?.id) execute(context, trip);
    },
  };
}

function listUnitsOnBoard({ books }: TaskContext, trip: Trip): { itemId: string; units: number }[] {
  return Object.values(PRODUCTS)
    .map(({ id: itemId }) => ({
      itemId,
      units: calculateUnitsOnBoard(getTripLine(books, trip, itemId)),
    }))
    .filter(({ units }) => units > 0);
}

function getTripCash({ books }: TaskContext, trip: Trip): number {
  return calculateExpectedCash(requireRow(books, 'shift', trip.id));
}

function loadVan(context: TaskContext): void {
  const { driver } = context.members;
  const lines = VAN_PRODUCTS.map(({ id: itemId }) => ({
    itemId,
    units: Math.floor(getSellableUnits(context, itemId, 'store') * LOADED_STOCK_FRACTION),
  })).filter(({ units }) => units > 0);
  if (!driver || lines.length === 0 || findOpenTrip(context.books, VAN.id)) return;
  context.submitRecord('manager', 'trip.dispatch', {
    fromOutletId: context.outletIds.store,
    vanId: VAN.id,
    driverId: driver.id,
    lines,
    float: FLOAT,
  });
}

function acceptLoads({ books, submitRecord }: TaskContext, trip: Trip): void {
  if (listUnacceptedLoads(books, trip.id).length > 0)
    submitRecord('driver', 'trip.accept', { tripId: trip.id });
}

function sellFromVan(context: TaskContext, trip: Trip, receiptNumber: string): void {
  const { books, random } = context;
  const offers = listUnitsOnBoard(context, trip);
  if (offers.length === 0) return;
  const offer = random.weighted(
    offers,
    offers.map(({ units }) => units)
  );
  const unitPrice = books.getRow('item', offer.itemId)?.retailPrice;
  if (!unitPrice) return;
  const units = Math.min(offer.units, random.integer({ min: 2, max: 6 }));
  const amount = units * unitPrice;
  const customer = books.getRow('customer', random.pickone(CREDIT_CUSTOMERS).id);
  const hasCredit = customer && amount <= (calculateCreditLeft(customer) ?? Infinity);
  const method = random.weighted(['cash', 'transfer', 'credit'] as const, [
    70,
    18,
    hasCredit ? 12 : 0,
  ]);
  context.submitRecord('driver', 'sale.make', {
    outletId: VAN.id,
    tripId: trip.id,
    mode: 'van',
    customerId: method === 'credit' ? customer?.id : undefined,
    lines: [{ itemId: offer.itemId, units, unitPrice }],
    payments: [{ method, amount }],
    receiptNumber,
  });
}

function buyFuel(context: TaskContext, trip: Trip, date: Day): void {
  if (getTripCash(context, trip) < FUEL.amount) return;
  context.submitRecord('driver', 'expense.add', { ...FUEL, date, shiftId: trip.id });
}

function closeTrip(context: TaskContext, trip: Trip): void {
  const { random, submitRecord } = context;
  acceptLoads(context, trip);
  const returned = listUnitsOnBoard(context, trip).map(({ itemId, units }) => ({
    itemId,
    units: random.bool({ likelihood: MISSING_UNIT_LIKELIHOOD_PERCENT }) ? units - 1 : units,
  }));
  const cashShort = convertNairaToMoney(random.pickone(SHORT_NAIRA));
  const cashHandedIn = Math.max(getTripCash(context, trip) - cashShort, 0);
  submitRecord('driver', 'trip.close', { tripId: trip.id, returned, cashHandedIn });
}

function confirmTrips({ books, submitRecord }: TaskContext): void {
  for (const trip of books.findRows('trip', 'outletId', VAN.id)) {
    if (trip.status === 'closed' && !trip.confirmedAt)
      submitRecord('manager', 'trip.confirm', { tripId: trip.id });
  }
}

function supplyShop(context: TaskContext, dispatchId: string): void {
  const itemId = PRODUCTS.familyLoaf.id;
  if (getSellableUnits(context, itemId, 'store') < SHOP_DELIVERY_UNITS) return;
  const { store: fromOutletId, shop: toOutletId } = context.outletIds;
  const lines = [{ itemId, qty: convertUnitsToQuantity(SHOP_DELIVERY_UNITS) }];
  context.submitRecord(
    'manager',
    'dispatch.send',
    { fromOutletId, toOutletId, lines },
    { id: dispatchId }
  );
}

function acceptDelivery({ books, submitRecord }: TaskContext, dispatchId: string): void {
  if (books.getRow('dispatch', dispatchId)?.status === 'sent')
    submitRecord('cashier', 'dispatch.accept', { dispatchId });
}

export function planDistribution(day: Day): Task[] {
  const deliveryId = getSampleId('dispatch', day);
  const receiptPrefix = `V${getReceiptPrefix(day).slice(1)}`;
  return [
    // After the wholesale orders and before the first hawker.
    { hour: 4.97, execute: loadVan },
    { hour: 4.98, execute: (context) => supplyShop(context, deliveryId) },
    createTripTask(5.5, acceptLoads),
    { hour: 6.9, execute: (context) => acceptDelivery(context, deliveryId) },
    ...SALE_HOURS.map((hour, index) =>
      createTripTask(hour, (context, trip) =>
        sellFromVan(context, trip, formatReceiptNumber(receiptPrefix, index + 1))
      )
    ),
    createTripTask(9, (context, trip) => buyFuel(context, trip, day)),
    createTripTask(17, closeTrip),
    { hour: 20, execute: confirmTrips },
  ];
}
