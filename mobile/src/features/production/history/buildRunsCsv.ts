// One row per product of a run. Only a run's first row has its batches, so that they add up.
import { sortBy } from '@loafbook/core/collections';
import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { HistoryFilter } from '@loafbook/core/history/kinds';

import { buildHistoryCsv, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';

export function buildRunsCsv(filter: HistoryFilter<'productionRun'>): Promise<CsvContent> {
  return buildHistoryCsv('productionRun', filter, (entries, books) =>
    entries.flatMap(({ row: run, children: { runOutput = [] } }) =>
      sortBy(runOutput, ({ ordinal }) => ordinal).map((output, index): CsvRecord => ({
        started: toTimeCell(books, run.startedAt),
        recipe: getRowName(books, 'recipe', run.recipeId),
        status: i18next.t(`production.stages.${run.stage}.name`),
        outlet: getRowName(books, 'outlet', run.outletId),
        person: getUserName(books, run.startedBy),
        batches: index === 0 ? run.batches : null,
        product: getRowName(books, 'item', output.productItemId),
        expected: output.expected,
        packed: output.actual,
        cost: output.actual === null ? null : toMoneyCell(output.costShare),
      }))
    )
  );
}
