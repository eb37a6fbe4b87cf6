// Words a loss report's groups, for the screen and the PDF.
import type { Books } from '@loafbook/core/books/books';
import {
  isExtraYield,
  type LossGroupField,
  type LossReport,
} from '@loafbook/core/finance/lossReport';
import type { Money } from '@loafbook/core/money';

import { getUserName, joinDetails } from '@/features/shared/names';
import { i18next } from '@/i18n';

import { describeCause } from './describeCause';

const { t } = i18next;

const MAX_DETAIL_COUNT = 3;

export interface LossGroupRow {
  key: string;
  name: string;
  /** A cause's people, or a person's causes, largest first. */
  details: string;
  amount: Money;
  isRecovery: boolean;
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
      name: describeCause(key, amount),
      isRecovery: amount <= 0 && !isExtraYield(key, amount),
      details: summarizeNames(parts.map(({ userId }) => getUserName(books, userId))),
    })),
    userId: byPerson.map(({ key, amount, parts }) => ({
      key,
      amount,
      name: getUserName(books, key),
      isRecovery: amount <= 0 && !parts.every((part) => isExtraYield(part.cause, part.amount)),
      details: summarizeNames(parts.map((part) => describeCause(part.cause, part.amount))),
    })),
  };
}
