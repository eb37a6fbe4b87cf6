import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import { createBakeRecords, createStockedBakery } from '../support/stockedBakery';
import { allowConsoleError, expect, test, WIDE_VIEWPORT } from './support';

const FORBIDDEN_PATHS = [
  '/',
  '/expenses',
  '/expenses/new',
  '/insights',
  '/reports',
  '/reports/hourly',
  '/recipes',
  '/recipes/new',
  '/team',
  '/settings/bakery',
];

const PHONE_TABS = [/Till/, /Sales/, /Customers/, /Shift/, /More/];
const WIDE_TABS = [/Till/, /Sales/, /Customers/, /Shift/, /Orders/, /Help/];

async function expectCashierHome(page: Page, expectedTabs = PHONE_TABS) {
  await expect(page).toHaveURL('/till');
  await expect(page.getByRole('tab')).toHaveText(expectedTabs);
}

test('a cashier reaches neither finance nor recipes, by tab or by URL', async ({ openAsRole }) => {
  const page = await openAsRole('cashier');
  await expectCashierHome(page);

  for (const path of [...FORBIDDEN_PATHS, '/unknown']) {
    await page.goto(path);
    await expectCashierHome(page);
  }
});

test('a promoted cashier gains older recipes and expenses, and loses them on demotion', async ({
  openAsMember,
  server,
}) => {
  const bakery = await createStockedBakery(server);
  const { owner } = bakery;
  await owner.saveRecords([...createBakeRecords(bakery), bakery.createExpense()]);
  const cashier = await inviteMember(server, owner, 'cashier');
  const { memberId } = cashier.identity;
  const page = await openAsMember(cashier, { viewport: WIDE_VIEWPORT });

  await owner.saveRecord('member.update', { memberId, role: 'manager' });
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await expect(page.getByText('Diesel')).toBeVisible();
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await page.getByRole('button', { name: 'Dough' }).click();
  await expect(page.getByRole('heading', { name: 'Dough' })).toBeVisible();

  await owner.saveRecord('member.update', { memberId, role: 'cashier' });
  await expectCashierHome(page, WIDE_TABS);
  await expect(page.getByText('Dough')).toHaveCount(0);
});

test('a deactivated member is put out of the bakery', async ({ openAsRole }) => {
  const cashierPage = await openAsRole('cashier');
  allowConsoleError(cashierPage, /status of 403/);
  const ownerPage = await openAsRole('owner', { path: '/team' });

  await ownerPage.getByRole('button', { name: /Tunde.*Synced/ }).click();
  await ownerPage.getByRole('button', { name: 'Deactivate' }).click();
  await ownerPage.getByRole('button', { name: 'Yes, deactivate' }).click();

  await expect(cashierPage.getByText('You no longer have access to that bakery.')).toBeVisible();
  await expect(cashierPage.getByRole('tab')).toHaveCount(0);
});
