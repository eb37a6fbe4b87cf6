// The stock list as a PDF: every item by category and name, with where it is and its warnings.
import { sortBy } from '@loafbook/core/collections';
import { sumMoney } from '@loafbook/core/money';
import { normalizeName } from '@loafbook/core/search';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import { listStockSummaries, type StockSummary } from '@loafbook/core/stock/summaries';
import { canSeeCost, ITEM_CATEGORIES, type ItemCategory } from '@loafbook/core/stock/tables';
import { useTranslation } from 'react-i18next';

import type { PdfColumn, PdfTable } from '@/device/pdf/pdfDocument';
import { getBooks, useFormatMoney, useMember } from '@/state/books';
import { useOutlets } from '@/state/outlets';

import { joinDetails } from '../../shared/names';
import type { BuildPdfContent } from '../../shared/export/exportFiles';
import { listStockLocations } from '../stockLocations';
import { formatItemName, formatItemValue, getCategoryLabel } from './valuationLabels';

interface StockColumn extends PdfColumn {
  formatCell: (summary: StockSummary) => string;
  isHidden?: boolean;
}

export function useStockListPdf(): BuildPdfContent {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const member = useMember();
  const outlets = useOutlets();

  function formatOutletQuantities(summary: StockSummary): string {
    const entries = listStockLocations(summary, outlets).map(({ name, qty }) => {
      const quantity = formatExactQuantity(qty, summary.item);
      return t('valuation.stockList.outletQuantity', { outlet: name, quantity });
    });
    return entries.join('\n');
  }

  function listColumns(isCostVisible: boolean): StockColumn[] {
    const columns: StockColumn[] = [
      {
        header: t('valuation.columns.item'),
        flex: 6,
        formatCell: ({ item }) => formatItemName(item),
      },
      {
        header: t('valuation.byOutlet'),
        flex: 6,
        formatCell: formatOutletQuantities,
        isHidden: outlets.length < 2,
      },
      {
        header: t('valuation.columns.onHand'),
        flex: 3.5,
        align: 'right',
        formatCell: ({ item, qty }) => formatExactQuantity(qty, item),
      },
      {
        header: t('stock.fields.reorderLevel'),
        flex: 3.5,
        align: 'right',
        formatCell: ({ item }) =>
          item.reorderLevel > 0 ? formatExactQuantity(item.reorderLevel, item) : '',
      },
      {
        header: t('valuation.columns.status'),
        flex: 2.2,
        formatCell: ({ isLow, isNegative }) =>
          joinDetails(isLow && t('stock.low'), isNegative && t('stock.negative')),
      },
      {
        header: t('valuation.columns.value'),
        flex: 4.3,
        align: 'right',
        formatCell: (summary) => formatItemValue(summary, formatMoney),
        isHidden: !isCostVisible,
      },
    ];
    return columns.filter(({ isHidden }) => !isHidden);
  }

  function buildTable(category: ItemCategory, allSummaries: StockSummary[]): PdfTable {
    const summaries = allSummaries.filter(({ item }) => item.category === category);
    const isCostVisible = canSeeCost(member, category === 'finished');
    const columns = listColumns(isCostVisible);
    const totals = [
      t('valuation.columns.total'),
      ...columns.slice(1, -1).map(() => ''),
      formatMoney(sumMoney(summaries, ({ value }) => value)),
    ];
    return {
      type: 'table',
      title: getCategoryLabel(category),
      columns,
      rows: summaries.map((summary) => columns.map(({ formatCell }) => formatCell(summary))),
      totals: isCostVisible ? totals : undefined,
    };
  }

  return () => {
    const summaries = sortBy(listStockSummaries(getBooks()), ({ item }) =>
      normalizeName(item.name)
    );
    const lowCount = summaries.filter(({ isLow }) => isLow).length;
    const figures = [
      { label: t('stock.title'), value: t('stock.itemCount', { count: summaries.length }) },
      { label: t('stock.list.runningLow'), value: t('stock.itemCount', { count: lowCount }) },
    ];
    const tables = ITEM_CATEGORIES.map((category) => buildTable(category, summaries));
    return {
      title: t('valuation.stockList.title'),
      blocks: [{ type: 'figures', figures }, ...tables.filter(({ rows }) => rows.length > 0)],
    };
  };
}
