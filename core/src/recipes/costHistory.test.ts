import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { listRecipeCostHistory } from './costHistory';

test('costs each change with the content and prices in force at its time', () => {
  const bakery = new DoughBakery();
  bakery.advanceClock();
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(66_000));
  bakery.advanceClock();
  bakery.editRecipe({ lines: [{ itemId: bakery.flourId, qty: fromBags(2) }] });

  const history = listRecipeCostHistory(bakery.books, bakery.getRow('recipe', bakery.recipeId));
  expect(history.slice(-3).map(({ cost }) => cost.batchCost)).toEqual(
    [60_000, 66_000, 132_000].map(fromNaira)
  );
});

test('an ingredient that left the recipe and was then removed stays in its history', () => {
  const bakery = new DoughBakery();
  const itemId = bakery.addMaterial({ name: 'Sugar', costPerPurchaseUnit: fromNaira(80_000) });
  bakery.editRecipe({ lines: [{ itemId, qty: fromBags(1) }] });
  bakery.editRecipe({ lines: bakery.content.lines });
  bakery.submitRecord('item.remove', { itemId });

  const history = listRecipeCostHistory(bakery.books, bakery.getRow('recipe', bakery.recipeId));
  expect(history.at(-2)?.cost.batchCost).toBe(fromNaira(80_000));
});
