import { addDays, formatDay } from '@loafbook/core/calendar';
import { getMonthStart } from '@loafbook/core/dayRanges';

import { createStockedBakery } from '../support/stockedBakery';
import { expect, goOffline, test } from './support';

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
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const pressDay = (day: string) =>
    page.getByRole('checkbox', { name: formatDay(day, 'withYear'), exact: true }).click();
  const rows = page.getByRole('dialog', { name: 'Audit log' }).getByRole('listitem');

  await test.step('filter by a range on the calendar', async () => {
    await expect(rows.filter({ hasText: 'Opening stock' })).toBeVisible();
    await pressButton('Dates');
    await pressButton('Previous year');
    await pressButton('Previous year');
    await pressDay(oldDay);
    await pressDay(addDays(oldDay, 9));
    await pressButton('Use these dates');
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
    await pressButton('Clear');
    await expect(page.getByText(/This device has everything from/)).toBeVisible();
    await expect(rows).toHaveText([/Opening stock/]);
  });
});
