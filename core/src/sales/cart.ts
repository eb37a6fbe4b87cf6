// A cart holds units only. Prices are read from the books, so it follows price changes.
import { sumBy } from '../arithmetic';
import type { Books } from '../books/books';
import { LIMITS } from '../limits';
import { toMoney, ZERO_MONEY, type Money } from '../money';
import type { CustomerOrder } from '../orders/tables';
import type { RefusalReason } from '../records/refusal';
import type { Item } from '../stock/tables';
import { calculateSaleTotal } from './amounts';
import { getSellingPrice, type SellingMode } from './products';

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

export type CartDiscount = { reason: string } & ({ amount: Money } | { percent: number });

/** Everything besides the books that decides what a cart costs. */
interface CartTerms {
  mode: SellingMode;
  discount: CartDiscount | null;
  /** The order that the cart collects. */
  collection: { orderId: string } | null;
}

export interface PricedCart {
  lines: PricedCartLine[];
  unitCount: number;
  subtotal: Money;
  /** May exceed `subtotal`, in which case the sale is refused. */
  discountAmount: Money;
  total: Money;
  depositUsed: Money;
  /** `total` less `depositUsed`. */
  amountDue: Money;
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

function findLineRefusal(
  { itemId, units }: CartLine,
  item: Item,
  listedPrice: Money | null
): RefusalReason | null {
  if (item.archived) return { code: 'item_archived', itemId };
  if (listedPrice === null) {
    return { code: 'price_mismatch', itemId, unitPrice: ZERO_MONEY, listedPrice };
  }
  if (units * listedPrice > LIMITS.money) {
    return { code: 'amount_too_large', problem: 'units × unitPrice exceeds LIMITS.money' };
  }
  return null;
}

/** A percentage rounds down, so that one equal to the bakery's limit never exceeds it. */
function calculateDiscountAmount(discount: CartDiscount | null, subtotal: Money): Money {
  if (!discount) return ZERO_MONEY;
  return 'amount' in discount
    ? discount.amount
    : toMoney(Math.floor((subtotal * discount.percent) / 100));
}

function findOrder(books: Books, collection: CartTerms['collection']): CustomerOrder | undefined {
  return collection ? books.getRow('customerOrder', collection.orderId) : undefined;
}

/** Returns the agreed or else the listed price of `item`, or null if it cannot be sold. */
export function getCartPrice(
  books: Books,
  item: Item,
  mode: SellingMode,
  collection: CartTerms['collection']
): Money | null {
  if (item.archived) return null;
  const agreedLine = findOrder(books, collection)?.lines.find(({ itemId }) => itemId === item.id);
  return agreedLine?.unitPrice ?? getSellingPrice(item, mode);
}

/** Prices `cartLines` at the current prices. A line whose item is not in `books` is omitted. */
export function priceCart(
  books: Books,
  cartLines: readonly CartLine[],
  { mode = 'retail', discount = null, collection = null }: Partial<CartTerms> = {}
): PricedCart {
  const lines = cartLines.flatMap((line) => {
    const item = books.getRow('item', line.itemId);
    if (!item) return [];
    const price = getCartPrice(books, item, mode, collection);
    const refusal = findLineRefusal(line, item, price);
    const unitPrice = refusal ? null : price;
    return [{ ...line, name: item.name, unitPrice: unitPrice ?? ZERO_MONEY, refusal }];
  });
  const subtotal = calculateSaleTotal(lines);
  const discountAmount = calculateDiscountAmount(discount, subtotal);
  const total = toMoney(Math.max(0, subtotal - discountAmount));
  const depositUsed = toMoney(Math.min(total, findOrder(books, collection)?.depositHeld ?? 0));
  return {
    lines,
    unitCount: sumBy(lines, (line) => line.units),
    subtotal,
    discountAmount,
    total,
    depositUsed,
    amountDue: toMoney(total - depositUsed),
  };
}
