import { LIMITS } from '@loafbook/core/limits';
import { getCartPrice, getLineUnits } from '@loafbook/core/sales/cart';
import type { Item } from '@loafbook/core/stock/tables';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';
import { addToCart, getCart } from '@/state/cart';
import { showToast } from '@/ui';

export function getUnavailableKey(product: Item): 'sales.tile.archived' | 'sales.tile.unpriced' {
  return product.archived ? 'sales.tile.archived' : 'sales.tile.unpriced';
}

/** Adds `units` of `product` to the cart, or shows why it cannot. */
export function addProduct(product: Item, units: number): void {
  const cart = getCart();
  const limit = LIMITS.linesPerRecord;
  if (getCartPrice(getBooks(), product, cart.mode, cart.collection) === null) {
    showToast(i18next.t(`${getUnavailableKey(product)}.message`, { name: product.name }), {
      status: 'warning',
    });
  } else if (getLineUnits(cart.lines, product.id) === 0 && cart.lines.length >= limit) {
    showToast(i18next.t('sales.cart.full', { limit }), { status: 'warning' });
  } else {
    addToCart([{ itemId: product.id, units }]);
  }
}
