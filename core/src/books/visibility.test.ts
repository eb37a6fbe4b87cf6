import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

import type { Role } from '../permissions';
import { ROW_KINDS } from './tables';
import { redactChanges, redactRow } from './visibility';

const bakery = new DoughBakery();
bakery.packRun(bakery.startRunAtPackaging(), 45, 20);
bakery.submitRecord('sale.make', bakery.buildSale(bakery.loafId, 3));
bakery.submitRecord('expense.add', { category: 'Diesel', amount: 100, date: '2026-03-02' });

function listVisibleKinds(role: Role) {
  const books = bakery.buildVisibleBooks(role);
  const teamKinds = ['bakery', 'outlet', 'member'];
  return ROW_KINDS.filter((kind) => !teamKinds.includes(kind) && books.listRows(kind).length > 0);
}

function listVisibleFields(role: Role, pattern: RegExp) {
  const books = bakery.buildVisibleBooks(role);
  const fields = ROW_KINDS.flatMap((kind) => books.listRows(kind).flatMap(Object.keys));
  return fields.filter((field) => pattern.test(field));
}

test.each([
  ['cashier', ['item', 'stockLevel', 'sale', 'saleLine', 'payment']],
  ['driver', ['item']],
  ['storekeeper', ['item', 'costVersion', 'stockLevel', 'movement', 'stockTotal']],
] as const)('a %s receives only %p', (role, kinds) => {
  expect(listVisibleKinds(role)).toEqual(kinds);
});

test('a cashier receives no ingredient', () => {
  expect(bakery.buildVisibleBooks('cashier').getRow('item', bakery.flourId)).toBeUndefined();
});

test('a cashier receives no cost field', () => {
  expect(listVisibleFields('cashier', /cost|value/i)).toEqual([]);
});

test("a cashier receives none of another outlet's sales", () => {
  const cashier = { ...bakery.getMember('cashier'), outletId: bakery.addOutlet('shop') };
  expect(redactRow(cashier, 'sale', bakery.listRows('sale')[0]!)).toBeNull();
});

test('production staff receive no money field', () => {
  expect(listVisibleFields('production', /cost|price|value|amount|total/i)).toEqual([]);
});

test('a storekeeper receives the cost of materials but not of products', () => {
  const items = bakery.buildVisibleBooks('storekeeper').listRows('item');
  expect(items.filter((item) => 'unitCost' in item).map((item) => item.name)).toEqual(['Flour']);
});

test("a storekeeper receives a run's inputs but not its outputs", () => {
  const movements = bakery.buildVisibleBooks('storekeeper').listRows('movement');
  expect(movements.map(({ type }) => type)).toEqual(['receive', 'production_use', 'sale']);
});

test('a storekeeper receives the price that they typed for a product', () => {
  const resale = new DoughBakery();
  resale.receiveStock(resale.bunId, fromUnits(2), fromNaira(90), { role: 'storekeeper' });
  const books = resale.buildVisibleBooks('storekeeper');
  expect(books.findRows('movement', 'itemId', resale.bunId)).toMatchObject([{ value: 18_000 }]);
});

test.each([
  ['cashier', true],
  ['manager', true],
  ['driver', false],
] as const)("a cashier's rejected record reaches a %s: %p", (role, expected) => {
  const rejection = { userId: bakery.getMember('cashier').userId } as never;
  expect(redactRow(bakery.getMember(role), 'rejection', rejection) !== null).toBe(expected);
});

test('a removal reaches every role by default', () => {
  const removal = { kind: 'item', id: bakery.loafId, row: null } as const;
  expect(redactChanges(bakery.getMember('driver'), [removal])).toEqual([removal]);
});
