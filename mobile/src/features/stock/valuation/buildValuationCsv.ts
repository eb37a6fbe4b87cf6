// One row per line of the valuation, so that the value column adds up to its total.
import type { Day } from '@loafbook/core/calendar';
import { sortBy } from '@loafbook/core/collections';
import { toMoneyCell } from '@loafbook/core/exports/csv';
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import type { ValuationLine } from '@loafbook/core/stock/valuationLines';

import { toCsvRows, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import { getCategoryLabel, getLocationLabel } from './valuationLabels';

export function buildValuationCsv(lines: readonly ValuationLine[], day?: Day): CsvContent {
  const books = getBooks();
  const records = lines.map((line): CsvRecord => {
    const itemLine = line.category === 'inProduction' ? undefined : line;
    const item = itemLine && books.getRow('item', itemLine.itemId);
    return {
      category: getCategoryLabel(line.category),
      item: item?.name,
      outlet: getLocationLabel(books, line.outletId),
      quantity: itemLine && convertQuantityToUnits(itemLine.qty),
      unit: item?.recipeUnit,
      purchaseUnit: item?.purchaseUnit,
      purchaseUnitSize: itemLine && convertQuantityToUnits(itemLine.factor),
      purchaseUnitCost: toMoneyCell(itemLine?.costPerPurchaseUnit),
      value: itemLine?.costPerPurchaseUnit === null ? null : toMoneyCell(line.value),
    };
  });
  const sortedRecords = sortBy(
    records,
    ({ category }) => String(category),
    ({ item }) => String(item).toLowerCase()
  );
  return { title: i18next.t('valuation.pdf.title'), day, rows: toCsvRows(sortedRecords) };
}
