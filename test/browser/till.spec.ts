import { inviteMember } from '../../dev/api/accounts';
import { ALL_DAYS, createStockedBakery, type StockedBakery } from '../support/stockedBakery';
import { fromNaira } from '../support/testBakery';
import { countTaps, expect, test, WIDE_VIEWPORT } from './support';
import { waitForMemberValue } from './support/storedValues';
import { addToCart, doubleTap, getButton, getCartBar, getTile } from './support/till';

let shop: StockedBakery;
test.beforeEach(async ({ server }) => {
  shop = await createStockedBakery(server, 5);
});

const getSalesReport = () => shop.owner.get('/reports/sales', ALL_DAYS);

test('a split over the total is refused, and one that adds up is saved', async ({
  openAsMember,
}) => {
  const page = await openAsMember(shop.owner, { path: '/till' });
  await addToCart(page, 'Loaf', 3);
  await getButton(page, 'Pay').click();

  await page.getByRole('textbox', { name: 'Cash' }).fill('2000');
  await page.getByRole('textbox', { name: 'Transfer' }).fill('1,500');
  await expect(page.getByText("That's ₦500 more than the total.")).toBeVisible();
  await expect(getButton(page, 'Finish sale')).toBeDisabled();

  await getButton(page, 'Cash Tap for the rest').click();
  await getButton(page, 'Finish sale').click();
  await expect(getCartBar(page)).toContainText('Sold ₦3,000');
  await expect
    .poll(getSalesReport)
    .toMatchObject({ count: 1, payments: { cash: fromNaira(1500), transfer: fromNaira(1500) } });
});

test('change is on the receipt and not in the takings', async ({ openAsMember }) => {
  const page = await openAsMember(shop.owner, { path: '/till' });
  await addToCart(page, 'Loaf', 2);
  await getButton(page, 'Pay').click();
  await page.getByRole('radio', { name: '₦5,000' }).click();
  await getButton(page, 'Finish sale').click();
  await getButton(page, 'Receipt').click();

  const receipt = page.getByRole('dialog', { name: 'Receipt' });
  await expect(receipt).toContainText(/Receipt \w+-0001/);
  await expect(receipt).toContainText('2 × ₦1,000');
  await expect(receipt).toContainText(/Change\s*₦3,000/);
  await expect.poll(getSalesReport).toMatchObject({ payments: { cash: fromNaira(2000) } });
});

test('a cashier makes a cash sale in two taps from home', async ({ openAsMember, server }) => {
  const page = await openAsMember(await inviteMember(server, shop.owner, 'cashier'));
  const tapCount = await countTaps(page, async () => {
    await getTile(page, 'Loaf').click();
    await getButton(page, 'Exact cash').click();
    await expect(getCartBar(page)).toContainText('Sold ₦1,000');
  });
  expect(tapCount).toBe(2);
});

test('a double tap is one sale, and the next identical cart is another', async ({
  openAsMember,
}) => {
  const page = await openAsMember(shop.owner, { path: '/till' });
  await addToCart(page, 'Loaf', 2);
  await doubleTap(getButton(page, 'Pay'));
  await doubleTap(getButton(page, 'Finish sale'));
  await expect(getTile(page, 'Loaf')).toHaveAccessibleName('Loaf, ₦1,000, 3 left');

  await addToCart(page, 'Loaf', 2);
  await doubleTap(getButton(page, 'Exact cash'));
  await expect(getTile(page, 'Loaf')).toHaveAccessibleName('Loaf, ₦1,000, 1 left');
  await expect
    .poll(getSalesReport)
    .toMatchObject({ count: 2, payments: { cash: fromNaira(4000) } });
});

test('the cart survives a restart and takes the latest price', async ({ openAsMember }) => {
  const page = await openAsMember(shop.owner, { path: '/till', viewport: WIDE_VIEWPORT });
  const total = page.getByRole('group', { name: 'Total' });
  await addToCart(page, 'Loaf', 1);
  await page.getByRole('textbox', { name: 'Loaf' }).fill('4');

  await shop.owner.saveRecord('item.save', { itemId: shop.loafId, retailPrice: fromNaira(1200) });
  await expect(total).toContainText('₦4,800');
  await waitForMemberValue(page, 'cart', '"units":4');
  await page.reload();
  await expect(total).toContainText('₦4,800');
});

test('a product without a price is explained and not added', async ({ openAsMember }) => {
  await shop.owner.saveRecord('item.save', { itemId: shop.loafId, retailPrice: null });
  const page = await openAsMember(shop.owner, { path: '/till' });
  await getTile(page, 'Loaf').click();

  await expect(page.getByRole('alert')).toContainText('Loaf has no retail price yet');
  await expect(getButton(page, 'Exact cash')).toBeDisabled();
});
