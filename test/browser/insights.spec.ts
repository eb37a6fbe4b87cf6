import { DAY_MS, toInstant } from '@loafbook/core/calendar';

import { createCreditBakery } from '../support/creditBakery';
import { expect, goOffline, test } from './support';

test('insights start with the seventh day of sales, and lead to a debtor offline', async ({
  server,
  openAsMember,
}) => {
  const { owner, createSale, createCreditSale, customerId } = await createCreditBakery(server);
  const backdateRecord = (daysAgo: number) => ({
    at: toInstant(server.clock.now() - daysAgo * DAY_MS),
  });
  await owner.saveRecords([
    createCreditSale(4, backdateRecord(10)),
    ...[5, 4, 3, 2, 1].map((daysAgo) => createSale(2, backdateRecord(daysAgo))),
  ]);
  const page = await openAsMember(owner);
  const topInsights = page.getByRole('list', { name: 'Worth knowing' }).getByRole('listitem');
  await expect(topInsights).toHaveText([/Not enough data yet/]);

  await owner.saveRecords([createSale(1)]);
  await expect(topInsights).toHaveText([
    /Corner shop has owed ₦4,000/,
    /You sell most from/,
    /Loaf is your best seller/,
  ]);

  await goOffline(page);
  await page.getByRole('button', { name: 'All insights' }).click();
  await expect(page.getByRole('button', { name: /pay in cash most often/ })).toContainText(
    '6 of your latest 7 payments'
  );
  await page.getByRole('button', { name: /See the customer/ }).click();
  await expect(page).toHaveURL(`/customers/${customerId}`);
});
