import { z } from 'zod';

import type { Books } from '../books/books';
import { RECIPE_UNITS, ZERO_QUANTITY } from '../quantity';
import { listRecipesWithItem } from '../recipes/content';
import { defineRecord, requirePermission, type RuleContext } from '../records/recordDefinition';
import { parseOrRefuse, Refusal } from '../records/refusal';
import { addFieldVersion, getFieldValueAt } from '../review/fieldVersions';
import {
  idSchema,
  moneySchema,
  nameSchema,
  positiveQuantitySchema,
  quantitySchema,
  unitNameSchema,
} from '../schemas';
import { addCostVersion } from './costs';
import { hasStockHistory } from './levels';
import { isProduct, ITEM_CATEGORIES, PRICE_FIELDS, type Item } from './tables';

const requiredFieldsSchema = z.object({
  name: nameSchema,
  category: z.enum(ITEM_CATEGORIES),
  recipeUnit: z.enum(RECIPE_UNITS),
  purchaseUnit: unitNameSchema,
  factor: positiveQuantitySchema,
});

/** An edit carries only the changed fields, so concurrent edits of different fields both hold. */
const schema = requiredFieldsSchema.partial().extend({
  itemId: idSchema,
  reorderLevel: quantitySchema.optional(),
  costPerPurchaseUnit: moneySchema.nullish(),
  retailPrice: moneySchema.nullish(),
  wholesalePrice: moneySchema.nullish(),
});

type ItemEdit = z.output<typeof schema>;

function createItem(edit: ItemEdit): Item {
  return {
    id: edit.itemId,
    ...parseOrRefuse(requiredFieldsSchema, edit),
    reorderLevel: ZERO_QUANTITY,
    photoUrl: null,
    lastSupplier: null,
    archived: false,
    retailPrice: null,
    wholesalePrice: null,
    unitCost: null,
    costPerPurchaseUnit: null,
    costSource: null,
    costEffectiveAt: null,
  };
}

/** Once movements or recipes refer to an item, a new unit would change what their figures mean. */
export function isItemInUse(books: Books, itemId: string): boolean {
  return hasStockHistory(books, itemId) || listRecipesWithItem(books, itemId).length > 0;
}

function checkUnitAndCategory(books: Books, before: Item, after: Item): void {
  const itemId = after.id;
  if (before.recipeUnit !== after.recipeUnit && isItemInUse(books, itemId)) {
    throw new Refusal('recipe_unit_locked', { itemId });
  }
  // Which devices hold an item and its costs depends on whether it is a product.
  if (isProduct(before) !== isProduct(after)) {
    throw new Refusal('category_locked', { itemId });
  }
  if (isProduct(after) && after.recipeUnit !== 'piece') {
    throw new Refusal('product_not_in_pieces', { itemId });
  }
}

/** A new factor keeps the cost per purchase unit, so it changes the unit cost too. */
function saveTypedCost(context: RuleContext, before: Item, edit: ItemEdit): void {
  const factor = edit.factor ?? getFieldValueAt(context.books, before, 'factor', context.at);
  const isNewFactor = edit.factor !== undefined && edit.factor !== before.factor;
  if (edit.costPerPurchaseUnit === undefined && !isNewFactor) return;

  const { costPerPurchaseUnit: amount = before.costPerPurchaseUnit ?? null } = edit;
  addCostVersion(context, edit.itemId, {
    unitCost: amount === null ? null : { amount, qty: factor },
    source: 'edit',
    effectiveAt: context.at,
  });
}

export const saveItem = defineRecord({
  permission: 'manageStock',
  schema,

  checkAndMove(context, edit) {
    const { books } = context;
    const existing = books.getRow('item', edit.itemId);
    const before = existing ?? createItem(edit);
    const item: Item = {
      ...before,
      name: edit.name ?? before.name,
      category: edit.category ?? before.category,
      recipeUnit: edit.recipeUnit ?? before.recipeUnit,
      purchaseUnit: edit.purchaseUnit ?? before.purchaseUnit,
      reorderLevel: edit.reorderLevel ?? before.reorderLevel,
    };
    checkUnitAndCategory(books, before, item);

    for (const field of PRICE_FIELDS) {
      const price = edit[field];
      if (price === undefined || (price === null && !existing)) continue;
      if (price !== before[field]) requirePermission(context.author, 'setPrices');
      item[field] = addFieldVersion(context, before, field, price);
    }
    if (edit.factor !== undefined) {
      item.factor = addFieldVersion(context, before, 'factor', edit.factor);
    }
    books.putRow('item', item);
    saveTypedCost(context, before, edit);
  },
});
