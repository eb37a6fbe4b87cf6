import { toMoneyCell, type CsvRow } from '@loafbook/core/exports/csv';
import type { LossReport } from '@loafbook/core/finance/lossReport';

import { toCsvRows, type CsvRecord } from '@/features/shared/export/csvRows';
import { getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

/** One row per cause and person, which a spreadsheet can group by either. */
export function buildLossCsvRows({ byCause }: LossReport): CsvRow[] {
  const records = byCause.flatMap(({ key, parts }) =>
    parts.map(({ userId, amount }): CsvRecord => ({
      cause: i18next.t(`losses.causes.${key}`),
      person: getUserName(getBooks(), userId),
      amount: toMoneyCell(amount),
    }))
  );
  return toCsvRows(records);
}
