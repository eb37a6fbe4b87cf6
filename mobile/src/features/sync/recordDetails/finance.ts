import { formatDay } from '@loafbook/core/calendar';

import { i18next } from '@/i18n';

import { createOutletLine, omitEmptyLines } from './lines';
import type { DetailBuilders } from './types';

export const financeDetails = {
  'expense.add': ({ category, amount, date, note, outletId }, books) => ({
    subtitle: category,
    amount,
    lines: omitEmptyLines([
      { label: category, detail: note, amount },
      { label: i18next.t('sync.fields.date'), detail: formatDay(date, 'withYear') },
      createOutletLine(books, outletId),
    ]),
  }),
} satisfies Partial<DetailBuilders>;
