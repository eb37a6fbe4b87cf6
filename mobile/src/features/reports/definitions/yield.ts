// Yield by recipe and by person, lowest first.
import type { Books } from '@loafbook/core/books/books';
import { calculatePermille } from '@loafbook/core/finance/breakdowns';
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { calculateYield } from '@loafbook/core/production/yield';
import type { YieldReport } from '@loafbook/core/production/yieldReport';

import { useYieldReport } from '@/features/production/history/useYieldReport';
import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';
import { useBooks } from '@/state/books';

import type { Report, ReportResult, ReportTable } from '../report';

const DETAILS = ['runCount', 'expected', 'actual'] as const;

function buildReport(books: Books, yields: YieldReport, scope: TotalsScope): Report | null {
  const { actual, expected } = calculateYield(yields.byRecipe);
  const value = calculatePermille(actual, expected);
  if (value === null) return null;
  const label = i18next.t('reports.list.yield.title');
  const buildTable = (
    grouping: keyof YieldReport,
    filterField: 'recipeId' | 'startedBy',
    getName: (id: string) => string
  ): ReportTable => ({
    kind: 'ranking',
    labelHeader: i18next.t(`reports.yield.${grouping}`),
    valueColumn: { header: label, format: 'permille' },
    detailColumns: DETAILS.map((detail) => ({
      header: i18next.t(`reports.yield.${detail}`),
      format: 'count',
    })),
    rows: yields[grouping].map((group) => ({
      key: group.id,
      label: getName(group.id),
      value: calculatePermille(group.actual, group.expected) ?? 0,
      details: DETAILS.map((detail) => group[detail]),
      link: { pathname: '/bake/history', params: { ...scope, [filterField]: group.id } },
    })),
  });
  return {
    lead: {
      label,
      value,
      format: 'permille',
      link: { pathname: '/bake/history', params: { ...scope } },
    },
    tables: [
      buildTable('byRecipe', 'recipeId', (id) => getRowName(books, 'recipe', id)),
      buildTable('byPerson', 'startedBy', (id) => getUserName(books, id)),
    ],
  };
}

export function useYieldResult(scope: TotalsScope): ReportResult {
  const { report: yields, coverage } = useYieldReport(scope);
  return { report: useBooks(buildReport, yields, scope), coverage };
}
