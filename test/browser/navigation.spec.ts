import { expect, test, WIDE_VIEWPORT } from './support';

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
