// The shopping list as text.
import { formatDecimal } from '@loafbook/core/decimal';
import type { ShoppingLine, SupplierGroup } from '@loafbook/core/planning/shoppingList';
import { joinCountAndNoun } from '@loafbook/core/quantity';

import { i18next } from '@/i18n';

export function formatPurchaseCount({ item, purchaseUnitCount }: ShoppingLine): string {
  return joinCountAndNoun(formatDecimal(purchaseUnitCount, 0), item.purchaseUnit);
}

export function getSupplierName({ supplier }: SupplierGroup): string {
  return supplier ?? i18next.t('planning.shopping.noSupplier');
}

export function describeSupplierGroup(group: SupplierGroup): string {
  const lines = group.lines.map((line) =>
    i18next.t('planning.shopping.line', {
      name: line.item.name,
      quantity: formatPurchaseCount(line),
    })
  );
  return [getSupplierName(group), ...lines].join('\n');
}
