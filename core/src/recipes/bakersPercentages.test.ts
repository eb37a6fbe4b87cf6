import type { RecipeUnit } from '../quantity';
import { calculateBakersPercentages } from './bakersPercentages';

function createLine(name: string, qty: number, recipeUnit: RecipeUnit = 'g') {
  return { item: { id: name, name, category: 'raw' as const, recipeUnit }, qty };
}

test('measures weighed ingredients against all flours together', () => {
  const percentages = calculateBakersPercentages([
    createLine('Flour', 800),
    createLine('Wheat flour', 200),
    createLine('Salt', 15),
    createLine('Eggs', 2, 'piece'),
  ]);
  expect(Object.fromEntries(percentages)).toEqual({ Flour: 800, 'Wheat flour': 200, Salt: 15 });
});

test('a recipe without flour has no percentages', () => {
  expect(calculateBakersPercentages([createLine('Sugar', 500)]).size).toBe(0);
});
