// The registry of help pages, in reading order.
import { hasPermission, type Permission } from '@loafbook/core/permissions';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { helpPages } from '@/i18n/en/helpPages';
import { useMember } from '@/state/books';
import type { IconName } from '@/ui';

export type HelpPageName = keyof typeof helpPages;

/** A page without a permission is for every role. Of several permissions, any one is enough. */
const HELP_PAGES: Record<HelpPageName, { icon: IconName; permission?: Permission | Permission[] }> =
  {
    start: { icon: 'flag', permission: 'readFinance' },
    stock: { icon: 'package', permission: 'manageStock' },
    movements: { icon: 'clipboard', permission: 'manageStock' },
    valuation: { icon: 'file-text', permission: 'manageStock' },
    alerts: { icon: 'bell', permission: 'manageStock' },
    auditLog: { icon: 'list', permission: 'manageStock' },
    recipes: { icon: 'book-open', permission: 'readRecipes' },
    prices: { icon: 'tag', permission: 'readFinance' },
    production: { icon: 'layers', permission: 'runProduction' },
    plan: { icon: 'calendar', permission: 'readFinance' },
    trip: { icon: 'navigation', permission: 'drive' },
    till: { icon: 'shopping-bag', permission: 'sell' },
    returns: { icon: 'corner-up-left', permission: 'sell' },
    customers: { icon: 'users', permission: 'sell' },
    imports: { icon: 'upload', permission: ['manageStock', 'sell'] },
    orders: { icon: 'gift', permission: 'sellAtCounter' },
    deliveries: { icon: 'send' },
    photos: { icon: 'camera', permission: 'manageStock' },
    shift: { icon: 'inbox', permission: 'sellAtCounter' },
    bankCheck: { icon: 'check-circle', permission: 'supervise' },
    vans: { icon: 'truck', permission: 'supervise' },
    expenses: { icon: 'credit-card', permission: 'readFinance' },
    insights: { icon: 'zap', permission: 'readFinance' },
    losses: { icon: 'trending-down', permission: 'readFinance' },
    reports: { icon: 'bar-chart-2', permission: 'readFinance' },
    exporting: { icon: 'download' },
    review: { icon: 'check-square', permission: 'supervise' },
    team: { icon: 'user-check', permission: 'manageTeam' },
    override: { icon: 'key' },
    sharedPhone: { icon: 'lock' },
    offline: { icon: 'cloud-off' },
  };

export interface HelpPage {
  name: HelpPageName;
  icon: IconName;
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

/** Lists the pages for the member's role. */
export function useHelpPages(): HelpPage[] {
  const { t } = useTranslation();
  const member = useMember();
  return useMemo(() => {
    return (Object.keys(HELP_PAGES) as HelpPageName[]).flatMap((name) => {
      const { icon, permission } = HELP_PAGES[name];
      const isVisible =
        !permission || [permission].flat().some((entry) => hasPermission(member, entry));
      if (!isVisible) return [];
      return [{ name, icon, ...t(`helpPages.${name}`, { returnObjects: true }) }];
    });
  }, [member, t]);
}
