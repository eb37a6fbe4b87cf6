// The plan's products, runs and shopping list as CSV.
import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { DayPlan } from '@loafbook/core/planning/bakePlan';
import type { SupplierGroup } from '@loafbook/core/planning/shoppingList';

import { toCsvRows, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { i18next } from '@/i18n';

const { t } = i18next;

export function buildPlanLinesCsv({ day, lines }: DayPlan): CsvContent {
  const records = lines.map((line): CsvRecord => ({
    product: line.item.name,
    ordered: line.orderedUnits,
    expected: line.expectedUnits,
    adjustment: line.adjustmentUnits,
    available: line.availableUnits,
    needed: line.neededUnits,
  }));
  return { title: t('planning.title'), day, rows: toCsvRows(records) };
}

export function buildPlannedRunsCsv({ day, runs }: DayPlan): CsvContent {
  const records = runs.map(({ recipe, batches }): CsvRecord => ({ recipe: recipe.name, batches }));
  return { title: t('exports.plannedRunsTitle'), day, rows: toCsvRows(records) };
}

export function buildShoppingCsv(groups: readonly SupplierGroup[]): CsvContent {
  const records = groups.flatMap(({ supplier, lines }) =>
    lines.map(({ item, purchaseUnitCount, cost }): CsvRecord => ({
      supplier,
      item: item.name,
      quantity: purchaseUnitCount,
      purchaseUnit: item.purchaseUnit,
      cost: toMoneyCell(cost),
    }))
  );
  return { title: t('planning.shopping.title'), rows: toCsvRows(records) };
}
