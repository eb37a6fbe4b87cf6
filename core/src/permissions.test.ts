import { canAccessOutlet } from './permissions';

test.each([
  ['manager', 'other', true],
  ['cashier', 'shop', true],
  ['cashier', 'other', false],
  ['cashier', null, true],
  ['driver', null, false],
] as const)('a %s assigned to %p may access the shop: %p', (role, outletId, expected) => {
  expect(canAccessOutlet({ role, outletId }, 'shop')).toBe(expected);
});
