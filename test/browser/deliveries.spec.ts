import { randomUUID } from 'node:crypto';

import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery, type StockedBakery } from '../support/stockedBakery';
import { fromUnits } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { getButton, getTile } from './support/till';

let bakery: StockedBakery;
let shopId: string;
test.beforeEach(async ({ server }) => {
  bakery = await createStockedBakery(server);
  shopId = randomUUID();
  await bakery.owner.saveRecord('outlet.save', { outletId: shopId, name: 'Yaba', kind: 'shop' });
});

test('stock that is sent keeps its value while on the way', async ({ openAsMember }) => {
  const page = await openAsMember(bakery.owner, { path: '/stock/menu' });
  await page.getByRole('button', { name: /^Send stock/ }).click();
  await page.getByRole('textbox', { name: 'Loaf' }).fill('30');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('dialog', { name: 'Delivery' })).toContainText('30 pieces');

  const valuationPage = await openAsMember(bakery.owner, { path: '/stock/valuation' });
  await expect(valuationPage.getByRole('list', { name: 'By outlet' })).toContainText(
    'On the way₦18,000'
  );
  await expect(valuationPage.getByRole('group', { name: 'Your stock is worth' })).toContainText(
    '₦30,000'
  );
});

test('a delivery that a cashier counts short offline reaches Review', async ({
  openAsMember,
  server,
}) => {
  const { owner, outletId, loafId, getLoafCount } = bakery;
  await owner.saveRecord('dispatch.send', {
    fromOutletId: outletId,
    toOutletId: shopId,
    lines: [{ itemId: loafId, qty: fromUnits(30) }],
  });
  const page = await openAsMember(
    await inviteMember(server, owner, 'cashier', { outletId: shopId })
  );
  await page.getByRole('button', { name: /1 delivery to count/ }).click();
  await goOffline(page);
  await expect(page.getByRole('dialog', { name: 'Count delivery' })).not.toContainText('30 pieces');
  await page.getByRole('textbox', { name: 'Loaf' }).fill('28');
  await getButton(page, 'Accept delivery').click();
  await expect(page.getByRole('dialog')).toContainText(/Sent 30 pieces\s*Counted 28 pieces/);
  await getButton(page, 'Done').click();
  await expect(getTile(page, 'Loaf')).toContainText('28');

  await goOnline(page);
  await expect.poll(getLoafCount).toBe(48);
  const ownerPage = await openAsMember(owner, { path: '/review' });
  await expect(ownerPage.getByText(/30 pieces sent, but 28 pieces counted/)).toBeVisible();
});

test('a mistyped count is corrected from its entry in Review', async ({ openAsMember }) => {
  const { owner, outletId, loafId, getLoafCount } = bakery;
  const dispatchId = await owner.saveRecord('dispatch.send', {
    fromOutletId: outletId,
    toOutletId: shopId,
    lines: [{ itemId: loafId, qty: fromUnits(30) }],
  });
  const counts = [{ itemId: loafId, qty: fromUnits(3) }];
  await owner.saveRecord('dispatch.accept', { dispatchId, counts });
  const page = await openAsMember(owner, { path: '/review' });

  await page.getByRole('button', { name: /^Delivery accepted/ }).click();
  await getButton(page, 'See the delivery').click();
  await getButton(page, 'Correct the count').click();
  await page.getByRole('textbox', { name: 'Loaf' }).fill('30');
  await getButton(page, 'Save count').click();

  await expect(page.getByRole('dialog', { name: 'Delivery', exact: true })).toContainText(
    'Matches'
  );
  await expect.poll(getLoafCount).toBe(50);
});
