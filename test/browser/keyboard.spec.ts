// These tests use a wide window and no pointer.
import { randomUUID } from 'node:crypto';

import { createStockedBakery } from '../support/stockedBakery';
import { expect, test, WIDE_VIEWPORT } from './support';
import { moveFocusTo, pressByKeyboard } from './support/keyboard';
import { getButton, getTile } from './support/till';

test('an owner signs in, sells and adds an expense', async ({ openDevice, server }) => {
  const shop = await createStockedBakery(server, 50);
  const { email } = shop.owner.identity;
  const page = await openDevice({ viewport: WIDE_VIEWPORT });
  const { keyboard } = page;

  await test.step('sign in', async () => {
    await moveFocusTo(page.getByRole('textbox', { name: 'Email' }));
    await keyboard.type(`${email}\n`);
    await moveFocusTo(page.getByRole('textbox', { name: 'Code' }));
    await keyboard.type(`${server.mailCatcher.findSignInCode(email)}\n`);
  });

  await test.step('sell two loaves', async () => {
    await moveFocusTo(page.getByRole('tab', { name: 'Home' }));
    await pressByKeyboard(page.getByRole('tab', { name: 'Till' }), 'ArrowDown');
    await pressByKeyboard(getTile(page, 'Loaf'));
    await moveFocusTo(page.getByRole('textbox', { name: 'Loaf' }));
    await keyboard.press('ArrowUp');
    await pressByKeyboard(getButton(page, 'Pay'));
    await pressByKeyboard(getButton(page, 'Finish sale'));
    await expect.poll(shop.getLoafCount).toBe(48);
  });

  await test.step('add an expense for last week', async () => {
    await moveFocusTo(page.getByRole('tab', { name: 'Till' }));
    await pressByKeyboard(page.getByRole('tab', { name: 'Expenses' }), 'ArrowDown');
    await pressByKeyboard(getButton(page, 'Add expense').first());
    await moveFocusTo(page.getByRole('textbox', { name: 'Amount' }));
    await keyboard.type('4500');
    await pressByKeyboard(page.getByRole('combobox', { name: 'Category' }));
    await expect(page.getByRole('searchbox')).toBeFocused();
    await pressByKeyboard(page.getByRole('option', { name: 'Diesel' }), 'ArrowDown');
    await expect(page.getByRole('combobox', { name: 'Category' })).toBeFocused();
    await pressByKeyboard(getButton(page, 'Today'));
    await moveFocusTo(page.getByRole('checkbox', { name: '18 Mar 2026' }));
    await pressByKeyboard(page.getByRole('checkbox', { name: '11 Mar 2026' }), 'ArrowUp');
    await pressByKeyboard(getButton(page, 'Save expense'));
    await expect(page.getByRole('button', { name: /Diesel.*₦4,500 Wed 11 Mar/ })).toBeVisible();
  });
});

test('a sheet keeps the focus until it closes, then returns it', async ({ openAsRole }) => {
  const page = await openAsRole('owner', { viewport: WIDE_VIEWPORT });
  await pressByKeyboard(getButton(page, 'Settings'));
  await expect(getButton(page, 'Close')).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('dialog').locator('[tabindex="0"]').last()).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Settings')).toBeFocused();
});

test('Tab follows the order of a list that recycles its rows', async ({ bakery, openAsRole }) => {
  const { owner } = bakery;
  const names = Array.from({ length: 40 }, (_, index) => `Shop ${index + 10}`);
  await owner.saveRecords(
    names.map((name) => owner.createRecord('customer.save', { customerId: randomUUID(), name }))
  );
  const page = await openAsRole('owner', { path: '/customers', viewport: WIDE_VIEWPORT });
  await moveFocusTo(page.getByRole('button', { name: names[0] }));

  for (const name of names.slice(1)) {
    const row = page.getByRole('button', { name });
    await row.waitFor();
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
});

test('Ctrl+Z presses the undo button of a toast', async ({ openAsMember, server }) => {
  const { owner } = await createStockedBakery(server);
  const page = await openAsMember(owner, { path: '/till', viewport: WIDE_VIEWPORT });
  await pressByKeyboard(getTile(page, 'Loaf'));
  await pressByKeyboard(page.getByRole('button', { name: /^Clear/ }));
  await page.keyboard.press('Control+z');
  await expect(page.getByRole('textbox', { name: 'Loaf' })).toHaveValue('1');
});
