import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { createStockedBakery, type StockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { countTaps, expect, goOffline, goOnline, test } from './support';
import { getListRow, pressButton } from './support/stock';
import { addToCart, getButton, getCartBar, getTile, sellLoaves } from './support/till';

let shop: StockedBakery;
let driver: MemberClient;
let manager: MemberClient;
let tripId: string;
test.beforeEach(async ({ server }) => {
  shop = await createStockedBakery(server);
  const { owner, outletId, loafId } = shop;
  driver = await inviteMember(server, owner, 'driver', { memberName: 'Sani' });
  manager = await inviteMember(server, owner, 'manager', { memberName: 'Bisi' });
  const vanId = randomUUID();
  await owner.saveRecord('outlet.save', { outletId: vanId, name: 'Van 1', kind: 'van' });
  const dispatch = owner.createRecord('trip.dispatch', {
    fromOutletId: outletId,
    vanId,
    driverId: driver.identity.memberId,
    lines: [{ itemId: loafId, units: 30 }],
  });
  await owner.saveRecords([dispatch]);
  tripId = dispatch.id;
});

const getSettlement = (page: Page) => page.getByRole('dialog', { name: 'Trip closed' });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('an offline trip settles with a loaf and cash short, which a Manager corrects and collects', async ({
  openAsMember,
}) => {
  const managerPage = await openAsMember(manager, { path: `/trip/${tripId}` });
  const page = await openAsMember(driver);
  await expect(getButton(page, 'Check the load')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Check the load');
  await getField(page, 'Loaf').fill('30');
  await pressButton(page, 'Accept delivery');
  await pressButton(page, 'Done');

  const saleTapCount = await countTaps(page, async () => {
    await pressButton(page, 'Sell');
    await sellLoaves(page, 1);
  });
  expect(saleTapCount).toBeLessThanOrEqual(6);
  await sellLoaves(page, 24);
  await expect(getTile(page, 'Loaf')).toContainText('5 left');

  const closeTapCount = await countTaps(page, async () => {
    await openTab(page, 'Trip');
    await pressButton(page, 'Close trip');
    await expect(getField(page, 'Good')).toBeEmpty();
    await expect(page.getByText(/25,000|5 left/).filter({ visible: true })).toHaveCount(0);
    await getField(page, 'Good').fill('4');
    await getField(page, 'Cash handed in').fill('23,500');
    await pressButton(page, 'Save counts');
    await expect(getSettlement(page)).toContainText(/₦2,500\s*1 item at retail · ₦1,500 cash/);
  });
  expect(closeTapCount).toBeLessThanOrEqual(4);

  await goOnline(page);
  const settlement = getSettlement(managerPage);
  await expect(settlement.getByLabel('Loaf: took 30 · sold 25 · 4 back · 1 short')).toBeVisible();
  await expect(settlement).toContainText(/Cash expected\s*₦25,000\s*Cash handed in\s*₦23,500/);
  expect(await shop.getLoafCount()).toBe(24);

  await pressButton(managerPage, 'Correct');
  await getField(managerPage, 'Good').fill('5');
  await pressButton(managerPage, 'Save counts');
  await expect(settlement).toContainText(/Short on this trip\s*₦1,500.*Confirmed by Bisi/);
  await expect.poll(shop.getLoafCount).toBe(25);

  await pressButton(managerPage, /^Driver’s account/);
  await pressButton(managerPage, 'Take repayment');
  await getField(managerPage, 'Amount').fill('1,000');
  await pressButton(managerPage, 'Save repayment');
  await expect(getSettlement(page)).toContainText(/Outstanding\s*₦500/);
});

test('wholesale credit, a collected debt and fuel all reach the settlement', async ({
  openAsMember,
}) => {
  await shop.owner.saveRecord('item.save', { itemId: shop.loafId, wholesalePrice: fromNaira(900) });
  await shop.owner.saveRecord('customer.save', {
    customerId: randomUUID(),
    name: 'Nkechi',
    creditLimit: fromNaira(50_000),
  });
  await driver.saveRecord('trip.accept', { tripId });
  const page = await openAsMember(driver, { path: '/till' });
  await expect(getTile(page, 'Loaf')).toContainText('30 left');
  await goOffline(page);

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('radio', { name: 'Wholesale' }).click();
    await addToCart(page, 'Loaf', 1);
    await pressButton(page, 'Pay');
    await page.getByRole('option', { name: /Nkechi/ }).click();
    await pressButton(page, /^Credit/);
    await pressButton(page, 'Finish sale');
    await expect(getCartBar(page)).toContainText('Sold ₦900');
  });
  expect(tapCount).toBeLessThanOrEqual(6);

  await openTab(page, 'Trip');
  await pressButton(page, 'Collect a debt');
  await pressButton(page, /^Nkechi/);
  await pressButton(page, 'Record payment');
  await getField(page, 'Amount').fill('600');
  await pressButton(page, 'Save payment');
  await expect(getField(page, 'Amount')).toBeHidden();
  await pressButton(page, 'Close');

  await openTab(page, 'Trip');
  await pressButton(page, 'Fuel and levies');
  await getField(page, 'Amount').fill('200');
  await page.getByRole('combobox', { name: 'Category' }).click();
  await page.getByRole('option', { name: 'Petrol' }).click();
  await pressButton(page, 'Save pay out');

  await pressButton(page, 'Close trip');
  await getField(page, 'Good').fill('27');
  await getField(page, 'Damaged').fill('2');
  await getField(page, 'Cash handed in').fill('400');
  await pressButton(page, 'Save counts');
  await expect(getSettlement(page)).toContainText(
    /Nothing short.*2 damaged.*Cash expected\s*₦400.*Given on credit\s*₦900/
  );
  await goOnline(page);
  await expect.poll(shop.getLoafCount).toBe(47);
});

test('a Manager closes a trip for its driver and waives the shortage', async ({ openAsMember }) => {
  await driver.saveRecord('trip.accept', { tripId });
  const page = await openAsMember(manager, { path: `/trip/${tripId}` });
  await pressButton(page, 'Close trip');
  await getField(page, 'Good').fill('28');
  await getField(page, 'Cash handed in').fill('0');
  await pressButton(page, 'Save counts');
  await expect(getSettlement(page)).toContainText('2 items at retail');

  await pressButton(page, /^Driver’s account/);
  await pressButton(page, 'Waive');
  await getField(page, 'Reason').fill('Taken at a checkpoint');
  await pressButton(page, 'Waive this amount');
  await expect(getListRow(page, 'Waived')).toContainText('₦2,000');
  await expect(page.getByRole('dialog', { name: 'Sani' })).toContainText(/Outstanding\s*₦0/);
  await page.getByRole('radio', { name: 'Trips' }).click();
  await expect(getListRow(page, '₦2,000 short')).toContainText('Van 1');
});
