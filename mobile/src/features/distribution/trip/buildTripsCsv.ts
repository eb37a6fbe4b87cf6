// One row per closed trip, with its units and its cash.
import { sumBy } from '@loafbook/core/arithmetic';
import { calculateTripResult } from '@loafbook/core/distribution/tripResult';
import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { HistoryFilter } from '@loafbook/core/history/kinds';

import { toCashCells } from '@/features/cash/buildShiftsCsv';
import { buildHistoryCsv, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';

import { selectTripDetails } from './tripDetails';

export function buildTripsCsv(filter: HistoryFilter<'trip'>): Promise<CsvContent> {
  return buildHistoryCsv('trip', filter, (entries, books) =>
    entries.flatMap((entry): CsvRecord[] => {
      const details = selectTripDetails(books, entry.row.id, entry);
      if (details?.trip.status !== 'closed') return [];
      const { trip, shift, lines } = details;
      const result = calculateTripResult(lines, shift);
      return [
        {
          started: toTimeCell(books, trip.openedAt),
          closed: toTimeCell(books, trip.closedAt),
          van: details.vanName,
          driver: details.driverName,
          loaded: sumBy(lines, (line) => line.accepted),
          sold: sumBy(lines, (line) => line.sold),
          customerReturns: sumBy(lines, (line) => line.customerReturns),
          wasted: sumBy(lines, (line) => line.wasted),
          damaged: sumBy(lines, (line) => line.damaged),
          broughtBack: sumBy(lines, (line) => line.broughtBack),
          shortUnits: result.shortUnits,
          surplusUnits: result.surplusUnits,
          ...toCashCells(shift),
          totalShort: toMoneyCell(result.totalShort),
        },
      ];
    })
  );
}
