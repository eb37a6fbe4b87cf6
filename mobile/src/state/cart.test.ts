import { act, renderHook } from '@testing-library/react-native';

import { addToCart, getCart, startNextCart, useCartUnits } from './cart';
import { workspaceStore, type Workspace } from './workspace';

jest.mock('@/device/ids', () => ({ createId: jest.requireActual('node:crypto').randomUUID }));

const ONE_LOAF = [{ itemId: 'loaf', units: 1 }];
const ONE_BUN = [{ itemId: 'bun', units: 1 }];
const STORED_CART = { saleId: 'stored', lines: ONE_LOAF, lastSaleId: null };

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
