// Best sellers by units, revenue and profit.
import { sumBy } from '@loafbook/core/arithmetic';
import { calculateProductProfit } from '@loafbook/core/finance/breakdowns';

import { getRowName } from '@/features/shared/names';
import { i18next } from '@/i18n';

import { rankRows, type ReportTable, type TotalsReport } from '../report';
import { getColumn } from './columns';

const MEASURES = ['units', 'revenue', 'profit'] as const;

export const productsReport: TotalsReport<'productTotal', 'itemId'> = {
  kind: 'productTotal',
  groupFields: ['itemId'],
  buildReport(books, sums, scope) {
    const products = sums.map((sum) => ({ ...sum, profit: calculateProductProfit(sum) }));
    const tables = MEASURES.map((measure): ReportTable => {
      const otherMeasures = MEASURES.filter((other) => other !== measure);
      return {
        kind: 'ranking',
        viewLabel: i18next.t(`reports.products.${measure}`),
        labelHeader: i18next.t('reports.products.product'),
        valueColumn: getColumn(measure),
        detailColumns: otherMeasures.map(getColumn),
        rows: rankRows(
          products.map(({ itemId, ...product }) => ({
            key: itemId,
            label: getRowName(books, 'item', itemId),
            value: product[measure],
            details: otherMeasures.map((other) => product[other]),
            link: { pathname: '/stock/log', params: { ...scope, itemId, type: 'sale' } },
          }))
        ),
      };
    });
    const bestSeller = tables[0]?.rows.find(({ value }) => value > 0);
    return {
      lead: {
        label: i18next.t('reports.products.unitsSold'),
        value: sumBy(sums, ({ units }) => units),
        format: 'count',
        caption: bestSeller && i18next.t('reports.products.best', { name: bestSeller.label }),
      },
      tables,
    };
  },
};
