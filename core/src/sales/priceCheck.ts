import type { Money } from '../money';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { listFieldVersions } from '../review/fieldVersions';
import { flagRecord } from '../review/flagRecord';
import { isProduct, type Item } from '../stock/tables';

/**
 * Checks that `item` is for sale at `unitPrice`. A late or overridden sale keeps the price that
 * was charged, and is flagged if the item never had that price.
 */
export function checkSalePrice(context: RuleContext, item: Item, unitPrice: Money): void {
  const itemId = item.id;
  if (!isProduct(item)) throw new Refusal('not_a_product', { itemId });
  if (item.archived && !context.isLate('item', itemId)) {
    throw new Refusal('item_archived', { itemId });
  }

  const listedPrice = item.retailPrice ?? null;
  if (unitPrice === listedPrice) return;
  if (!context.isLate('item', itemId)) {
    const details = { itemId, unitPrice, listedPrice };
    refuseUnlessOverridden(context.override, { code: 'price_mismatch', ...details });
  }
  const pastPrices = listFieldVersions(context.books, itemId, 'retailPrice');
  if (!pastPrices.some((version) => version.value === unitPrice)) {
    flagRecord(context, { code: 'unlisted_price', itemId, unitPrice }, itemId);
  }
}
