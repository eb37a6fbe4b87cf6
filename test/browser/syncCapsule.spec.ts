import { DAY_MS, HOUR_MS } from '@loafbook/core/calendar';

import { createStockedBakery } from '../support/stockedBakery';
import { blockSync, expect, goOffline, test, unblockSync } from './support';
import { getButton, getTile, sellLoaves } from './support/till';

test('the capsule neither moves the till nor covers its buttons', async ({
  openAsMember,
  server,
}) => {
  const page = await openAsMember((await createStockedBakery(server)).owner, { path: '/till' });
  await getTile(page, 'Loaf').click({ trial: true });
  const tileBox = await getTile(page, 'Loaf').boundingBox();

  await goOffline(page);
  const capsuleBox = (await page.getByRole('button', { name: "You're offline" }).boundingBox())!;
  const buttonBox = (await getButton(page, 'Settings').boundingBox())!;
  expect(await getTile(page, 'Loaf').boundingBox()).toEqual(tileBox);
  expect(capsuleBox.y + capsuleBox.height).toBeLessThanOrEqual(buttonBox.y);
});

test("a till with a wrong clock says so, and its sale keeps the server's time through a restart", async ({
  openAsMember,
  server,
}) => {
  const { owner, getLoafCount } = await createStockedBakery(server);
  const page = await openAsMember(owner, { path: '/till' });
  await page.clock.setSystemTime(server.clock.now() - 3 * DAY_MS);
  await page.reload();
  await expect(getButton(page, "This device's clock is wrong.")).toBeVisible();

  await blockSync(page);
  await sellLoaves(page, 2);
  await page.goto('/');
  const revenueCard = page.getByRole('button', { name: /^Revenue/ });
  await expect(revenueCard).toContainText('₦2,000');
  const weekday = new Date(server.clock.now()).toLocaleString('en', {
    weekday: 'long',
    timeZone: 'Africa/Lagos',
  });
  await expect(page.getByText(`${weekday} ·`)).toBeVisible();
  await page.getByRole('button', { name: '1 sale will send later' }).click();
  await expect(page.getByRole('dialog')).toContainText(/3 days behind.*2 × LoafToday/);

  await unblockSync(page);
  await expect.poll(getLoafCount).toBe(48);
  const [sale] = (await owner.pullAll()).books.listRows('sale');
  expect(Math.abs(Date.parse(sale!.createdAt) - server.clock.now())).toBeLessThan(HOUR_MS);
});
