import { addDays, formatDay } from '@loafbook/core/calendar';
import { getMonthStart } from '@loafbook/core/dayRanges';

import { createStockedBakery } from '../support/stockedBakery';
import { fromBags, fromNaira } from '../support/testBakery';
import { expect, goOffline, test } from './support';
import { addMaterial, getListRow, getServerStock, pressButton } from './support/stock';

test('the audit log filters and pages movements from two years ago, and states its offline extent', async ({
  server,
  openAsMember,
}) => {
  const { owner, loafId, createSale, createSales, getToday } = await createStockedBakery(
    server,
    100
  );
  const oldDay = getMonthStart(getToday(), -24);
  await owner.saveRecords([
    createSale(7, { at: `${oldDay}T08:00:00+01:00` }),
    ...createSales(55, { at: `${addDays(oldDay, 1)}T09:00:00+01:00` }),
  ]);
  const page = await openAsMember(owner, { path: `/stock/log?itemId=${loafId}` });
  const pressDay = (day: string) =>
    page.getByRole('checkbox', { name: formatDay(day, 'withYear'), exact: true }).click();
  const rows = page.getByRole('dialog', { name: 'Audit log' }).getByRole('listitem');

  await test.step('filter by a range on the calendar', async () => {
    await expect(rows.filter({ hasText: 'Opening stock' })).toBeVisible();
    await pressButton(page, 'Dates');
    await pressButton(page, 'Previous year');
    await pressButton(page, 'Previous year');
    await pressDay(oldDay);
    await pressDay(addDays(oldDay, 9));
    await pressButton(page, 'Use these dates');
    await expect(rows.filter({ hasText: '38 pieces after' })).toContainText('Sold');
    await expect(rows.filter({ hasText: 'Opening stock' })).toBeHidden();
  });

  await test.step('scroll to the second page', async () => {
    await rows.filter({ hasText: '38 pieces after' }).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(rows.filter({ hasText: '−7 pieces' })).toBeVisible({ timeout: 300 });
    }).toPass();
    await page.mouse.wheel(0, -10_000);
  });

  await test.step("show the device's rows offline", async () => {
    await goOffline(page);
    await pressButton(page, 'Clear');
    await expect(page.getByText(/This device has everything from/)).toBeVisible();
    await expect(rows).toHaveText([/Opening stock/]);
  });
});

test('a receipt that the device has pruned can be undone', async ({ server, openAsMember }) => {
  const { owner, outletId, getToday } = await createStockedBakery(server);
  const itemId = await addMaterial(owner);
  await owner.saveRecord(
    'stock.receive',
    { outletId, lines: [{ itemId, qty: fromBags(2), costPerPurchaseUnit: fromNaira(60_000) }] },
    { at: `${addDays(getToday(), -120)}T08:00:00+01:00` }
  );
  const page = await openAsMember(owner, { path: `/stock/log?itemId=${itemId}` });
  await getListRow(page, '+2 bags').click();
  await pressButton(page, 'Undo movement');

  await expect(page.getByRole('button', { name: /See the correction/ })).toBeVisible();
  await expect
    .poll(() => getServerStock(owner))
    .toContainEqual(expect.objectContaining({ itemId, qty: 0 }));
});

test('a movement links to a sale that the device has pruned', async ({ server, openAsMember }) => {
  const { owner, createSale, getToday } = await createStockedBakery(server);
  await owner.saveRecords([createSale(7, { at: `${addDays(getToday(), -120)}T08:00:00+01:00` })]);
  const page = await openAsMember(owner, { path: '/stock/log' });
  await getListRow(page, '−7 pieces').click();
  await pressButton(page, /See the sale/);

  await expect(page.getByRole('dialog', { name: 'Receipt' })).toContainText(/Loaf.*₦7,000/);
});
