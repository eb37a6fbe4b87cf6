import fc from 'fast-check';

import { LIMITS } from '../limits';
import { sumMoney, toMoney } from '../money';
import { allocateBatchCost } from './costing';

test("the outputs' shares always add up to the cost", () => {
  const money = fc.integer({ min: 0, max: LIMITS.money }).map((kobo) => toMoney(kobo));
  const output = fc.record({
    itemId: fc.uuid(),
    expectedUnits: fc.integer({ min: 1, max: 100_000 }),
    retailPrice: fc.option(money),
  });
  fc.assert(
    fc.property(money, fc.array(output, { minLength: 1 }), (cost, outputs) => {
      expect(sumMoney(allocateBatchCost(cost, outputs), ({ share }) => share)).toBe(cost);
    })
  );
});
