// Wording that the valuation's screen and PDFs share.
import type { Books } from '@loafbook/core/books/books';
import type { Money } from '@loafbook/core/money';
import type { Item } from '@loafbook/core/stock/tables';
import type { ValuationCategory, ValuedItem } from '@loafbook/core/stock/valuationLines';

import { getRowName } from '@/features/shared/names';
import { i18next } from '@/i18n';

type FormatMoney = (amount: Money) => string;

export function getCategoryLabel(category: ValuationCategory): string {
  return category === 'inProduction'
    ? i18next.t('valuation.inProduction')
    : i18next.t(`stock.categories.${category}`);
}

export function getLocationLabel(books: Books, outletId: string | null): string {
  return outletId === null
    ? i18next.t('deliveries.states.sent')
    : getRowName(books, 'outlet', outletId);
}

export function getScope(categories: ValuationCategory[]): 'stock' | 'materials' {
  return categories.includes('finished') ? 'stock' : 'materials';
}

export function formatItemName({ name, archived }: Item): string {
  return archived ? i18next.t('valuation.archivedName', { name }) : name;
}

export function formatItemCost(item: Item, formatMoney: FormatMoney): string {
  const cost = item.costPerPurchaseUnit ?? null;
  if (cost === null) return '';
  return i18next.t('stock.costPerUnit', { cost: formatMoney(cost), unit: item.purchaseUnit });
}

export function formatItemValue({ item, value }: ValuedItem, formatMoney: FormatMoney): string {
  return item.costPerPurchaseUnit === null ? i18next.t('stock.noPrice') : formatMoney(value);
}
