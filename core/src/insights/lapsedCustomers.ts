import { scaleInteger } from '../arithmetic';
import type { Books } from '../books/books';
import { countDays, getLocalDay, getDayStart, addDays, type Day } from '../calendar';
import { toMoney } from '../money';
import { WEEK_DAYS, type BaseInsight } from './insightRule';

const MIN_PURCHASE_COUNT = 4;
const MIN_ACTIVE_DAYS = 4;
const MIN_ABSENT_DAYS = 4;
const MAX_ABSENT_DAYS = 60;
const MIN_MISSED_PURCHASES = 3;

export interface LapsedCustomerInsight extends BaseInsight<'lapsedCustomer'> {
  customerId: string;
  absentDayCount: number;
  purchaseCount: number;
  activeDayCount: number;
}

/** Lists regular buyers who are absent for three of their usual intervals, at their weekly spend. */
export function listLapsedCustomers(
  books: Books,
  today: Day,
  timeZone: string
): LapsedCustomerInsight[] {
  // Comparing instants first spares most customers a time zone lookup.
  const windowStart = getDayStart(addDays(today, -MAX_ABSENT_DAYS), timeZone);
  const windowEnd = getDayStart(addDays(today, 1 - MIN_ABSENT_DAYS), timeZone);
  return books.listRows('customer').flatMap((customer) => {
    const { id: customerId, purchaseCount, firstPurchaseAt, lastPurchaseAt } = customer;
    if (!firstPurchaseAt || !lastPurchaseAt || purchaseCount < MIN_PURCHASE_COUNT) return [];
    if (lastPurchaseAt < windowStart || lastPurchaseAt >= windowEnd) return [];

    const lastDay = getLocalDay(lastPurchaseAt, timeZone);
    const activeDayCount = countDays({ from: getLocalDay(firstPurchaseAt, timeZone), to: lastDay });
    const absentDayCount = countDays({ from: lastDay, to: today }) - 1;
    const intervalDays = Math.max(1, Math.round((activeDayCount - 1) / (purchaseCount - 1)));
    if (activeDayCount < MIN_ACTIVE_DAYS) return [];
    if (absentDayCount < intervalDays * MIN_MISSED_PURCHASES) return [];

    // The last purchase supplied one more interval.
    const suppliedDayCount = activeDayCount - 1 + intervalDays;
    const amount = toMoney(scaleInteger(customer.purchaseTotal, WEEK_DAYS, suppliedDayCount));
    return {
      kind: 'lapsedCustomer',
      amount,
      customerId,
      absentDayCount,
      purchaseCount,
      activeDayCount,
    };
  });
}
