// Which help pages belong to which module.
import type { AppModule } from '../navigation/modules';
import type { HelpPageName } from './helpPages';

type PageNames = [main: HelpPageName, ...related: HelpPageName[]];

/** A module without a page fails the type check. */
const MODULE_PAGES: Record<string, PageNames> = {
  index: ['start', 'insights', 'offline'],
  stock: [
    'stock',
    'movements',
    'valuation',
    'alerts',
    'auditLog',
    'deliveries',
    'photos',
    'imports',
  ],
  bake: ['production', 'override'],
  trip: ['trip'],
  till: ['till', 'returns', 'override', 'offline'],
  sales: ['returns'],
  customers: ['customers', 'imports'],
  shift: ['shift', 'bankCheck'],
  orders: ['orders', 'override'],
  vans: ['vans', 'trip', 'deliveries'],
  plan: ['plan', 'production'],
  recipes: ['recipes', 'prices'],
  expenses: ['expenses'],
  reports: ['reports', 'losses', 'exporting'],
  insights: ['insights'],
  review: ['review', 'override'],
  team: ['team', 'sharedPhone'],
} satisfies Record<Exclude<AppModule['name'], 'help' | 'more'>, PageNames>;

export function findModulePageName(moduleName: string): HelpPageName | undefined {
  return MODULE_PAGES[moduleName]?.[0];
}

/** Lists the pages that share a module with `pageName`. */
export function listRelatedPageNames(pageName: HelpPageName): HelpPageName[] {
  return Object.values(MODULE_PAGES)
    .filter((pageNames) => pageNames.includes(pageName))
    .flat()
    .filter((name) => name !== pageName);
}
