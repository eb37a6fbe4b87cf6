import { createStockedBakery } from '../support/stockedBakery';
import { expect, test } from './support';
import { saveDoughRecipe } from './support/doughRecords';
import { addToCart, doubleTap, getButton } from './support/till';

test('a double tap on a sheet footer does not reach the tab bar', async ({ openAsRole }) => {
  const page = await openAsRole('owner', { path: '/stock' });
  await getButton(page, 'Add item').click();
  await page.getByRole('radio', { name: 'Finished goods' }).click();
  await page.getByLabel('Name').fill('Bun');
  await page.getByLabel('Retail price').fill('200');
  await doubleTap(getButton(page, 'Save item'));

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Stock');
});

test('a double tap on a remove button removes one line', async ({ bakery, openAsRole }) => {
  const { flourId } = await saveDoughRecipe(bakery);
  const page = await openAsRole('owner', { path: `/stock/receive?itemId=${flourId}` });
  await getButton(page, 'Add another item').click();
  await page.getByRole('option', { name: 'Bun' }).click();
  await doubleTap(getButton(page, 'Remove Flour'));

  await expect(page.getByRole('group', { name: 'Bun' })).toBeVisible();
});

test('a double tap on a stepper counts twice', async ({ openAsMember, server }) => {
  const page = await openAsMember((await createStockedBakery(server)).owner, { path: '/till' });
  await addToCart(page, 'Loaf', 1);
  await page.getByRole('button', { name: 'Edit this sale' }).click();
  await doubleTap(page.getByRole('button', { name: 'Increase Loaf' }));

  await expect(page.getByRole('textbox', { name: 'Loaf' })).toHaveValue('3');
});

test('Space operates segments, switches and pickers', async ({ openAsRole }) => {
  const page = await openAsRole('owner', { path: '/stock/item/new' });
  await page.getByRole('radio', { name: 'Finished goods' }).press('Space');
  await page.getByRole('switch').press('Space');
  await expect(page.getByRole('switch')).toBeChecked();

  const expensesPage = await openAsRole('owner', { path: '/expenses/new' });
  const category = expensesPage.getByRole('combobox', { name: 'Category' });
  await category.press('Space');
  await expensesPage.getByRole('option', { name: 'Wages' }).press('Space');
  await expect(category).toContainText('Wages');
});
