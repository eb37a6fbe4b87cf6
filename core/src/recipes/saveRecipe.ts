import { z } from 'zod';

import { requireRow, type Books, type WritableBooks } from '../books/books';
import { deriveRowId } from '../ids';
import { defineRecord } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import {
  createLinesSchema,
  createUniqueItemLinesSchema,
  idSchema,
  nameSchema,
  positiveQuantitySchema,
  positiveUnitsSchema,
  unitNameSchema,
} from '../schemas';
import { requireProduct } from '../stock/products';
import { isProduct } from '../stock/tables';
import type { RecipeContent } from './tables';

/** Products are never ingredients, so no recipe's cost can depend on itself. */
function checkCategories(books: Books, { lines, outputs }: RecipeContent): void {
  for (const { itemId } of lines) {
    if (isProduct(requireRow(books, 'item', itemId)))
      throw new Refusal('not_a_material', { itemId });
  }
  for (const { itemId } of outputs) requireProduct(books, itemId);
}

function replaceContent(books: WritableBooks, recipeId: string, content: RecipeContent): void {
  for (const kind of ['recipeLine', 'recipeOutput'] as const) {
    for (const row of books.findRows(kind, 'recipeId', recipeId)) books.removeRow(kind, row.id);
  }
  content.lines.forEach((line, ordinal) => {
    const id = deriveRowId(recipeId, `line:${ordinal}`);
    books.putRow('recipeLine', { id, recipeId, ...line, ordinal });
  });
  content.outputs.forEach(({ itemId, expectedUnits }, ordinal) => {
    const id = deriveRowId(recipeId, `output:${ordinal}`);
    books.putRow('recipeOutput', { id, recipeId, productItemId: itemId, expectedUnits, ordinal });
  });
}

export const saveRecipe = defineRecord({
  permission: 'editRecipes',
  schema: z.object({
    recipeId: idSchema,
    name: nameSchema,
    batchLabel: unitNameSchema,
    lines: createLinesSchema(z.object({ itemId: idSchema, qty: positiveQuantitySchema })),
    outputs: createUniqueItemLinesSchema(
      z.object({ itemId: idSchema, expectedUnits: positiveUnitsSchema })
    ),
  }),

  checkAndMove(context, { recipeId, name, batchLabel, ...content }) {
    const { books, recordId, at } = context;
    checkCategories(books, content);
    books.putRow('recipeVersion', {
      id: recordId,
      recipeId,
      ...content,
      effectiveAt: at,
      sequence: context.sequence,
      userId: context.author.userId,
    });

    const existing = books.getRow('recipe', recipeId);
    const isSuperseded = existing !== undefined && existing.effectiveAt > at;
    if (isSuperseded) return;
    books.putRow('recipe', {
      id: recipeId,
      name,
      batchLabel,
      active: existing?.active ?? true,
      versionId: recordId,
      effectiveAt: at,
    });
    replaceContent(books, recipeId, content);
  },
});
