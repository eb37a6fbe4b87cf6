import { MAX_PAGE_SIZE, type HistoryEntry, type HistoryPage } from '@loafbook/core/history/entries';
import { toConditions } from '@loafbook/core/history/filter';
import type { HistoryFilter, HistoryKind } from '@loafbook/core/history/kinds';
import { createCursorSchema } from '@loafbook/core/history/order';

import { readHistoryPage } from '../history/readHistoryPage';
import type { MemberContext } from '../store/accountStore';
import type { BakeryReader, HistoryScan } from '../store/bakeryStore';

/** Returns one summary per page of matching entries, so that memory holds one page at a time. */
export async function summarizeHistory<Kind extends HistoryKind, Summary>(
  reader: BakeryReader,
  context: MemberContext,
  kind: Kind,
  filter: HistoryFilter<Kind>,
  summarizePage: (entries: HistoryEntry<Kind>[]) => Summary
): Promise<Summary[]> {
  const conditions = toConditions(kind, filter, context.bakery.timeZone);
  const cursorSchema = createCursorSchema(kind);
  const summaries: Summary[] = [];
  let before: HistoryScan['before'];
  do {
    const scan = { conditions, before, limit: MAX_PAGE_SIZE, maxScannedRows: MAX_PAGE_SIZE };
    const page = (await readHistoryPage(reader, context, scan)) as HistoryPage<Kind>;
    summaries.push(summarizePage(page.entries));
    before = page.nextCursor ? cursorSchema.parse(page.nextCursor) : undefined;
  } while (before);
  return summaries;
}
