import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { createStockedBakery, type StockedBakery } from '../support/stockedBakery';
import { allowConsoleError, expect, goOffline, test, WIDE_VIEWPORT } from './support';
import { saveDoughRecipe } from './support/doughRecords';
import { addToCart, getButton, getCartBar } from './support/till';

const PIN = '4821';
const REASON = 'Not entered yet';

async function enterPin(page: Page, pin: string) {
  for (const digit of pin) await getButton(page, digit).click();
}

async function submitReason(page: Page, buttonName: string) {
  await page.getByRole('textbox', { name: 'Reason to go on' }).fill(REASON);
  await getButton(page, buttonName).click();
}

async function expectOverrideBy(owner: MemberClient) {
  await expect
    .poll(async () =>
      (await owner.pullAll()).books.listRows('reviewFlag').map(({ reason }) => reason)
    )
    .toContainEqual({ code: 'override', reason: REASON, approvedBy: owner.identity.userId });
}

test.describe('a sale beyond stock', () => {
  let shop: StockedBakery;
  let cashier: MemberClient;
  test.beforeEach(async ({ server }) => {
    shop = await createStockedBakery(server, 5);
    cashier = await inviteMember(server, shop.owner, 'cashier');
  });

  async function sellSixLoaves(page: Page) {
    await addToCart(page, 'Loaf', 6);
    await getButton(page, 'Exact cash').click();
  }

  test('needs only a reason from a Manager', async ({ openAsMember }) => {
    const page = await openAsMember(shop.owner, { path: '/till' });
    await addToCart(page, 'Loaf', 6);
    await getButton(page, 'Pay').click();
    await getButton(page, 'Finish sale').click();
    await getButton(page, 'Allow').click();
    await expect(page.getByText('Fill this in.')).toBeVisible();

    await submitReason(page, 'Allow');
    await expect(getCartBar(page)).toContainText('Sold ₦6,000');
    await expectOverrideBy(shop.owner);
  });

  test("needs a Manager's PIN from a cashier", async ({ openAsMember }) => {
    await shop.owner.post('/auth/pin', { pin: PIN });
    const page = await openAsMember(cashier);
    allowConsoleError(page, /403/);
    await sellSixLoaves(page);
    await expect(page.getByRole('dialog')).toContainText(/Loaf is short by\s*1 piece/);
    await submitReason(page, 'Enter PIN');
    await enterPin(page, '1111');
    await expect(page.getByRole('alert')).toContainText('That PIN is wrong');

    await enterPin(page, PIN);
    await expect(getCartBar(page)).toContainText('Sold ₦6,000');
    await expectOverrideBy(shop.owner);
    expect(await shop.getLoafCount()).toBe(0);
  });

  test('stays in the cart if the Manager has no PIN', async ({ openAsMember }) => {
    const page = await openAsMember(cashier);
    allowConsoleError(page, /409/);
    await sellSixLoaves(page);
    await submitReason(page, 'Enter PIN');
    await enterPin(page, PIN);
    await expect(page.getByRole('alert')).toContainText('They can set one in Settings');

    await getButton(page, 'Close').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByRole('alert')).toContainText('6 pieces needed, 5 pieces in stock');
    await expect(getCartBar(page)).toContainText('6 items');
  });
});

test.describe('a run beyond stock', () => {
  const path = '/bake/start?batches=2.5';
  test.beforeEach(({ bakery }) => saveDoughRecipe(bakery));

  test('starts with the PIN of the chosen Manager', async ({ bakery, openAsRole, server }) => {
    await inviteMember(server, bakery.owner, 'manager', { memberName: 'Bisi' });
    await bakery.owner.post('/auth/pin', { pin: PIN });
    const page = await openAsRole('production', { path, viewport: WIDE_VIEWPORT });
    await expect(page.getByText('Flour: 25 kg short.')).toBeVisible();
    await getButton(page, 'Start anyway').click();
    await page.getByRole('combobox', { name: 'Who approves' }).click();
    await page.getByRole('option', { name: 'Ada' }).click();
    await submitReason(page, 'Enter PIN');
    await enterPin(page, PIN);

    await expect(page.getByRole('region', { name: 'Mixing' })).toContainText('2.5 mixes');
    await expectOverrideBy(bakery.owner);
  });

  test('is blocked offline without a Manager on the device', async ({ openAsRole }) => {
    const page = await openAsRole('production', { path });
    await goOffline(page);
    await getButton(page, 'Start anyway').click();
    await expect(page.getByText('only a manager who is signed in on this device')).toBeVisible();
    await expect(getButton(page, 'Enter PIN')).toBeDisabled();
  });
});
