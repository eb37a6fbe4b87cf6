import { assignIds } from './entries';
import { PRODUCTS, type ProductKey } from './products';
import { SUPPLIES, type SupplyKey } from './supplies';

/** `units` are recipe units per batch. */
interface ItemAmount {
  itemId: string;
  units: number;
}

export interface SampleRecipe {
  id: string;
  name: string;
  lines: ItemAmount[];
  outputs: ItemAmount[];
}

function listAmounts<Key extends string>(
  items: Record<Key, { id: string }>,
  unitsByKey: Partial<Record<Key, number>>
): ItemAmount[] {
  const pairs = Object.entries(unitsByKey) as [Key, number][];
  return pairs.map(([key, units]) => ({ itemId: items[key].id, units }));
}

function defineRecipe(
  name: string,
  lines: Partial<Record<SupplyKey, number>>,
  outputs: Partial<Record<ProductKey, number>>
): Omit<SampleRecipe, 'id'> {
  return { name, lines: listAmounts(SUPPLIES, lines), outputs: listAmounts(PRODUCTS, outputs) };
}

export const RECIPES = assignIds('recipe', {
  agegeDough: defineRecipe(
    'Agege dough',
    { flour: 12_500, sugar: 1750, margarine: 750, yeast: 125, salt: 190, milk: 150, breadBags: 28 },
    { agegeBread: 20, familyLoaf: 8 }
  ),
  butterDough: defineRecipe(
    'Butter dough',
    {
      flour: 10_000,
      sugar: 1400,
      margarine: 1200,
      yeast: 120,
      salt: 150,
      milk: 300,
      eggs: 10,
      breadBags: 15,
    },
    { slicedBread: 15, butterBun: 48 }
  ),
  meatPie: defineRecipe(
    'Meat pies',
    { flour: 2000, margarine: 1000, beef: 1000, potatoes: 1000, eggs: 4, salt: 30, snackBags: 30 },
    { meatPie: 30 }
  ),
  sausageRoll: defineRecipe(
    'Sausage rolls',
    { flour: 2000, margarine: 900, sausage: 1300, eggs: 3, salt: 25, snackBags: 40 },
    { sausageRoll: 40 }
  ),
  doughnut: defineRecipe(
    'Doughnuts',
    { flour: 2500, sugar: 500, margarine: 250, yeast: 40, eggs: 5, oil: 900, snackBags: 50 },
    { doughnut: 50 }
  ),
  chinChin: defineRecipe(
    'Chin chin',
    { flour: 2000, sugar: 400, margarine: 250, milk: 100, eggs: 3, oil: 700, snackBags: 24 },
    { chinChin: 24 }
  ),
  cupcake: defineRecipe(
    'Cupcakes',
    { flour: 600, sugar: 450, margarine: 500, milk: 80, eggs: 10, cupcakeCases: 24 },
    { cupcake: 24 }
  ),
});
