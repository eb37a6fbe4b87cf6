import type { Page } from '@playwright/test';

/** Counts the pointer presses that `page` receives during `runSteps`. `fill` makes none. */
export async function countTaps(page: Page, runSteps: () => Promise<unknown>) {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
    return counter;
  });
  await runSteps();
  return counterHandle.evaluate((counter) => counter.tapCount);
}
