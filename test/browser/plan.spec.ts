import { addDays, DEFAULT_TIME_ZONE, getLocalDay, toInstant } from '@loafbook/core/calendar';

import { buildPayments } from '../support/shopBakery';
import { fromBags, fromNaira, fromUnits } from '../support/testBakery';
import { allowConsoleError, countTaps, expect, goOffline, goOnline, test } from './support';
import { saveDoughRecipe } from './support/doughRecords';
import { waitForMemberValue } from './support/storedValues';

test('an adjusted plan becomes a run, a shopping list and a receipt, offline', async ({
  bakery,
  openAsRole,
}) => {
  const { owner, outletId } = bakery;
  const { flourId } = await saveDoughRecipe(bakery);
  const lines = [{ itemId: flourId, qty: fromBags(1), costPerPurchaseUnit: fromNaira(60_000) }];
  await owner.saveRecord('stock.receive', { outletId, supplier: 'City Mill', lines });
  const page = await openAsRole('manager', { path: '/bake' });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const loafInput = page.getByRole('textbox', { name: 'Loaf' });
  await getButton('Bake plan').click();
  await expect(page.getByText(/so this uses orders alone/)).toBeVisible();
  await expect(page.getByText('Loading your past sales.')).toBeHidden();
  await goOffline(page);

  await loafInput.fill('100');
  await page.getByRole('radio', { name: 'Runs to start (1)' }).click();
  await expect(page.getByText('White dough, 2 mixes')).toBeVisible();
  expect(await countTaps(page, () => getButton('Start White dough').click())).toBe(1);
  await expect(page.getByText(/No runs to start/)).toBeVisible();
  await page.getByRole('radio', { name: 'Products' }).click();
  await expect(loafInput).toHaveValue('0');

  await page.getByRole('radio').nth(2).check();
  await loafInput.fill('120');
  await getButton('Shopping list').click();
  await expect(page.getByRole('listitem').filter({ hasText: '2 bags' })).toHaveText(
    'Flour2 bags₦120,000'
  );
  await getButton('Receive from City Mill').click();
  await getButton('Receive').click();
  await expect(page.getByText('Nothing to buy')).toBeVisible();

  await goOnline(page);
  await expect(async () => {
    const { books } = await owner.pullAll();
    expect(books.listRows('productionRun')).toMatchObject([
      { batches: 2, plannedDay: expect.stringMatching(/^\d{4}-\d\d-\d\d$/) },
    ]);
    expect(books.findRows('stockLevel', 'itemId', flourId)).toMatchObject([{ qty: fromBags(3) }]);
  }).toPass();
});

test('expected sales survive a restart while the totals are unreachable', async ({
  bakery,
  server,
  openAsRole,
}) => {
  const { owner, outletId } = bakery;
  const { loafId: itemId } = await saveDoughRecipe(bakery);
  const tomorrow = addDays(getLocalDay(toInstant(server.clock.now()), DEFAULT_TIME_ZONE), 1);
  await owner.saveRecords([
    owner.createRecord('stock.receive', {
      outletId,
      lines: [{ itemId, qty: fromUnits(160), costPerPurchaseUnit: fromNaira(500) }],
    }),
    ...[90, 40, 30].map((units, index) =>
      owner.createRecord(
        'sale.make',
        {
          outletId,
          mode: 'retail',
          lines: [{ itemId, units, unitPrice: fromNaira(1000) }],
          payments: buildPayments('cash', units * 1000),
        },
        { at: `${addDays(tomorrow, -7 * (index + 1))}T11:00:00.000Z` }
      )
    ),
  ]);
  const page = await openAsRole('owner', { path: '/plan' });
  await expect(page.getByText('About 40 should sell')).toBeVisible();

  allowConsoleError(page, /net::ERR_FAILED/);
  await page.route(/\/totals/, (route) => route.abort());
  await waitForMemberValue(page, 'planSalesHistory', '"units":30');
  await page.reload();
  await expect(page.getByText('About 40 should sell')).toBeVisible();
});
