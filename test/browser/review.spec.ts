import type { Role } from '@loafbook/core/permissions';
import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import type { TestServer } from '../support/testServer';
import { allowConsoleError, expect, goOffline, goOnline, test } from './support';
import { getButton, getTile, sellLoaves } from './support/till';

async function createShop(server: TestServer, sellerRole: Role, loafCount?: number) {
  const bakery = await createStockedBakery(server, loafCount);
  const seller = await inviteMember(server, bakery.owner, sellerRole, { memberName: 'Funke' });
  const manager = await inviteMember(server, bakery.owner, 'manager', { memberName: 'Tunde' });
  return { ...bakery, seller, manager, memberId: seller.identity.memberId };
}

function getEntries(page: Page, status: string) {
  return page.getByRole('listitem').filter({ has: page.getByText(status, { exact: true }) });
}

test('a forbidden record between two offline sales fails alone, and a Manager settles it', async ({
  openAsMember,
  server,
}) => {
  const { owner, seller, manager, memberId, getLoafCount } = await createShop(server, 'manager', 2);
  const sellerPage = await openAsMember(seller, { path: '/till' });

  // A device queues a forbidden record only if it has missed a change of role.
  await goOffline(sellerPage);
  await owner.saveRecord('member.update', { memberId, role: 'cashier' });
  await sellLoaves(sellerPage, 5);
  await sellerPage.getByRole('tab', { name: 'Stock' }).click();
  await sellerPage.getByText('Finished goods').click();
  await getButton(sellerPage, 'Receive stock').click();
  await sellerPage.getByRole('dialog').getByRole('button', { name: /^Loaf/ }).click();
  await sellerPage.getByLabel('Quantity').fill('10');
  await getButton(sellerPage, 'Receive').click();
  await sellerPage.getByRole('tab', { name: 'Till' }).click();
  await sellLoaves(sellerPage, 1);
  await goOnline(sellerPage);

  await expect(getTile(sellerPage, 'Loaf')).toContainText('−4 left');
  await getButton(sellerPage, "1 record didn't go through.").click();
  await expect(getEntries(sellerPage, 'Refused')).toContainText("Your role doesn't include this.");
  await getButton(sellerPage, 'Clear from list').click();
  await expect(sellerPage.getByText('Nothing is waiting')).toBeVisible();

  const managerPage = await openAsMember(manager);
  await managerPage.getByRole('button', { name: '3 records to check' }).click();
  await expect(getEntries(managerPage, 'Flagged')).toHaveCount(2);
  await getEntries(managerPage, 'Refused').click();
  await expect(managerPage.getByRole('dialog')).toContainText(
    /Funke had the Cashier role.*Loaf10 pieces₦6,000/
  );
  await getButton(managerPage, 'Enter again').click();
  await expect.poll(getLoafCount).toBe(6);

  await getEntries(managerPage, 'Flagged').first().click();
  await getButton(managerPage, 'Mark as checked').click();
  await managerPage.getByText('Settled', { exact: true }).click();
  await expect(getEntries(managerPage, 'Accepted')).toContainText('Settled by Tunde');
  await expect(getEntries(managerPage, 'Checked')).toContainText('1 × Loaf');
});

test("a deactivated cashier's offline sales are held until a Manager accepts them", async ({
  openAsMember,
  server,
}) => {
  const { owner, seller, manager, memberId, getLoafCount } = await createShop(server, 'cashier');
  const sellerPage = await openAsMember(seller);
  allowConsoleError(sellerPage, /403/);
  await goOffline(sellerPage);
  await sellLoaves(sellerPage, 2);
  await sellLoaves(sellerPage, 1);
  await owner.saveRecord('member.update', { memberId, active: false });
  await goOnline(sellerPage);
  await expect(sellerPage.getByText('You no longer have access')).toBeVisible();

  const managerPage = await openAsMember(manager, { path: '/review' });
  await expect(getEntries(managerPage, 'Held')).toHaveCount(2);
  expect(await getLoafCount()).toBe(50);

  await getButton(managerPage, 'Accept all').click();
  await expect(managerPage.getByText('2 × Sale · ₦3,000')).toBeVisible();
  await getButton(managerPage, 'Accept').click();
  await expect(managerPage.getByText('Nothing to check')).toBeVisible();
  await expect.poll(getLoafCount).toBe(47);
});

test('sales queued before a change of role are kept and flagged', async ({
  openAsMember,
  server,
}) => {
  const { owner, seller, manager, memberId, getLoafCount } = await createShop(server, 'cashier');
  const sellerPage = await openAsMember(seller);
  await goOffline(sellerPage);
  await sellLoaves(sellerPage, 2);
  await sellLoaves(sellerPage, 1);
  await owner.saveRecord('member.update', { memberId, role: 'production' });
  await goOnline(sellerPage);
  await expect(sellerPage.getByRole('tab', { name: 'Bake' })).toBeVisible();
  await expect.poll(getLoafCount).toBe(47);

  const managerPage = await openAsMember(manager, { path: '/review' });
  await expect(getEntries(managerPage, 'Flagged')).toContainText(['as Cashier', 'as Cashier']);
  await goOffline(managerPage);
  await getButton(managerPage, 'Check all flagged').click();
  await getButton(managerPage, 'Mark as checked').click();
  await expect(managerPage.getByText('Nothing to check')).toBeVisible();
});
