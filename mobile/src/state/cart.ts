// The sale in progress and the parked ones. Each member has their own, which survive a restart.
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import type { CustomerOrder } from '@loafbook/core/orders/tables';
import {
  addLines,
  getLineUnits,
  priceCart,
  setLineUnits,
  subtractLines,
  type CartLine,
  type PricedCart,
} from '@loafbook/core/sales/cart';
import { SELLING_MODES, type SellingMode } from '@loafbook/core/sales/products';
import { daySchema, instantSchema, moneySchema } from '@loafbook/core/schemas';
import { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';

import { createId } from '@/device/ids';
import type { SubmitFailure } from '@/sync/submission';

import { useBooks } from './books';
import { getCurrentTime } from './clock';
import { defineMemberValue } from './memberValues';
import type { PersistedValues } from './persistedValues';
import { isRecordSaved } from './records';
import { getWorkspace, workspaceStore } from './workspace';

const draftSaleSchema = z.object({
  /** The id that the sale will have, so that submitting a cart twice saves one sale. */
  saleId: z.uuid(),
  lines: z.array(z.object({ itemId: z.string(), units: z.int().min(0) })),
  mode: z.enum(SELLING_MODES),
  customerId: z.uuid().nullable(),
  discount: z
    .union([
      z.object({ reason: z.string(), amount: moneySchema }),
      z.object({ reason: z.string(), percent: z.int() }),
    ])
    .nullable(),
  collection: z.object({ orderId: z.uuid(), day: daySchema }).nullable(),
});

const storedCartSchema = draftSaleSchema.extend({
  lastSaleId: z.uuid().nullable(),
  parkedSales: z.array(z.object({ draft: draftSaleSchema, parkedAt: instantSchema })),
});

export type DraftSale = z.infer<typeof draftSaleSchema>;

const storedCartValue = defineMemberValue('cart', storedCartSchema.nullable(), null);

export interface Cart extends z.infer<typeof storedCartSchema> {
  /** Why the last attempt to sell these lines failed. */
  failure: SubmitFailure | null;
}

function createDraft(mode: SellingMode, lines: CartLine[] = []): DraftSale {
  return { saleId: createId(), lines, mode, customerId: null, discount: null, collection: null };
}

/** A mode that the seller chose stays for the next buyer. One that an order set does not. */
function getNextMode({ mode, collection }: DraftSale): SellingMode {
  return collection ? 'retail' : mode;
}

export function hasUnits({ lines }: DraftSale): boolean {
  return lines.some((line) => line.units > 0);
}

function restoreCart(memberValues: PersistedValues): Cart {
  const storedCart = memberValues.getValue(storedCartValue);
  if (!storedCart)
    return { ...createDraft('retail'), lastSaleId: null, parkedSales: [], failure: null };
  const cart = { ...storedCart, failure: null };
  // The app may have stopped between saving the sale and storing the next cart.
  if (isRecordSaved(cart.saleId))
    return { ...cart, ...createDraft(getNextMode(cart)), lastSaleId: cart.saleId };
  return cart;
}

function pickDraft({ saleId, lines, mode, customerId, discount, collection }: Cart): DraftSale {
  return { saleId, lines, mode, customerId, discount, collection };
}

const cartStores = new WeakMap<PersistedValues, StoreApi<Cart>>();

function getCartStore(): StoreApi<Cart> {
  const { memberValues } = getWorkspace();
  let store = cartStores.get(memberValues);
  if (!store) {
    store = createStore(() => restoreCart(memberValues));
    store.subscribe((cart) => {
      const { lastSaleId, parkedSales } = cart;
      memberValues.updateValue(storedCartValue, () => ({
        ...pickDraft(cart),
        lastSaleId,
        parkedSales,
      }));
    });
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

export function priceDraft(books: Books, draft: DraftSale): PricedCart {
  return priceCart(books, draft.lines, draft);
}

export function usePricedCart(): PricedCart {
  const draft = useCart((cart) => cart);
  return useBooks(priceDraft, draft);
}

export function updateCart(changes: Partial<Omit<Cart, 'failure'>>): void {
  getCartStore().setState({ ...changes, failure: null });
}

export function addToCart(additions: readonly CartLine[]): void {
  const cart = getCart();
  const lines = addLines(cart.lines, additions);
  // An abandoned sale's customer, discount and order must not pass to the next buyer.
  updateCart(
    hasUnits(cart) ? { lines } : { lines, customerId: null, discount: null, collection: null }
  );
}

/** A line set to zero stays listed until the next addition, so the rows beneath it do not move. */
export function setCartUnits(itemId: string, units: number): void {
  updateCart({ lines: setLineUnits(getCart().lines, { itemId, units }) });
}

/** Returns the cleared sale, which `resumeSale` restores. */
export function clearCart(): DraftSale {
  const clearedDraft = pickDraft(getCart());
  updateCart(createDraft(getNextMode(clearedDraft)));
  return clearedDraft;
}

function omitParkedSale(saleId: string): Cart['parkedSales'] {
  return getCart().parkedSales.filter(({ draft }) => draft.saleId !== saleId);
}

/** Makes `draft` the sale in progress. The sale that it replaces is parked, unless it is empty. */
export function resumeSale(draft: DraftSale): void {
  const cart = getCart();
  if (cart.saleId === draft.saleId) return;
  const parkedSales = omitParkedSale(draft.saleId);
  if (hasUnits(cart)) parkedSales.push({ draft: pickDraft(cart), parkedAt: getCurrentTime() });
  updateCart({ ...draft, parkedSales });
}

/** Fills the cart from `order`. It replaces any earlier cart for that order, and parks another. */
export function startCollection(
  { id: orderId, customerId, mode, lines }: CustomerOrder,
  day: Day
): void {
  const isForOrder = (draft: DraftSale): boolean => draft.collection?.orderId === orderId;
  if (isForOrder(getCart())) clearCart();
  updateCart({ parkedSales: getCart().parkedSales.filter(({ draft }) => !isForOrder(draft)) });
  resumeSale({
    ...createDraft(mode, addLines([], lines)),
    customerId,
    collection: { orderId, day },
  });
}

export function parkSale(): void {
  resumeSale(createDraft(getNextMode(getCart())));
}

export function setCartFailure(failure: SubmitFailure | null): void {
  getCartStore().setState({ failure });
}

/** Replaces `soldCart` with a new cart, which keeps any units added while the sale was saving. */
export function startNextCart(soldCart: Cart): void {
  const { saleId, lines } = getCart();
  const mode = getNextMode(getCart());
  if (saleId === soldCart.saleId) {
    updateCart({ ...createDraft(mode, subtractLines(lines, soldCart.lines)), lastSaleId: saleId });
  } else {
    // It may have been parked while it was saving.
    updateCart({ parkedSales: omitParkedSale(soldCart.saleId) });
  }
}
