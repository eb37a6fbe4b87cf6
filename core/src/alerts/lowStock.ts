import { requireRow } from '../books/books';
import { formatPurchaseQuantity } from '../quantity';
import type { RuleContext } from '../records/recordDefinition';
import { getTotalStock, isLowStock, listChangedItemIds } from '../stock/levels';
import { raiseAlert } from './raiseAlert';

/** Compares before and after the whole record, so an alert fires once and recovery re-arms it. */
export function raiseLowStockAlerts(context: RuleContext): void {
  const { books } = context;
  for (const itemId of listChangedItemIds(books)) {
    const before = books.base.getRow('item', itemId);
    const item = requireRow(books, 'item', itemId);
    if (!before || !isLowStock(books, item) || isLowStock(books.base, before)) continue;

    const qty = getTotalStock(books, itemId);
    raiseAlert(context, {
      kind: 'low_stock',
      itemId,
      message: `${item.name} is below its reorder level: ${formatPurchaseQuantity(qty, item)} left`,
      details: { qty, reorderLevel: item.reorderLevel },
    });
  }
}
