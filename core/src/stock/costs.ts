// An item's cost over time.
import { requireRow, type Books, type WritableBooks } from '../books/books';
import type { Instant } from '../calendar';
import { sortBy } from '../collections';
import { deriveRowId } from '../ids';
import type { RuleContext } from '../records/recordDefinition';
import { sortVersions } from '../review/fieldVersions';
import { calculateValue, type UnitCost } from '../unitCost';
import { isProduct, type CostSource, type CostVersion, type Item, type Movement } from './tables';

type DatedCost = Pick<CostVersion, 'unitCost' | 'source' | 'effectiveAt'>;

/** A packed run outranks a recipe, which outranks a typed or received price of any date. */
const SOURCES_BY_PRECEDENCE: CostSource[][] = [['run'], ['recipe'], ['receipt', 'edit']];

export function hasCalculatedCost(item: Item): boolean {
  return item.costSource === 'run' || item.costSource === 'recipe';
}

/** Of two costs with the same time, the later one in `costs` wins. */
export function selectCost(costs: readonly DatedCost[]): DatedCost | undefined {
  const sortedCosts = sortBy(costs, (cost) => cost.effectiveAt);
  const latestPerRank = SOURCES_BY_PRECEDENCE.map((sources) =>
    sortedCosts.findLast((cost) => sources.includes(cost.source))
  );
  return latestPerRank.find((cost) => cost?.unitCost);
}

/** Returns one item's `versions` oldest first, without those of undone receipts. */
export function buildCostHistory(versions: readonly CostVersion[]): CostVersion[] {
  const voidedIds = new Set(versions.map((version) => version.voidsId));
  return sortVersions(versions.filter(({ id, voidsId }) => !voidsId && !voidedIds.has(id)));
}

export function listCostHistory(books: Books, itemId: string): CostVersion[] {
  return buildCostHistory(books.findRows('costVersion', 'itemId', itemId));
}

/** Appends the item's current cost, because a device may have pruned the version behind it. */
function listCosts(books: Books, item: Item): DatedCost[] {
  const history = listCostHistory(books, item.id);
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

function setCurrentCost(books: WritableBooks, item: Item, current: DatedCost | undefined): void {
  books.putRow('item', {
    ...item,
    unitCost: current?.unitCost ?? null,
    costPerPurchaseUnit: current ? calculateValue(item.factor, current.unitCost) : null,
    costSource: current?.source ?? null,
    costEffectiveAt: current?.effectiveAt ?? null,
  });
}

function getCostVersionId(originId: string, itemId: string, source: CostSource): string {
  return deriveRowId(originId, `cost:${source}:${itemId}`);
}

/**
 * Adds `cost` to the item's history and updates the item's current cost. A receipt passes its
 * movement as `originId`, so that undoing the movement finds the version.
 */
export function addCostVersion(
  context: RuleContext,
  itemId: string,
  cost: DatedCost,
  originId = context.recordId
): void {
  const { books } = context;
  const item = requireRow(books, 'item', itemId);
  setCurrentCost(books, item, selectCost([...listCosts(books, item), cost]));
  books.putRow('costVersion', {
    id: getCostVersionId(originId, itemId, cost.source),
    itemId,
    isProduct: isProduct(item),
    ...cost,
    voidsId: null,
    sequence: context.sequence,
    userId: context.author.userId,
  });
}

/** Takes the price of an undone receipt out of the item's history. */
export function voidReceiptCost(context: RuleContext, receipt: Movement): void {
  const { books, sequence } = context;
  const { itemId } = receipt;
  const version = books.getRow('costVersion', getCostVersionId(receipt.id, itemId, 'receipt'));
  // A device may have pruned the version. It then learns the new cost from the server.
  if (!version) return;
  const id = deriveRowId(version.id, 'void');
  books.putRow('costVersion', {
    ...version,
    id,
    voidsId: version.id,
    sequence,
    userId: context.author.userId,
  });
  setCurrentCost(
    books,
    requireRow(books, 'item', itemId),
    selectCost(listCostHistory(books, itemId))
  );
}
