// A report's days and outlet live in the URL, so that other screens can link to them.
import { createDayRange, getPreviousRange } from '@loafbook/core/dayRanges';
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { daySchema } from '@loafbook/core/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';

import { joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useToday } from '@/state/books';
import { useOutlets } from '@/state/outlets';

export interface ReportScope {
  /** Memoised. It defaults to today and the whole bakery. */
  scope: TotalsScope;
  previousScope: TotalsScope;
  setScope: (scope: TotalsScope) => void;
  /** "2 Mar 2025 to 9 Mar 2025 · Yaba shop". */
  scopeLabel: string;
}

function useStableScope(scope: TotalsScope): TotalsScope {
  return useShallow((currentScope: TotalsScope) => currentScope)(scope);
}

export function useReportScope(): ReportScope {
  const params = useLocalSearchParams();
  const today = useToday();
  const { formatDayRange } = useDateFormat();
  const from = daySchema.catch(today).parse(params.from);
  const to = daySchema.catch(today).parse(params.to);
  const outlet = useOutlets().find(({ id }) => id === params.outletId);
  const scope = useStableScope({
    ...createDayRange(from, to),
    ...(outlet && { outletId: outlet.id }),
  });
  const previousScope = useStableScope({ ...scope, ...getPreviousRange(scope) });
  return {
    scope,
    previousScope,
    setScope: (nextScope) => router.setParams({ outletId: undefined, ...nextScope }),
    scopeLabel: joinDetails(formatDayRange(scope), outlet?.name),
  };
}
