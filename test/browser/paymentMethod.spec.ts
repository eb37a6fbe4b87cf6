import { inviteMember } from '../../dev/api/accounts';
import { ALL_DAYS, createStockedBakery, LOAF_PRICE } from '../support/stockedBakery';
import { expect, goOffline, goOnline, test } from './support';
import { getButton } from './support/till';

test('offline, a Manager changes a transfer to cash after the shift has closed', async ({
  openAsMember,
  server,
}) => {
  const { owner, outletId, loafId } = await createStockedBakery(server, 10);
  const shiftId = await owner.saveRecord('shift.open', { outletId, float: 0 });
  const saleId = await owner.saveRecord('sale.make', {
    outletId,
    shiftId,
    mode: 'retail',
    lines: [{ itemId: loafId, units: 1, unitPrice: LOAF_PRICE }],
    payments: [{ method: 'transfer', amount: LOAF_PRICE }],
  });
  await owner.saveRecord('shift.close', { shiftId, countedCash: LOAF_PRICE });
  const page = await openAsMember(await inviteMember(server, owner, 'manager'), {
    path: `/sales/${saleId}`,
  });
  await getButton(page, 'Change payment method').waitFor();
  await goOffline(page);

  await getButton(page, 'Change payment method').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong button');
  await getButton(page, 'Save change').click();
  await expect(page.getByRole('dialog', { name: 'Receipt' })).toContainText(
    'Total₦1,000Cash₦1,000Thank you'
  );

  await goOnline(page);
  await expect
    .poll(() => owner.get('/reports/profit', ALL_DAYS))
    .toMatchObject({ losses: { cash: 0 } });
  const ownerPage = await openAsMember(owner, { path: '/review' });
  await expect(ownerPage.getByText('₦1,000 was changed from Transfer to Cash')).toBeVisible();
});
