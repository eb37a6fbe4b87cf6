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
