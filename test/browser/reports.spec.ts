import { addDays, DAY_MS, formatDay, toInstant } from '@loafbook/core/calendar';

import { createStockedBakery } from '../support/stockedBakery';
import { blockSync, expect, test, unblockSync } from './support';
import { downloadPdf } from './support/pdf';
import { getTile, sellLoaves } from './support/till';

const TOTALS_URL = /\/reports\/totals/;

test('profit and loss counts an unsent sale and opens it', async ({ server, openAsMember }) => {
  const { owner, createSale } = await createStockedBakery(server);
  await owner.saveRecords([createSale(3)]);
  const page = await openAsMember(owner, { path: '/till' });
  await expect(getTile(page, 'Loaf')).toBeVisible();
  await blockSync(page);
  await sellLoaves(page, 2);

  await page.goto('/reports/profit');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('group', { name: 'Net profit' })).toContainText('₦2,000');
  await expect(sheet.getByText(/^Last synced/)).toBeVisible();

  await sheet.getByRole('button', { name: /^Sales ₦5,000/ }).click();
  await expect(page).toHaveURL(/\/sales\?from=/);
  await expect(page.getByRole('listitem')).toHaveCount(2);
});

test('a long range shows no total until the server sends its older days', async ({
  server,
  openAsMember,
}) => {
  const { owner, createSale, getToday } = await createStockedBakery(server);
  await owner.saveRecords([
    createSale(7, { at: toInstant(server.clock.now() - 20 * DAY_MS) }),
    createSale(4),
  ]);
  const page = await openAsMember(owner, { path: '/reports' });
  await expect(page.getByText('From ₦4,000 of revenue')).toBeVisible();
  await blockSync(page);
  await page.route(TOTALS_URL, (route) => route.abort('connectionrefused'));

  const from = addDays(getToday(), -100);
  await page.goto(`/reports/products?from=${from}&to=${getToday()}`);
  const leadFigure = page.getByRole('group', { name: 'Units sold' });
  await expect(page.getByText(`Missing ${formatDay(from, 'withYear')}`)).toBeVisible();
  await expect(leadFigure).toBeHidden();

  await page.unroute(TOTALS_URL);
  await unblockSync(page);
  await expect(leadFigure.getByText('11', { exact: true })).toBeVisible();
});

test("a report's PDF has its chart and its table", async ({ server, openAsMember }) => {
  const { owner, createSale } = await createStockedBakery(server);
  await owner.saveRecords([createSale(3)]);
  const page = await openAsMember(owner, { path: '/reports/profit' });

  const { text } = await downloadPdf(page);
  expect(text).toContain('From revenue to profit ₦0 ₦1,000 ₦2,000 ₦3,000 Revenue Gross Net');
  expect(text).toContain('Gross profit ₦1,200 Losses ₦0');
});

test('an hour of the hourly report opens only its own sales', async ({ server, openAsMember }) => {
  const { owner, createSale, getToday } = await createStockedBakery(server);
  await owner.saveRecords([
    createSale(3, { at: `${getToday()}T07:30:00+01:00` }),
    createSale(4, { at: `${getToday()}T08:30:00+01:00` }),
  ]);
  const page = await openAsMember(owner, { path: '/reports/hourly' });
  await page.getByRole('listitem').getByRole('button', { name: /^7 am/ }).click();

  await expect(page.getByText('7 am to 8 am')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/₦3,000/]);
});
