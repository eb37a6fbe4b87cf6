import { createBakery, generateEmail, requestSignInCode } from '../../dev/api/accounts';
import { allowConsoleError, expect, signInOnPage, submitCode, submitEmail, test } from './support';

test('a new account creates a bakery and sees zeros and "Add your first ingredient"', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await signInOnPage(page, server, generateEmail());

  await page.getByRole('textbox', { name: 'Bakery name' }).fill('Golden Crust');
  await page.getByRole('textbox', { name: 'First outlet' }).fill('Yaba shop');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ada');
  await page.getByRole('button', { name: 'Create bakery' }).click();

  await expect(page.getByText('Add your first ingredient')).toBeVisible();
  for (const name of ['Revenue ₦0', 'Net cash ₦0', 'Expenses ₦0', 'Low stock 0', 'Runs going 0']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('an account with two bakeries opens the chosen one', async ({
  bakery,
  openDevice,
  server,
}) => {
  const { email } = bakery.owner.identity;
  await createBakery(server, { email, name: 'Golden Crust' });
  const page = await openDevice();
  await signInOnPage(page, server, email);

  await page.getByRole('button', { name: 'Golden Crust' }).click();

  await expect(page.getByText(/day · Golden Crust/)).toBeVisible();
});

test('a superseded code shows an error, and a resent code signs in', async ({
  openDevice,
  server,
}) => {
  const email = generateEmail();
  const page = await openDevice();
  allowConsoleError(page, /status of 40[01]/);
  const supersededCode = await requestSignInCode(server, email);
  await submitEmail(page, email);

  await submitCode(page, supersededCode);
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');

  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await submitCode(page, server.mailCatcher.findSignInCode(email)!);
  await expect(page.getByRole('heading', { name: 'Set up your bakery' })).toBeVisible();
});
