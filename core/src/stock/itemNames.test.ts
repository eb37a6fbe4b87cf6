import { DoughBakery } from '@loafbook/test/support/doughBakery';

import { findItemByName } from './itemNames';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

test('a name matches regardless of case, accents and spacing', () => {
  const itemId = bakery.addMaterial({ name: 'Ẹyin tuntun' });
  expect(findItemByName(bakery.books, ' eyin  TUNTUN')?.id).toBe(itemId);
});

test('part of a name does not match', () => {
  expect(findItemByName(bakery.books, 'Flo')).toBeUndefined();
});

test('an active item takes precedence over an archived one', () => {
  bakery.submitRecord('item.remove', { itemId: bakery.flourId });
  const itemId = bakery.addMaterial({ name: 'Flour' });
  expect(findItemByName(bakery.books, 'Flour')?.id).toBe(itemId);
});
