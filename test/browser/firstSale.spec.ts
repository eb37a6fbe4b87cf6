import type { Page } from '@playwright/test';

import { generateEmail } from '../../dev/api/accounts';
import { countTaps, expect, signInOnPage, test } from './support';
import { addToCart, getButton, getCartBar } from './support/till';

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

test('a new account reaches its first sale in seven taps, with no recipe or override', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();

  const tapCount = await countTaps(page, async () => {
    await signInOnPage(page, server, generateEmail());
    await fillField(page, 'Bakery name', 'Golden Crust');
    await fillField(page, 'Your name', 'Ada');
    await getButton(page, 'Create bakery').click();
    await page.getByRole('button', { name: /^Sell something now/ }).click();
    await fillField(page, 'Name', 'Agege bread');
    await fillField(page, 'Price each', '1,200');
    await fillField(page, 'How many are ready?', '10');
    await getButton(page, 'Save and sell').click();
    await addToCart(page, 'Agege bread', 1);
    await getButton(page, 'Exact cash').click();
    await expect(getCartBar(page)).toContainText('Sold ₦1,200');
  });

  expect(tapCount).toBe(7);
  await expect(getButton(page, 'Agege bread, ₦1,200, 9 left')).toBeVisible();
});
