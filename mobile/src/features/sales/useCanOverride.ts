import { usePermission } from '@/state/books';
import { useCart } from '@/state/cart';

/** Whether the cart was refused for a reason that this member may override. */
export function useCanOverride(): boolean {
  const isShortOfStock = useCart((cart) => cart.failure?.code === 'insufficient_stock');
  return usePermission('supervise') && isShortOfStock;
}
