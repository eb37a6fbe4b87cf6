import { sortBy } from '@loafbook/core/collections';
import type { Page } from '@playwright/test';

import { inviteMember, type ApiServer } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { expect, goOffline, goOnline, signInOnPage, test } from './support';
import { saveDoughRecipe } from './support/doughRecords';
import { addToCart, getButton, getCartBar } from './support/till';

async function enterPin(page: Page, pin: string, label = 'Enter your PIN') {
  const pad = page.getByRole('group', { name: label });
  await expect(pad.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
  await page.keyboard.type(pin);
}

async function choosePin(page: Page, pin: string) {
  await enterPin(page, pin, 'Choose a new PIN');
  await enterPin(page, pin, 'Enter it again');
}

async function openSetting(page: Page, name: string) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name }).click();
}

async function setPin(page: Page, pin: string) {
  await openSetting(page, 'Set a PIN');
  await choosePin(page, pin);
  await expect(page.getByText('Your PIN is saved.')).toBeVisible();
}

async function switchPerson(page: Page, name: string, pin: string) {
  await getButton(page, 'Switch person').click();
  await page.getByRole('button', { name }).click();
  for (const digit of pin) await getButton(page, digit).click();
}

async function sellCart(page: Page) {
  await getButton(page, 'Exact cash').click();
  await expect(getCartBar(page)).toContainText('Sold');
}

async function signInWithNewPin(page: Page, server: ApiServer, email: string, pin: string) {
  await signInOnPage(page, server, email);
  await choosePin(page, pin);
}

test('two people sell offline on one phone, and each sale keeps its author', async ({
  openAsMember,
  server,
}) => {
  const { owner } = await createStockedBakery(server, 50);
  const ngozi = await inviteMember(server, owner, 'cashier', { memberName: 'Ngozi' });
  const tunde = await inviteMember(server, owner, 'cashier', { memberName: 'Tunde' });
  const page = await openAsMember(ngozi);
  await openSetting(page, 'Add a person');
  await choosePin(page, '1357');
  await signInWithNewPin(page, server, tunde.identity.email, '2468');
  await addToCart(page, 'Loaf', 3);

  await goOffline(page);
  await switchPerson(page, 'Ngozi', '1357');
  await addToCart(page, 'Loaf', 2);
  await sellCart(page);
  await switchPerson(page, 'Tunde', '2468');
  await sellCart(page);
  await getButton(page, 'Switch person').click();
  await expect(page.getByText('2 records are kept on this device')).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('kept on this device')).toBeHidden();
  const listSales = async () =>
    sortBy((await owner.pullAll()).books.listRows('sale'), (sale) => sale.total);
  await expect.poll(listSales).toMatchObject([
    { userId: ngozi.identity.userId, total: fromNaira(2000) },
    { userId: tunde.identity.userId, total: fromNaira(3000) },
  ]);
});

test('a Manager on the same phone approves offline, and only someone else may settle it', async ({
  bakery,
  openAsMember,
  server,
}) => {
  await saveDoughRecipe(bakery);
  const manager = await inviteMember(server, bakery.owner, 'manager', { memberName: 'Bisi' });
  const baker = await inviteMember(server, bakery.owner, 'production', { memberName: 'Tunde' });
  const page = await openAsMember(manager);
  await openSetting(page, 'Add a person');
  await choosePin(page, '1357');
  await signInWithNewPin(page, server, baker.identity.email, '2468');
  await getButton(page, 'Start run').first().click();

  await goOffline(page);
  await page.getByRole('textbox').fill('2.5');
  await getButton(page, 'Start anyway').click();
  await page.getByRole('textbox', { name: 'Reason to go on' }).fill('Flour not entered');
  await getButton(page, 'Enter PIN').click();
  await enterPin(page, '1357', 'Bisi');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await switchPerson(page, 'Bisi', '1357');
  await goOnline(page);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByText('Bisi allowed this: “Flour not entered”').click();
  await expect(page.getByRole('dialog')).toContainText(/Tunde.*Waiting for someone else/s);
  await expect(getButton(page, 'Mark as checked')).toBeHidden();
});

test('an idle device locks, and unlocking restores a half-typed form', async ({
  openAsRole,
  server,
}) => {
  const page = await openAsRole('owner');
  await setPin(page, '1357');
  await page.clock.install({ time: server.clock.now() });
  await page.goto('/expenses/new');
  await enterPin(page, '1357');
  const amountField = page.getByRole('textbox', { name: 'Amount', includeHidden: true });
  await amountField.fill('250');

  await page.clock.fastForward('05:05');
  await expect(page.getByRole('dialog', { name: 'Locked' })).toBeVisible();
  await expect(amountField).toBeHidden();
  await page.keyboard.press('Escape');
  await enterPin(page, '1357');

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('250');
});

test('five wrong PINs across a restart require a new mailed code', async ({
  bakery,
  openAsRole,
  server,
}) => {
  const page = await openAsRole('owner');
  await setPin(page, '1357');
  await getButton(page, 'Lock now').click();
  for (const pin of ['0000', '1111', '2222', '3333']) await enterPin(page, pin);
  await expect(page.getByRole('alert')).toContainText('1 try left');

  await page.reload();
  await enterPin(page, '4444');

  await expect(page.getByText('Ada was signed out after too many wrong PINs.')).toBeVisible();
  await signInOnPage(page, server, bakery.owner.identity.email);
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
