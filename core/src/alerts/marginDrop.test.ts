import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
  bakery.editRecipe({ outputs: [{ itemId: bakery.loafId, expectedUnits: 100 }] });
});

function receiveFlourAt(...prices: number[]) {
  for (const naira of prices) bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(naira));
}

test('the alert names the ingredient and the margin before and after', () => {
  receiveFlourAt(90_000);
  expect(bakery.listRows('alert')).toMatchObject([
    { message: 'The margin on Loaf fell from 40% to 10% because Flour rose by ₦30,000' },
  ]);
});

test.each([
  ['exactly 15%', [85_000], 0],
  ['a second rise while low', [90_000, 95_000], 1],
  ['turning negative', [90_000, 101_000, 110_000], 2],
  ['a rise after recovery', [90_000, 60_000, 90_000], 2],
])('%s (flour at %j) raises %i alerts', (_, prices, alertCount) => {
  receiveFlourAt(...prices);
  expect(bakery.listRows('alert')).toHaveLength(alertCount);
});

test('a rise alerts when the wholesale margin was already low', () => {
  bakery.submitRecord('item.save', { itemId: bakery.loafId, wholesalePrice: fromNaira(650) });
  receiveFlourAt(61_000);
  expect(bakery.listRows('alert')).toMatchObject([{ details: { priceField: 'wholesalePrice' } }]);
});

test("the threshold is the bakery's setting", () => {
  bakery.submitRecord('bakery.update', { minMarginPercent: 40 });
  receiveFlourAt(61_000);
  expect(bakery.listRows('alert')).toHaveLength(1);
});

test('a costlier recipe alerts without an ingredient as its cause', () => {
  bakery.editRecipe({ outputs: [{ itemId: bakery.loafId, expectedUnits: 65 }] });
  expect(bakery.listRows('alert')).toMatchObject([{ details: { cause: null } }]);
});

test('a product that is bought in alerts on its own cost', () => {
  const itemId = bakery.addProduct({ costPerPurchaseUnit: fromNaira(700) });
  bakery.receiveStock(itemId, fromUnits(1), fromNaira(900));
  expect(bakery.listRows('alert')).toMatchObject([{ itemId, details: { cause: { itemId } } }]);
});

test('a lower minimum margin re-arms the alert', () => {
  receiveFlourAt(90_000);
  bakery.submitRecord('bakery.update', { minMarginPercent: 5 });
  receiveFlourAt(97_000);
  expect(bakery.listRows('alert')).toHaveLength(2);
});

test('a new product with a low margin is saved without an alert', () => {
  bakery.addProduct({ costPerPurchaseUnit: fromNaira(950) });
  expect(bakery.listRows('alert')).toEqual([]);
});

test('the minimum margin can change after a product that alerted is deleted', () => {
  const itemId = bakery.addProduct({ name: 'Cola', costPerPurchaseUnit: fromNaira(500) });
  bakery.submitRecord('item.save', { itemId, costPerPurchaseUnit: fromNaira(950) });
  bakery.submitRecord('item.remove', { itemId });
  expect(bakery.getRefusal('bakery.update', { minMarginPercent: 3 })).toBeNull();
});
