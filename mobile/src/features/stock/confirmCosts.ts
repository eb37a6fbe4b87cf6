import type { Money } from '@loafbook/core/money';
import { getCostWarning } from '@loafbook/core/stock/costWarning';
import type { Item } from '@loafbook/core/stock/tables';
import { calculateValue, type UnitCost } from '@loafbook/core/unitCost';

import { i18next } from '@/i18n';
import { requestConfirmation } from '@/ui';

interface CostEntry {
  item: Pick<Item, 'name' | 'purchaseUnit' | 'unitCost'>;
  /** The cost of one purchase unit. */
  typedCost: UnitCost;
}

/** Asks once about every cost that may be a mistake. Resolves to true if there is none. */
export async function confirmCosts(
  entries: CostEntry[],
  formatMoney: (amount: Money) => string
): Promise<boolean> {
  const messages = entries.flatMap(({ item, typedCost }) => {
    const warning = getCostWarning(item.unitCost, typedCost);
    if (!warning) return [];
    return i18next.t(`stock.costWarning.${warning}`, {
      name: item.name,
      unit: item.purchaseUnit,
      cost: formatMoney(typedCost.amount),
      previousCost: formatMoney(calculateValue(typedCost.qty, item.unitCost)),
    });
  });
  if (messages.length === 0) return true;
  return requestConfirmation({
    title: i18next.t('stock.costWarning.title', { count: messages.length }),
    message: messages.join('\n'),
    confirmLabel: i18next.t('stock.costWarning.confirm'),
    cancelLabel: i18next.t('stock.costWarning.cancel'),
  });
}
