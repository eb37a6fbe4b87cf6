import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { HistoryFilter } from '@loafbook/core/history/kinds';
import { convertQuantityToUnits } from '@loafbook/core/quantity';

import { buildHistoryCsv, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';

import { describeMovement } from '../describeMovement';

export function buildAuditLogCsv(filter: HistoryFilter<'movement'>): Promise<CsvContent> {
  return buildHistoryCsv('movement', filter, (entries, books) =>
    entries.map(({ row: movement }): CsvRecord => ({
      time: toTimeCell(books, movement.createdAt),
      item: getRowName(books, 'item', movement.itemId),
      type: describeMovement(movement, i18next.t),
      note: movement.reason,
      outlet: getRowName(books, 'outlet', movement.outletId),
      person: getUserName(books, movement.userId),
      quantity: convertQuantityToUnits(movement.qty),
      balance: convertQuantityToUnits(movement.balanceAfter),
      unit: books.getRow('item', movement.itemId)?.recipeUnit,
      value: movement.unitCost && toMoneyCell(movement.value),
    }))
  );
}
