import type { Money } from '@loafbook/core/money';
import { formatQuantity } from '@loafbook/core/quantity';
import type { AppliedCost, ItemChange } from '@loafbook/core/stock/itemHistory';
import type { Item } from '@loafbook/core/stock/tables';
import { calculateValue } from '@loafbook/core/unitCost';

import { i18next } from '@/i18n';

function describeValues<Value>(
  label: string,
  { value, previousValue }: { value: Value | null; previousValue: Value | null },
  formatValue: (value: Value) => string
): string {
  if (value === null) return i18next.t('stock.changes.removed', { label });
  const to = formatValue(value);
  if (previousValue === null) return i18next.t('stock.changes.set', { label, to });
  return i18next.t('stock.changes.changed', { label, from: formatValue(previousValue), to });
}

/** Returns a phrase such as "Retail price from ₦200 to ₦250". */
export function describeItemChange(
  change: ItemChange,
  item: Item,
  formatMoney: (amount: Money) => string
): string {
  const { t } = i18next;

  /** A cost that was entered under another factor reads as it was entered. */
  function formatCost({ source, unitCost }: AppliedCost): string {
    const isEntered = source === 'receipt' || source === 'edit';
    if (!isEntered || unitCost.qty === item.factor)
      return formatMoney(calculateValue(item.factor, unitCost));
    return t('stock.changes.costForQuantity', {
      cost: formatMoney(unitCost.amount),
      quantity: formatQuantity(unitCost.qty, item.recipeUnit),
    });
  }

  switch (change.field) {
    case 'cost':
      return describeValues(t('stock.changes.cost'), change, formatCost);
    case 'factor':
      return describeValues(t('stock.changes.factor', { unit: item.purchaseUnit }), change, (qty) =>
        formatQuantity(qty, item.recipeUnit)
      );
    default:
      return describeValues(t(`stock.fields.${change.field}`), change, formatMoney);
  }
}
