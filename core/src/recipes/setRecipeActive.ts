import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { addFieldVersion } from '../review/fieldVersions';
import { idSchema } from '../schemas';

export const setRecipeActive = defineRecord({
  permission: 'editRecipes',
  schema: z.object({ recipeId: idSchema, active: z.boolean() }),

  checkAndMove(context, edit) {
    const recipe = requireRow(context.books, 'recipe', edit.recipeId);
    const active = addFieldVersion(context, recipe, 'active', edit.active);
    context.books.putRow('recipe', { ...recipe, active });
  },
});
