import { fromBags } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { saveDoughItems } from './support/doughRecords';

test('an alert opened offline leads to its item and is read for that person only', async ({
  bakery,
  openAsRole,
}) => {
  const { owner } = bakery;
  const { flourId } = await saveDoughItems(bakery);
  await owner.saveRecord('item.save', { itemId: flourId, reorderLevel: fromBags(3) });
  const page = await openAsRole('owner');

  await goOffline(page);
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await page.getByRole('button', { name: /Flour is running low/ }).click();
  await expect(page.getByRole('heading', { name: 'Flour' })).toBeVisible();
  await goOnline(page);
  await expect
    .poll(async () => (await owner.pullAll()).books.listRows('alert'))
    .toMatchObject([{ read: true }]);

  const storekeeperPage = await openAsRole('storekeeper');
  await storekeeperPage.getByRole('button', { name: /^Alerts.*1/ }).click();
  await storekeeperPage.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(storekeeperPage.getByText('Nothing new')).toBeVisible();
});
