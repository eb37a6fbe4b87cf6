import { buildWorkbook } from '../support/buildWorkbook';
import { fromNaira, fromUnits } from '../support/testBakery';
import { expect, goOffline, goOnline, test } from './support';
import { chooseFile } from './support/chooseFile';

const UNTIDY_FILE = [
  '\ufeffItem list, January',
  '',
  'SKU;Nom;CATEGORY;Cost;Price [Old shop];In stock [Old shop]',
  '1;Agege loaf;Bread;₦650,50;₦1.500;12',
  ';;;;;',
  '2;Birthday cake;Cakes;;variable;-3',
  '3;AGEGE LOAF;Bread;;900;4',
].join('\r\n');

test('an untidy file imported twice, offline, adds its stock once', async ({
  bakery,
  openAsRole,
}) => {
  const page = await openAsRole('owner', { path: '/stock' });
  async function previewFile() {
    await page.getByRole('button', { name: 'Import items' }).click();
    await chooseFile(page, 'items.csv', UNTIDY_FILE);
    await page.getByRole('combobox', { name: 'Name', exact: true }).click();
    await page.getByRole('option', { name: /^Nom/ }).click();
    await page.getByRole('button', { name: 'Preview' }).click();
  }

  await goOffline(page);
  await previewFile();
  await page.getByRole('combobox', { name: 'What are the new items?' }).click();
  await page.getByRole('option', { name: 'Finished goods' }).click();
  await expect(page.getByText('2 to add, 0 to update')).toBeVisible();
  await expect(page.getByText('An earlier row has the same name.')).toBeVisible();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('2 items imported')).toBeVisible();

  await previewFile();
  await expect(page.getByText('This file changes nothing.')).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => bakery.owner.get('/reports/stock'))
    .toMatchObject({
      items: expect.arrayContaining([expect.objectContaining({ qty: fromUnits(12) })]),
      totals: { finished: fromNaira(7806) },
    });
});

test('customers and their debts import from .xlsx', async ({ openAsRole }) => {
  const page = await openAsRole('manager', { path: '/customers' });
  await page.getByRole('button', { name: 'Import customers' }).click();
  await chooseFile(
    page,
    'customers.xlsx',
    buildWorkbook([
      ['Customer', 'Mobile', 'Owes'],
      ['Ọlá Stores', 8035550101, 12500],
    ])
  );
  await expect(page.getByText('Phone 08035550101')).toBeVisible();
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  const ownerPage = await openAsRole('owner', { path: '/customers' });
  await expect(ownerPage.getByRole('button', { name: /^Ọlá Stores/ })).toContainText('₦12,500');
});
