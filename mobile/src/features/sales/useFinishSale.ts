import type { RecordData } from '@loafbook/core/records/registry';
import type { Till } from '@loafbook/core/sales/till';

import { submitWithOverride } from '@/features/override/submitWithOverride';
import { getBooks } from '@/state/books';
import { type Cart, getCart, priceDraft, setCartFailure, startNextCart } from '@/state/cart';
import type { SubmitOutcome } from '@/sync/submission';
import { useHaptics } from '@/ui';

import { useTill } from './useTill';

export type Checkout = Pick<RecordData<'sale.make'>, 'payments' | 'cashTendered'>;

async function submitCart(cart: Cart, till: Till, checkout: Checkout): Promise<SubmitOutcome> {
  const { customerId } = cart;
  const mode = till.tripId ? 'van' : cart.mode;
  const pricedCart = priceDraft(getBooks(), cart);
  const pricedLines = pricedCart.lines.filter((line) => line.units > 0);
  const refusal = pricedLines.find((line) => line.refusal)?.refusal;
  if (refusal) return { ok: false, reason: refusal };

  const lines = pricedLines.map(({ itemId, units, unitPrice }) => ({ itemId, units, unitPrice }));
  const amount = pricedCart.discountAmount;
  const discount = cart.discount && amount > 0 ? { amount, reason: cart.discount.reason } : null;
  const collection = cart.collection && { ...cart.collection, depositUsed: pricedCart.depositUsed };
  return submitWithOverride(
    'sale.make',
    { ...till, mode, customerId, lines, discount, collection, ...checkout },
    { id: cart.saleId }
  );
}

/** Returns a function that saves the cart as a sale, or else sets the cart's `failure`. */
export function useFinishSale(onSold?: () => void): (checkout: Checkout) => Promise<void> {
  const till = useTill();
  const playHaptic = useHaptics();

  return async (checkout) => {
    const cart = getCart();
    if (!till || cart.lines.length === 0) return;
    const outcome = await submitCart(cart, till, checkout);
    const isAlreadyFinished = getCart().saleId !== cart.saleId;
    if (outcome.ok) startNextCart(cart);
    if (isAlreadyFinished) return;

    playHaptic(outcome.ok ? 'success' : 'error');
    if (outcome.ok) {
      onSold?.();
    } else {
      setCartFailure(outcome.reason);
    }
  };
}
