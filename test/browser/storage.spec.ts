// The queue and the cache in Chromium's real IndexedDB.
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MemberClient } from '../../dev/api/memberClient';
import { fromNaira, fromUnits } from '../support/testBakery';
import { allowConsoleError, blockSync, expect, signInOnPage, test, unblockSync } from './support';
import { addExpense, fillExpenseForm } from './support/addExpense';

const QUOTA_BYTES = 2_000_000;

async function listExpenseAmounts(client: MemberClient) {
  const expenses = (await client.pullAll()).books.listRows('expense');
  return expenses.map((expense) => expense.amount).sort((first, second) => first - second);
}

/** Flips a byte in the ciphertext of the first value whose key starts with `keyPrefix`. */
function corruptStoredValue(page: Page, namespace: string, keyPrefix: string) {
  return page.evaluate(
    async ([databaseName, prefix]) => {
      const getResult = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open(databaseName));
      const store = database.transaction('values', 'readwrite').objectStore('values');
      const cursor = (await getResult(store.openCursor(IDBKeyRange.lowerBound(prefix))))!;
      new Uint8Array(cursor.value.ciphertext)[0]! ^= 0xff;
      cursor.update(cursor.value);
      await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    },
    [`loafbook-${namespace}`, keyPrefix] as const
  );
}

async function setQuota(page: Page, quotaSize: number) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

/** Chromium caches the free space, and reads the quota again only for a write that exceeds it. */
async function exhaustQuota(page: Page) {
  await setQuota(page, 1);
  await page.evaluate(async (byteCount) => {
    // Random, because IndexedDB compresses large values.
    const bytes = new Uint8Array(byteCount).map(() => Math.random() * 256);
    const request = indexedDB.open('filler');
    request.onupgradeneeded = () => request.result.createObjectStore('values').put(bytes, 0);
    await new Promise((resolve, reject) => {
      request.onerror = (event) => resolve(event.preventDefault());
      request.onsuccess = () => reject(new Error('A write beyond the quota succeeded'));
    });
  }, 2 * QUOTA_BYTES);
}

/** Suspends the page's storage writes at their encryption. Returns a function that resumes them. */
async function suspendWrites(page: Page) {
  const resume = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    crypto.subtle.encrypt = (...args) => promise.then(() => encrypt(...args));
    return resolve;
  });
  return () => resume.evaluate((resolve) => resolve());
}

test('the first sync counts the rows that have arrived', async ({
  bakery: { owner },
  openDevice,
  server,
}) => {
  const fields = {
    category: 'raw',
    recipeUnit: 'g',
    purchaseUnit: 'bag',
    factor: fromUnits(1),
  } as const;
  // The items fill more than one snapshot page.
  await owner.saveRecords(
    Array.from({ length: 1200 }, (_, index) =>
      owner.createRecord('item.save', { itemId: randomUUID(), name: `Item ${index}`, ...fields })
    )
  );
  const page = await openDevice();
  const secondPageRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(/\/sync\?.*since=/, (route) => resolve(() => route.continue()), { times: 1 });
  });

  await signInOnPage(page, server, owner.identity.email);
  const continueRequest = await secondPageRequest;

  await expect(page.getByText(/^[\d,]{3,} entries so far$/)).toBeVisible();
  await continueRequest();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('full storage refuses a save, and keeps the form and the queue', async ({
  bakery: { owner },
  openDevice,
  server,
}) => {
  // The quota is lowered before the app first writes.
  const page = await openDevice({ path: '/health' });
  await setQuota(page, QUOTA_BYTES);
  await page.goto('/');
  await signInOnPage(page, server, owner.identity.email);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await blockSync(page);
  await addExpense(page, '100');
  await fillExpenseForm(page, '200');
  allowConsoleError(page, /QuotaExceededError/);
  await exhaustQuota(page);

  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect(page.getByText("This device couldn't save that.")).toBeVisible();
  // The aborted write of exhaustQuota may still count as used space.
  await setQuota(page, 10 * QUOTA_BYTES);
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page).toHaveURL('/expenses');
  await unblockSync(page);
  await expect.poll(() => listExpenseAmounts(owner)).toEqual([100, 200].map(fromNaira));
});

test('damaged storage reports the unreadable record and sends the rest', async ({
  bakery: { owner },
  openAsRole,
}) => {
  const page = await openAsRole('owner');
  await blockSync(page);
  await addExpense(page, '100');
  await addExpense(page, '200');
  await corruptStoredValue(page, `queue-${owner.identity.memberId}`, 'record/');
  await corruptStoredValue(page, `cache-${owner.identity.memberId}`, 'manifest');

  await page.reload();
  await unblockSync(page);

  await page.getByRole('button', { name: "1 record didn't go through." }).click();
  await expect(page.getByText('1 record on this device is damaged')).toBeVisible();
  await expect.poll(() => listExpenseAmounts(owner)).toEqual([fromNaira(200)]);
});

test('a tab that takes over during a write sends every record once', async ({
  bakery: { owner },
  openAsRole,
}) => {
  const firstTab = await openAsRole('owner');
  await blockSync(firstTab);
  await addExpense(firstTab, '100');
  await fillExpenseForm(firstTab, '200');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  const resumeWrites = await suspendWrites(firstTab);
  await firstTab.getByRole('button', { name: 'Save expense' }).click();

  await secondTab.getByRole('button', { name: 'Use this tab' }).click();
  // Gives the second tab time to read the queue, which it must not do yet.
  await secondTab.waitForTimeout(500);
  await resumeWrites();
  await addExpense(secondTab, '300');

  await expect(firstTab.getByText('Already open in another tab')).toBeVisible();
  await expect.poll(() => listExpenseAmounts(owner)).toEqual([100, 200, 300].map(fromNaira));
});
