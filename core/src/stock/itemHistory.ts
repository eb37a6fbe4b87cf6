// An item's past costs, and the log of changes to its cost, prices and factor.
import type { Books } from '../books/books';
import type { Money } from '../money';
import type { Quantity } from '../quantity';
import { sortVersions } from '../review/fieldVersions';
import type { FieldVersion } from '../review/tables';
import { isSameUnitCost, type UnitCost } from '../unitCost';
import { buildCostHistory, selectCost } from './costs';
import type { CostVersion, PRICE_FIELDS } from './tables';

export type AppliedCost = CostVersion & { unitCost: UnitCost };

interface Change<Field, Value> extends Pick<
  FieldVersion,
  'id' | 'effectiveAt' | 'sequence' | 'userId'
> {
  field: Field;
  value: Value;
  previousValue: Value | null;
}

type FieldChange = Change<(typeof PRICE_FIELDS)[number], Money | null> | Change<'factor', Quantity>;
export type ItemChange = FieldChange | Change<'cost', AppliedCost>;

/** Lists the costs that came into force, oldest first. One that was outranked never did. */
export function listAppliedCosts(costVersions: readonly CostVersion[]): AppliedCost[] {
  return buildCostHistory(costVersions).filter(
    (version, index, history): version is AppliedCost =>
      selectCost(history.slice(0, index + 1)) === version
  );
}

function listCostChanges(costs: readonly AppliedCost[]): ItemChange[] {
  return costs.flatMap((value, index) => {
    const previousValue = costs[index - 1] ?? null;
    if (isSameUnitCost(value.unitCost, previousValue?.unitCost)) return [];
    const { id, effectiveAt, sequence, userId } = value;
    return { id, effectiveAt, sequence, userId, field: 'cost', value, previousValue };
  });
}

/** Lists the changes newest first. `costs` may reach further back than `books` does. */
export function listItemChanges(
  books: Books,
  itemId: string,
  costs: readonly AppliedCost[]
): ItemChange[] {
  const fieldChanges = books
    .findRows('fieldVersion', 'subjectId', itemId)
    .filter(({ value, previousValue }) => value !== previousValue) as FieldChange[];
  return sortVersions([...listCostChanges(costs), ...fieldChanges]).reverse();
}
