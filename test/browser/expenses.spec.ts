import { ALL_DAYS, createStockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { pressButton } from './support/stock';

test('an expense is corrected, repeated and removed offline', async ({ openAsMember, server }) => {
  const { owner, createExpense } = await createStockedBakery(server);
  await owner.saveRecords([createExpense()]);
  const page = await openAsMember(owner, { path: '/expenses' });
  await pressButton(page, /Diesel.*₦500/);
  await goOffline(page);

  await pressButton(page, 'Correct');
  await page.getByRole('textbox', { name: 'Amount' }).fill('5,000');
  await pressButton(page, 'Save expense');

  await pressButton(page, /Diesel.*₦5,000/);
  await pressButton(page, 'Repeat expense');
  await page.getByRole('combobox', { name: 'Category' }).click();
  await pressButton(page, 'Type your own');
  await page.getByRole('textbox', { name: 'Category' }).fill('Security');
  await pressButton(page, 'Save expense');
  await expect(page.getByText('₦10,000')).toBeVisible();

  await pressButton(page, /Diesel.*Today/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Yes, remove it');
  await expect(page.getByText('Diesel')).toHaveCount(0);

  await goOnline(page);
  await expect
    .poll(() => owner.get('/reports/profit', ALL_DAYS))
    .toMatchObject({ expenses: fromNaira(5000) });
});
