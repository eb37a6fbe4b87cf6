import { i18next } from '@/i18n';

import { getRowName } from '../../shared/names';
import type { DetailBuilders } from './types';

const { t } = i18next;

export const importDetails = {
  'item.import': ({ lines }, books) => ({
    subtitle: t('imports.rowCount', { count: lines.length }),
    lines: lines.map(({ itemId, name }) => ({ label: name ?? getRowName(books, 'item', itemId) })),
  }),
  'customer.import': ({ lines }, books) => ({
    subtitle: t('imports.rowCount', { count: lines.length }),
    lines: lines.map(({ customerId, name, openingBalance }) => ({
      label: name ?? getRowName(books, 'customer', customerId),
      amount: openingBalance,
    })),
  }),
} satisfies Partial<DetailBuilders>;
