// A history's filter from the URL, so that reports can link to the records behind a figure.
import { createFilterSchema } from '@loafbook/core/history/filter';
import type { HistoryFilter, HistoryKind } from '@loafbook/core/history/kinds';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

/** Returns an empty filter if the URL's is invalid. Change it with `router.setParams`. */
export function useUrlFilter<Kind extends HistoryKind>(kind: Kind): HistoryFilter<Kind> {
  const schema = useMemo(() => createFilterSchema(kind).catch({}), [kind]);
  return schema.parse(useLocalSearchParams());
}
