// The manager enters the running costs.
import { formatDay, type Day } from '@loafbook/core/calendar';

import type { Task } from '../activity';
import { convertNairaToMoney, roundToStep } from '../catalogue/amounts';

interface RecurringExpense {
  category: string;
  note: string;
  hour: number;
  naira: { min: number; max: number };
  /** Every day if absent. */
  weekdays?: string[];
}

const ROUNDING_STEP_NAIRA = 500;

const EXPENSES: RecurringExpense[] = [
  {
    category: 'Fuel',
    note: 'Diesel for the generator',
    hour: 4.9,
    naira: { min: 18_000, max: 30_000 },
  },
  {
    category: 'Transport',
    note: 'Keke to the market',
    hour: 10.5,
    naira: { min: 2500, max: 6000 },
  },
  {
    category: 'Gas',
    note: 'Oven gas refill',
    hour: 9,
    naira: { min: 55_000, max: 62_000 },
    weekdays: ['Monday', 'Thursday'],
  },
  {
    category: 'Electricity',
    note: 'Prepaid meter',
    hour: 13,
    naira: { min: 30_000, max: 40_000 },
    weekdays: ['Tuesday'],
  },
  {
    category: 'Repairs',
    note: 'Mixer and generator service',
    hour: 15,
    naira: { min: 8000, max: 35_000 },
    weekdays: ['Wednesday'],
  },
  {
    category: 'Wages',
    note: 'Weekly wages',
    hour: 16,
    naira: { min: 175_000, max: 190_000 },
    weekdays: ['Friday'],
  },
];

export function planExpenses(day: Day): Task[] {
  const weekday = formatDay(day, 'weekday');
  const dueExpenses = EXPENSES.filter(({ weekdays }) => weekdays?.includes(weekday) ?? true);
  return dueExpenses.map(({ category, note, hour, naira }) => ({
    hour,
    execute({ random, submitRecord }) {
      const amount = convertNairaToMoney(roundToStep(random.integer(naira), ROUNDING_STEP_NAIRA));
      submitRecord('manager', 'expense.add', { category, note, amount, date: day });
    },
  }));
}
