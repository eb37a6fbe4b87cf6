// Reads the figures of an item's row, and keeps those that differ and that the member may change.
import { omitUndefined } from '../collections';
import type { Money } from '../money';
import { hasPermission } from '../permissions';
import { ONE_RECIPE_UNIT, type ItemUnits, type Quantity } from '../quantity';
import { hasCalculatedCost } from '../stock/costs';
import { getStockLevelId } from '../stock/levels';
import { canSeeCost, type Item, type PRICE_FIELDS } from '../stock/tables';
import { exceedsMoneyLimit } from '../unitCost';
import type { ItemEdit } from './importItems';
import { findUnitSize } from './itemUnits';
import type { PlanContext } from './plan';
import type { RowReader } from './rowReader';

type QuantityField = 'stock' | 'reorderLevel';

interface ItemRow extends PlanContext {
  reader: RowReader;
  existing: Item | undefined;
  isProduct: boolean;
  units: ItemUnits;
  headerUnits: Record<QuantityField, string>;
}

function readQuantity(
  { reader, units, headerUnits }: ItemRow,
  field: QuantityField
): Quantity | undefined {
  return reader.readQuantity(field, (unitName) =>
    findUnitSize(units, unitName || headerUnits[field])
  );
}

/** Other tills write 0 for a price or cost that was never set, so 0 counts as blank. */
function readPrice(row: ItemRow, field: (typeof PRICE_FIELDS)[number]): Money | undefined {
  const { reader, existing, member } = row;
  const price = reader.readMoney(field);
  if (!price || price === existing?.[field]) return undefined;
  if (!row.isProduct) return reader.reportProblem('notSold', field);
  return hasPermission(member, 'setPrices') ? price : reader.reportProblem('needsOwner', field);
}

function readCost({ reader, existing, member, isProduct }: ItemRow): Money | undefined {
  const cost = reader.readMoney('cost');
  if (!cost || cost === existing?.costPerPurchaseUnit) return undefined;
  if (!canSeeCost(member, isProduct)) return reader.reportProblem('needsManager', 'cost');
  if (existing && hasCalculatedCost(existing))
    return reader.reportProblem('calculatedCost', 'cost');
  return cost;
}

function readOpeningStock(row: ItemRow, newCost: Money | undefined): Quantity | undefined {
  const { reader, existing, books, isProduct } = row;
  const qty = readQuantity(row, 'stock');
  if (!qty) return undefined;
  const level = existing && books.getRow('stockLevel', getStockLevelId(existing.id, row.outletId));
  if (level)
    return level.qty === qty ? undefined : reader.reportProblem('hasStockHistory', 'stock');
  if (!canSeeCost(row.member, isProduct)) return reader.reportProblem('needsManager', 'stock');
  if (isProduct && qty % ONE_RECIPE_UNIT !== 0) return reader.reportProblem('notInPieces', 'stock');

  const amount = newCost ?? existing?.costPerPurchaseUnit ?? null;
  if (amount === null) reader.reportProblem('missingCost', 'stock');
  else if (exceedsMoneyLimit(qty, { amount, qty: row.units.factor }))
    return reader.reportProblem('tooLarge', 'stock');
  return qty;
}

export function readItemChanges(row: ItemRow): ItemEdit {
  const cost = readCost(row);
  const reorderLevel = readQuantity(row, 'reorderLevel');
  return omitUndefined({
    costPerPurchaseUnit: cost,
    retailPrice: readPrice(row, 'retailPrice'),
    wholesalePrice: readPrice(row, 'wholesalePrice'),
    reorderLevel: reorderLevel === (row.existing?.reorderLevel ?? 0) ? undefined : reorderLevel,
    openingQty: readOpeningStock(row, cost),
  });
}
