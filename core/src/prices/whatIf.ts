// Costs every product at trial ingredient prices, and suggests selling prices for a target margin.
import type { Books } from '../books/books';
import { DraftBooks } from '../books/draftBooks';
import { omitUndefined, sortBy } from '../collections';
import { toMoney, type Money } from '../money';
import { ONE_RECIPE_UNIT } from '../quantity';
import { normalizeName } from '../search';
import type { Item } from '../stock/tables';
import type { UnitCost } from '../unitCost';
import { findHighestCost } from './replacementCost';
import type { PriceChange } from './setPrices';

export const DEFAULT_PRICE_STEP = toMoney(5000);

export interface Scenario {
  /** Trial costs per purchase unit. */
  costs: { itemId: string; cost: Money }[];
  /** An integer under 100. */
  targetPercent: number;
  step: Money;
}

export interface ProductForecast {
  product: Item;
  /** The product with `suggestion` applied, unless it is excluded. */
  repricedProduct: Item;
  currentCost: UnitCost | undefined;
  /** The cost in the scenario, after the new prices have moved the shares. */
  unitCost: UnitCost | undefined;
  /** Null if the prices already reach the target or the cost is unknown. */
  suggestion: PriceChange | null;
}

/** Returns the lowest multiple of `step` that reaches the target, unless `price` already does. */
function suggestPrice(
  price: Money | null | undefined,
  unitCost: UnitCost | undefined,
  { targetPercent, step }: Scenario
): Money | undefined {
  if (!unitCost) return undefined;
  const dividend = BigInt(unitCost.amount) * BigInt(ONE_RECIPE_UNIT) * 100n;
  const divisor = BigInt(unitCost.qty) * BigInt(100 - targetPercent);
  if (BigInt(price ?? 0) * divisor >= dividend) return undefined;
  const stepDivisor = divisor * BigInt(step);
  return toMoney(Number((dividend + stepDivisor - 1n) / stepDivisor) * step);
}

/** Never exceeds the retail price. A product without a wholesale price gets none. */
function suggestWholesalePrice(
  { retailPrice, wholesalePrice }: Item,
  unitCost: UnitCost | undefined,
  scenario: Scenario
): Money | undefined {
  const targetPrice = suggestPrice(wholesalePrice, unitCost, scenario);
  if (!retailPrice || !wholesalePrice || !targetPrice) return undefined;
  const price = toMoney(Math.min(targetPrice, retailPrice));
  return price > wholesalePrice ? price : undefined;
}

/**
 * A recipe's products share its cost by retail value, so they have one retail margin, which reaches
 * the target once each price covers its present share. Wholesale prices move no shares, so they are
 * derived last. The products in `excludedIds` keep their prices.
 */
export function forecastPrices(
  books: Books,
  scenario: Scenario,
  excludedIds: ReadonlySet<string>
): ProductForecast[] {
  const trialBooks = new DraftBooks(books);
  for (const { itemId, cost } of scenario.costs) {
    const item = books.getRow('item', itemId);
    if (item) trialBooks.putRow('item', { ...item, unitCost: { amount: cost, qty: item.factor } });
  }

  const products = books.findRows('item', 'category', 'finished').filter((item) => !item.archived);
  const repricedBooks = new DraftBooks(trialBooks);
  const retailPrices = new Map<string, Money>();
  for (const product of products) {
    const trialCost = findHighestCost(trialBooks, product.id)?.unitCost;
    const retailPrice = suggestPrice(product.retailPrice, trialCost, scenario);
    if (!retailPrice) continue;
    retailPrices.set(product.id, retailPrice);
    if (!excludedIds.has(product.id)) repricedBooks.putRow('item', { ...product, retailPrice });
  }

  return sortBy(products, ({ name }) => normalizeName(name)).map((product) => {
    const itemId = product.id;
    const unitCost = findHighestCost(repricedBooks, itemId)?.unitCost;
    const retailPrice = retailPrices.get(itemId);
    const wholesalePrice = suggestWholesalePrice(
      { ...product, retailPrice: retailPrice ?? product.retailPrice },
      unitCost,
      scenario
    );
    const prices = omitUndefined({ retailPrice, wholesalePrice });
    return {
      product,
      repricedProduct: excludedIds.has(itemId) ? product : { ...product, ...prices },
      currentCost: findHighestCost(books, itemId)?.unitCost,
      unitCost,
      suggestion: Object.keys(prices).length > 0 ? { itemId, ...prices } : null,
    };
  });
}
