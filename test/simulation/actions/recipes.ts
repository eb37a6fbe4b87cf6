import { fromBags } from '../../support/testBakery';
import type { Actions } from './action';

export const recipeActions = {
  'recipe.save': {
    weight: 3,
    buildData({ runtime, books }) {
      const materials = runtime.pickSubset(books.findRows('item', 'category', 'raw'));
      const products = runtime.pickSubset(books.findRows('item', 'category', 'finished'));
      const recipeIds = books.listRows('recipe').map(({ id }) => id);
      return {
        recipeId: runtime.random.pickone([...recipeIds, runtime.createId()]),
        name: runtime.random.word(),
        batchLabel: '1 mix',
        lines: materials.map(({ id }) => ({
          itemId: id,
          qty: runtime.pickInteger(1, fromBags(1)),
        })),
        outputs: products.map(({ id }) => ({
          itemId: id,
          expectedUnits: runtime.pickInteger(2, 30),
        })),
      };
    },
  },
} satisfies Partial<Actions>;
