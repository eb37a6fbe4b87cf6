import { randomUUID } from 'node:crypto';

import { fromBags, fromNaira, fromUnits } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { saveDoughItems, saveDoughRecipe } from './support/doughRecords';

test('a suggestion fills in units but no cost, and a duplicate name is queried', async ({
  bakery,
  openAsRole,
}) => {
  await saveDoughItems(bakery);
  const page = await openAsRole('storekeeper', { path: '/stock/item/new' });
  await page.getByRole('radio', { name: 'Eggs' }).click();
  await expect(page.getByText('1 crate = 30 pieces')).toBeVisible();
  await page.getByLabel('Name').fill('FLOUR');
  await page.getByRole('button', { name: 'Save item' }).click();
  await expect(page.getByText('You already have Flour')).toBeVisible();
  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByLabel('Name').fill('Eggs');
  await page.getByRole('button', { name: 'Save item' }).click();

  await expect
    .poll(async () => (await bakery.owner.pullAll()).books.findRows('item', 'name', 'Eggs'))
    .toMatchObject([{ purchaseUnit: 'crate', factor: fromUnits(30), unitCost: null }]);
});

test('an item with history is archived offline and then restored', async ({
  bakery,
  openAsRole,
}) => {
  const { flourId } = await saveDoughItems(bakery);
  const getServerItem = async () => (await bakery.owner.pullAll()).books.getRow('item', flourId);
  const page = await openAsRole('manager', { path: '/stock' });
  await page.getByRole('button', { name: /^Flour/ }).click();
  await goOffline(page);
  await page.getByRole('button', { name: 'Delete item' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByText('Archived Flour.')).toBeVisible();
  await goOnline(page);
  await expect.poll(getServerItem).toMatchObject({ archived: true });

  await page.getByRole('button', { name: 'Archived items' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Flour/ })
    .click();
  await page.getByRole('button', { name: 'Restore item' }).click();
  await expect.poll(getServerItem).toMatchObject({ archived: false });
});

test('a changed factor is logged and leaves history as it was', async ({ bakery, openAsRole }) => {
  const { flourId } = await saveDoughRecipe(bakery);
  const pullBooks = async () => (await bakery.owner.pullAll()).books;
  const originalMovements = (await pullBooks()).listRows('movement');
  const page = await openAsRole('owner', { path: `/stock/item/${flourId}` });
  await page.getByRole('button', { name: 'Edit item' }).click();
  await page.getByLabel('Grams in one bag').fill('25,000');
  await page.getByRole('textbox', { name: 'Cost per bag' }).fill('31,000');
  await page.getByRole('button', { name: 'Save item' }).click();

  await expect(page.getByRole('group', { name: 'On hand' })).toContainText('4 bags');
  await expect(page.getByText('Size of one bag from 50 kg to 25 kg')).toBeVisible();
  await expect(page.getByText('Cost from ₦60,000 for 50 kg to ₦31,000')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Used in' })).toContainText('White dough50 kg');
  await expect
    .poll(async () => (await pullBooks()).getRow('item', flourId)?.factor)
    .toBe(fromUnits(25_000));
  expect((await pullBooks()).listRows('movement')).toEqual(originalMovements);
});

test('the list shows the quantity and value at one outlet', async ({ bakery, openAsRole }) => {
  const { flourId } = await saveDoughItems(bakery);
  const outletId = randomUUID();
  await bakery.owner.saveRecord('outlet.save', { outletId, name: 'Yaba shop', kind: 'shop' });
  await bakery.owner.saveRecord('stock.receive', {
    outletId,
    lines: [{ itemId: flourId, qty: fromBags(1), costPerPurchaseUnit: fromNaira(60_000) }],
  });
  const page = await openAsRole('storekeeper');
  const flourRow = page.getByRole('button', { name: /^Flour/ });
  await expect(flourRow).toContainText('3 bags₦180,000');
  await page.getByRole('button', { name: 'Outlet' }).click();
  await page.getByRole('option', { name: 'Yaba shop' }).click();

  await expect(flourRow).toContainText('1 bag₦60,000');
});
