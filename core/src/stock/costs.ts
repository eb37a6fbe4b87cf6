// An item's cost over time.
import { requireRow, type Books } from '../books/books';
import type { Instant } from '../calendar';
import { sortBy } from '../collections';
import { deriveRowId } from '../ids';
import type { RuleContext } from '../records/recordDefinition';
import { sortVersions } from '../review/fieldVersions';
import { calculateValue, type UnitCost } from '../unitCost';
import { isProduct, type CostSource, type CostVersion, type Item } from './tables';

type DatedCost = Pick<CostVersion, 'unitCost' | 'source' | 'effectiveAt'>;

/** A packed run outranks a recipe, which outranks a typed or received price of any date. */
const SOURCES_BY_PRECEDENCE: CostSource[][] = [['run'], ['recipe'], ['receipt', 'edit']];

export function hasCalculatedCost(item: Item): boolean {
  return item.costSource === 'run' || item.costSource === 'recipe';
}

/** Of two costs with the same time, the later one in `costs` wins. */
function selectCost(costs: readonly DatedCost[]): DatedCost | undefined {
  const sortedCosts = sortBy(costs, (cost) => cost.effectiveAt);
  const latestPerRank = SOURCES_BY_PRECEDENCE.map((sources) =>
    sortedCosts.findLast((cost) => sources.includes(cost.source))
  );
  return latestPerRank.find((cost) => cost?.unitCost);
}

/** Appends the item's current cost, because a device may have pruned the version behind it. */
function listCosts(books: Books, item: Item): DatedCost[] {
  const history = sortVersions(books.findRows('costVersion', 'itemId', item.id));
  const { unitCost, costSource: source, costEffectiveAt: effectiveAt } = item;
  return unitCost && source && effectiveAt
    ? [...history, { unitCost, source, effectiveAt }]
    : history;
}

/** Returns the cost in force at `at`. A time before the first known cost takes the first. */
export function getCostAt(books: Books, item: Item, at: Instant): UnitCost | null {
  if (item.unitCost && item.costEffectiveAt && item.costEffectiveAt <= at) return item.unitCost;
  const costs = listCosts(books, item);
  const inForce = selectCost(costs.filter((cost) => cost.effectiveAt <= at));
  return (inForce ?? costs.find((cost) => cost.unitCost))?.unitCost ?? null;
}

/** Adds `cost` to the item's history and updates the item's current cost. */
export function addCostVersion(context: RuleContext, itemId: string, cost: DatedCost): void {
  const { books } = context;
  const item = requireRow(books, 'item', itemId);
  const current = selectCost([...listCosts(books, item), cost]);
  books.putRow('costVersion', {
    id: deriveRowId(context.recordId, `cost:${cost.source}:${itemId}`),
    itemId,
    isProduct: isProduct(item),
    ...cost,
    sequence: context.sequence,
    userId: context.author.userId,
  });
  books.putRow('item', {
    ...item,
    unitCost: current?.unitCost ?? null,
    costPerPurchaseUnit: current ? calculateValue(item.factor, current.unitCost) : null,
    costSource: current?.source ?? null,
    costEffectiveAt: current?.effectiveAt ?? null,
  });
}
