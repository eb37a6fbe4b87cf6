import { createStockedBakery } from '../support/stockedBakery';
import { expect, test } from './support';
import { addExpense } from './support/addExpense';

test('a sale from another device raises revenue without a reload', async ({
  openAsMember,
  server,
}) => {
  const { owner, createSale } = await createStockedBakery(server);
  const page = await openAsMember(owner);
  await expect(page.getByRole('button', { name: 'Revenue ₦0' })).toBeVisible();

  await owner.saveRecords([createSale(3)]);

  await expect(page.getByRole('button', { name: 'Revenue ₦3,000' })).toBeVisible();
});

test('an expense lowers net cash', async ({ openAsMember, server }) => {
  const { owner, createSale } = await createStockedBakery(server);
  await owner.saveRecords([createSale(10)]);
  const page = await openAsMember(owner);
  await expect(page.getByRole('button', { name: 'Net cash ₦10,000' })).toBeVisible();

  await addExpense(page, '2,500');

  await expect(page.getByRole('button', { name: 'Net cash ₦7,500' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Expenses ₦2,500' })).toBeVisible();
});
