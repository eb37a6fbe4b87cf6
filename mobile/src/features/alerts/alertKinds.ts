// The icon, wording and destination of each kind of alert.
import type { AlertDetails, AlertKind } from '@loafbook/core/alerts/tables';
import type { Books } from '@loafbook/core/books/books';
import type { Href } from 'expo-router';

import { i18next } from '@/i18n';
import type { IconName } from '@/ui';

import { describeMarginDrop } from '../prices/describeMarginDrop';
import { formatItemQuantity, getRowName } from '../shared/names';

const { t } = i18next;

export interface AlertText {
  title: string;
  body: string;
}

interface AlertPresentation<Kind extends AlertKind> {
  icon: IconName;
  getHref(itemId: string): Href;
  getText(books: Books, itemId: string, details: AlertDetails[Kind]): AlertText;
}

export const ALERT_KINDS: { [Kind in AlertKind]: AlertPresentation<Kind> } = {
  low_stock: {
    icon: 'package',
    getHref: (itemId) => `/stock/item/${itemId}`,
    getText(books, itemId, { qty, reorderLevel }) {
      const level = qty > 0 ? 'low' : 'empty';
      return {
        title: t(`alerts.low_stock.${level}.title`, { item: getRowName(books, 'item', itemId) }),
        body: t(`alerts.low_stock.${level}.body`, {
          quantity: formatItemQuantity(books, itemId, qty),
          reorderLevel: formatItemQuantity(books, itemId, reorderLevel),
        }),
      };
    },
  },
  margin_drop: {
    icon: 'trending-down',
    getHref: () => '/recipes/what-if',
    getText: describeMarginDrop,
  },
};

export function describeAlert<Kind extends AlertKind>(
  books: Books,
  { kind, itemId, details }: { kind: Kind; itemId: string; details: AlertDetails[Kind] }
): AlertText {
  return ALERT_KINDS[kind].getText(books, itemId, details);
}
