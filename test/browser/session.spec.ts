import type { MemberClient } from '../../dev/api/memberClient';
import {
  allowConsoleError,
  blockSync,
  expect,
  goOffline,
  goOnline,
  signInOnPage,
  test,
  unblockSync,
} from './support';
import { addExpense } from './support/addExpense';

const PENDING_MESSAGE = "You're offline. 1 record will send later.";

async function countExpenses(client: MemberClient) {
  return (await client.pullAll()).books.listRows('expense').length;
}

test('a refused token returns to sign-in and keeps the queue', async ({
  bakery,
  openAsRole,
  server,
}) => {
  const page = await openAsRole('owner');
  allowConsoleError(page, /status of 401/);
  const pullRequest = page.waitForRequest(/\/sync\?/);
  await goOffline(page);
  await addExpense(page, '2500');
  const { authorization } = (await pullRequest).headers();
  await fetch(`${server.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: authorization! },
  });

  await goOnline(page);

  await expect(page.getByText("You've been signed out.")).toBeVisible();
  await signInOnPage(page, server, bakery.owner.identity.email);
  await expect.poll(() => countExpenses(bakery.owner)).toBe(1);
});

test('an unreachable server leaves the member signed in and working', async ({
  bakery,
  openAsRole,
}) => {
  const page = await openAsRole('owner');
  await blockSync(page);
  await addExpense(page, '2500');

  await page.reload();

  await page.getByRole('button', { name: PENDING_MESSAGE }).click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText(/₦2,500.*Diesel/);
  await unblockSync(page);
  await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
  expect(await countExpenses(bakery.owner)).toBe(1);
});

test('signing out with an unsent record asks for confirmation', async ({ openAsRole }) => {
  const page = await openAsRole('owner');
  await goOffline(page);
  await addExpense(page, '2500');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText("1 record isn't sent yet")).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
