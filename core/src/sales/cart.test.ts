import { buildCashPayment, OrderBakery } from '@loafbook/test/support/orderBakery';
import { ShopBakery } from '@loafbook/test/support/shopBakery';
import { fromNaira, TestBakery } from '@loafbook/test/support/testBakery';

import { LIMITS } from '../limits';
import { addLines, priceCart, setLineUnits, subtractLines } from './cart';

const createLines = (unitsByItem: Record<string, number>) =>
  Object.entries(unitsByItem).map(([itemId, units]) => ({ itemId, units }));

describe('editing lines', () => {
  const lines = createLines({ loaf: 2, bun: 1 });

  test('adding to a line keeps its index', () => {
    expect(addLines(lines, createLines({ loaf: 1 }))).toEqual(createLines({ loaf: 3, bun: 1 }));
  });

  test('a line set to zero stays listed', () => {
    const editedLines = setLineUnits(lines, { itemId: 'loaf', units: 0 });
    expect(editedLines).toEqual(createLines({ loaf: 0, bun: 1 }));
  });

  test('an addition removes the lines without units', () => {
    const additions = createLines({ pie: 1 });
    expect(addLines(createLines({ loaf: 0 }), additions)).toEqual(additions);
  });

  test('subtracting a sale leaves the units added since', () => {
    const soldLines = createLines({ loaf: 1, bun: 1 });
    expect(subtractLines(lines, soldLines)).toEqual(createLines({ loaf: 1 }));
  });
});

describe('priceCart', () => {
  let bakery: TestBakery;
  beforeEach(() => {
    bakery = new TestBakery();
  });

  test.each([
    ['its wholesale price', fromNaira(800), fromNaira(800)],
    ['retail without a wholesale price', null, fromNaira(1000)],
  ])('wholesale mode charges %s', (_, wholesalePrice, expectedTotal) => {
    const itemId = bakery.addProduct({ retailPrice: fromNaira(1000), wholesalePrice });
    const cart = priceCart(bakery.books, [{ itemId, units: 1 }], { mode: 'wholesale' });
    expect(cart.total).toBe(expectedTotal);
  });

  test('a percentage discount rounds down', () => {
    const itemId = bakery.addProduct({ retailPrice: fromNaira(10.5) });
    const discount = { percent: 15, reason: 'Regular' };
    const cart = priceCart(bakery.books, [{ itemId, units: 1 }], { discount });
    expect(cart).toMatchObject({ subtotal: 1050, discountAmount: 157, total: 893 });
  });

  test('adds up units and amounts', () => {
    const lines = [
      { itemId: bakery.addProduct({ retailPrice: fromNaira(1200) }), units: 3 },
      { itemId: bakery.addProduct({ retailPrice: fromNaira(250) }), units: 2 },
    ];
    expect(priceCart(bakery.books, lines)).toMatchObject({ unitCount: 5, total: fromNaira(4100) });
  });

  test.each([null, 0])('refuses a product whose retailPrice is %p', (retailPrice) => {
    const { lines } = priceCart(bakery.books, [
      { itemId: bakery.addProduct({ retailPrice }), units: 1 },
    ]);
    expect(lines[0]?.refusal).toMatchObject({ code: 'price_mismatch', listedPrice: null });
  });

  test('refuses an archived product', () => {
    const itemId = bakery.addProduct();
    bakery.books.putRow('item', { ...bakery.getRow('item', itemId), archived: true });
    const { lines } = priceCart(bakery.books, [{ itemId, units: 1 }]);
    expect(lines[0]?.refusal?.code).toBe('item_archived');
  });

  test('refuses a line whose amount would overflow', () => {
    const itemId = bakery.addProduct({ retailPrice: LIMITS.money });
    const { lines } = priceCart(bakery.books, [{ itemId, units: 999_999 }]);
    expect(lines[0]?.refusal?.code).toBe('amount_too_large');
  });

  test('omits a line whose item does not exist', () => {
    expect(priceCart(bakery.books, createLines({ missing: 1 })).lines).toEqual([]);
  });
});

test('a discount by amount comes off the total', () => {
  const { books, loafId } = new ShopBakery();
  const discount = { amount: fromNaira(150), reason: 'Regular' };
  expect(priceCart(books, [{ itemId: loafId, units: 2 }], { discount }).total).toBe(
    fromNaira(1850)
  );
});

test('a collection is due at the agreed price, less the deposit', () => {
  const shop = new OrderBakery();
  const orderId = shop.placeOrder({ deposit: buildCashPayment(4000) });
  shop.submitRecord('item.save', { itemId: shop.loafId, retailPrice: fromNaira(1200) });
  const cart = priceCart(shop.books, [{ itemId: shop.loafId, units: 10 }], {
    collection: { orderId },
  });
  expect(cart).toMatchObject({ total: fromNaira(10_000), amountDue: fromNaira(6000) });
});
