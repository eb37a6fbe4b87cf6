import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import { createStockedBakery, LOAF_PRICE, type StockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { countTaps, expect, goOffline, goOnline, test } from './support';
import { addToCart, getButton, getCartBar } from './support/till';

let shop: StockedBakery;
let cashier: MemberClient;
test.beforeEach(async ({ server }) => {
  shop = await createStockedBakery(server);
  cashier = await inviteMember(server, shop.owner, 'cashier');
  await cashier.saveRecord('member.rename', { name: 'Tunde' });
});

const getSheet = (page: Page, name: string) => page.getByRole('dialog', { name });
const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

function sellByTransfer(units: number) {
  return cashier.saveRecord('sale.make', {
    outletId: shop.outletId,
    mode: 'retail',
    lines: [{ itemId: shop.loafId, units, unitPrice: LOAF_PRICE }],
    payments: [{ method: 'transfer', amount: units * LOAF_PRICE }],
  });
}

test('a whole shift works offline, and change is not counted as takings', async ({
  openAsMember,
}) => {
  await shop.owner.saveRecord('item.save', { itemId: shop.loafId, retailPrice: fromNaira(1700) });
  const page = await openAsMember(cashier, { path: '/shift' });
  await expect(getButton(page, 'Open shift')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Open shift').click();
  await fillField(page, 'Float', '5,000');
  await getButton(page, 'Start selling').click();

  await addToCart(page, 'Loaf', 1);
  await getButton(page, 'Pay').click();
  await page.getByRole('radio', { name: '₦2,000' }).click();
  await getButton(page, 'Finish sale').click();
  await expect(getCartBar(page)).toContainText('₦300');

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('tab', { name: 'Shift' }).click();
    await getButton(page, 'Close shift').click();
    await expect(page.getByRole('textbox', { name: 'Cash counted' })).toBeEmpty();
    await expect(page.getByText(/1,700|6,700/).filter({ visible: true })).toHaveCount(0);
    await fillField(page, 'Cash counted', '6700');
    await getButton(page, 'Save count').click();
    await expect(getSheet(page, 'Shift closed')).toContainText(/Cash is right\s*₦6,700/);
  });
  expect(tapCount).toBeLessThanOrEqual(4);

  await goOnline(page);
  const expectedShift = { countedCash: fromNaira(6700), tally: { cashSales: fromNaira(1700) } };
  await expect
    .poll(() => shop.owner.get('/history/shift'))
    .toMatchObject({ entries: [{ row: expectedShift }] });
});

test('cash paid out and handed over offline lowers the cash expected', async ({ openAsMember }) => {
  await cashier.saveRecord('shift.open', { outletId: shop.outletId, float: fromNaira(5000) });
  const page = await openAsMember(cashier, { path: '/shift' });
  await getButton(page, 'Pay out').click();
  await goOffline(page);
  await fillField(page, 'Amount', '800');
  await page.getByRole('combobox', { name: 'Category' }).click();
  await page.getByRole('option', { name: 'Petrol' }).click();
  await getButton(page, 'Save pay out').click();

  await getButton(page, 'Hand over').click();
  await fillField(page, 'Amount', '2000');
  await fillField(page, 'Who took it', 'Ada');
  await getButton(page, 'Save hand over').click();

  await getButton(page, 'Close shift').click();
  await fillField(page, 'Cash counted', '2000');
  await getButton(page, 'Save count').click();
  await expect(getSheet(page, 'Shift closed')).toContainText(/Short on this shift\s*₦200/);
  await expect(getSheet(page, 'Shift closed')).toContainText(/Cash expected\s*₦2,200/);
});

test('correcting a count corrects the staff account', async ({ openAsMember }) => {
  const opening = cashier.createRecord('shift.open', {
    outletId: shop.outletId,
    float: fromNaira(5000),
  });
  await cashier.saveRecords([
    opening,
    cashier.createRecord('shift.close', { shiftId: opening.id, countedCash: fromNaira(490) }),
  ]);
  const page = await openAsMember(shop.owner, { path: '/shift' });
  await page.getByRole('button', { name: /^Staff accounts/ }).click();
  await getSheet(page, 'Staff accounts')
    .getByRole('button', { name: /^Tunde/ })
    .click();
  await page.getByRole('button', { name: /^Cash short.*₦4,510/ }).click();
  await getButton(page, 'Correct count').click();
  await fillField(page, 'Cash counted', '4900');
  await getButton(page, 'Save count').click();
  await getButton(page, 'Done').click();

  await expect(getSheet(page, 'Tunde')).toContainText(/Outstanding\s*₦100/);
  await expect(getSheet(page, 'Tunde')).toContainText(/Correction.*₦4,410/);
});

test('a transfer that never arrived becomes cash short or a customer’s debt', async ({
  openAsMember,
}) => {
  await shop.owner.saveRecord('customer.save', { customerId: randomUUID(), name: 'Nkechi Stores' });
  for (const units of [1, 2, 3]) await sellByTransfer(units);
  const page = await openAsMember(shop.owner, { path: '/shift' });
  await page.getByRole('button', { name: /^Bank check/ }).click();

  await page.getByRole('button', { name: /^₦2,000/ }).click();
  await getButton(page, 'Mark never arrived').click();

  await page.getByRole('button', { name: /^₦3,000/ }).click();
  await page.getByRole('radio', { name: 'Customer’s debt' }).click();
  await page.getByRole('combobox', { name: 'Customer' }).click();
  await page.getByRole('option', { name: 'Nkechi Stores' }).click();
  await getButton(page, 'Mark never arrived').click();

  await getButton(page, 'Tick all').click();
  const sheet = getSheet(page, 'Bank check');
  await expect(sheet).toContainText(/All checked\s*₦1,000/);
  await expect(sheet).toContainText('Tunde took 2 payments, ₦5,000 in all, that never arrived.');
  await expect
    .poll(() => shop.owner.get('/history/staffEntry'))
    .toMatchObject({ entries: [{ row: { action: 'unreceived', amount: fromNaira(2000) } }] });
  await expect
    .poll(() => shop.owner.get('/history/customerEntry'))
    .toMatchObject({ entries: [{ row: { kind: 'unreceived', balanceAfter: fromNaira(3000) } }] });
});
