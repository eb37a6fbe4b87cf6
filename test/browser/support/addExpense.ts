import { expect, type Page } from '@playwright/test';

/** Opens the form from the dashboard and enters a Diesel expense, without saving it. */
export async function fillExpenseForm(page: Page, amountText: string) {
  await page.getByRole('button', { name: 'Expenses' }).click();
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amountText);
  await page.getByRole('combobox', { name: 'Category' }).click();
  await page.getByRole('option', { name: 'Diesel' }).click();
}

/** Adds a Diesel expense, starting and ending on the dashboard. */
export async function addExpense(page: Page, amountText: string) {
  await fillExpenseForm(page, amountText);
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page).toHaveURL('/expenses');
  await page.getByRole('tab', { name: 'Home' }).click();
}
