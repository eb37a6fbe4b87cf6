import type { MatchedLine } from '../orders/collection';
import { refuseUnlessOverridden } from '../records/override';
import type { RuleContext } from '../records/recordDefinition';
import { Refusal } from '../records/refusal';
import { listFieldVersions } from '../review/fieldVersions';
import { flagRecord } from '../review/flagRecord';
import type { Item, PRICE_FIELDS } from '../stock/tables';
import type { Sale } from './tables';

type PriceField = (typeof PRICE_FIELDS)[number];

/** Lists the prices that a sale may charge. Without a wholesale price, the retail price applies. */
function listPriceFields(
  item: Item,
  { mode, customerId }: Pick<Sale, 'mode' | 'customerId'>
): [PriceField, ...PriceField[]] {
  if (!item.wholesalePrice) return ['retailPrice'];
  if (mode === 'van' && customerId) return ['retailPrice', 'wholesalePrice'];
  return mode === 'wholesale' ? ['wholesalePrice'] : ['retailPrice'];
}

/**
 * Checks that `item` is for sale at `unitPrice`. A late or overridden sale keeps the price that
 * was charged, and is flagged if the item never had that price.
 */
export function checkSalePrice(
  context: RuleContext,
  item: Item,
  { unitPrice, hasAgreedPrice }: MatchedLine,
  sale: Pick<Sale, 'mode' | 'customerId'>
): void {
  const itemId = item.id;
  if (item.archived && !context.isLate('item', itemId)) {
    throw new Refusal('item_archived', { itemId });
  }

  const priceFields = listPriceFields(item, sale);
  if (hasAgreedPrice || priceFields.some((field) => item[field] === unitPrice)) return;
  if (!context.isLate('item', itemId)) {
    refuseUnlessOverridden(context.override, {
      code: 'price_mismatch',
      itemId,
      unitPrice,
      listedPrice: item[priceFields[0]] ?? null,
    });
  }
  const pastPrices = priceFields.flatMap((field) =>
    listFieldVersions(context.books, itemId, field)
  );
  if (!pastPrices.some((version) => version.value === unitPrice)) {
    flagRecord(context, { code: 'unlisted_price', itemId, unitPrice }, `${itemId}:${unitPrice}`);
  }
}
