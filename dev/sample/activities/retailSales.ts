// Hawkers buy from the manager at the bakehouse at dawn. The cashier then runs the shop all day.
import { formatDay, type Day } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import type { Money } from '@loafbook/core/money';
import type { Role } from '@loafbook/core/permissions';
import type { RecordData } from '@loafbook/core/records/registry';
import { calculateSaleTotal, type PricedLine } from '@loafbook/core/sales/amounts';
import { formatReceiptNumber } from '@loafbook/core/sales/receiptNumber';

import type { Task, TaskContext } from '../activity';
import { convertNairaToMoney, roundToStep } from '../catalogue/amounts';
import { PRODUCTS } from '../catalogue/products';
import { SUPPLIES } from '../catalogue/supplies';
import type { OutletKey } from '../outlets';
import { getSellableUnits } from '../stock';

interface Counter {
  outlet: OutletKey;
  seller: Role;
  /** Customers on an average day, by local hour. */
  customersByHour: Record<number, number>;
  unitsPerLine: { min: number; max: number };
}

interface CartLine extends PricedLine {
  itemId: string;
}

const COUNTERS: Counter[] = [
  {
    outlet: 'store',
    seller: 'manager',
    customersByHour: { 5: 6, 6: 9 },
    unitsPerLine: { min: 3, max: 7 },
  },
  {
    outlet: 'shop',
    seller: 'cashier',
    // prettier-ignore
    customersByHour: {
      7: 19, 8: 14, 9: 6, 10: 4, 11: 3, 12: 5, 13: 5, 14: 3, 15: 4, 16: 6, 17: 11, 18: 14, 19: 8, 20: 3,
    },
    unitsPerLine: { min: 1, max: 3 },
  },
];

const DEMAND_BY_WEEKDAY: Record<string, number> = {
  Tuesday: 0.85,
  Wednesday: 0.85,
  Thursday: 0.9,
  Saturday: 1.25,
  Sunday: 1.15,
};

const DRINKS = Object.values(SUPPLIES).filter((supply) => supply.resale);
const DRINK_LIKELIHOOD_PERCENT = 12;
const BANKNOTE = convertNairaToMoney(500);

/** Picks among `products` in proportion to their stock. Returns null if none can be sold. */
function chooseLine(
  context: TaskContext,
  counter: Counter,
  products: { id: string }[]
): CartLine | null {
  const offers = products.flatMap(({ id: itemId }) => {
    const item = context.books.getRow('item', itemId);
    const units = getSellableUnits(context, itemId, counter.outlet);
    if (!item?.retailPrice || item.archived || units <= 0) return [];
    return { itemId, units, unitPrice: item.retailPrice };
  });
  if (offers.length === 0) return null;
  const weights = offers.map(({ units }) => units);
  const offer = context.random.weighted(offers, weights);
  return { ...offer, units: Math.min(offer.units, context.random.integer(counter.unitsPerLine)) };
}

function fillCart(context: TaskContext, counter: Counter): CartLine[] {
  const { random } = context;
  const lines: CartLine[] = [];
  const lineCount = random.weighted([1, 2, 3], [50, 35, 15]);
  for (let index = 0; index < lineCount; index += 1) {
    const isDrink = random.bool({ likelihood: DRINK_LIKELIHOOD_PERCENT });
    const products: { id: string }[] = isDrink ? DRINKS : Object.values(PRODUCTS);
    const candidates = products.filter(({ id }) => lines.every(({ itemId }) => itemId !== id));
    const line = chooseLine(context, counter, candidates);
    if (line) lines.push(line);
  }
  return lines;
}

function choosePayment(
  random: Chance.Chance,
  total: Money
): Pick<RecordData<'sale.make'>, 'payments' | 'cashTendered'> {
  const method = random.weighted(['cash', 'transfer', 'card', 'split'] as const, [52, 32, 12, 4]);
  if (method === 'transfer' || method === 'card') return { payments: [{ method, amount: total }] };
  if (method === 'split' && total > BANKNOTE) {
    const cashAmount = roundToStep(total / 2, BANKNOTE);
    return {
      payments: [
        { method: 'cash', amount: cashAmount },
        { method: 'transfer', amount: total - cashAmount },
      ],
    };
  }
  const cashTendered = Math.ceil(total / BANKNOTE) * BANKNOTE;
  return { payments: [{ method: 'cash', amount: total }], cashTendered };
}

function makeSale(context: TaskContext, counter: Counter, receiptNumber: string): void {
  const lines = fillCart(context, counter);
  if (lines.length === 0) return;
  context.submitRecord(counter.seller, 'sale.make', {
    outletId: context.outletIds[counter.outlet],
    mode: 'retail',
    lines,
    receiptNumber,
    ...choosePayment(context.random, calculateSaleTotal(lines)),
  });
}

/** Each day is a series of its own, as in 260302-0042. */
export function getReceiptPrefix(day: Day): string {
  return day.replaceAll('-', '').slice(2);
}

export function planRetailSales(day: Day, random: Chance.Chance): Task[] {
  const demand = DEMAND_BY_WEEKDAY[formatDay(day, 'weekday')] ?? 1;
  const visits = COUNTERS.flatMap((counter) =>
    Object.entries(counter.customersByHour).flatMap(([hour, averageCount]) => {
      const length = Math.round(averageCount * demand * random.floating({ min: 0.75, max: 1.25 }));
      return Array.from({ length }, () => ({
        counter,
        hour: Number(hour) + random.floating({ min: 0, max: 0.999 }),
      }));
    })
  );
  return sortBy(visits, ({ hour }) => hour).map(({ counter, hour }, index) => ({
    hour,
    execute: (context) =>
      makeSale(context, counter, formatReceiptNumber(getReceiptPrefix(day), index + 1)),
  }));
}
