import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import type { MemberClient } from '../../dev/api/memberClient';
import {
  createBakeRecords,
  createStockedBakery,
  type StockedBakery,
} from '../support/stockedBakery';
import { countTaps, expect, goOffline, goOnline, test, WIDE_VIEWPORT } from './support';
import { downloadPdf } from './support/pdf';
import { getListRow, pressButton } from './support/stock';

let bakery: StockedBakery;
let driver: MemberClient;
let vanId: string;
test.beforeEach(async ({ server }) => {
  bakery = await createStockedBakery(server);
  driver = await inviteMember(server, bakery.owner, 'driver', { memberName: 'Sani' });
  vanId = randomUUID();
  await bakery.owner.saveRecord('outlet.save', { outletId: vanId, name: 'Van 1', kind: 'van' });
});

const getVanCard = (page: Page) => page.getByRole('article', { name: 'Van 1' });
const getLoafField = (page: Page) => page.getByRole('textbox', { name: 'Loaf' });

async function startTrip(units: number) {
  const { owner, outletId: fromOutletId, loafId: itemId } = bakery;
  const tripId = randomUUID();
  const load = {
    fromOutletId,
    vanId,
    driverId: driver.identity.memberId,
    lines: [{ itemId, units }],
  };
  await owner.saveRecord('trip.dispatch', load, { id: tripId });
  await driver.saveRecord('trip.accept', { tripId });
  return tripId;
}

async function acceptNextLoad() {
  const listLoads = async () =>
    (await driver.pullAll()).books.findRows('dispatch', 'status', 'sent');
  await expect.poll(listLoads).toHaveLength(1);
  const [load] = await listLoads();
  await driver.saveRecord('dispatch.accept', { dispatchId: load!.id });
}

test('a van is loaded like last time in four taps, offline', async ({ openAsMember }) => {
  const tripId = await startTrip(30);
  await driver.saveRecord('trip.close', {
    tripId,
    returned: [{ itemId: bakery.loafId, units: 29 }],
  });
  const page = await openAsMember(bakery.owner);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await goOffline(page);

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await pressButton(page, 'Vans');
    await pressButton(page, 'Same as last time');
    await pressButton(page, 'Send load');
  });
  expect(tapCount).toBe(4);
  await expect(getVanCard(page)).toContainText('Waiting for the driver · Sani');

  await goOnline(page);
  await acceptNextLoad();
  await expect(getVanCard(page)).toContainText('On board30');
});

test("a run's outputs are added to the open trip", async ({ openAsMember }) => {
  await startTrip(30);
  const bakeRecords = createBakeRecords(bakery);
  await bakery.owner.saveRecords(bakeRecords);
  const runId = bakeRecords.find(({ type }) => type === 'run.start')!.id;
  await bakery.owner.saveRecord('run.advance', { runId, to: 'ready' });
  const page = await openAsMember(bakery.owner, { path: '/bake', viewport: WIDE_VIEWPORT });

  await pressButton(page, 'Load a van');
  await expect(getLoafField(page)).toHaveValue('45');
  await pressButton(page, 'Send load');
  await acceptNextLoad();

  await page.getByRole('tab', { name: 'Vans' }).click();
  await expect(getVanCard(page)).toContainText('On board75');
});

test('an unaccepted load has a dispatch note and can be cancelled', async ({ openAsMember }) => {
  const page = await openAsMember(bakery.owner, { path: '/vans' });
  await pressButton(page, 'New load');
  await getLoafField(page).fill('20');
  await pressButton(page, 'Send load');
  await pressButton(page, /^Not accepted yet/);
  expect((await downloadPdf(page, ['Dispatch note'])).text).toMatch(/Sani.*Loaf 20/);

  await pressButton(page, 'Cancel delivery');
  await pressButton(page, 'Yes, cancel it');
  await expect(page.getByRole('group', { name: 'Cancelled' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getVanCard(page)).toContainText('Ready to load');
  await pressButton(page, 'New load');
  await expect(getListRow(page, 'Loaf')).toContainText('50 pieces in stock');
});
