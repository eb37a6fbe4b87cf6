import { act, renderHook } from '@testing-library/react-native';

import {
  addToCart,
  getCart,
  parkSale,
  resumeSale,
  setCartUnits,
  startNextCart,
  updateCart,
  useCartUnits,
} from './cart';
import { workspaceStore, type Workspace } from './workspace';

jest.mock('@/device/ids', () => ({ createId: jest.requireActual('node:crypto').randomUUID }));
jest.mock('./clock', () => ({ getCurrentTime: () => '2026-01-05T08:00:00.000Z' }));

const TERMS = { customerId: 'customer', discount: { percent: 5, reason: 'Regular' } };
const ONE_LOAF = [{ itemId: 'loaf', units: 1 }];
const ONE_BUN = [{ itemId: 'bun', units: 1 }];
const STORED_CART = {
  saleId: 'stored',
  lines: ONE_LOAF,
  mode: 'retail',
  lastSaleId: null,
  parkedSales: [],
};

function openWorkspace({ storedCart = null as object | null, isSaleSaved = false } = {}) {
  const memberValues = { getValue: () => storedCart, updateValue: jest.fn() };
  const engine = { isRecordSaved: () => isSaleSaved };
  workspaceStore.setState({ memberValues, engine } as unknown as Workspace, true);
}

test('a stored cart keeps its sale id', () => {
  openWorkspace({ storedCart: STORED_CART });
  expect(getCart()).toMatchObject(STORED_CART);
});

test('a stored cart whose sale was saved before a crash is not restored', () => {
  openWorkspace({ storedCart: STORED_CART, isSaleSaved: true });
  expect(getCart()).toMatchObject({ lines: [], lastSaleId: STORED_CART.saleId });
});

test('a product added while a sale is saving moves to the next cart', () => {
  openWorkspace({ storedCart: STORED_CART });
  const soldCart = getCart();
  addToCart(ONE_BUN);
  startNextCart(soldCart);
  expect(getCart().lines).toEqual(ONE_BUN);
});

test("another member does not get the previous member's cart", () => {
  openWorkspace();
  addToCart(ONE_LOAF);
  openWorkspace();
  expect(getCart().lines).toEqual([]);
});

test("adding one product does not render another product's subscriber", () => {
  openWorkspace();
  const useTrackedUnits = jest.fn(useCartUnits);
  renderHook(useTrackedUnits, { initialProps: 'bun' });
  act(() => addToCart(ONE_LOAF));
  expect(useTrackedUnits).toHaveBeenCalledTimes(1);
});

describe('a sale with a customer and a discount', () => {
  beforeEach(() => {
    openWorkspace({ storedCart: STORED_CART });
    updateCart(TERMS);
  });

  test('is resumed as it was parked', () => {
    parkSale();
    resumeSale(getCart().parkedSales[0]!.draft);
    expect(getCart()).toMatchObject({ ...STORED_CART, ...TERMS });
  });

  test('parks the sale in progress when it is resumed', () => {
    parkSale();
    addToCart(ONE_BUN);
    resumeSale(getCart().parkedSales[0]!.draft);
    expect(getCart().parkedSales).toMatchObject([{ draft: { lines: ONE_BUN } }]);
  });

  test('does not stay parked once it is saved', () => {
    const soldCart = getCart();
    parkSale();
    startNextCart(soldCart);
    expect(getCart().parkedSales).toEqual([]);
  });

  test('passes neither to the next buyer when it is emptied', () => {
    setCartUnits('loaf', 0);
    addToCart(ONE_BUN);
    expect(getCart()).toMatchObject({ customerId: null, discount: null });
  });
});
