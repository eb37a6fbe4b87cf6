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

  'recipe.setActive': {
    weight: 1,
    buildData({ runtime, books }) {
      const recipe = runtime.pickElement(books.listRows('recipe'));
      return recipe && { recipeId: recipe.id, active: !recipe.active || runtime.random.bool() };
    },
  },

  'item.setPrices': {
    weight: 1,
    buildData({ runtime, books }) {
      const products = runtime.pickSubset(books.findRows('item', 'category', 'finished'));
      const lines = products.map(({ id }) => ({
        itemId: id,
        retailPrice: runtime.pickInteger(1, 200_000),
      }));
      return lines.length > 0 ? { lines } : undefined;
    },
  },
} satisfies Partial<Actions>;
