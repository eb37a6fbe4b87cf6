// Words a queued or rejected record. A new record type needs a title in sync.json and an entry here.
import type { Books } from '@loafbook/core/books/books';
import { formatDecimal } from '@loafbook/core/decimal';
import type { Money } from '@loafbook/core/money';
import { isRecordType, RECORD_DEFINITIONS, type RecordType } from '@loafbook/core/records/registry';
import { sumPayments } from '@loafbook/core/sales/amounts';
import type { z } from 'zod';

import { i18next } from '@/i18n';

import { getRowName, joinDetails } from '../shared/names';

interface RecordDetails {
  subtitle?: string;
  amount?: Money;
}

export interface RecordDescription extends RecordDetails {
  title: string;
}

type ParsedData<Type extends RecordType> = z.output<(typeof RECORD_DEFINITIONS)[Type]['schema']>;

function describeUnits(books: Books, lines: { itemId: string; units: number }[]): string {
  return lines
    .map(({ itemId, units }) => `${formatDecimal(units)} × ${getRowName(books, 'item', itemId)}`)
    .join(', ');
}

const DETAIL_BUILDERS: {
  [Type in RecordType]: (data: ParsedData<Type>, books: Books) => RecordDetails;
} = {
  'outlet.save': ({ name }) => ({ subtitle: name }),
  'bakery.update': ({ name }) => ({ subtitle: name }),
  'member.update': ({ memberId }, books) => ({ subtitle: getRowName(books, 'member', memberId) }),
  'member.rename': ({ name }) => ({ subtitle: name }),
  'review.settle': () => ({}),
  'review.accept': () => ({}),
  'review.dismiss': () => ({}),
  'item.save': ({ itemId, name }, books) => ({
    subtitle: name ?? getRowName(books, 'item', itemId),
  }),
  'stock.receive': ({ lines }, books) => ({
    subtitle: lines.map(({ itemId }) => getRowName(books, 'item', itemId)).join(', '),
  }),
  'stock.adjust': ({ itemId, reason }, books) => ({
    subtitle: joinDetails(getRowName(books, 'item', itemId), reason),
  }),
  'recipe.save': ({ name }) => ({ subtitle: name }),
  'run.start': ({ recipeId }, books) => ({ subtitle: getRowName(books, 'recipe', recipeId) }),
  'run.advance': ({ runId }, books) => {
    const run = books.getRow('productionRun', runId);
    return { subtitle: run && getRowName(books, 'recipe', run.recipeId) };
  },
  'run.pack': ({ outputs }, books) => ({ subtitle: describeUnits(books, outputs) }),
  'sale.make': ({ lines, payments }, books) => ({
    subtitle: describeUnits(books, lines),
    amount: sumPayments(payments),
  }),
  'expense.add': ({ category, amount }) => ({ subtitle: category, amount }),
};

function buildDetails<Type extends RecordType>(
  books: Books,
  type: Type,
  data: unknown
): RecordDetails {
  const result = RECORD_DEFINITIONS[type].schema.safeParse(data);
  return result.success ? DETAIL_BUILDERS[type](result.data as ParsedData<Type>, books) : {};
}

/** A rejected record may have any `type` and `data`. */
export function describeRecord(books: Books, type: string, data: unknown): RecordDescription {
  if (!isRecordType(type)) return { title: i18next.t('sync.records.unknown') };
  return { title: i18next.t(`sync.records.${type}`), ...buildDetails(books, type, data) };
}
