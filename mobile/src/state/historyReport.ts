// The inputs of a report on runs or trips: the device's recent entries and the server's older sums.
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { splitDayRange } from '@loafbook/core/dayRanges';
import { getFirstHeldDay, listEntries, type HistoryEntry } from '@loafbook/core/history/entries';
import { toConditions } from '@loafbook/core/history/filter';
import type { HistoryFilter } from '@loafbook/core/history/kinds';
import { useMemo } from 'react';

import type { Api } from '@/sync/api';

import { useBakery, useBooks, useToday } from './books';
import { useServerQuery } from './serverData';
import type { TotalsResult } from './totals';

interface HistoryReportInputs<Entry, Summary> {
  recentEntries: Entry[];
  /** Empty if the scope has no older days or they have not loaded. */
  olderSummaries: Summary[];
  coverage: Omit<TotalsResult<never>, 'sums'>;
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
  const conditions = useMemo(
    () => toConditions(kind, { from, to, outletId } as HistoryFilter<Kind>, timeZone),
    [kind, from, to, outletId, timeZone]
  );
  const { data, isFetching } = useServerQuery(
    `historyReport:${JSON.stringify([kind, older, outletId])}`,
    async (api) => (older ? [await fetchSummary(api, { ...older, outletId })] : [])
  );
  const incompleteStatus = isFetching ? 'loading' : 'unavailable';
  return {
    recentEntries: useBooks(listEntries<Kind>, conditions),
    olderSummaries: data ?? [],
    coverage: { status: !older || data ? 'complete' : incompleteStatus, firstDeviceDay: from },
  };
}
