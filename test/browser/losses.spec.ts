import { DAY_MS, toInstant } from '@loafbook/core/calendar';

import { createBakeRecords, createStockedBakery } from '../support/stockedBakery';
import { fromUnits } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { downloadPdf, waitForPdfPreload } from './support/pdf';

test('an Owner traces losses, exports them offline and turns on the evening summary', async ({
  server,
  openAsMember,
}) => {
  const bakery = await createStockedBakery(server);
  const { owner, outletId, loafId: itemId } = bakery;
  const waste = { outletId, itemId, qty: fromUnits(2), reason: 'Dropped' };
  await owner.saveRecords([
    owner.createRecord('stock.waste', waste),
    owner.createRecord('stock.waste', waste, {
      offline: true,
      at: toInstant(server.clock.now() - 90 * DAY_MS),
    }),
    owner.createRecord('stock.adjust', { outletId, itemId, qty: fromUnits(1), reason: 'Found' }),
    owner.createRecord('member.rename', { name: 'Ada' }),
    bakery.createSale(20),
    ...createBakeRecords(bakery),
  ]);
  const page = await openAsMember(owner, { path: '/reports/losses?from=2020-01-01' });
  const sheet = page.getByRole('dialog').last();
  const closeSheet = () => sheet.getByRole('button', { name: 'Close', exact: true }).click();

  await sheet.getByRole('button', { name: /^Waste ₦2,400/ }).click();
  await expect(sheet.getByRole('button', { name: /^Loaf.*₦1,200/ })).toHaveCount(2);
  await closeSheet();

  await waitForPdfPreload(page);
  await goOffline(page);
  await sheet.getByRole('radio', { name: 'Today' }).click();
  await expect(sheet.getByRole('group', { name: 'Lost today' })).toContainText(
    /₦6,600.*₦33 for every ₦100/
  );
  await expect(sheet.getByRole('listitem')).toContainText([
    /Short yield.*₦6,000/,
    /Waste.*₦1,200/,
    /Count differences.*−₦600.*Recovered/,
  ]);

  const pdf = await downloadPdf(page);
  expect(pdf.text).toContain('Short yield Ada ₦6,000');
  expect(pdf.text).toContain('Total ₦6,600');

  await sheet.getByRole('button', { name: /^Evening summary/ }).click();
  await sheet.getByRole('switch').click();
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toContainText('Emailed every day at 9 pm');
  await goOnline(page);
  await expect
    .poll(async () => (await owner.pullAll()).books.getRow('bakery', bakery.bakeryId)?.summaryHour)
    .toBe(21);

  await sheet.getByRole('radio', { name: 'By person' }).click();
  await sheet.getByRole('button', { name: /^Ada ₦6,600/ }).click();
  await sheet.getByRole('button', { name: /^Loaf · 5 .*Short yield/ }).click();
  await expect(page).toHaveURL(/\/bake\//);
  await expect(sheet).toContainText('Dough');
});
