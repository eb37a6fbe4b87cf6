import { randomUUID } from 'node:crypto';

import type { MemberClient } from '../../dev/api/memberClient';
import { fromBags, fromNaira, fromUnits } from '../support/testBakery';
import { countTaps, expect, goOffline, goOnline, test } from './support';
import { addMaterial, getListRow, getServerStock, pressButton } from './support/stock';

async function getServerItems(owner: MemberClient) {
  return (await owner.pullAll()).books.listRows('item');
}

test('two received bags of ₦60,000 flour show as 2 bags worth ₦120,000', async ({
  bakery,
  openAsRole,
}) => {
  const page = await openAsRole('owner', { path: '/stock' });
  await expect(page.getByRole('heading', { name: 'Add your first ingredient' })).toBeVisible();
  await pressButton(page, 'Add ingredient');
  await page.getByLabel('Name').fill('Flour');
  await page.getByLabel('Purchase unit').fill('bag');
  await page.getByLabel('Grams in one bag').fill('50000');
  await expect(page.getByText('1 bag = 50,000 g')).toBeVisible();
  await page.getByLabel('Cost per bag').fill('60000');
  await pressButton(page, 'Save item');

  await pressButton(page, 'Receive stock');
  await pressButton(page, /^Flour/);
  await page.getByLabel('Quantity').fill('2');
  await pressButton(page, 'Receive');

  await expect(page.getByText('Received 2 bags of flour.')).toBeVisible();
  await expect(getListRow(page, 'Flour')).toContainText('2 bags₦120,000');
  await expect(page.getByRole('group', { name: 'Raw materials are worth' })).toContainText(
    '₦120,000'
  );
  await expect
    .poll(() => getServerStock(bakery.owner))
    .toMatchObject([{ qty: fromBags(2), value: fromNaira(120_000) }]);
});

test('costs typed as "60,000" and "N60000" both save as ₦60,000', async ({
  bakery,
  openAsRole,
}) => {
  const flourId = await addMaterial(bakery.owner);
  await addMaterial(bakery.owner, 'Sugar');
  const page = await openAsRole('storekeeper', { path: `/stock/receive?itemId=${flourId}` });
  await page.getByLabel('Quantity').fill('1');
  await page.getByLabel('Cost per bag').fill('60,000');
  await pressButton(page, 'Add another item');
  await page.getByRole('option', { name: 'Sugar' }).click();
  const sugarLine = page.getByRole('group', { name: 'Sugar' });
  await sugarLine.getByLabel('Quantity').fill('1');
  await sugarLine.getByLabel('Cost per bag').fill('N60000');
  await pressButton(page, 'Receive');

  const expectedStock = { value: fromNaira(60_000) };
  await expect
    .poll(() => getServerStock(bakery.owner))
    .toMatchObject([expectedStock, expectedStock]);
});

test('stock received offline is logged at once and sent on reconnecting', async ({
  bakery,
  openAsRole,
}) => {
  await addMaterial(bakery.owner);
  const page = await openAsRole('storekeeper');
  await goOffline(page);
  await pressButton(page, 'Receive stock');
  await pressButton(page, /^Flour/);
  await page.getByLabel('Quantity').fill('75');
  await page.getByRole('radio', { name: 'kg' }).click();
  await page.getByLabel('Supplier').fill('Apapa Mills');
  await pressButton(page, 'Receive');
  await pressButton(page, 'Audit log');

  await expect(getListRow(page, 'Received from Apapa Mills')).toContainText(/Tunde.*\+1\.5 bags/);
  expect(await getServerStock(bakery.owner)).toMatchObject([{ qty: 0 }]);
  await goOnline(page);
  await expect
    .poll(() => getServerStock(bakery.owner))
    .toMatchObject([{ qty: fromBags(1.5), value: fromNaira(90_000) }]);
});

test('receiving one item takes four taps from the dashboard', async ({ bakery, openAsRole }) => {
  await addMaterial(bakery.owner);
  const page = await openAsRole('manager');
  const tapCount = await countTaps(page, async () => {
    await page.getByRole('tab', { name: 'Stock' }).click();
    await pressButton(page, 'Receive stock');
    await pressButton(page, /^Flour/);
    await expect(page.getByLabel('Quantity')).toBeFocused();
    await page.keyboard.type('2');
    await pressButton(page, 'Receive');
    await expect(page.getByText('Received 2 bags of flour.')).toBeVisible();
  });
  expect(tapCount).toBe(4);
});

test('a cost jump above 20% is saved only if confirmed', async ({ bakery, openAsRole }) => {
  const flourId = await addMaterial(bakery.owner);
  const page = await openAsRole('storekeeper', { path: `/stock/receive?itemId=${flourId}` });
  await page.getByLabel('Quantity').fill('1');
  await page.getByLabel('Cost per bag').fill('750,000');
  await pressButton(page, 'Receive');
  await expect(page.getByText('Flour goes up from ₦60,000 to ₦750,000 per bag.')).toBeVisible();
  await pressButton(page, 'Change cost');
  await page.getByLabel('Cost per bag').fill('75,000');
  await pressButton(page, 'Receive');
  await pressButton(page, 'Yes, save');

  await expect
    .poll(() => getServerStock(bakery.owner))
    .toMatchObject([{ qty: fromBags(1), value: fromNaira(75_000) }]);
});

test('an edit keeps a field that someone else changed meanwhile', async ({
  bakery,
  openAsRole,
}) => {
  const itemId = await addMaterial(bakery.owner);
  const page = await openAsRole('storekeeper', { path: `/stock/item/${itemId}/edit` });
  await page.getByLabel('Reorder level').fill('3');
  const ownerEdit = { name: 'Bread flour', costPerPurchaseUnit: fromNaira(63_000) };
  await bakery.owner.saveRecord('item.save', { itemId, ...ownerEdit });
  await pressButton(page, 'Save item');

  await expect
    .poll(() => getServerItems(bakery.owner))
    .toMatchObject([{ ...ownerEdit, reorderLevel: fromBags(3) }]);
});

test('a product needs only a name and a price', async ({ bakery, openAsRole }) => {
  const id = randomUUID();
  const path = `/stock/item/new?category=finished&name=Bun&itemId=${id}`;
  const page = await openAsRole('owner', { path });
  await page.getByLabel('Retail price').fill('200');
  await pressButton(page, 'Save item');

  await expect
    .poll(() => getServerItems(bakery.owner))
    .toMatchObject([{ id, name: 'Bun', retailPrice: fromNaira(200), factor: fromUnits(1) }]);
});

test('receiving from an item sheet focuses the quantity', async ({ bakery, openAsRole }) => {
  const itemId = await addMaterial(bakery.owner);
  const page = await openAsRole('storekeeper', { path: `/stock/item/${itemId}` });
  await pressButton(page, 'Receive stock');

  await expect(page.getByLabel('Quantity')).toBeFocused();
});
