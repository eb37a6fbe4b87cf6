// The valuation's lines: the device's own for now, and the server's for a past day.
import { listValuationLines, type ValuationLine } from '@loafbook/core/stock/valuationLines';
import { useMemo } from 'react';

import { useBooks, useMember } from '@/state/books';
import { useServerQuery } from '@/state/serverData';
import type { ApiError } from '@/sync/api';

import type { ValuationFilter } from './ValuationFilters';

export interface ValuationLines {
  /** Empty until `isLoaded`. */
  lines: ValuationLine[];
  isLoaded: boolean;
  error: ApiError | null;
  reloadLines: () => void;
}

export function useValuationLines({ day, outletId }: ValuationFilter): ValuationLines {
  const member = useMember();
  const currentLines = useBooks(listValuationLines, member);
  // The role is in the key because the server filters lines by it.
  const pastQuery = useServerQuery(`valuation:${member.role}:${day}`, async (api) =>
    day ? (await api.getPastStockReport(day)).lines : []
  );
  const allLines = day ? pastQuery.data : currentLines;
  const lines = useMemo(
    () => (allLines ?? []).filter((line) => !outletId || line.outletId === outletId),
    [allLines, outletId]
  );
  return {
    lines,
    isLoaded: allLines !== undefined,
    error: pastQuery.error,
    reloadLines: () => void pastQuery.refetch(),
  };
}
