import path from 'node:path';

import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import { blockSync, expect, goOffline, goOnline, test } from './support';
import { getButton, getTile } from './support/till';

const IMAGE_PATH = path.join(__dirname, '../../mobile/assets/icon.png');

test("a photo chosen offline reaches another device's till and stays there offline", async ({
  server,
  openAsMember,
}) => {
  const { owner, loafId, outletId } = await createStockedBakery(server);
  const cashier = await inviteMember(server, owner, 'cashier', { outletId });
  const tillPage = await openAsMember(cashier, { path: '/till' });
  const tillPhoto = getTile(tillPage, 'Loaf').locator('img');
  const ownerPage = await openAsMember(owner, { path: `/stock/item/${loafId}/edit` });

  await goOffline(ownerPage);
  const fileChooser = ownerPage.waitForEvent('filechooser');
  await getButton(ownerPage, 'Choose photo').click();
  await (await fileChooser).setFiles(IMAGE_PATH);
  await expect(getButton(ownerPage, 'Remove photo')).toBeVisible();
  await getButton(ownerPage, 'Save item').click();
  await ownerPage.getByRole('tab', { name: 'Till' }).click();
  await expect(getTile(ownerPage, 'Loaf').locator('img')).toBeVisible();

  await goOnline(ownerPage);
  await expect(tillPhoto).toBeVisible();

  await blockSync(tillPage);
  await tillPage.route('**/photos/*', (route) => route.abort('connectionrefused'));
  await tillPage.reload();
  await expect(tillPhoto).toHaveJSProperty('naturalWidth', 400);
});
