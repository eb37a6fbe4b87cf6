// Words a loss report's groups, for the screen and the PDF.
import type { Books } from '@loafbook/core/books/books';
import type { LossGroupField, LossReport } from '@loafbook/core/finance/lossReport';
import type { Money } from '@loafbook/core/money';

import { getUserName, joinDetails } from '@/features/shared/names';
import { i18next } from '@/i18n';

const { t } = i18next;

const MAX_DETAIL_COUNT = 3;

export interface LossGroupRow {
  key: string;
  name: string;
  /** A cause's people, or a person's causes, largest first. */
  details: string;
  amount: Money;
}

export type LossRows = Record<LossGroupField, LossGroupRow[]>;

function summarizeNames(names: string[]): string {
  const count = names.length - MAX_DETAIL_COUNT;
  return joinDetails(
    ...names.slice(0, MAX_DETAIL_COUNT),
    count > 0 && t('losses.otherCount', { count })
  );
}

export function selectLossRows(books: Books, { byCause, byPerson }: LossReport): LossRows {
  return {
    cause: byCause.map(({ key, amount, parts }) => ({
      key,
      amount,
      name: t(`losses.causes.${key}`),
      details: summarizeNames(parts.map(({ userId }) => getUserName(books, userId))),
    })),
    userId: byPerson.map(({ key, amount, parts }) => ({
      key,
      amount,
      name: getUserName(books, key),
      details: summarizeNames(parts.map(({ cause }) => t(`losses.causes.${cause}`))),
    })),
  };
}
