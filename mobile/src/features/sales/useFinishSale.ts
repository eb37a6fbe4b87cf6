import type { RecordData } from '@loafbook/core/records/registry';
import { priceCart } from '@loafbook/core/sales/cart';

import { submitWithOverride } from '@/features/override/submitWithOverride';
import { getBooks } from '@/state/books';
import { type Cart, getCart, setCartFailure, startNextCart } from '@/state/cart';
import { useWorkingOutlet } from '@/state/outlets';
import type { SubmitOutcome } from '@/sync/replica';
import { useHaptics } from '@/ui';

export type Checkout = Pick<RecordData<'sale.make'>, 'payments' | 'cashTendered'>;

async function submitCart(
  cart: Cart,
  outletId: string,
  checkout: Checkout
): Promise<SubmitOutcome> {
  const pricedLines = priceCart(getBooks(), cart.lines).lines.filter((line) => line.units > 0);
  const refusal = pricedLines.find((line) => line.refusal)?.refusal;
  if (refusal) return { ok: false, reason: refusal };

  const lines = pricedLines.map(({ itemId, units, unitPrice }) => ({ itemId, units, unitPrice }));
  return submitWithOverride(
    'sale.make',
    { outletId, mode: 'retail', lines, ...checkout },
    { id: cart.saleId }
  );
}

/** Returns a function that saves the cart as a sale, or else sets the cart's `failure`. */
export function useFinishSale(onSold?: () => void): (checkout: Checkout) => Promise<void> {
  const outlet = useWorkingOutlet();
  const playHaptic = useHaptics();

  return async (checkout) => {
    const cart = getCart();
    if (!outlet || cart.lines.length === 0) return;
    const outcome = await submitCart(cart, outlet.id, checkout);
    const isAlreadyFinished = getCart().saleId !== cart.saleId;
    if (isAlreadyFinished) return;

    playHaptic(outcome.ok ? 'success' : 'error');
    if (outcome.ok) {
      startNextCart(cart);
      onSold?.();
    } else {
      setCartFailure(outcome.reason);
    }
  };
}
