import { LIMITS } from '@loafbook/core/limits';
import { getLineUnits } from '@loafbook/core/sales/cart';
import type { Item } from '@loafbook/core/stock/tables';

import { i18next } from '@/i18n';
import { addToCart, getCart, getCartPrice } from '@/state/cart';
import { showToast } from '@/ui';

export function getUnavailableKey(product: Item): 'sales.tile.archived' | 'sales.tile.unpriced' {
  return product.archived ? 'sales.tile.archived' : 'sales.tile.unpriced';
}

/** Adds `units` of `product` to the cart, or shows why it cannot. */
export function addProduct(product: Item, units: number): void {
  const cart = getCart();
  const limit = LIMITS.linesPerRecord;
  if (getCartPrice(cart, product) === null) {
    showToast(i18next.t(`${getUnavailableKey(product)}.message`, { name: product.name }), {
      status: 'warning',
    });
  } else if (getLineUnits(cart.lines, product.id) === 0 && cart.lines.length >= limit) {
    showToast(i18next.t('sales.cart.full', { limit }), { status: 'warning' });
  } else {
    addToCart([{ itemId: product.id, units }]);
  }
}
