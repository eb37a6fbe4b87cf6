import { expect, goOffline, test } from './support';

test("offline, a cashier opens help from the till and searches only their role's pages", async ({
  openAsRole,
}) => {
  const page = await openAsRole('cashier');
  await goOffline(page);

  await page.getByRole('button', { name: 'Help with this screen' }).click();
  await expect(page.getByRole('heading', { name: 'Selling at the till' })).toBeVisible();
  await page.getByRole('button', { name: /Receipts and returns/ }).click();
  await expect(page.getByRole('heading', { name: 'Find a sale', exact: true })).toBeInViewport();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Help', exact: true }).click();
  await page.getByPlaceholder('Search help').fill('float');
  await expect(page.getByRole('listitem')).toHaveText([/Shifts/]);
  await page.getByPlaceholder('Search help').fill('margin');
  await expect(page.getByText('No page mentions “margin”')).toBeVisible();
});
