// Runs on the dev entry, which hands in the local PushGateway.
import path from 'node:path';

import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import { fromBags, fromUnits } from '../support/testBakery';
import { allowConsoleError, expect, signInOnPage, test } from './support';
import { saveDoughRecipe } from './support/doughRecords';
import { findChromium } from './support/findChromium';

/** Written by `npm run build -w dev`. */
const DEV_BUNDLE_PATH = path.resolve(__dirname, '../../dev/dist/index.js');

// The headless shell denies the notification permission.
test.use({ launchOptions: { executablePath: findChromium() } });

/** Collects the real notifications that the page creates from now on. */
function spyOnNotifications(page: Page) {
  return page.evaluateHandle(() => {
    const notifications: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        notifications.push(this);
      }
    };
    return notifications;
  });
}

test('a run that takes flour below its reorder level raises one alert and one notification', async ({
  bakery,
  openDevice,
  server,
}) => {
  const { owner, outletId } = bakery;
  const { recipeId, flourId, loafId } = await saveDoughRecipe(bakery);
  await owner.saveRecord('item.save', { itemId: flourId, reorderLevel: fromBags(1.2) });
  // This alert is in the device's first snapshot, so it must not be announced.
  await owner.saveRecord('item.save', { itemId: loafId, reorderLevel: fromUnits(5) });

  const storekeeper = await inviteMember(server, owner, 'storekeeper');
  const page = await openDevice({ permissions: ['notifications'] });
  await page.route('**/js/web/index-*.js', (route) => route.fulfill({ path: DEV_BUNDLE_PATH }));
  await page.reload();
  // The sign-in panel polls a route that only the dev server has.
  allowConsoleError(page, /404/);
  const notifications = await spyOnNotifications(page);
  await signInOnPage(page, server, storekeeper.identity.email);
  const bell = page.getByRole('button', { name: /^Alerts/ });
  await expect(bell).toHaveAccessibleName(/1/);

  await owner.saveRecord('run.start', { recipeId, outletId, batches: 1 });
  await expect(page.getByRole('alert')).toContainText('Flour is running low');
  await owner.saveRecord('run.start', { recipeId, outletId, batches: 0.5 });
  await expect(page.getByRole('button', { name: /Flour/ })).toContainText('0.5 bags');
  await expect(bell).toHaveAccessibleName(/2/);
  expect(
    await notifications.evaluate((list) => list.map(({ title, body }) => [title, body]))
  ).toEqual([['Flour is running low', 'Down to 1 bag. The reorder level is 1.2 bags.']]);

  await notifications.evaluate(([notification]) => notification!.dispatchEvent(new Event('click')));
  await expect(page.getByRole('heading', { name: 'Flour' })).toBeVisible();
});
