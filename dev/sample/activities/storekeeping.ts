// The storekeeper's issues, waste, adjustments and weekly count, and the manager's approvals.
import { addDays, DAY_MS, type Day } from '@loafbook/core/calendar';
import { convertUnitsToQuantity } from '@loafbook/core/quantity';
import { findPendingGroup } from '@loafbook/core/stock/differences';

import type { Task, TaskContext } from '../activity';
import { SUPPLIES, type Supply } from '../catalogue/supplies';
import { getSampleId } from '../ids';
import { STAFF_NAMES } from '../staff';
import { getUnitsOnHand } from '../stock';

interface Withdrawal {
  supply: Supply;
  /** In recipe units. */
  units: number;
  reason: string;
  takenBy?: string;
}

type WithdrawalType = 'stock.issue' | 'stock.waste' | 'stock.adjust';

const WITHDRAWALS: Record<WithdrawalType, Withdrawal[]> = {
  'stock.issue': [
    { supply: SUPPLIES.sugar, units: 250, reason: 'Staff meal', takenBy: STAFF_NAMES.driver },
    {
      supply: SUPPLIES.margarine,
      units: 200,
      reason: 'Greasing pans',
      takenBy: STAFF_NAMES.production,
    },
  ],
  'stock.waste': [
    { supply: SUPPLIES.flour, units: 1500, reason: 'Damp' },
    { supply: SUPPLIES.breadBags, units: 12, reason: 'Torn' },
  ],
  'stock.adjust': [
    { supply: SUPPLIES.flour, units: 1000, reason: 'Short weight' },
    { supply: SUPPLIES.breadBags, units: 10, reason: 'Missing' },
  ],
};

/** The most that a count finds missing, in recipe units. */
const COUNTED_SUPPLIES = [
  { supply: SUPPLIES.flour, maxMissingUnits: 9000 },
  { supply: SUPPLIES.sugar, maxMissingUnits: 3000 },
  { supply: SUPPLIES.margarine, maxMissingUnits: 0 },
  { supply: SUPPLIES.yeast, maxMissingUnits: 0 },
  { supply: SUPPLIES.breadBags, maxMissingUnits: 20 },
];
const MISSING_FRACTIONS = [0, 0.5, 1];
const COUNT_INTERVAL_MS = 7 * DAY_MS;

function getRecordId(day: Day, type: WithdrawalType | 'stock.count'): string {
  return getSampleId('record', `${day}:${type}`);
}

function withdrawSupply(context: TaskContext, day: Day, type: WithdrawalType): void {
  const { supply, units, ...details } = context.random.pickone(WITHDRAWALS[type]);
  if (getUnitsOnHand(context, supply.id, 'store') < units) return;
  const qty = convertUnitsToQuantity(type === 'stock.adjust' ? -units : units);
  const data = { ...details, itemId: supply.id, outletId: context.outletIds.store, qty };
  context.submitRecord('storekeeper', type, data, { id: getRecordId(day, type) });
}

function countStore(context: TaskContext, day: Day): void {
  const lines = COUNTED_SUPPLIES.map(({ supply, maxMissingUnits }) => {
    const missingUnits = maxMissingUnits * context.random.pickone(MISSING_FRACTIONS);
    const units = Math.max(0, getUnitsOnHand(context, supply.id, 'store') - missingUnits);
    return { itemId: supply.id, countedQty: convertUnitsToQuantity(units) };
  });
  const data = { outletId: context.outletIds.store, lines };
  context.submitRecord('storekeeper', 'stock.count', data, { id: getRecordId(day, 'stock.count') });
}

function approveRequestsOfDay({ books, submitRecord }: TaskContext, day: Day): void {
  for (const type of ['stock.adjust', 'stock.count'] as const) {
    const requestIds = findPendingGroup(books, getRecordId(day, type))?.differences.map(
      ({ id }) => id
    );
    if (requestIds) submitRecord('manager', 'stock.decide', { requestIds, status: 'approved' });
  }
}

/** Approvals run a day behind, so that something always awaits one. */
export function planStorekeeping(day: Day): Task[] {
  const tasks: Task[] = [
    { hour: 11, execute: (context) => withdrawSupply(context, day, 'stock.issue') },
    { hour: 11.3, execute: (context) => withdrawSupply(context, day, 'stock.waste') },
    { hour: 11.6, execute: (context) => withdrawSupply(context, day, 'stock.adjust') },
    { hour: 13, execute: (context) => approveRequestsOfDay(context, addDays(day, -1)) },
  ];
  if (Date.parse(day) % COUNT_INTERVAL_MS === 0) {
    tasks.push({ hour: 16, execute: (context) => countStore(context, day) });
  }
  return tasks;
}
