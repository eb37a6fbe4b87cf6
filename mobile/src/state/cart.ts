// The sale in progress. Each member has their own cart, which survives a restart.
import {
  addLines,
  getLineUnits,
  priceCart,
  setLineUnits,
  subtractLines,
  type CartLine,
  type PricedCart,
} from '@loafbook/core/sales/cart';
import { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';

import { createId } from '@/device/ids';
import type { SubmitFailure } from '@/sync/replica';

import { useBooks } from './books';
import { defineMemberValue } from './memberValues';
import type { PersistedValues } from './persistedValues';
import { isRecordSaved } from './records';
import { getWorkspace, workspaceStore } from './workspace';

const storedCartSchema = z.object({
  /** The id that the sale will have, so that submitting a cart twice saves one sale. */
  saleId: z.uuid(),
  lines: z.array(z.object({ itemId: z.string(), units: z.int().min(0) })),
  lastSaleId: z.uuid().nullable(),
});

const storedCartValue = defineMemberValue('cart', storedCartSchema.nullable(), null);

export interface Cart extends z.infer<typeof storedCartSchema> {
  /** Why the last attempt to sell these lines failed. */
  failure: SubmitFailure | null;
}

function createCart(lastSaleId: string | null, lines: CartLine[] = []): Cart {
  return { saleId: createId(), lines, lastSaleId, failure: null };
}

function restoreCart(memberValues: PersistedValues): Cart {
  const storedCart = memberValues.getValue(storedCartValue);
  if (!storedCart) return createCart(null);
  // The app may have stopped between saving the sale and storing the next cart.
  if (isRecordSaved(storedCart.saleId)) return createCart(storedCart.saleId);
  return { ...storedCart, failure: null };
}

const cartStores = new WeakMap<PersistedValues, StoreApi<Cart>>();

function getCartStore(): StoreApi<Cart> {
  const { memberValues } = getWorkspace();
  let store = cartStores.get(memberValues);
  if (!store) {
    store = createStore(() => restoreCart(memberValues));
    store.subscribe(({ saleId, lines, lastSaleId }) =>
      memberValues.updateValue(storedCartValue, () => ({ saleId, lines, lastSaleId }))
    );
    cartStores.set(memberValues, store);
  }
  return store;
}

export function getCart(): Cart {
  return getCartStore().getState();
}

export function useCart<Value>(selector: (cart: Cart) => Value): Value {
  return useStore(useStore(workspaceStore, getCartStore), selector);
}

export function useCartUnits(itemId: string): number {
  return useCart((cart) => getLineUnits(cart.lines, itemId));
}

export function usePricedCart(): PricedCart {
  const lines = useCart((cart) => cart.lines);
  return useBooks(priceCart, lines);
}

function setLines(lines: CartLine[]): void {
  getCartStore().setState({ lines, failure: null });
}

export function addToCart(lines: readonly CartLine[]): void {
  setLines(addLines(getCart().lines, lines));
}

/** A line set to zero stays listed until the next addition, so the rows beneath it do not move. */
export function setCartUnits(itemId: string, units: number): void {
  setLines(setLineUnits(getCart().lines, { itemId, units }));
}

export function clearCart(): void {
  setLines([]);
}

export function setCartFailure(failure: SubmitFailure | null): void {
  getCartStore().setState({ failure });
}

/** Replaces `soldCart` with a new cart, which keeps any units added while the sale was saving. */
export function startNextCart(soldCart: Cart): void {
  const remainingLines = subtractLines(getCart().lines, soldCart.lines);
  getCartStore().setState(createCart(soldCart.saleId, remainingLines));
}
