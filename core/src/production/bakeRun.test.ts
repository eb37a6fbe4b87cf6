import { DoughBakery } from '@loafbook/test/support/doughBakery';

import { buildStockReport } from '../stock/valuation';

test('run.bake gives the same books as starting, packing and finishing', () => {
  const staged = new DoughBakery();
  staged.packRun(staged.startRunAtPackaging(), 45, 20);
  const direct = new DoughBakery();
  const { recipeId, outletId } = direct;
  const outputs = [
    { itemId: direct.loafId, units: 45 },
    { itemId: direct.bunId, units: 20 },
  ];
  direct.submitRecord('run.bake', { recipeId, outletId, batches: 1, outputs });

  expect(direct.getProfit()).toEqual(staged.getProfit());
  expect(buildStockReport(direct.books).totals).toEqual(buildStockReport(staged.books).totals);
});
