import { calculateCashShort, calculateExpectedCash } from '@loafbook/core/cash/shifts';
import type { Shift, ShiftTally } from '@loafbook/core/cash/tables';
import { toMoneyCell, type CsvCell } from '@loafbook/core/exports/csv';
import type { HistoryFilter } from '@loafbook/core/history/kinds';

import { buildHistoryCsv, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName, getUserName } from '@/features/shared/names';

/** The money columns of a shift, which a trip has too. */
export function toCashCells(shift: Shift): CsvRecord & Record<keyof ShiftTally, CsvCell> {
  const { tally, countedCash } = shift;
  return {
    float: toMoneyCell(tally.float),
    cashSales: toMoneyCell(tally.cashSales),
    cashDeposits: toMoneyCell(tally.cashDeposits),
    cashRepayments: toMoneyCell(tally.cashRepayments),
    cashRefunds: toMoneyCell(tally.cashRefunds),
    paidOut: toMoneyCell(tally.paidOut),
    handedOver: toMoneyCell(tally.handedOver),
    expectedCash: toMoneyCell(calculateExpectedCash(shift)),
    countedCash: toMoneyCell(countedCash),
    cashShort: countedCash === null ? null : toMoneyCell(calculateCashShort(shift)),
    transfer: toMoneyCell(tally.transfer),
    card: toMoneyCell(tally.card),
    credit: toMoneyCell(tally.credit),
  };
}

/** Omits open shifts, whose figures are not final. */
export function buildShiftsCsv(filter: HistoryFilter<'shift'>): Promise<CsvContent> {
  return buildHistoryCsv('shift', filter, (entries, books) =>
    entries
      .filter(({ row }) => row.status === 'closed')
      .map(({ row: shift }): CsvRecord => ({
        started: toTimeCell(books, shift.openedAt),
        closed: toTimeCell(books, shift.closedAt),
        outlet: getRowName(books, 'outlet', shift.outletId),
        person: getUserName(books, shift.userId),
        ...toCashCells(shift),
      }))
  );
}
