import { allowPermission, type TableDefinition } from '../books/tableDefinition';
import type { Instant } from '../calendar';
import type { Quantity } from '../quantity';

export interface Ingredient {
  itemId: string;
  qty: Quantity;
}

export interface ExpectedOutput {
  itemId: string;
  expectedUnits: number;
}

/** What one batch uses and makes. */
export interface RecipeContent {
  lines: Ingredient[];
  outputs: ExpectedOutput[];
}

export interface Recipe {
  id: string;
  name: string;
  batchLabel: string;
  active: boolean;
  /** The version that the recipe's line and output rows hold. */
  versionId: string;
  effectiveAt: Instant;
}

interface RecipeLine extends Ingredient {
  id: string;
  recipeId: string;
  ordinal: number;
}

interface RecipeOutput {
  id: string;
  recipeId: string;
  productItemId: string;
  expectedUnits: number;
  ordinal: number;
}

/** One saved state of a recipe. Its `id` is that of the record that saved it. */
export interface RecipeVersion extends RecipeContent {
  id: string;
  recipeId: string;
  effectiveAt: Instant;
  sequence: number;
  userId: string;
}

const currentRecipeTable = {
  isAppendOnly: false,
  retention: { type: 'all' },
  isVisible: allowPermission('readRecipes'),
  isRemovalVisible: allowPermission('readRecipes'),
} as const;

const recipe: TableDefinition<Recipe> = currentRecipeTable;
const recipeLine: TableDefinition<RecipeLine> = currentRecipeTable;
const recipeOutput: TableDefinition<RecipeOutput> = currentRecipeTable;

const recipeVersion: TableDefinition<RecipeVersion> = {
  isAppendOnly: true,
  retention: { type: 'recent', field: 'effectiveAt', days: 90, maxRows: 50 },
  isVisible: allowPermission('readRecipes'),
};

export const recipeTables = { recipe, recipeLine, recipeOutput, recipeVersion };
