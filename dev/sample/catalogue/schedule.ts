import type { OutletKey } from '../outlets';
import { RECIPES, type SampleRecipe } from './recipes';

export interface ScheduledRun {
  hour: number;
  outlet: OutletKey;
  recipe: SampleRecipe;
}

/** A run starts every two hours, day and night, so the board always has one in each stage. */
export const PRODUCTION_SCHEDULE: ScheduledRun[] = [
  { hour: 0, outlet: 'shop', recipe: RECIPES.agegeDough },
  { hour: 2, outlet: 'shop', recipe: RECIPES.butterDough },
  { hour: 4, outlet: 'shop', recipe: RECIPES.meatPie },
  { hour: 6, outlet: 'shop', recipe: RECIPES.sausageRoll },
  { hour: 8, outlet: 'shop', recipe: RECIPES.doughnut },
  { hour: 10, outlet: 'shop', recipe: RECIPES.agegeDough },
  { hour: 12, outlet: 'shop', recipe: RECIPES.meatPie },
  { hour: 14, outlet: 'shop', recipe: RECIPES.cupcake },
  { hour: 16, outlet: 'shop', recipe: RECIPES.chinChin },
  { hour: 18, outlet: 'store', recipe: RECIPES.butterDough },
  { hour: 20, outlet: 'store', recipe: RECIPES.agegeDough },
  { hour: 22, outlet: 'store', recipe: RECIPES.agegeDough },
];
