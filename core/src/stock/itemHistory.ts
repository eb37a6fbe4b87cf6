// An item's past costs, and the log of changes to its cost, prices and factor.
import type { Books } from '../books/books';
import type { Money } from '../money';
import type { Quantity } from '../quantity';
import { sortVersions } from '../review/fieldVersions';
import type { FieldVersion } from '../review/tables';
import { isSameUnitCost, type UnitCost } from '../unitCost';
import { getCostAt, listCostHistory } from './costs';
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
export function listAppliedCosts(books: Books, itemId: string): AppliedCost[] {
  const item = books.getRow('item', itemId);
  if (!item) return [];
  return listCostHistory(books, itemId).filter(
    (version): version is AppliedCost =>
      version.unitCost !== null &&
      isSameUnitCost(version.unitCost, getCostAt(books, item, version.effectiveAt))
  );
}

function listCostChanges(books: Books, itemId: string): ItemChange[] {
  return listAppliedCosts(books, itemId).flatMap((value, index, costs) => {
    const previousValue = costs[index - 1] ?? null;
    if (isSameUnitCost(value.unitCost, previousValue?.unitCost)) return [];
    const { id, effectiveAt, sequence, userId } = value;
    return { id, effectiveAt, sequence, userId, field: 'cost', value, previousValue };
  });
}

/** Lists the changes newest first. */
export function listItemChanges(books: Books, itemId: string): ItemChange[] {
  const fieldChanges = books
    .findRows('fieldVersion', 'subjectId', itemId)
    .filter(({ value, previousValue }) => value !== previousValue) as FieldChange[];
  return sortVersions([...listCostChanges(books, itemId), ...fieldChanges]).reverse();
}
