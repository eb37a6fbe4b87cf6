// Signs in through the real screens, with the code that the mail catcher received.
import { expect, type Page } from '@playwright/test';

import type { ApiServer } from '../../../dev/api/accounts';

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function submitCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInOnPage(page: Page, server: ApiServer, email: string) {
  await submitEmail(page, email);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await submitCode(page, server.mailCatcher.findSignInCode(email)!);
}
