import { readArchive } from '../support/downloadArchive';
import { createStockedBakery } from '../support/stockedBakery';
import { expect, goOffline, test } from './support';
import { chooseFile } from './support/chooseFile';
import { downloadFile } from './support/download';

test('a list exported offline is named as partial', async ({ openAsMember, server }) => {
  const { owner, createExpense } = await createStockedBakery(server);
  await owner.saveRecords([createExpense()]);
  const page = await openAsMember(owner, { path: '/expenses' });
  const onlineFile = await downloadFile(page, ['Export CSV']);
  expect(onlineFile.fileName).toMatch(/^Expenses [\d-]+\.csv$/);
  expect(onlineFile.bytes.toString()).toMatch(
    /^\uFEFFDate,Category,Amount.*\r\n[\d-]+,Diesel,500,/
  );

  await goOffline(page);
  const offlineFile = await downloadFile(page, ['Export CSV']);
  expect(offlineFile.fileName).toContain('(partial)');
});

test("an Owner downloads all the bakery's data", async ({ openAsMember, server }) => {
  const { owner, createExpense } = await createStockedBakery(server);
  await owner.saveRecords([createExpense()]);
  const page = await openAsMember(owner, { path: '/settings' });
  const { fileName, bytes } = await downloadFile(page, ['Download all data']);
  expect(fileName).toMatch(/^Loafbook [\d-]+\.zip$/);
  expect(readArchive(bytes)['expense.csv']).toContain(',Diesel,500,');
});

test('an items export imports again with nothing to change', async ({ openAsMember, server }) => {
  const { owner, loafId } = await createStockedBakery(server);
  await owner.saveRecord('item.save', { itemId: loafId, name: '=Loaf, "best"' });
  const page = await openAsMember(owner, { path: '/stock' });
  const { fileName, bytes } = await downloadFile(page, ['Export all items']);
  expect(bytes.toString()).toContain(`"'=Loaf, ""best"""`);

  await page.getByRole('button', { name: 'Import items' }).click();
  await chooseFile(page, fileName, bytes);
  await expect(page.getByText('This file changes nothing.')).toBeVisible();
});
