import { addDays, countDays, type Day } from '../calendar';
import { groupBy } from '../collections';
import { sumMoney, type Money } from '../money';
import type { Customer } from './tables';

const AGE_BANDS = ['current', 'late', 'overdue'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

const MAX_CURRENT_DAYS = 7;
const MAX_LATE_DAYS = 30;

export function createBandLookup(today: Day): (debtDay: Day) => AgeBand {
  const firstCurrentDay = addDays(today, -MAX_CURRENT_DAYS);
  const firstLateDay = addDays(today, -MAX_LATE_DAYS);
  return (debtDay) => {
    if (debtDay >= firstCurrentDay) return 'current';
    return debtDay >= firstLateDay ? 'late' : 'overdue';
  };
}

/** Returns null if the customer owes nothing. */
export function getOldestDebtAge(
  { debts }: Customer,
  today: Day
): { dayCount: number; band: AgeBand } | null {
  const day = debts[0]?.day;
  if (!day) return null;
  return {
    dayCount: Math.max(0, countDays({ from: day, to: today }) - 1),
    band: createBandLookup(today)(day),
  };
}

export function sumDebtsByAge(
  customers: readonly Customer[],
  today: Day
): { band: AgeBand; amount: Money }[] {
  const getBand = createBandLookup(today);
  const debtsByBand = groupBy(
    customers.flatMap(({ debts }) => debts),
    ({ day }) => getBand(day)
  );
  return AGE_BANDS.map((band) => ({
    band,
    amount: sumMoney(debtsByBand.get(band) ?? [], ({ amount }) => amount),
  }));
}
