import type { AlertDetails } from '@loafbook/core/alerts/tables';
import type { Books } from '@loafbook/core/books/books';
import { formatDecimal } from '@loafbook/core/decimal';
import { formatMoney, toMoney } from '@loafbook/core/money';

import { i18next } from '@/i18n';
import { selectBakery } from '@/state/books';

import { getRowName } from '../shared/names';

const { t } = i18next;

type Details = AlertDetails['margin_drop'];

function describeCause(books: Books, cause: Details['cause']): string {
  if (!cause) return t('prices.alert.recipeChange');
  const { currency } = selectBakery(books);
  return t('prices.alert.rise', {
    item: getRowName(books, 'item', cause.itemId),
    unit: books.getRow('item', cause.itemId)?.purchaseUnit,
    rise: formatMoney(toMoney(cause.costAfter - cause.costBefore), currency),
    cost: formatMoney(cause.costAfter, currency),
  });
}

export function describeMarginDrop(
  books: Books,
  itemId: string,
  { cause, priceField, before, after }: Details
): { title: string; body: string } {
  const item = getRowName(books, 'item', itemId);
  const dropKey = before.percent === after.percent ? 'smallDrop' : 'drop';
  const drop = t(`prices.alert.${dropKey}`, {
    priceName: t(`recipes.margin.${priceField}`),
    before: formatDecimal(before.percent),
    after: formatDecimal(after.percent),
  });
  return {
    title:
      after.status === 'negative'
        ? t('prices.alert.lossTitle', { item })
        : t('prices.alert.title', { item, percent: after.percent }),
    body: `${describeCause(books, cause)} ${drop}`,
  };
}
