// A cart holds units only. Prices are read from the books, so it follows price changes.
import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import { LIMITS } from '../limits';
import { ZERO_MONEY, type Money } from '../money';
import type { RefusalReason } from '../records/refusal';
import type { Item } from '../stock/tables';
import { calculateSaleTotal } from './amounts';
import { getSellingPrice } from './products';

export interface CartLine {
  itemId: string;
  /** May be zero while the line is being edited. */
  units: number;
}

export interface PricedCartLine extends CartLine {
  name: string;
  /** Zero when `refusal` is set. */
  unitPrice: Money;
  /** Why the line cannot be sold, online or offline. */
  refusal: RefusalReason | null;
}

export interface PricedCart {
  lines: PricedCartLine[];
  unitCount: number;
  total: Money;
}

export function getLineUnits(lines: readonly CartLine[], itemId: string): number {
  return lines.find((line) => line.itemId === itemId)?.units ?? 0;
}

/** Updates the item's line in place, or appends one. */
export function setLineUnits(lines: readonly CartLine[], { itemId, units }: CartLine): CartLine[] {
  if (!lines.some((line) => line.itemId === itemId)) return [...lines, { itemId, units }];
  return lines.map((line) => (line.itemId === itemId ? { itemId, units } : line));
}

/** Adds the signed units of `changes`, and removes every line that has no units left. */
export function addLines(lines: readonly CartLine[], changes: readonly CartLine[]): CartLine[] {
  let result = lines;
  for (const { itemId, units } of changes) {
    result = setLineUnits(result, { itemId, units: getLineUnits(result, itemId) + units });
  }
  return result.filter((line) => line.units > 0);
}

export function subtractLines(lines: readonly CartLine[], sold: readonly CartLine[]): CartLine[] {
  const changes = sold.map(({ itemId, units }) => ({ itemId, units: -units }));
  return addLines(lines, changes);
}

function findLineRefusal({ itemId, units }: CartLine, item: Item): RefusalReason | null {
  const listedPrice = getSellingPrice(item);
  if (item.archived) return { code: 'item_archived', itemId };
  if (listedPrice === null) {
    return { code: 'price_mismatch', itemId, unitPrice: ZERO_MONEY, listedPrice };
  }
  if (units * listedPrice > LIMITS.money) {
    return { code: 'amount_too_large', problem: 'units × unitPrice exceeds LIMITS.money' };
  }
  return null;
}

/** Prices `cartLines` at the current prices. A line whose item is not in `books` is omitted. */
export function priceCart(books: Books, cartLines: readonly CartLine[]): PricedCart {
  const lines = cartLines.flatMap((line) => {
    const item = books.getRow('item', line.itemId);
    if (!item) return [];
    const refusal = findLineRefusal(line, item);
    const unitPrice = refusal ? null : getSellingPrice(item);
    return [{ ...line, name: item.name, unitPrice: unitPrice ?? ZERO_MONEY, refusal }];
  });
  return { lines, unitCount: sumBy(lines, (line) => line.units), total: calculateSaleTotal(lines) };
}
