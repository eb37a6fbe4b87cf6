import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

const getLoafCost = () => bakery.getRow('item', bakery.loafId).costPerPurchaseUnit;
const typeLoafCost = (naira: number) =>
  bakery.submitRecord('item.save', {
    itemId: bakery.loafId,
    costPerPurchaseUnit: fromNaira(naira),
  });

test("a recipe's cost outranks a typed cost", () => {
  typeLoafCost(5);
  expect(getLoafCost()).toBe(fromNaira(1111.11));
});

test('the cost follows an ingredient price', () => {
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(54_000));
  expect(getLoafCost()).toBe(fromNaira(1000));
});

test("the cost follows a sibling product's retail price", () => {
  bakery.submitRecord('item.save', { itemId: bakery.bunId, retailPrice: fromNaira(500) });
  expect(getLoafCost()).toBe(fromNaira(1000));
});

test('the cost follows a late ingredient price', () => {
  const at = bakery.advanceClock();
  bakery.editRecipe({ outputs: [{ itemId: bakery.loafId, expectedUnits: 100 }] });
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(70_000), { at });
  expect(getLoafCost()).toBe(fromNaira(700));
});

test('the most recently saved recipe sets the cost', () => {
  bakery.addRecipe({ ...bakery.content, outputs: [{ itemId: bakery.loafId, expectedUnits: 100 }] });
  expect(getLoafCost()).toBe(fromNaira(600));
});

test('a product removed from its recipe returns to its typed cost', () => {
  typeLoafCost(5);
  bakery.editRecipe({ outputs: [{ itemId: bakery.bunId, expectedUnits: 300 }] });
  expect(getLoafCost()).toBe(fromNaira(5));
});

test('an ingredient without a price makes the cost unknown', () => {
  bakery.submitRecord('item.save', { itemId: bakery.flourId, costPerPurchaseUnit: null });
  expect(getLoafCost()).toBeNull();
});

test("a packed run's cost outranks later ingredient prices", () => {
  bakery.packRun(bakery.startRunAtPackaging(), 50, 20);
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(90_000));
  expect(getLoafCost()).toBe(fromNaira(1111.11));
});
