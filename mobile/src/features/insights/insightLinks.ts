// The icon of each kind of insight, and the screen where one acts on it.
import type { Day } from '@loafbook/core/calendar';
import type { Insight } from '@loafbook/core/insights/insightReport';
import { getPastWeek } from '@loafbook/core/insights/insightRule';
import type { Href } from 'expo-router';

import type { IconName } from '@/ui';

export const INSIGHT_ICONS: Record<Insight['kind'], IconName> = {
  peakHour: 'sunrise',
  bestSeller: 'award',
  topPaymentMethod: 'credit-card',
  redRun: 'layers',
  lowMargin: 'trending-down',
  stockout: 'package',
  ageingDebt: 'clock',
  lapsedCustomer: 'user-minus',
  repeatedShortage: 'repeat',
};

export function getInsightHref(insight: Insight, today: Day): Extract<Href, string> {
  const { from, to } = getPastWeek(today);
  switch (insight.kind) {
    case 'peakHour':
      return `/reports/hourly?from=${from}&to=${to}`;
    case 'bestSeller':
      return `/reports/products?from=${from}&to=${to}`;
    case 'topPaymentMethod':
      return `/reports/payments?from=${from}&to=${to}`;
    case 'redRun':
      return `/bake/${insight.runId}`;
    case 'lowMargin':
      return insight.recipeId ? `/recipes/${insight.recipeId}` : `/stock/item/${insight.itemId}`;
    case 'stockout':
      return `/stock/item/${insight.itemId}`;
    case 'ageingDebt':
    case 'lapsedCustomer':
      return `/customers/${insight.customerId}`;
    case 'repeatedShortage':
      return `/shift/accounts/${insight.userId}`;
  }
}

/** Products of one recipe share a link, so the link alone is not unique. */
export function getInsightKey(insight: Insight, today: Day): string {
  return `${insight.kind}:${'itemId' in insight ? insight.itemId : getInsightHref(insight, today)}`;
}
