// What the bakery buys: ingredients, packaging and drinks for resale. Prices are in naira.
import type { RecipeUnit } from '@loafbook/core/quantity';
import type { ItemCategory } from '@loafbook/core/stock/tables';

import { assignIds } from './entries';

const SUPPLIERS = {
  depot: { supplier: 'Alhaji Bello Flour Depot', category: 'raw' },
  market: { supplier: 'Mile 12 Market', category: 'raw' },
  packaging: { supplier: 'Mushin Nylon and Packs', category: 'packaging' },
  drinks: { supplier: 'Mama Chidi Drinks', category: 'finished' },
} as const;

interface SupplyOptions {
  /** Bought only a few days at a time, which keeps it below its reorder level. */
  isScarce?: boolean;
  resale?: { retailPrice: number; unitsPerDay: number };
}

export interface Supply extends SupplyOptions {
  id: string;
  name: string;
  supplier: string;
  category: ItemCategory;
  purchaseUnit: string;
  /** Recipe units per purchase unit. */
  size: number;
  recipeUnit: RecipeUnit;
  /** Per purchase unit. */
  cost: number;
  /** In purchase units. */
  reorderLevel: number;
}

function defineSupply(
  name: string,
  supplierKey: keyof typeof SUPPLIERS,
  [purchaseUnit, size, recipeUnit]: [string, number, RecipeUnit],
  terms: Pick<Supply, 'cost' | 'reorderLevel'> & SupplyOptions
): Omit<Supply, 'id'> {
  return { name, ...SUPPLIERS[supplierKey], purchaseUnit, size, recipeUnit, ...terms };
}

export const SUPPLIES = assignIds('item', {
  flour: defineSupply('Flour', 'depot', ['bag', 50_000, 'g'], { cost: 60_000, reorderLevel: 3 }),
  sugar: defineSupply('Sugar', 'depot', ['bag', 50_000, 'g'], { cost: 82_000, reorderLevel: 0.5 }),
  margarine: defineSupply('Margarine', 'depot', ['carton', 15_000, 'g'], {
    cost: 46_000,
    reorderLevel: 1,
  }),
  yeast: defineSupply('Yeast', 'depot', ['pack', 500, 'g'], {
    cost: 3600,
    reorderLevel: 10,
    isScarce: true,
  }),
  salt: defineSupply('Salt', 'depot', ['pack', 1000, 'g'], { cost: 650, reorderLevel: 2 }),
  milk: defineSupply('Milk powder', 'depot', ['tin', 2500, 'g'], { cost: 24_000, reorderLevel: 1 }),
  oil: defineSupply('Vegetable oil', 'market', ['keg', 25_000, 'ml'], {
    cost: 72_000,
    reorderLevel: 0.1,
  }),
  eggs: defineSupply('Eggs', 'market', ['crate', 30, 'piece'], { cost: 5800, reorderLevel: 2 }),
  beef: defineSupply('Minced beef', 'market', ['pack', 1000, 'g'], { cost: 7000, reorderLevel: 2 }),
  sausage: defineSupply('Sausage meat', 'market', ['pack', 1000, 'g'], {
    cost: 5500,
    reorderLevel: 2,
  }),
  potatoes: defineSupply('Irish potatoes', 'market', ['basket', 5000, 'g'], {
    cost: 8000,
    reorderLevel: 0.5,
  }),
  breadBags: defineSupply('Bread bags', 'packaging', ['pack', 100, 'piece'], {
    cost: 3500,
    reorderLevel: 3,
  }),
  snackBags: defineSupply('Snack bags', 'packaging', ['pack', 100, 'piece'], {
    cost: 1500,
    reorderLevel: 2,
  }),
  cupcakeCases: defineSupply('Cupcake cases', 'packaging', ['pack', 100, 'piece'], {
    cost: 1200,
    reorderLevel: 3,
    isScarce: true,
  }),
  malt: defineSupply('Malt drink', 'drinks', ['carton', 24, 'piece'], {
    cost: 14_400,
    reorderLevel: 0.5,
    resale: { retailPrice: 800, unitsPerDay: 14 },
  }),
  water: defineSupply('Bottled water', 'drinks', ['pack', 12, 'piece'], {
    cost: 2300,
    reorderLevel: 1,
    resale: { retailPrice: 300, unitsPerDay: 14 },
  }),
});

export type SupplyKey = keyof typeof SUPPLIES;
