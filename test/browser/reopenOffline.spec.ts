import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import { expect, goOffline, goOnline, test } from './support';
import { waitForPdfPreload } from './support/pdf';
import { waitForServiceWorker } from './support/serviceWorker';
import { getTile, sellLoaves } from './support/till';

test('the app reopens offline with its sale still queued', async ({ openAsMember, server }) => {
  const { owner, getLoafCount } = await createStockedBakery(server, 50);
  const cashier = await inviteMember(server, owner, 'cashier');
  const firstPage = await openAsMember(cashier, { serviceWorkers: 'allow' });
  await waitForServiceWorker(firstPage);
  await waitForPdfPreload(firstPage);
  await goOffline(firstPage);
  await sellLoaves(firstPage, 2);
  await firstPage.close();

  const page = await firstPage.context().newPage();
  const response = await page.goto('/till');
  expect(response?.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('button', { name: '1 sale will send later' })).toBeVisible();
  await expect(getTile(page, 'Loaf')).toContainText('48 left');
  expect(await getLoafCount()).toBe(50);

  await goOnline(page);
  await expect.poll(getLoafCount).toBe(48);
});
