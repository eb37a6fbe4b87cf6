import { randomUUID } from 'node:crypto';

import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromBags, fromNaira, fromUnits } from '@loafbook/test/support/testBakery';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
  bakery.submitRecord('item.save', { itemId: bakery.flourId, reorderLevel: fromUnits(60_000) });
  bakery.startRun();
});

test('stock that stays below its level alerts once', () => {
  bakery.startRun(0.5);
  expect(bakery.listRows('alert')).toMatchObject([{ details: { qty: fromBags(1) } }]);
});

test('the alert re-arms after stock recovers', () => {
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(60_000));
  bakery.startRun();
  expect(bakery.listRows('alert')).toHaveLength(2);
});

test('a new item without stock raises no alert', () => {
  bakery.addMaterial({ reorderLevel: fromBags(1) });
  expect(bakery.listRows('alert')).toHaveLength(1);
});

test('an alert is read per person', () => {
  bakery.submitRecord('alert.read', { alertIds: [bakery.listRows('alert')[0]!.id, randomUUID()] });
  expect(bakery.buildVisibleBooks('owner').listRows('alert')).toMatchObject([{ read: true }]);
  expect(bakery.buildVisibleBooks('storekeeper').listRows('alert')).toMatchObject([
    { read: false },
  ]);
});
