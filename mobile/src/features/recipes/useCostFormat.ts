// Wording for costs that may be unknown, so that a missing price never reads as free.
import type { Money } from '@loafbook/core/money';
import type { RecipeCost } from '@loafbook/core/recipes/costing';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';

export interface CostFormat {
  formatLineCost: (cost: Money | null) => string;
  formatBatchCost: (cost: RecipeCost) => string;
}

export function useCostFormat(): CostFormat {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return {
    formatLineCost: (cost) => (cost === null ? t('recipes.cost.noPrice') : formatMoney(cost)),
    formatBatchCost: (cost) =>
      cost.isComplete ? formatMoney(cost.batchCost) : t('recipes.cost.unknown'),
  };
}
