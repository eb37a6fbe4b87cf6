// What the bakery bakes. Prices are in naira.
import { assignIds } from './entries';

export const PRODUCTS = assignIds('item', {
  agegeBread: { name: 'Agege bread', retailPrice: 1200, wholesalePrice: 1050 },
  familyLoaf: { name: 'Family loaf', retailPrice: 2000, wholesalePrice: 1750 },
  slicedBread: { name: 'Sliced bread', retailPrice: 1800, wholesalePrice: 1600 },
  // The wholesale margin is thin, so that a rise in margarine raises a margin alert.
  butterBun: { name: 'Butter bun', retailPrice: 250, wholesalePrice: 185 },
  meatPie: { name: 'Meat pie', retailPrice: 900, wholesalePrice: 800 },
  sausageRoll: { name: 'Sausage roll', retailPrice: 600, wholesalePrice: 500 },
  doughnut: { name: 'Doughnut', retailPrice: 350, wholesalePrice: 300 },
  chinChin: { name: 'Chin chin', retailPrice: 600, wholesalePrice: 500 },
  cupcake: { name: 'Cupcake', retailPrice: 500, wholesalePrice: 420 },
});

export type ProductKey = keyof typeof PRODUCTS;
