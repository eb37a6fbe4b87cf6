import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { HistoryFilter } from '@loafbook/core/history/kinds';
import { convertQuantityToUnits } from '@loafbook/core/quantity';

import { buildHistoryCsv, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';

export function buildLossListCsv(filter: HistoryFilter<'loss'>): Promise<CsvContent> {
  return buildHistoryCsv('loss', filter, (entries, books) =>
    entries.map(({ row: loss }): CsvRecord => {
      const { itemId, outletId, qty, source } = loss;
      const item = itemId ? books.getRow('item', itemId) : undefined;
      return {
        time: toTimeCell(books, loss.createdAt),
        cause: i18next.t(`losses.causes.${loss.cause}`),
        item: item?.name,
        quantity: qty === null ? null : convertQuantityToUnits(qty),
        unit: item?.recipeUnit,
        customer: source.kind === 'customer' ? getRowName(books, 'customer', source.id) : null,
        outlet: outletId && getRowName(books, 'outlet', outletId),
        person: getUserName(books, loss.userId),
        amount: toMoneyCell(loss.amount),
      };
    })
  );
}
