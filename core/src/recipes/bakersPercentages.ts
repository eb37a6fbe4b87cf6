import { scaleInteger, sumBy } from '../arithmetic';
import type { Item } from '../stock/tables';

interface WeighedLine {
  item: Pick<Item, 'id' | 'name' | 'category' | 'recipeUnit'>;
  qty: number;
}

/**
 * Maps item ids to tenths of a percent of all the flour, with 1 ml counted as 1 g. Flour is
 * recognised by name, and a recipe without any has no percentages.
 */
export function calculateBakersPercentages(lines: readonly WeighedLine[]): Map<string, number> {
  const weighedLines = lines.filter(
    ({ item }) => item.category === 'raw' && item.recipeUnit !== 'piece'
  );
  const flourQty = sumBy(weighedLines, ({ item, qty }) => (/flour/i.test(item.name) ? qty : 0));
  if (flourQty === 0) return new Map();
  return new Map(weighedLines.map(({ item, qty }) => [item.id, scaleInteger(qty, 1000, flourQty)]));
}
