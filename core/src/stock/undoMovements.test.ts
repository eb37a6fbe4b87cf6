import { DoughBakery } from '@loafbook/test/support/doughBakery';
import {
  fromBags,
  fromNaira,
  fromUnits,
  type RecordOptions,
} from '@loafbook/test/support/testBakery';

let bakery: DoughBakery;
beforeEach(() => {
  bakery = new DoughBakery();
});

function undoRecord(recordId: string, options?: RecordOptions) {
  const movementIds = [bakery.listRows('movement').find(({ refId }) => refId === recordId)!.id];
  bakery.submitRecord('stock.undo', { movementIds }, options);
}

function withdrawBag(type: 'stock.waste' | 'stock.issue', options?: RecordOptions) {
  const { outletId, flourId: itemId } = bakery;
  return bakery.submitRecord(type, { outletId, itemId, qty: fromBags(1), reason: 'Wet' }, options);
}

test.each([
  ['stock.waste', 'waste'],
  ['stock.issue', 'issued'],
] as const)('%s is a loss of kind %s', (type, kind) => {
  withdrawBag(type);
  expect(bakery.getProfit().losses[kind]).toBe(fromNaira(60_000));
});

test('undone waste comes back at its original cost', () => {
  const wasteId = withdrawBag('stock.waste');
  bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(70_000));
  undoRecord(wasteId);
  expect(bakery.getProfit().losses.waste).toBe(0);
});

test("undoing a mistyped receipt restores the item's cost", () => {
  undoRecord(bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(600_000)));
  expect(bakery.getRow('item', bakery.flourId).costPerPurchaseUnit).toBe(fromNaira(60_000));
});

test('undoing a receipt takes it out of purchases', () => {
  undoRecord(bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(600_000)));
  expect(bakery.getProfit().purchases).toBe(fromNaira(120_000));
});

test('a movement can be undone only once', () => {
  const wasteId = withdrawBag('stock.waste');
  undoRecord(wasteId);
  expect(() => undoRecord(wasteId, { isLate: true })).toThrow('already_reversed');
});

test("a run's movement cannot be undone", () => {
  expect(() => undoRecord(bakery.startRun())).toThrow('not_reversible');
});

test("a storekeeper cannot undo another person's movement", () => {
  expect(() => undoRecord(withdrawBag('stock.issue'), { role: 'storekeeper' })).toThrow(
    'forbidden'
  );
});

test("a storekeeper's undo is listed in Review", () => {
  undoRecord(withdrawBag('stock.issue', { role: 'storekeeper' }), { role: 'storekeeper' });
  expect(bakery.listFlagReasons()).toMatchObject([{ code: 'reversal', movementType: 'issue' }]);
});

test('opening stock can be undone', () => {
  const lines = [
    { itemId: bakery.loafId, qty: fromUnits(40), costPerPurchaseUnit: fromNaira(600) },
  ];
  undoRecord(
    bakery.submitRecord('stock.receive', { outletId: bakery.outletId, opening: true, lines })
  );
  expect(bakery.getStock(bakery.loafId)).toBe(0);
});

test('undoing waste of an unknown cost recovers no loss, although the cost is known by then', () => {
  const itemId = bakery.addMaterial({ name: 'Sugar', costPerPurchaseUnit: null });
  const line = { outletId: bakery.outletId, itemId, qty: fromBags(1) };
  bakery.submitRecord('stock.adjust', { ...line, reason: 'Found' });
  const wasteId = bakery.submitRecord('stock.waste', { ...line, reason: 'Wet' });
  bakery.receiveStock(itemId, fromBags(1), fromNaira(80_000));
  undoRecord(wasteId);
  expect(bakery.getProfit().losses.waste).toBe(0);
});

test('a device that has pruned its cost history can still undo a receipt', () => {
  const receiptId = bakery.receiveStock(bakery.flourId, fromBags(1), fromNaira(70_000));
  for (const { id } of bakery.listRows('costVersion')) bakery.books.removeRow('costVersion', id);
  undoRecord(receiptId);
  expect(bakery.getStock(bakery.flourId)).toBe(fromBags(2));
});
