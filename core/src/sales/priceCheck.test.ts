import { buildPayments } from '@loafbook/test/support/shopBakery';
import { fromNaira, fromUnits, TestBakery } from '@loafbook/test/support/testBakery';
import { AS_DRIVER, VanBakery } from '@loafbook/test/support/vanBakery';

let bakery: TestBakery;
let itemId: string;
beforeEach(() => {
  bakery = new TestBakery();
  itemId = bakery.addProduct({ retailPrice: fromNaira(900) });
  bakery.submitRecord('item.save', { itemId, retailPrice: fromNaira(1000) });
  bakery.receiveStock(itemId, fromUnits(10), fromNaira(600));
});

function buildSaleAtPrice(naira: number) {
  return {
    ...bakery.buildSale(itemId, 1),
    lines: [{ itemId, units: 1, unitPrice: fromNaira(naira) }],
    payments: [{ method: 'cash' as const, amount: fromNaira(naira) }],
  };
}

test('a sale at a former price is refused', () => {
  expect(bakery.getRefusal('sale.make', buildSaleAtPrice(900))).toMatchObject({
    code: 'price_mismatch',
    listedPrice: fromNaira(1000),
  });
});

test('a product without a price cannot be sold', () => {
  bakery.submitRecord('item.save', { itemId, retailPrice: null });
  expect(bakery.getRefusal('sale.make', buildSaleAtPrice(0))?.code).toBe('price_mismatch');
});

test('a late sale at a former price is not flagged', () => {
  bakery.submitRecord('sale.make', buildSaleAtPrice(900), { isLate: true });
  expect(bakery.listFlagReasons()).toEqual([]);
});

test('a late sale at a price that the item never had is flagged', () => {
  bakery.submitRecord('sale.make', buildSaleAtPrice(500), { isLate: true });
  expect(bakery.listFlagReasons()).toEqual([
    { code: 'unlisted_price', itemId, unitPrice: fromNaira(500) },
  ]);
});

test('a material cannot be sold', () => {
  const sale = bakery.buildSale(bakery.addMaterial(), 1);
  expect(bakery.getRefusal('sale.make', sale)?.code).toBe('not_a_product');
});

test.each([
  [false, 'item_archived'],
  [true, undefined],
])('a sale of an archived item with isLate %p has the refusal %p', (isLate, code) => {
  bakery.books.putRow('item', { ...bakery.getRow('item', itemId), archived: true });
  expect(bakery.getRefusal('sale.make', buildSaleAtPrice(1000), { isLate })?.code).toBe(code);
});

test('a late sale of one product at two unlisted prices is flagged with both', () => {
  const lines = [1, 999].flatMap((naira) => buildSaleAtPrice(naira).lines);
  bakery.submitRecord('sale.make', { ...buildSaleAtPrice(1000), lines }, { isLate: true });
  expect(bakery.listFlagReasons()).toMatchObject([
    { unitPrice: fromNaira(1) },
    { unitPrice: fromNaira(999) },
  ]);
});

describe('a van sale at the wholesale price', () => {
  const shop = new VanBakery();
  const sale = {
    outletId: shop.vanId,
    tripId: shop.startTrip(10),
    mode: 'van',
    lines: [{ itemId: shop.loafId, units: 1, unitPrice: fromNaira(850) }],
    payments: buildPayments('cash', 850),
  };

  test('is accepted for a named customer', () => {
    expect(
      shop.getRefusal('sale.make', { ...sale, customerId: shop.customerId }, AS_DRIVER)
    ).toBeNull();
  });

  test('is refused without a customer', () => {
    expect(shop.getRefusal('sale.make', sale, AS_DRIVER)?.code).toBe('price_mismatch');
  });
});
