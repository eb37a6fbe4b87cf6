import type { DayRange } from '@loafbook/core/calendar';
import { MAX_PAGE_SIZE, type HistoryPage } from '@loafbook/core/history/entries';
import { toConditions } from '@loafbook/core/history/filter';
import { createCursorSchema } from '@loafbook/core/history/order';
import {
  buildYieldReport,
  listRunYields,
  type PackedRunYield,
  type YieldReport,
} from '@loafbook/core/production/yieldReport';

import { readHistoryPage } from '../history/readHistoryPage';
import type { MemberContext } from '../store/accountStore';
import type { BakeryReader, HistoryScan } from '../store/bakeryStore';

const cursorSchema = createCursorSchema('productionRun');

/** Sums the runs that were started in `range`, a page at a time. */
export async function readYieldReport(
  reader: BakeryReader,
  context: MemberContext,
  range: DayRange
): Promise<YieldReport> {
  const conditions = toConditions('productionRun', range, context.bakery.timeZone);
  const yields: PackedRunYield[] = [];
  let before: HistoryScan['before'];
  do {
    const scan = { conditions, before, limit: MAX_PAGE_SIZE, maxScannedRows: MAX_PAGE_SIZE };
    const page = (await readHistoryPage(reader, context, scan)) as HistoryPage<'productionRun'>;
    yields.push(...listRunYields(page.entries));
    before = page.nextCursor ? cursorSchema.parse(page.nextCursor) : undefined;
  } while (before);
  return buildYieldReport(yields);
}
