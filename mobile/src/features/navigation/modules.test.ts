import { canOpenRoute, getHomeModule, splitModules } from './modules';

test.each([
  ['owner', '/'],
  ['manager', '/'],
  ['storekeeper', '/stock'],
  ['production', '/bake'],
  ['cashier', '/till'],
  ['driver', '/trip'],
] as const)('the home of role %s is %s', (role, expectedHref) => {
  expect(getHomeModule(role).href).toBe(expectedHref);
});

test('modules that exceed five tabs move under More', () => {
  const { tabs, overflow } = splitModules('owner');
  expect(tabs.map(({ name }) => name)).toEqual(['index', 'stock', 'bake', 'till', 'more']);
  expect(overflow.map(({ name }) => name)).toEqual([
    'sales',
    'customers',
    'shift',
    'orders',
    'vans',
    'plan',
    'recipes',
    'expenses',
    'reports',
    'insights',
    'review',
    'team',
    'help',
  ]);
});

test.each([true, false])('a manager’s Trip tab follows isDriving = %s', (isDriving) => {
  const { tabs } = splitModules('manager', isDriving);
  expect(tabs.some(({ name }) => name === 'trip')).toBe(isDriving);
});

test('a role whose modules fit the tab bar has no More tab', () => {
  expect(splitModules('driver').tabs.map(({ name }) => name)).toEqual([
    'trip',
    'till',
    'sales',
    'customers',
    'help',
  ]);
});

test.each([
  ['index', false],
  ['stock/item/[itemId]', false],
  ['till/pay', true],
  ['settings', true],
])('canOpenRoute for a cashier and %s is %s', (routeName, expected) => {
  expect(canOpenRoute('cashier', routeName)).toBe(expected);
});
