// The valuation as a PDF: its totals, each outlet by category, and each category's items.
import { formatDay, type Day } from '@loafbook/core/calendar';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { ITEM_CATEGORIES, type ItemCategory } from '@loafbook/core/stock/tables';
import {
  countUnpricedItems,
  groupLinesByOutlet,
  listValuationCategories,
  listValuedItems,
  sumLines,
  type ValuationLine,
  type ValuedItem,
} from '@loafbook/core/stock/valuationLines';
import { useTranslation } from 'react-i18next';

import type { PdfBlock, PdfColumn, PdfTable } from '@/device/pdf/pdfDocument';
import { getBooks, useFormatMoney, useMember } from '@/state/books';

import { getRowName } from '../../shared/names';
import type { BuildPdfContent } from '../../shared/export/exportFiles';
import {
  formatItemCost,
  formatItemName,
  formatItemValue,
  getCategoryLabel,
  getLocationLabel,
  getScope,
} from './valuationLabels';

export function useValuationPdf(
  lines: ValuationLine[],
  day?: Day,
  outletId?: string
): BuildPdfContent {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const categories = listValuationCategories(useMember());

  function buildOutletTable(): PdfTable {
    const formatAmounts = (group: ValuationLine[]): string[] => [
      ...categories.map((category) => formatMoney(sumLines(group, category))),
      formatMoney(sumLines(group)),
    ];
    const amountHeaders = [...categories.map(getCategoryLabel), t('valuation.columns.total')];
    return {
      type: 'table',
      title: t('valuation.byOutlet'),
      columns: [
        { header: t('valuation.columns.outlet'), flex: 1 },
        ...amountHeaders.map((header): PdfColumn => ({ header, flex: 1, align: 'right' })),
      ],
      rows: groupLinesByOutlet(lines).map(([id, group]) => [
        getLocationLabel(getBooks(), id),
        ...formatAmounts(group),
      ]),
      totals: [t('valuation.columns.total'), ...formatAmounts(lines)],
    };
  }

  function buildItemTable(category: ItemCategory, valuedItems: ValuedItem[]): PdfTable {
    return {
      type: 'table',
      title: getCategoryLabel(category),
      columns: [
        { header: t('valuation.columns.item'), flex: 8 },
        { header: t('valuation.columns.onHand'), flex: 4, align: 'right' },
        { header: t('valuation.columns.cost'), flex: 5, align: 'right' },
        { header: t('valuation.columns.value'), flex: 4, align: 'right' },
      ],
      rows: valuedItems
        .filter(({ item }) => item.category === category)
        .map((entry) => [
          formatItemName(entry.item),
          formatExactQuantity(entry.qty, entry.item),
          formatItemCost(entry.item, formatMoney),
          formatItemValue(entry, formatMoney),
        ]),
      totals: [t('valuation.columns.total'), '', '', formatMoney(sumLines(lines, category))],
    };
  }

  return () => {
    const valuedItems = listValuedItems(getBooks(), lines);
    const unpricedCount = countUnpricedItems(valuedItems);
    const totalLabel = outletId
      ? getRowName(getBooks(), 'outlet', outletId)
      : t(`valuation.pdf.total.${getScope(categories)}`);
    const categoryFigures = categories.map((category) => ({
      label: getCategoryLabel(category),
      value: formatMoney(sumLines(lines, category)),
    }));
    const blocks: PdfBlock[] = [
      { type: 'figures', figures: [{ label: totalLabel, value: formatMoney(sumLines(lines)) }] },
      { type: 'figures', figures: categoryFigures },
    ];
    if (unpricedCount > 0) {
      blocks.push({ type: 'text', text: t('stock.list.unpriced', { count: unpricedCount }) });
    }
    const tables = [
      buildOutletTable(),
      ...ITEM_CATEGORIES.map((category) => buildItemTable(category, valuedItems)),
    ];
    return {
      title: t('valuation.pdf.title'),
      subtitle: day && t('valuation.endOfDay', { day: formatDay(day, 'withYear') }),
      day,
      blocks: [...blocks, ...tables.filter(({ rows }) => rows.length > 0)],
    };
  };
}
