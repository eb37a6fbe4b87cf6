import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { MATERIAL, saveDoughItems, saveDoughRecipe } from './support/doughRecords';

const getGroup = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function addIngredient(page: Page, name: string, quantity: string) {
  await page.getByRole('button', { name: 'Add ingredient' }).click();
  await page.getByRole('option', { name }).click();
  await page.getByRole('textbox', { name: `Quantity of ${name}` }).fill(quantity);
}

async function addProduct(page: Page, name: string, expectedUnits: string) {
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('option', { name }).click();
  await page.getByRole('textbox', { name: `${name} per batch` }).fill(expectedUnits);
}

test('a recipe with two outputs shows live costs', async ({ bakery, openAsRole }) => {
  await saveDoughItems(bakery);
  const page = await openAsRole('owner', { path: '/recipes' });
  await page.getByRole('button', { name: 'Write a recipe' }).click();
  await page.getByRole('textbox', { name: 'Recipe name' }).fill('White dough');

  await addIngredient(page, 'Flour', '50');
  await expect(getGroup(page, 'Batch cost')).toHaveText(/₦60$/);
  await page.getByRole('radio', { name: 'kg' }).click();
  await expect(getGroup(page, 'Batch cost')).toHaveText(/₦60,000$/);

  await addProduct(page, 'Loaf', '100');
  await expect(getGroup(page, 'Loaf')).toContainText('₦600each');
  await addProduct(page, 'Bun', '100');
  await expect(getGroup(page, 'Loaf')).toHaveText(/₦500each.*Retail 50%.*Wholesale 9%, low/);
  await expect(getGroup(page, 'Bun')).toHaveText(/₦100each.*Retail 50%/);

  await page.getByRole('button', { name: 'Save recipe' }).click();
  await expect(page.getByRole('button', { name: /^White dough/ })).toContainText('100 × Loaf₦500');
});

test('an ingredient without a price makes the cost unknown', async ({ bakery, openAsRole }) => {
  const { recipeId } = await saveDoughRecipe(bakery);
  await bakery.owner.saveRecord('item.save', { ...MATERIAL, itemId: randomUUID(), name: 'Salt' });
  const page = await openAsRole('owner', { path: `/recipes/${recipeId}/edit` });

  await addIngredient(page, 'Salt', '800');
  await expect(getGroup(page, 'Batch cost')).toContainText('Unknown');
  await expect(getGroup(page, 'Loaf')).toContainText('Cost unknown');
  await expect(page.getByText('There is no price for Salt.')).toBeVisible();
});

test('a missing product is created without leaving the editor', async ({ openAsRole }) => {
  const page = await openAsRole('owner', { path: '/recipes/new' });
  await page.getByRole('textbox', { name: 'Recipe name' }).fill('Pastry');
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByPlaceholder('Search', { exact: true }).fill('Meat pie');
  await page.getByRole('button', { name: 'New product' }).click();
  await page.getByRole('textbox', { name: 'Retail price' }).fill('800');
  await page.getByRole('button', { name: 'Save item' }).click();

  await expect(page.getByRole('textbox', { name: 'Meat pie per batch' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Recipe name' })).toHaveValue('Pastry');
});

test('a scaled recipe starts a run of that size', async ({ bakery, openAsRole }) => {
  await saveDoughRecipe(bakery);
  const page = await openAsRole('manager', { path: '/recipes' });
  await page.getByRole('button', { name: /^White dough/ }).click();
  await page.getByRole('button', { name: 'Scale by product or ingredient' }).click();
  await page.getByRole('textbox', { name: 'Loaf I want' }).fill('400');
  await expect(page.getByRole('list', { name: 'Ingredients' })).toContainText('400 kg');
  await page.getByRole('radio', { name: 'Flour' }).click();
  await page.getByRole('textbox', { name: 'Flour I have (kg)' }).fill('30');
  await expect(page.getByRole('list', { name: 'Products' })).toContainText('30 × Loaf');
  await page.getByRole('textbox', { name: 'Batches' }).fill('0,5');
  await expect(page.getByRole('list', { name: 'Ingredients' })).toHaveText(
    '25 kgFlour100% of flour₦30,000'
  );

  await page.getByRole('button', { name: 'Start run' }).click();
  await page.getByRole('button', { name: 'Start mixing' }).click();
  await expect(page.getByRole('article')).toHaveText(/0\.5 mixes.*25 × Loaf10 × Bun/);
});

test('a recipe is deactivated, reactivated and duplicated', async ({ bakery, openAsRole }) => {
  await saveDoughRecipe(bakery);
  const page = await openAsRole('owner', { path: '/recipes' });
  await page.getByRole('button', { name: /^White dough/ }).click();
  await expect(page.getByRole('list', { name: 'Recent changes' })).toContainText('Ada');
  await page.getByRole('button', { name: 'Deactivate recipe' }).click();
  await expect(page.getByRole('button', { name: 'Start run' })).toBeDisabled();
  await page.getByRole('button', { name: 'Reactivate recipe' }).click();
  await expect(page.getByRole('button', { name: 'Start run' })).toBeEnabled();

  await page.getByRole('button', { name: 'Duplicate recipe' }).click();
  await page.getByRole('button', { name: 'Save recipe' }).click();
  await expect(page.getByText('Saved White dough copy.')).toBeVisible();
});
