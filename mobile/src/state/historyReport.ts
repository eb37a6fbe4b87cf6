// The inputs of a report that has no totals: the device's recent entries and the server's older sums.
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { splitDayRange } from '@loafbook/core/dayRanges';
import { getFirstHeldDay, listEntries, type HistoryEntry } from '@loafbook/core/history/entries';
import { toConditions } from '@loafbook/core/history/filter';
import type { HistoryFilter, HistoryKind } from '@loafbook/core/history/kinds';

import type { Api } from '@/sync/api';

import { selectBakery, useBakery, useBooks, useToday } from './books';
import { useServerQuery } from './serverData';
import type { TotalsResult } from './totals';

interface HistoryReportInputs<Entry, Summary> {
  recentEntries: Entry[];
  /** Empty if the scope has no older days or they have not loaded. */
  olderSummaries: Summary[];
  coverage: Omit<TotalsResult<never>, 'sums'>;
}

function selectEntries<Kind extends HistoryKind>(
  books: Books,
  kind: Kind,
  from: Day,
  to: Day,
  outletId?: string
): HistoryEntry<Kind>[] {
  const filter = { from, to, outletId } as HistoryFilter<Kind>;
  return listEntries(books, toConditions(kind, filter, selectBakery(books).timeZone));
}

export function useHistoryReportInputs<Kind extends 'trip' | 'productionRun', Summary>(
  kind: Kind,
  scope: TotalsScope,
  fetchSummary: (api: Api, olderScope: TotalsScope) => Promise<Summary>
): HistoryReportInputs<HistoryEntry<Kind>, Summary> {
  const { outletId } = scope;
  const { timeZone } = useBakery();
  const firstHeldDay = useBooks(getFirstHeldDay, kind, useToday(), timeZone);
  const { recent, older } = splitDayRange(scope, firstHeldDay);
  const { from, to } = recent;
  const { data, isFetching } = useServerQuery(
    `historyReport:${JSON.stringify([kind, older, outletId])}`,
    async (api) => (older ? [await fetchSummary(api, { ...older, outletId })] : [])
  );
  const incompleteStatus = isFetching ? 'loading' : 'unavailable';
  return {
    recentEntries: useBooks(selectEntries<Kind>, kind, from, to, outletId),
    olderSummaries: data ?? [],
    coverage: { status: !older || data ? 'complete' : incompleteStatus, firstDeviceDay: from },
  };
}
