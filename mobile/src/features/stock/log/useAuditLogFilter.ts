// The audit log's filter lives in the URL, so that other screens can link to a filtered log.
import { createFilterSchema } from '@loafbook/core/history/filter';
import type { HistoryFilter } from '@loafbook/core/history/kinds';
import { router, useLocalSearchParams } from 'expo-router';

export type MovementFilter = HistoryFilter<'movement'>;

const filterSchema = createFilterSchema('movement').refine(
  ({ from, to }) => !from === !to,
  '"from" and "to" must be given together'
);

const EMPTY_FILTER: Record<keyof MovementFilter, undefined> = {
  id: undefined,
  itemId: undefined,
  userId: undefined,
  type: undefined,
  supplier: undefined,
  outletId: undefined,
  from: undefined,
  to: undefined,
  hour: undefined,
};

export interface AuditLogFilter {
  /** Empty if the URL's filter is invalid. */
  filter: MovementFilter;
  isInvalid: boolean;
  isFiltered: boolean;
  updateFilter: (changes: MovementFilter) => void;
  clearFilter: () => void;
}

export function useAuditLogFilter(): AuditLogFilter {
  const { data: filter = {}, success } = filterSchema.safeParse(useLocalSearchParams());
  return {
    filter,
    isInvalid: !success,
    isFiltered: Object.values(filter).some(Boolean),
    updateFilter: (changes) => router.setParams({ ...EMPTY_FILTER, ...filter, ...changes }),
    clearFilter: () => router.setParams(EMPTY_FILTER),
  };
}
