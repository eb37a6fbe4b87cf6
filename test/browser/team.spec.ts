import type { Page } from '@playwright/test';

import { generateEmail, inviteMember } from '../../dev/api/accounts';
import { expect, goOffline, goOnline, signInOnPage, test } from './support';

async function selectOption(page: Page, fieldName: string, optionName: string | RegExp) {
  await page.getByRole('combobox', { name: fieldName }).click();
  await page.getByRole('option', { name: optionName }).click();
}

async function createInviteCode(page: Page) {
  await page.getByRole('button', { name: 'Create code' }).click();
  return page.getByText(/^[A-Z]{4} [A-Z]{4}$/).innerText();
}

test('an invited cashier types the mailed code in lower case and lands on the till', async ({
  openAsRole,
  openDevice,
  server,
}) => {
  const email = generateEmail();
  const ownerPage = await openAsRole('owner', { path: '/team' });
  await ownerPage.getByRole('button', { name: 'Invite someone' }).click();
  await selectOption(ownerPage, 'Outlet', 'Store');
  const code = await createInviteCode(ownerPage);
  await ownerPage.getByRole('textbox', { name: 'Their email' }).fill(email);
  await ownerPage.getByRole('button', { name: 'Email code' }).click();
  await expect(ownerPage.getByText(`Sent the code to ${email}.`)).toBeVisible();
  expect(server.mailCatcher.messages.at(-1)?.text).toContain(code);
  await ownerPage.keyboard.press('Escape');

  const page = await openDevice();
  await signInOnPage(page, server, email);
  await page.getByRole('radio', { name: 'I was invited' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(` ${code.toLowerCase()} `);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ngozi');
  await page.getByRole('button', { name: 'Join bakery' }).click();

  await expect(page.getByRole('tab', { name: 'Till', selected: true })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Till/, /Sales/, /Customers/, /Shift/, /More/]);
  await expect(ownerPage.getByRole('button', { name: 'Ngozi Cashier · Store' })).toBeVisible();
});

test('a browser without Web Share copies the invite', async ({ openAsRole }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openAsRole('owner', { path: '/team/invite', permissions });
  await page.evaluate('delete Navigator.prototype.share');
  const code = await createInviteCode(page);

  await page.getByRole('button', { name: 'Share code' }).click();

  await expect(page.getByText('Copied.')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(code);
});

test('an invite can be revoked only with a network', async ({ bakery, openAsRole }) => {
  await bakery.owner.post('/invites', { role: 'driver' });
  const page = await openAsRole('owner', { path: '/team' });
  await page.getByRole('radio', { name: 'Invites' }).click();
  const revokeButton = page.getByRole('button', { name: 'Revoke', exact: true });
  await expect(revokeButton).toBeEnabled();

  await goOffline(page);
  await expect(page.getByText('Invites need a network.')).toBeVisible();
  await expect(revokeButton).toBeDisabled();

  await goOnline(page);
  await revokeButton.click();
  await page.getByRole('button', { name: 'Revoke invite' }).click();
  await expect(page.getByText('No open invites')).toBeVisible();
});

test('offline, the owner adds a van and reactivates a member as its driver', async ({
  bakery: { owner },
  openAsRole,
  server,
}) => {
  const member = await inviteMember(server, owner, 'cashier', { memberName: 'Tunde' });
  const { memberId } = member.identity;
  await owner.saveRecord('member.update', { memberId, active: false });
  const page = await openAsRole('owner', { path: '/team' });
  await goOffline(page);

  await page.getByRole('radio', { name: 'Outlets' }).click();
  await page.getByRole('button', { name: 'Add outlet' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ikeja van');
  await page.getByRole('radio', { name: 'Van' }).click();
  await page.getByRole('button', { name: 'Save outlet' }).click();
  await page.getByRole('radio', { name: 'People' }).click();
  await page.getByRole('button', { name: 'Tunde' }).click();
  await page.getByRole('button', { name: 'Reactivate' }).click();
  await page.getByRole('button', { name: 'Yes, reactivate' }).click();
  await selectOption(page, 'Role', /^Driver/);
  await selectOption(page, 'Outlet', 'Ikeja van');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await page.getByRole('button', { name: 'Tunde Driver · Ikeja van' }).click();
  await expect(page.getByRole('list', { name: 'Recent changes' })).toContainText(
    /Changed from Cashier to Driver.*Ada.*Reactivated.*Deactivated/
  );
  await goOnline(page);
  await expect
    .poll(() => member.get('/memberships'))
    .toMatchObject({ memberships: [{ role: 'driver' }] });
});

test("the owner changes the bakery's details", async ({ bakery, openAsRole }) => {
  const page = await openAsRole('owner', { path: '/settings' });

  await page.getByRole('button', { name: 'Bakery details' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('4 Oxford Street');
  await selectOption(page, 'Currency', 'Ghanaian cedi');
  await page.getByRole('combobox', { name: 'Time zone' }).click();
  await page.getByLabel('Search', { exact: true }).fill('ghana');
  await page.getByRole('option', { name: 'Accra' }).click();
  await page.getByRole('button', { name: 'Save details' }).click();

  await expect
    .poll(async () => (await bakery.owner.pullAll()).books.getRow('bakery', bakery.bakeryId))
    .toMatchObject({ address: '4 Oxford Street', currency: 'GHS', timeZone: 'Africa/Accra' });
});

test('a cashier may change their name but not the bakery', async ({ openAsRole }) => {
  const page = await openAsRole('cashier', { path: '/settings' });

  await page.getByRole('button', { name: 'Tunde Cashier' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tunde Bello');
  await page.getByRole('button', { name: 'Save name' }).click();

  await expect(page.getByRole('button', { name: 'Tunde Bello Cashier' })).toBeVisible();
  await expect(page.getByText('Bakery details')).toHaveCount(0);
});
