// The table of modules. It drives the tab bar, the side rail, each role's home and the route guard.
import { hasPermission, type Permission, type Role } from '@loafbook/core/permissions';
import type { Href } from 'expo-router';

import type navigation from '@/i18n/en/navigation.json';
import type { IconName } from '@/ui';

const MAX_TAB_COUNT = 5;

export interface AppModule {
  /** Its label key, its tab at app/(tabs)/NAME.tsx, and the directory of its sheets, app/NAME/. */
  name: keyof typeof navigation.modules;
  href: Href;
  icon: IconName;
  /** Without one, every role may open the module. */
  permission?: Permission;
}

const HELP_MODULE: AppModule = { name: 'help', href: '/help', icon: 'help-circle' };
export const MORE_MODULE: AppModule = { name: 'more', href: '/more', icon: 'grid' };

/** In display order. A role's home is the first module that it may open. */
const MODULES: AppModule[] = [
  { name: 'index', href: '/', icon: 'home', permission: 'readFinance' },
  { name: 'stock', href: '/stock', icon: 'package', permission: 'manageStock' },
  { name: 'bake', href: '/bake', icon: 'layers', permission: 'runProduction' },
  { name: 'trip', href: '/trip', icon: 'navigation', permission: 'drive' },
  { name: 'till', href: '/till', icon: 'shopping-bag', permission: 'sell' },
  { name: 'sales', href: '/sales', icon: 'file-text', permission: 'sell' },
  { name: 'customers', href: '/customers', icon: 'users', permission: 'sell' },
  { name: 'shift', href: '/shift', icon: 'inbox', permission: 'sellAtCounter' },
  { name: 'orders', href: '/orders', icon: 'gift', permission: 'sellAtCounter' },
  { name: 'vans', href: '/vans', icon: 'truck', permission: 'supervise' },
  { name: 'plan', href: '/plan', icon: 'calendar', permission: 'readFinance' },
  { name: 'recipes', href: '/recipes', icon: 'book-open', permission: 'readRecipes' },
  { name: 'expenses', href: '/expenses', icon: 'credit-card', permission: 'readFinance' },
  { name: 'reports', href: '/reports', icon: 'bar-chart-2', permission: 'readFinance' },
  { name: 'insights', href: '/insights', icon: 'zap', permission: 'readFinance' },
  { name: 'review', href: '/review', icon: 'check-square', permission: 'supervise' },
  { name: 'team', href: '/team', icon: 'user-check', permission: 'manageTeam' },
  HELP_MODULE,
];

function canOpenModule(role: Role, { permission }: AppModule): boolean {
  return permission === undefined || hasPermission({ role }, permission);
}

/** Owners and Managers may open any trip's sheets, but have the Trip tab only while they drive. */
export function listModules(role: Role, isDriving = false): AppModule[] {
  const hasTripTab = isDriving || role === 'driver';
  return MODULES.filter(
    (appModule) => canOpenModule(role, appModule) && (appModule.name !== 'trip' || hasTripTab)
  );
}

export function getHomeModule(role: Role): AppModule {
  return listModules(role)[0] ?? HELP_MODULE;
}

/** Splits a role's modules between the tab bar and the More screen. */
export function splitModules(
  role: Role,
  isDriving = false
): { tabs: AppModule[]; overflow: AppModule[] } {
  const modules = listModules(role, isDriving);
  if (modules.length <= MAX_TAB_COUNT) return { tabs: modules, overflow: [] };
  const moreIndex = MAX_TAB_COUNT - 1;
  return {
    tabs: [...modules.slice(0, moreIndex), MORE_MODULE],
    overflow: modules.slice(moreIndex),
  };
}

/** Decides by the first segment of `routeName`. A route outside every module is open to all. */
export function canOpenRoute(role: Role, routeName: string): boolean {
  const [firstSegment] = routeName.split('/');
  const appModule = MODULES.find(({ name }) => name === firstSegment);
  return appModule === undefined || canOpenModule(role, appModule);
}
