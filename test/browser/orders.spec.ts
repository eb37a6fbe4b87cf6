import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@loafbook/core/calendar';
import type { ProfitReport } from '@loafbook/core/finance/profitReport';
import { WEEKDAYS } from '@loafbook/core/orders/schedule';
import type { RecordData } from '@loafbook/core/records/registry';
import type { Locator } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import { createCreditBakery } from '../support/creditBakery';
import { fromNaira, fromUnits } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { getButton, getCartBar } from './support/till';

let shop: Awaited<ReturnType<typeof createCreditBakery>>;

test.beforeEach(async ({ server }) => {
  shop = await createCreditBakery(server);
});

async function addCake() {
  const { owner, outletId } = shop;
  const itemId = randomUUID();
  await owner.saveRecord('item.save', {
    itemId,
    name: 'Birthday cake',
    category: 'finished',
    recipeUnit: 'piece',
    purchaseUnit: 'piece',
    factor: fromUnits(1),
    retailPrice: fromNaira(12_000),
  });
  const lines = [{ itemId, qty: fromUnits(1), costPerPurchaseUnit: fromNaira(7000) }];
  await owner.saveRecord('stock.receive', { outletId, opening: true, lines });
}

function orderLoaves(fields: Partial<RecordData<'order.place'>>) {
  const { owner, outletId, customerId, loafId } = shop;
  const lines = [{ itemId: loafId, units: 10, unitPrice: fromNaira(1000) }];
  return owner.saveRecord('order.place', {
    outletId,
    customerId,
    lines,
    dueDay: shop.getToday(),
    ...fields,
  });
}

async function getNairaTotals(day: string) {
  const report = await shop.owner.get<ProfitReport>('/reports/profit', { from: day, to: day });
  return { revenue: report.revenue / 100, cashIn: report.cashIn / 100 };
}

async function pickOption(trigger: Locator, optionName: string) {
  await trigger.click();
  await trigger.page().getByText(optionName, { exact: true }).click();
}

test('a cake is ordered with a deposit on one day and collected on the next, both offline', async ({
  openAsMember,
  server,
}) => {
  await addCake();
  const orderDay = shop.getToday();
  const page = await openAsMember(await inviteMember(server, shop.owner, 'cashier'), {
    path: '/orders',
  });
  await getButton(page, 'New order').waitFor();
  await goOffline(page);
  await getButton(page, 'New order').click();
  await pickOption(page.getByRole('combobox', { name: 'Customer' }), 'Corner shop');
  await pickOption(getButton(page, 'Add a product'), 'Birthday cake');
  await page.getByRole('textbox', { name: 'Price each' }).fill('15,000');
  await pickOption(page.getByRole('combobox', { name: 'Time' }), '7:00 am');
  await page.getByRole('textbox', { name: 'Note' }).fill('Happy 5th birthday');
  await page.getByRole('textbox', { name: 'Deposit' }).fill('5000');
  await getButton(page, 'Save order').click();
  await expect(page.getByText('₦5,000 paid')).toBeVisible();
  await goOnline(page);
  await expect.poll(() => getNairaTotals(orderDay)).toEqual({ revenue: 0, cashIn: 5000 });

  server.clock.advanceTime(DAY_MS);
  try {
    await page.clock.setSystemTime(server.clock.now());
    await page.reload();
    await page.getByText('Due today').click();
    await expect(page.getByText('Happy 5th birthday')).toBeVisible();
    await goOffline(page);
    await getButton(page, 'Collect at the till').click();
    await expect(getCartBar(page)).toContainText('₦10,000');
    await getButton(page, 'Exact cash').click();
    await getButton(page, 'Receipt').click();
    await expect(page.getByRole('dialog')).toContainText(/₦15,000Deposit paid₦5,000Cash₦10,000/);
    await goOnline(page);

    await expect
      .poll(() => getNairaTotals(shop.getToday()))
      .toEqual({ revenue: 15_000, cashIn: 10_000 });
    expect(await getNairaTotals(orderDay)).toEqual({ revenue: 0, cashIn: 5000 });
  } finally {
    // Later tests share this server.
    server.clock.advanceTime(-DAY_MS);
  }
});

test('cancelling refunds part of a deposit and keeps the rest as revenue', async ({
  openAsMember,
}) => {
  const orderId = await orderLoaves({ deposit: { method: 'cash', amount: fromNaira(4000) } });
  const page = await openAsMember(shop.owner, { path: `/orders/${orderId}` });
  await getButton(page, 'Cancel order').click();
  await page.getByRole('textbox', { name: 'Refund' }).fill('3000');
  await getButton(page, 'Cancel this order').click();

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect.poll(() => getNairaTotals(shop.getToday())).toEqual({ revenue: 1000, cashIn: 1000 });
});

test("a standing order's skipped day can be restored and collected", async ({ openAsMember }) => {
  const orderId = await orderLoaves({ weekdays: [...WEEKDAYS] });
  const page = await openAsMember(shop.owner, { path: `/orders/${orderId}` });
  await getButton(page, 'Skip Today').click();
  await getButton(page, 'Put back Today').press('Enter');
  await expect(getButton(page, 'Skip Today')).toBeVisible();
  await page.getByRole('button', { name: /^Collect for/ }).click();
  await getButton(page, 'Exact cash').click();

  await expect
    .poll(() => getNairaTotals(shop.getToday()))
    .toEqual({ revenue: 10_000, cashIn: 10_000 });
  const { books } = await shop.owner.pullAll();
  expect(books.getRow('customerOrder', orderId)).toMatchObject({
    status: 'open',
    collectedDays: [shop.getToday()],
  });
});

test('part of a deposit is given back without cancelling the order', async ({ openAsMember }) => {
  const orderId = await orderLoaves({ deposit: { method: 'cash', amount: fromNaira(4000) } });
  const page = await openAsMember(shop.owner, { path: `/orders/${orderId}` });
  await getButton(page, 'Give back deposit').click();
  await page.getByRole('textbox', { name: 'Amount to give back' }).fill('3000');
  await getButton(page, 'Save refund').click();

  await expect(page.getByRole('group', { name: 'Left to pay' })).toContainText('₦9,000');
  await expect.poll(() => getNairaTotals(shop.getToday())).toEqual({ revenue: 0, cashIn: 1000 });
});
