import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { createBandLookup } from '../customers/debtAges';
import { sumMoney, type Money } from '../money';
import type { BaseInsight } from './insightRule';

export interface AgeingDebtInsight extends BaseInsight<'ageingDebt'> {
  customerId: string;
  oldestDay: Day;
  balance: Money;
}

/** The amount is the part of the customer's balance that is late or overdue. */
export function listAgeingDebts(books: Books, today: Day): AgeingDebtInsight[] {
  const getBand = createBandLookup(today);
  return books.listRows('customer').flatMap(({ id: customerId, debts, balance }) => {
    const ageingDebts = debts.filter(({ day }) => getBand(day) !== 'current');
    const [oldest] = ageingDebts;
    if (!oldest) return [];
    const amount = sumMoney(ageingDebts, (debt) => debt.amount);
    return { kind: 'ageingDebt', amount, customerId, oldestDay: oldest.day, balance };
  });
}
