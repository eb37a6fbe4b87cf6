import { groupBy } from '../collections';
import { normalizeName } from '../search';
import { isProduct, ITEM_CATEGORIES, type ItemCategory } from '../stock/tables';
import { parseHeader, type ImportField } from './columns';
import type { ItemEdit } from './importItems';
import { readItemChanges } from './itemChanges';
import { findStandardUnit, readItemUnits } from './itemUnits';
import type { Layout } from './layout';
import { inferDecimalMark } from './numbers';
import type { Answers, PlanContext, RowPlan } from './plan';
import { RowReader } from './rowReader';
import type { TableRow } from './table';

const CATEGORY_PATTERNS: Record<ItemCategory, RegExp> = {
  raw: /^(raw|(raw )?materials?|ingredients?)$/,
  packaging: /^packaging( materials?)?$/,
  finished: /^(finished( goods?| products?)?|products?)$/,
};

function readCategory(
  reader: RowReader,
  answers: Answers,
  currentCategory: ItemCategory | undefined
): ItemCategory | undefined {
  const label = reader.getText('category');
  const key = normalizeName(label);
  const category =
    ITEM_CATEGORIES.find((name) => CATEGORY_PATTERNS[name].test(key)) ?? currentCategory;
  if (category) return category;
  const defaultCategory = reader.askQuestion('category', label);
  return answers.categoryByLabel?.get(key) ?? defaultCategory;
}

function getHeaderUnit({ header, mapping }: Layout, field: ImportField): string {
  const index = mapping[field];
  const cell = typeof index === 'number' ? header[index] : undefined;
  const { qualifier } = parseHeader(cell ?? '');
  return findStandardUnit(qualifier) ? qualifier : '';
}

/** The returned function takes the layout's rows in order, each once. */
export function createItemPlanner(context: PlanContext): (row: TableRow) => RowPlan<ItemEdit> {
  const { books, layout, answers } = context;
  const itemsByName = groupBy(books.listRows('item'), (item) => normalizeName(item.name));
  const decimalMark = inferDecimalMark(layout);
  const headerUnits = {
    stock: getHeaderUnit(layout, 'stock'),
    reorderLevel: getHeaderUnit(layout, 'reorderLevel'),
  };
  const plannedNames = new Set<string>();

  return (row) => {
    const reader = new RowReader(context, row, decimalMark);
    const name = reader.readName();
    if (!name) return reader.buildPlan('skip');
    const key = normalizeName(name);
    if (plannedNames.has(key)) return reader.skipRow('duplicateRow');

    const matches = itemsByName.get(key) ?? [];
    const [existing, otherMatch] = matches.filter((item) => !item.archived);
    if (otherMatch) return reader.skipRow('severalMatches');
    if (!existing && matches.length > 0) return reader.skipRow('archived');

    const category = readCategory(reader, answers, existing?.category);
    if (!category) return reader.buildPlan('skip');
    const subject = { existing, isProduct: isProduct({ category }) };
    if (existing && isProduct(existing) !== subject.isProduct)
      return reader.skipRow('categoryLocked', 'category');
    const units = readItemUnits(reader, { ...subject, headerUnit: headerUnits.stock });
    if (!units) return reader.buildPlan('skip');

    plannedNames.add(key);
    const changes = readItemChanges({ ...context, ...subject, reader, units, headerUnits });
    if (!existing) return reader.buildPlan('add', { name, category, ...units, ...changes });
    if (category !== existing.category) changes.category = category;
    if (Object.keys(changes).length === 0) return reader.buildPlan('unchanged');
    return reader.buildPlan('update', { itemId: existing.id, ...changes });
  };
}
