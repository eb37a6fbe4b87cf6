// Reading a recipe's lines and outputs.
import { requireRow, type Books } from '../books/books';
import type { Instant } from '../calendar';
import { sortBy } from '../collections';
import { selectVersionAt } from '../review/fieldVersions';
import { normalizeName } from '../search';
import type { Recipe, RecipeContent } from './tables';

/** Active recipes first, then by name. */
export function listRecipes(books: Books): Recipe[] {
  return sortBy(
    books.listRows('recipe'),
    (recipe) => Number(!recipe.active),
    (recipe) => normalizeName(recipe.name)
  );
}

export function listActiveRecipes(books: Books): Recipe[] {
  return listRecipes(books).filter((recipe) => recipe.active);
}

export function getRecipeContent(books: Books, recipeId: string): RecipeContent {
  const lines = sortBy(books.findRows('recipeLine', 'recipeId', recipeId), (row) => row.ordinal);
  const outputs = sortBy(
    books.findRows('recipeOutput', 'recipeId', recipeId),
    (row) => row.ordinal
  );
  return {
    lines: lines.map(({ itemId, qty }) => ({ itemId, qty })),
    outputs: outputs.map((row) => ({
      itemId: row.productItemId,
      expectedUnits: row.expectedUnits,
    })),
  };
}

/** Returns the content of `versionId` if given, or else the content in force at `at`. */
export function getRecipeContentAt(
  books: Books,
  recipe: Recipe,
  at: Instant,
  versionId?: string
): RecipeContent {
  const isCurrent = versionId ? versionId === recipe.versionId : recipe.effectiveAt <= at;
  const versions = isCurrent ? [] : books.findRows('recipeVersion', 'recipeId', recipe.id);
  const pastVersion = versions.find(({ id }) => id === versionId) ?? selectVersionAt(versions, at);
  return pastVersion ?? getRecipeContent(books, recipe.id);
}

/** Lists the recipes that use or make the item. */
export function listRecipesWithItem(books: Books, itemId: string): Recipe[] {
  const rows = [
    ...books.findRows('recipeLine', 'itemId', itemId),
    ...books.findRows('recipeOutput', 'productItemId', itemId),
  ];
  const recipeIds = new Set(rows.map((row) => row.recipeId));
  return [...recipeIds].map((recipeId) => requireRow(books, 'recipe', recipeId));
}
