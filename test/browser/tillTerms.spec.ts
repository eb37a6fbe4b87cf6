import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery, type StockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { countTaps, expect, test, WIDE_VIEWPORT } from './support';
import { waitForMemberValue } from './support/storedValues';
import { addToCart, getButton, getCartBar, getTile } from './support/till';

let shop: StockedBakery;
test.beforeEach(async ({ server }) => {
  shop = await createStockedBakery(server, 20);
  await shop.owner.saveRecord('item.save', { itemId: shop.loafId, wholesalePrice: fromNaira(800) });
  await shop.owner.saveRecord('customer.save', {
    customerId: randomUUID(),
    name: 'Nkechi Stores',
    creditLimit: fromNaira(2000),
  });
});

const getBalance = async () => (await shop.owner.pullAll()).books.listRows('customer')[0]?.balance;

const chooseCustomer = (page: Page) => page.getByRole('option', { name: /Nkechi Stores/ }).click();

async function payOnCredit(page: Page) {
  await getButton(page, 'Pay').click();
  await getButton(page, 'Credit Tap for all').click();
  await page.getByRole('combobox', { name: 'Customer' }).click();
  await chooseCustomer(page);
  await getButton(page, 'Finish sale').click();
}

test('retail and wholesale sales on credit each take a cashier six taps', async ({
  openAsMember,
  server,
}) => {
  const page = await openAsMember(await inviteMember(server, shop.owner, 'cashier'));
  const creditTapCount = await countTaps(page, async () => {
    await getTile(page, 'Loaf').click();
    await payOnCredit(page);
    await expect(getCartBar(page)).toContainText('Sold ₦1,000');
  });
  const wholesaleTapCount = await countTaps(page, async () => {
    await page.getByRole('radio', { name: 'Wholesale' }).click();
    await getTile(page, 'Loaf').click();
    await getButton(page, 'Pay').click();
    await chooseCustomer(page);
    await page.getByRole('button', { name: /^Credit/ }).click();
    await getButton(page, 'Finish sale').click();
    await expect(getCartBar(page)).toContainText('Sold ₦800');
  });
  expect([creditTapCount, wholesaleTapCount]).toEqual([6, 6]);
});

test('credit over the limit needs an override', async ({ openAsMember }) => {
  const page = await openAsMember(shop.owner, { path: '/till' });
  await addToCart(page, 'Loaf', 3);
  await payOnCredit(page);
  await page.getByRole('textbox', { name: 'Reason to go on' }).fill('Pays on Friday');
  await getButton(page, 'Allow').click();
  await expect.poll(getBalance).toBe(fromNaira(3000));
});

test("a cashier's discount within the limit survives parking and a restart", async ({
  openAsMember,
  server,
}) => {
  await shop.owner.saveRecord('bakery.update', { maxDiscountPercent: 10 });
  const page = await openAsMember(await inviteMember(server, shop.owner, 'cashier'));
  await addToCart(page, 'Loaf', 3);
  await page.getByRole('button', { name: /Edit this sale/ }).click();
  await getButton(page, 'Add discount').click();
  await page.getByRole('radio', { name: 'Percentage' }).click();
  await page.getByRole('textbox', { name: 'Percentage off' }).fill('10');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Day old');
  await getButton(page, 'Apply discount').click();
  await getButton(page, 'Park sale').click();
  await expect(page).toHaveURL(/till$/);
  await waitForMemberValue(page, 'cart', '"parkedAt"');
  await page.reload();

  await page.getByRole('button', { name: /Parked sales/ }).click();
  await page.getByRole('option', { name: /3 × Loaf/ }).click();
  await getButton(page, 'Exact cash').click();
  await expect
    .poll(async () => (await shop.owner.pullAll()).books.listRows('sale'))
    .toMatchObject([
      { total: fromNaira(2700), discount: { amount: fromNaira(300), reason: 'Day old' } },
    ]);
});

test('consecutive sales on a wide screen need only the keyboard', async ({ openAsMember }) => {
  const page = await openAsMember(shop.owner, { path: '/till', viewport: WIDE_VIEWPORT });
  await expect(getTile(page, 'Loaf')).toBeVisible();
  for (const expectedStock of [17, 14]) {
    await page.keyboard.type('3 loaf\n\n');
    await expect(page.getByRole('textbox', { name: 'Cash', exact: true })).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getTile(page, 'Loaf')).toHaveAccessibleName(`Loaf, ₦1,000, ${expectedStock} left`);
  }
});
