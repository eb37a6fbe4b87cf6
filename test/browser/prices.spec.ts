import { fromNaira } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { saveDoughRecipe } from './support/doughRecords';
import { pressButton } from './support/stock';

test('a rise in flour shows a margin alert in the inbox and on the recipe', async ({
  bakery,
  openAsRole,
}) => {
  const { recipeId, flourId: itemId } = await saveDoughRecipe(bakery);
  for (const naira of [20_000, 48_600]) {
    await bakery.owner.saveRecord('item.save', { itemId, costPerPurchaseUnit: fromNaira(naira) });
  }
  const message = 'Flour rose by ₦28,600 to ₦48,600 per bag. Retail margin went from 63% to 10%.';
  for (const path of ['/alerts', `/recipes/${recipeId}`]) {
    const page = await openAsRole('owner', { path });
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('the Owner applies the ticked prices of What if while offline', async ({
  bakery,
  openAsRole,
}) => {
  await saveDoughRecipe(bakery);
  const page = await openAsRole('owner', { path: '/recipes/what-if' });
  await pressButton(page, 'Try an ingredient price');
  await page.getByRole('option', { name: 'Flour' }).click();
  await page.getByRole('textbox', { name: 'Flour per bag' }).fill('70,000');
  await page.getByRole('group', { name: 'Bun' }).getByRole('checkbox').click();
  await expect(page.getByRole('group', { name: 'Loaf' })).toContainText('Retail 14%, low');
  await goOffline(page);
  await pressButton(page, 'Reprice 1 product');
  await goOnline(page);

  await expect(async () => {
    const { books } = await bakery.owner.pullAll();
    expect(books.findRows('item', 'name', 'Loaf')).toMatchObject([
      { retailPrice: fromNaira(1550), wholesalePrice: fromNaira(1550) },
    ]);
    expect(books.findRows('item', 'name', 'Bun')).toMatchObject([{ retailPrice: fromNaira(200) }]);
  }).toPass();
});
