import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import { blockSync, expect, goOffline, goOnline, test, unblockSync } from './support';
import { getTile, sellLoaves } from './support/till';

test('two offline sales reach a second device once, with correct stock', async ({
  openAsMember,
  server,
}) => {
  const { owner } = await createStockedBakery(server, 50);
  const tillPage = await openAsMember(await inviteMember(server, owner, 'cashier'));
  const ownerPage = await openAsMember(owner);

  await goOffline(tillPage);
  await sellLoaves(tillPage, 2);
  await sellLoaves(tillPage, 1);
  await expect(tillPage.getByRole('button', { name: '2 sales will send later' })).toBeVisible();

  await goOnline(tillPage);
  await expect(tillPage.getByRole('button', { name: 'Everything is sent' })).toBeVisible();
  await expect(getTile(tillPage, 'Loaf')).toContainText('47 left');
  await expect(ownerPage.getByRole('button', { name: /^Revenue/ })).toContainText(
    /₦3,000.*From 2 sales/
  );
  await ownerPage.getByRole('tab', { name: 'Till' }).click();
  await expect(getTile(ownerPage, 'Loaf')).toContainText('47 left');
});

test('an offline sale beyond stock survives a restart and leaves negative stock', async ({
  openAsMember,
  server,
}) => {
  const { owner, getLoafCount } = await createStockedBakery(server, 2);
  const page = await openAsMember(await inviteMember(server, owner, 'cashier'));

  await blockSync(page);
  await sellLoaves(page, 5);
  await page.reload();
  await expect(getTile(page, 'Loaf')).toHaveAccessibleName('Loaf, ₦1,000, −3 left');

  await unblockSync(page);
  await expect.poll(getLoafCount).toBe(-3);
});
