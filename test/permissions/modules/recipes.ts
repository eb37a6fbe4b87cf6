import { buildRecipe, RECIPE_FLOUR_QTY, RECIPE_NAME } from '../baseBakery';
import { OWNER, PRODUCTION_STAFF, type ModulePolicy } from '../policy';

const roles = PRODUCTION_STAFF;

export const recipesPolicy: ModulePolicy = {
  rows: {
    recipe: { roles, fields: 'id name batchLabel active versionId effectiveAt' },
    recipeLine: { roles, fields: 'id recipeId itemId qty ordinal' },
    recipeOutput: { roles, fields: 'id recipeId productItemId expectedUnits ordinal' },
    recipeVersion: { roles, fields: 'id recipeId lines outputs effectiveAt sequence userId' },
  },
  records: {
    'recipe.save': { roles: OWNER, buildData: buildRecipe },
    'recipe.setActive': { roles: OWNER, buildData: ({ recipeId }) => ({ recipeId, active: true }) },
  },
  markers: {
    "a recipe's name": { value: RECIPE_NAME, roles },
    "a recipe's quantity": { value: RECIPE_FLOUR_QTY, roles },
  },
  /** Adds a line and removes it, so that a pull has a removal to filter. */
  async writeExtraRows(bakery) {
    const recipe = buildRecipe(bakery);
    const lines = [...recipe.lines, ...recipe.lines];
    await bakery.owner.saveRecord('recipe.save', { ...recipe, lines });
    await bakery.owner.saveRecord('recipe.save', recipe);
  },
};
