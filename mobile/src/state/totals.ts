// Report figures: recent days from the device, unsent records included, and older days from the server.
import type { Day } from '@loafbook/core/calendar';
import type { TotalKind } from '@loafbook/core/finance/tables';
import {
  mergeTotalSums,
  splitAtRetention,
  sumTotals,
  type Dimension,
  type TotalsQuery,
  type TotalsScope,
  type TotalSum,
} from '@loafbook/core/finance/totalsQuery';
import { use, useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useBooks, useToday } from './books';
import { useServerQuery } from './serverData';
import { subscribeToEmptyQueue } from './syncStatus';
import { UpdateGateContext } from './updateGate';

export interface TotalsResult<Sum> {
  sums: Sum[];
  /** Unless it is `complete`, `sums` covers only the days from `firstDeviceDay`. */
  status: 'complete' | 'loading' | 'unavailable';
  firstDeviceDay: Day;
}

export function useTotals<Kind extends TotalKind, Field extends Dimension<Kind> = never>(
  kind: Kind,
  scope: TotalsScope,
  fields: readonly Field[] = []
): TotalsResult<TotalSum<Kind, Field>> {
  const { outletId } = scope;
  const stabilizeFields = useShallow((currentFields: readonly Field[]) => currentFields);
  const groupFields = stabilizeFields(fields);
  const { recent, older } = splitAtRetention(kind, scope, useToday());
  const { from, to } = recent;
  const stabilizeQuery = useShallow((currentQuery: TotalsQuery<Kind, Field>) => currentQuery);
  const recentQuery = stabilizeQuery({ kind, from, to, outletId, groupFields });
  const recentSums = useBooks(sumTotals<Kind, Field>, recentQuery);

  const olderQuery: TotalsQuery<Kind, Field> | null = older && {
    kind,
    ...older,
    outletId,
    groupFields,
  };
  const serverQuery = useServerQuery(`totals:${JSON.stringify(olderQuery)}`, async (api) =>
    olderQuery ? (await api.getTotals(olderQuery)).sums : []
  );
  const { data: olderSums, refetch } = serverQuery;
  const gate = use(UpdateGateContext);
  const hasOlderDays = olderQuery !== null;
  // A record that has just been sent may correct an older day.
  useEffect(() => {
    if (!hasOlderDays) return undefined;
    return gate.subscribeToStore(subscribeToEmptyQueue, () => void refetch());
  }, [gate, hasOlderDays, refetch]);
  const sums = useMemo(
    () => mergeTotalSums({ kind, groupFields }, [...(olderSums ?? []), ...recentSums]),
    [kind, groupFields, olderSums, recentSums]
  );
  if (!olderQuery || olderSums) return { sums, status: 'complete', firstDeviceDay: from };
  // Reading `isFetching` subscribes to it, and each refetch would then render the caller twice.
  return { sums, status: serverQuery.isFetching ? 'loading' : 'unavailable', firstDeviceDay: from };
}
