import type { BrowserContext } from '@playwright/test';

import { TEST_TIME_OFFSET_MS } from '../../support/testClock';

/** Shifts only `Date.now`, because Playwright's clock also replaces timers and resource timing. */
export async function installTestTime(context: BrowserContext) {
  await context.addInitScript((offsetMs) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, TEST_TIME_OFFSET_MS);
}
