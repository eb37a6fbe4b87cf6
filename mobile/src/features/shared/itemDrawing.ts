import { normalizeName } from '@loafbook/core/search';
import type { Item } from '@loafbook/core/stock/tables';

import type { DrawingName } from '@/ui';

const PRODUCT_DRAWINGS: [RegExp, DrawingName][] = [
  [/slice|toast|sandwich/, 'slicedBread'],
  [/sausage|roll|croissant/, 'sausageRoll'],
  [/\bpies?\b|samosa/, 'pie'],
  [/doughnut|donut|bagel/, 'doughnut'],
  [/cake|muffin/, 'cake'],
  [/\bbuns?\b|puff|burger|scone/, 'bun'],
  [/bread|loaf/, 'loaf'],
  [/drink|water|juice|malt|zobo|cola\b|coke|soda|yogh?urt/, 'bottle'],
  [/chin|biscuit|cookie/, 'box'],
];

/** Picks a drawing from a product's name, or from a material's category and unit. */
export function selectItemDrawing(
  item: Pick<Item, 'name' | 'category' | 'recipeUnit'>
): DrawingName {
  const name = normalizeName(item.name);
  if (item.category === 'finished') {
    return PRODUCT_DRAWINGS.find(([pattern]) => pattern.test(name))?.[1] ?? 'loaf';
  }
  if (item.category === 'packaging') return 'box';
  if (/\beggs?\b/.test(name)) return 'egg';
  return item.recipeUnit === 'ml' ? 'bottle' : 'sack';
}
