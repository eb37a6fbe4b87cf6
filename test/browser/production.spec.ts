import type { StockReport } from '@loafbook/core/stock/valuation';
import type { Page } from '@playwright/test';

import type { MemberClient } from '../../dev/api/memberClient';
import { fromBags, fromUnits } from '../support/testBakery';
import { countTaps, expect, goOffline, goOnline, test } from './support';
import { saveDoughRecipe } from './support/doughRecords';
import { doubleTap } from './support/till';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getCard = (page: Page) => page.getByRole('article', { name: 'White dough' });

async function getStock(owner: MemberClient, itemId: string) {
  const { items } = await owner.get<StockReport>('/reports/stock');
  return items.find((item) => item.itemId === itemId)?.qty;
}

async function swipeCard(page: Page) {
  await getCard(page).hover({ position: { x: 30, y: 30 } });
  const { x, y } = (await getCard(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 30, { steps: 10 });
  await page.mouse.up();
}

async function saveUnits(page: Page, loafCount: string, bunCount: string) {
  await page.getByRole('textbox', { name: 'Loaf' }).fill(loafCount);
  await page.getByRole('textbox', { name: 'Bun' }).fill(bunCount);
  await getButton(page, 'Save units').click();
}

test('starting a run deducts a bag of flour and logs who used it', async ({
  bakery,
  openAsRole,
}) => {
  const { flourId } = await saveDoughRecipe(bakery);
  const page = await openAsRole('owner', { path: '/bake' });

  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Start run').click();
    await expect(page.getByRole('listitem')).toHaveText('Flour50 kg100 kg in stock');
    await getButton(page, 'Start mixing').click();
  });
  expect(tapCount).toBeLessThanOrEqual(3);
  await expect(getCard(page)).toHaveText(/1 mix · started by Ada.*50 × Loaf20 × Bun/);
  await expect.poll(() => getStock(bakery.owner, flourId)).toBe(fromBags(1));

  await page.goto('/stock/log');
  const logRow = page.getByRole('listitem').filter({ hasText: 'Used in production' });
  await expect(logRow).toHaveText(/Flour.*Ada.*−1 bag/);
});

test('45 of 50 loaves and 20 of 20 buns is an amber yield of 92.9%', async ({
  bakery,
  openAsRole,
}) => {
  const { owner, outletId } = bakery;
  const { recipeId } = await saveDoughRecipe(bakery);
  const start = owner.createRecord('run.start', { recipeId, outletId, batches: 1 });
  await owner.saveRecords([
    start,
    owner.createRecord('run.advance', { runId: start.id, to: 'baking' }),
  ]);
  const page = await openAsRole('owner', { path: '/bake' });
  await page.getByRole('radio', { name: 'Baking 1' }).click();
  await swipeCard(page);

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('radio', { name: 'Packaging 1' }).click();
    await getButton(page, 'Enter units').click();
    const loafField = page.getByRole('textbox', { name: 'Loaf' });
    await expect(loafField).toBeFocused();
    await expect(loafField).toBeEmpty();
    await expect(page.getByRole('dialog', { name: 'Enter units' })).not.toContainText('50');
    await saveUnits(page, '45', '20');
  });
  expect(tapCount).toBeLessThanOrEqual(3);
  await expect(getCard(page)).toContainText('Yield 92.9%, low');
  await expect(getCard(page)).toContainText('Loaf short, 90%');
  await expect(getCard(page)).toContainText('₦5,555.56 lost');
});

test('production staff work a run offline with no money on screen', async ({
  bakery,
  openAsRole,
}) => {
  const { loafId } = await saveDoughRecipe(bakery);
  const page = await openAsRole('production', { path: '/recipes' });
  await goOffline(page);

  await page.getByRole('button', { name: /^White dough/ }).click();
  await expect(page.getByRole('list', { name: 'Ingredients' })).toContainText('50 kgFlour');
  await expect(page.locator('body')).not.toContainText('₦');
  await getButton(page, 'Start run').click();
  await getButton(page, 'Start mixing').click();

  await swipeCard(page);
  await expect(page.getByRole('radio', { name: 'Baking 1' })).toBeChecked();
  await getButton(page, 'Move to packaging').click();
  await getButton(page, 'Enter units').click();
  await saveUnits(page, '38', '20');
  await getButton(page, 'Finish run').click();
  const readyChip = page.getByRole('radio', { name: 'Ready 1', checked: true });
  await expect(readyChip).toBeInViewport({ ratio: 1 });
  await expect(getCard(page)).toContainText('Yield 82.9%, very low');
  await expect(page.locator('body')).not.toContainText('₦');

  await goOnline(page);
  await expect.poll(() => getStock(bakery.owner, loafId)).toBe(fromUnits(38));
});

test('a double tap advances a run by one stage', async ({ bakery, openAsRole }) => {
  const { recipeId } = await saveDoughRecipe(bakery);
  await bakery.owner.saveRecord('run.start', { recipeId, outletId: bakery.outletId, batches: 1 });
  const page = await openAsRole('owner', { path: '/bake' });

  await doubleTap(getButton(page, 'Move to baking'));
  await getButton(page, 'Move to packaging').click({ trial: true });
  await expect(page.getByRole('radio', { name: 'Baking 1' })).toBeChecked();
});

test('a run that is weighed and then cancelled in Mixing returns its flour', async ({
  bakery,
  openAsRole,
}) => {
  const { recipeId, flourId } = await saveDoughRecipe(bakery);
  await bakery.owner.saveRecord('run.start', { recipeId, outletId: bakery.outletId, batches: 1 });
  const page = await openAsRole('production', { path: '/bake' });
  await getButton(page, 'Weigh out').click();
  await page.getByRole('checkbox', { name: /50 kg/ }).click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await getButton(page, 'Done').click();
  await getButton(page, 'Cancel run').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong recipe');
  await getButton(page, 'Cancel this run').click();
  await expect.poll(() => getStock(bakery.owner, flourId)).toBe(fromBags(2));
});

test('a bake saved in one sheet shows its corrected yield in the history', async ({
  bakery,
  openAsRole,
}) => {
  const { loafId } = await saveDoughRecipe(bakery);
  const page = await openAsRole('owner', { path: '/bake' });

  await getButton(page, 'Baked it').click();
  await page.getByRole('textbox', { name: 'Loaf' }).fill('4');
  await page.getByRole('textbox', { name: 'Bun' }).fill('20');
  await expect(page.getByRole('dialog')).not.toContainText('50 × Loaf');
  await getButton(page, 'Save bake').click();
  await expect(page.getByText('4 × Loaf is far from what this run should make.')).toBeVisible();
  await getButton(page, 'Yes, save it').click();
  await page.getByRole('radio', { name: 'Ready 1' }).click();
  await getButton(page, 'Correct yield').click();
  await page.getByRole('textbox', { name: 'Loaf' }).fill('45');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Mistyped');
  await getButton(page, 'Save correction').click();
  await expect.poll(() => getStock(bakery.owner, loafId)).toBe(fromUnits(45));

  await getButton(page, 'Run history').click();
  await page.getByRole('radio', { name: 'By person' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Ada.*1 run.*92.9%/);
  expect(
    await bakery.owner.get('/reports/yield', { from: '2020-01-01', to: '2090-01-01' })
  ).toMatchObject({ byRecipe: [{ actual: 65, expected: 70 }] });
});
