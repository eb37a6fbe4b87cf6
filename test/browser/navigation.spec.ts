import { createStockedBakery } from '../support/stockedBakery';
import { expect, goOffline, test, WIDE_VIEWPORT } from './support';
import { addToCart, getButton, getCartBar } from './support/till';

test('a deep link keeps its URL through sign-in and a reload', async ({ openAsRole }) => {
  const page = await openAsRole('owner', { path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('a wide screen lists the modules that a phone keeps under More', async ({ openAsRole }) => {
  const page = await openAsRole('owner');
  await expect(page.getByRole('tab')).toContainText(['Home', 'Stock', 'Bake', 'Till', 'More']);

  await page.setViewportSize(WIDE_VIEWPORT);

  await expect(page.getByRole('tab')).toContainText(['Recipes', 'Expenses', 'Help']);
});

test('a hidden tab shows a sale that was made on another tab', async ({ openAsMember, server }) => {
  const page = await openAsMember((await createStockedBakery(server, 5)).owner);
  await page.getByRole('tab', { name: 'Till' }).click();
  await goOffline(page);
  await addToCart(page, 'Loaf', 3);
  await getButton(page, 'Exact cash').click();
  await expect(getCartBar(page)).toContainText('Sold ₦3,000');

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: /^Revenue.*₦3,000/i })).toBeVisible();
});

test('a tab keeps its search until a link opens it', async ({ openAsMember, server }) => {
  const page = await openAsMember((await createStockedBakery(server)).owner, { path: '/stock' });
  const searchField = page.getByRole('searchbox', { name: 'Search stock' });
  await searchField.fill('Loaf');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect(searchField).toHaveValue('Loaf');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /Low stock/ }).click();
  await expect(searchField).toHaveValue('');
});
