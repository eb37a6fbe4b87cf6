import { randomUUID } from 'node:crypto';

import { DoughBakery } from '@loafbook/test/support/doughBakery';
import { fromNaira, TestBakery } from '@loafbook/test/support/testBakery';
import fc from 'fast-check';

import { calculateMargin } from '../recipes/margins';
import { PRICE_FIELDS } from '../stock/tables';
import { DEFAULT_PRICE_STEP, forecastPrices, type Scenario } from './whatIf';

function forecastFlourCost(
  bakery: DoughBakery,
  naira: number,
  targetPercent: number,
  excludedIds: string[] = []
) {
  const costs = [{ itemId: bakery.flourId, cost: fromNaira(naira) }];
  return forecastPrices(
    bakery.books,
    { costs, targetPercent, step: DEFAULT_PRICE_STEP },
    new Set(excludedIds)
  );
}

test('applied suggestions reach the target after the shares have moved', () => {
  const price = fc.integer({ min: 1, max: 3000 }).map(fromNaira);
  const prices = fc.record({ retailPrice: fc.option(price), wholesalePrice: price });
  fc.assert(
    fc.property(
      prices,
      prices,
      fc.integer({ min: 1000, max: 200_000 }),
      fc.nat(99),
      (loafPrices, bunPrices, flourCost, minMarginPercent) => {
        const bakery = new DoughBakery();
        bakery.submitRecord('item.save', { itemId: bakery.loafId, ...loafPrices });
        bakery.submitRecord('item.save', { itemId: bakery.bunId, ...bunPrices });
        const lines = forecastFlourCost(bakery, flourCost, minMarginPercent).flatMap(
          ({ suggestion }) => suggestion ?? []
        );
        if (lines.length > 0) bakery.submitRecord('item.setPrices', { lines });
        bakery.submitRecord('item.save', {
          itemId: bakery.flourId,
          costPerPurchaseUnit: fromNaira(flourCost),
        });

        for (const { product, currentCost } of forecastFlourCost(bakery, flourCost, 0)) {
          for (const field of PRICE_FIELDS) {
            expect(
              calculateMargin(product[field]!, currentCost!, { minMarginPercent }).status
            ).toBe('healthy');
          }
        }
      }
    )
  );
});

test('suggestions round up to the step', () => {
  const forecasts = forecastFlourCost(new DoughBakery(), 60_000, 20);
  expect(forecasts.map(({ suggestion }) => suggestion?.retailPrice)).toEqual([
    fromNaira(300),
    fromNaira(1400),
  ]);
});

test('a price that reaches the target is not lowered', () => {
  expect(forecastFlourCost(new DoughBakery(), 10_000, 20)).toMatchObject([
    { suggestion: null },
    { suggestion: null },
  ]);
});

test('an excluded product takes its share at its present price', () => {
  const bakery = new DoughBakery();
  const [, loaf] = forecastFlourCost(bakery, 56_000, 20, [bakery.loafId]);
  expect(loaf?.unitCost?.amount).toBe(fromNaira(50_000));
});

test('one refused line leaves every price unchanged', () => {
  const bakery = new DoughBakery();
  const lines = [bakery.loafId, bakery.flourId].map((itemId) => ({ itemId, retailPrice: 1 }));
  expect(() => bakery.submitRecord('item.setPrices', { lines })).toThrow();
  expect(bakery.books.getRow('item', bakery.loafId)?.retailPrice).toBe(fromNaira(1000));
});

describe('a product that is bought in', () => {
  function forecastProduct(
    fields: Parameters<TestBakery['addProduct']>[0],
    costs: Scenario['costs'] = []
  ) {
    const bakery = new TestBakery();
    bakery.addProduct(fields);
    return forecastPrices(
      bakery.books,
      { costs, targetPercent: 20, step: DEFAULT_PRICE_STEP },
      new Set()
    )[0];
  }

  test('gets no suggestion while its cost is unknown', () => {
    expect(forecastProduct({})?.suggestion).toBeNull();
  });

  test('has its wholesale price raised no higher than retail', () => {
    const prices = { retailPrice: fromNaira(1010), wholesalePrice: fromNaira(1000) };
    const forecast = forecastProduct({ ...prices, costPerPurchaseUnit: fromNaira(805) });
    expect(forecast?.suggestion).toEqual({
      itemId: forecast?.product.id,
      wholesalePrice: prices.retailPrice,
    });
  });

  test('ignores the trial cost of an item that has been deleted', () => {
    const costs = [{ itemId: randomUUID(), cost: fromNaira(90_000) }];
    expect(forecastProduct({ costPerPurchaseUnit: fromNaira(500) }, costs)?.suggestion).toBeNull();
  });
});

test('a wholesale price that already equals retail is not raised', () => {
  const bakery = new DoughBakery();
  bakery.submitRecord('item.save', { itemId: bakery.loafId, wholesalePrice: fromNaira(1250) });
  // The bun keeps its price, so the loaf's share grows and ₦1,250 falls just short of the target.
  const forecasts = forecastFlourCost(bakery, 54_000, 20, [bakery.bunId]);
  expect(forecasts.find(({ product }) => product.id === bakery.loafId)?.suggestion).toEqual({
    itemId: bakery.loafId,
    retailPrice: fromNaira(1250),
  });
});
