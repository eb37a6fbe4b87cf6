import type { Books } from '../books/books';
import { getLocalDay, type Day } from '../calendar';
import { listEntries } from '../history/entries';
import { sumMoney, toMoney } from '../money';
import { calculateYieldLoss } from '../production/yield';
import { listLowYieldInsights, type PackedRunYield } from '../production/yieldReport';
import { getPastWeek, type BaseInsight } from './insightRule';

export interface RedRunInsight extends BaseInsight<'redRun'>, PackedRunYield {}

/** Covers today and the past week. The amount is the cost of the missing units. */
export function listRedRuns(books: Books, today: Day, timeZone: string): RedRunInsight[] {
  const { from } = getPastWeek(today);
  return listLowYieldInsights(listEntries(books, { kind: 'productionRun', equalities: [] }))
    .filter(({ packedAt }) => getLocalDay(packedAt, timeZone) >= from)
    .map((run) => {
      const loss = sumMoney(books.findRows('runOutput', 'runId', run.runId), calculateYieldLoss);
      return { kind: 'redRun', amount: toMoney(Math.max(0, loss)), ...run };
    });
}
