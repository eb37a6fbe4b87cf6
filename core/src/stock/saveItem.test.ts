import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira } from '@loafbook/test/support/testBakery';

import { calculateItemValuation } from './valuation';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

test('a new item needs a factor', () => {
  expect(() => bakery.addMaterial({ factor: undefined })).toThrow(/invalid_record.*factor/);
});

test('a factor must be positive', () => {
  expect(() => bakery.addMaterial({ factor: 0 })).toThrow(/invalid_record.*factor/);
});

test('a product must be counted in pieces', () => {
  expect(() => bakery.addProduct({ recipeUnit: 'g' })).toThrow('product_not_in_pieces');
});

test('edits of different fields both hold', () => {
  const itemId = bakery.flourId;
  bakery.submitRecord('item.save', { itemId, name: 'Bread flour' });
  bakery.submitRecord('item.save', { itemId, reorderLevel: 5 }, { role: 'manager' });
  expect(bakery.getRow('item', itemId)).toMatchObject({ name: 'Bread flour', reorderLevel: 5 });
});

test('a Manager cannot change a selling price', () => {
  const edit = { itemId: bakery.loafId, retailPrice: fromNaira(1) };
  expect(bakery.getRefusal('item.save', edit, { role: 'manager' })).toMatchObject({
    code: 'forbidden',
    permission: 'setPrices',
  });
});

test('a Manager may repeat the unchanged selling price in an edit', () => {
  const edit = { itemId: bakery.loafId, retailPrice: fromNaira(1000) };
  expect(bakery.getRefusal('item.save', edit, { role: 'manager' })).toBeNull();
});

test('a storekeeper may create an item with null prices', () => {
  const itemId = bakery.addMaterial({ retailPrice: null }, { role: 'storekeeper' });
  expect(bakery.getRow('item', itemId).retailPrice).toBeNull();
});

test('an older price edit that arrives last does not replace a newer one', () => {
  const itemId = bakery.loafId;
  const at = bakery.advanceClock();
  bakery.submitRecord('item.save', { itemId, retailPrice: fromNaira(1300) });
  bakery.submitRecord('item.save', { itemId, retailPrice: fromNaira(1100) }, { at });
  expect(bakery.getRow('item', itemId).retailPrice).toBe(fromNaira(1300));
});

test('a new factor leaves past movements unchanged', () => {
  const movements = bakery.listRows('movement');
  bakery.submitRecord('item.save', { itemId: bakery.flourId, factor: fromBags(0.5) });
  expect(bakery.listRows('movement')).toEqual(movements);
});

test('a new factor keeps the cost per purchase unit', () => {
  bakery.submitRecord('item.save', { itemId: bakery.flourId, factor: fromBags(0.5) });
  const valuation = calculateItemValuation(bakery.books, bakery.getRow('item', bakery.flourId));
  expect(valuation.value).toBe(fromNaira(4 * 60_000));
});

test('a cleared cost becomes unknown', () => {
  bakery.submitRecord('item.save', { itemId: bakery.flourId, costPerPurchaseUnit: null });
  expect(bakery.getRow('item', bakery.flourId).unitCost).toBeNull();
});

test('the recipe unit is fixed once the item has history', () => {
  const edit = { itemId: bakery.flourId, recipeUnit: 'ml' };
  expect(bakery.getRefusal('item.save', edit)?.code).toBe('recipe_unit_locked');
});

test('a product cannot become a material', () => {
  const edit = { itemId: bakery.loafId, category: 'raw' };
  expect(bakery.getRefusal('item.save', edit)?.code).toBe('category_locked');
});

test('an unused item can change its unit', () => {
  const edit = { itemId: bakery.addMaterial(), recipeUnit: 'piece' };
  expect(bakery.getRefusal('item.save', edit)).toBeNull();
});

test('a new factor leaves an unknown cost unknown', () => {
  const itemId = bakery.addMaterial({ costPerPurchaseUnit: null });
  bakery.submitRecord('item.save', { itemId, factor: fromBags(0.5) });
  expect(bakery.getRow('item', itemId).unitCost).toBeNull();
});
