import type { Page } from '@playwright/test';

import { inviteMember } from '../../dev/api/accounts';
import { createStockedBakery } from '../support/stockedBakery';
import { expect, goOffline, goOnline, test as baseTest } from './support';
import { startDeployment, type Deployment } from './support/deployment';
import { dispatchOnlineEvent } from './support/network';
import { waitForPdfPreload } from './support/pdf';
import { waitForServiceWorker } from './support/serviceWorker';
import { signInOnPage } from './support/signIn';
import { addToCart, getButton, getCartBar, sellLoaves } from './support/till';

const NEW_TITLE = 'Loafbook 2';
const SETTINGS_WITH_BADGE = 'Settings, 1 new';

interface UpdateFixtures {
  deployment: Deployment;
  /** A cashier's till with 50 loaves, in a tab that the service worker controls. */
  till: { page: Page; getLoafCount(): Promise<number> };
}

const test = baseTest.extend<UpdateFixtures>({
  async deployment({ server }, provideFixture) {
    const deployment = await startDeployment(server.store);
    await provideFixture(deployment);
    await deployment.close();
  },

  async till({ deployment, openDevice }, provideFixture) {
    const { owner, getLoafCount } = await createStockedBakery(deployment, 50);
    const cashier = await inviteMember(deployment, owner, 'cashier');
    const page = await openDevice({ baseURL: deployment.url, serviceWorkers: 'allow' });
    await waitForServiceWorker(page);
    await signInOnPage(page, deployment, cashier.identity.email);
    await waitForPdfPreload(page);
    await provideFixture({ page, getLoafCount });
  },
});

test('an update waits for the user, then starts offline with the cart and queue intact', async ({
  deployment,
  till: { page, getLoafCount },
}) => {
  await addToCart(page, 'Loaf', 1);
  await expect(getButton(page, 'Settings')).toBeVisible();
  await deployment.deployVersion(NEW_TITLE);
  await dispatchOnlineEvent(page);
  await expect(getButton(page, SETTINGS_WITH_BADGE)).toBeVisible();

  await goOffline(page);
  await sellLoaves(page, 1);
  await addToCart(page, 'Loaf', 3);
  await expect(page).toHaveTitle('Loafbook');

  await getButton(page, SETTINGS_WITH_BADGE).click();
  await getButton(page, 'Restart to update').click();
  await expect(page).toHaveTitle(NEW_TITLE);
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(page.getByRole('button', { name: '1 sale will send later' })).toBeVisible();
  await expect(getCartBar(page)).toContainText('₦3,000');

  await goOnline(page);
  await expect.poll(getLoafCount).toBe(48);
});

test('an update that failed to download is offered after the next check', async ({
  deployment,
  till: { page },
}) => {
  const installation = await page.evaluateHandle(async () => {
    const registration = await navigator.serviceWorker.ready;
    const finalState = new Promise((resolve) => {
      registration.addEventListener('updatefound', () => {
        const worker = registration.installing!;
        worker.addEventListener('statechange', () => resolve(worker.state));
      });
    });
    return { finalState };
  });
  await deployment.removeFile('index.html');
  await deployment.deployServiceWorker(NEW_TITLE);
  await dispatchOnlineEvent(page);
  expect(await installation.evaluate(({ finalState }) => finalState)).toBe('redundant');

  await deployment.restoreFile('index.html');
  await dispatchOnlineEvent(page);

  await expect(getButton(page, SETTINGS_WITH_BADGE)).toBeVisible();
});

test('a downloaded update is still offered after a reload', async ({
  deployment,
  till: { page },
}) => {
  await deployment.deployVersion(NEW_TITLE);
  await dispatchOnlineEvent(page);
  await expect(getButton(page, SETTINGS_WITH_BADGE)).toBeVisible();

  await page.reload();

  await expect(getButton(page, SETTINGS_WITH_BADGE)).toBeVisible();
});
