import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const EMPTY_SCRIPT = 'undefined';

/** Returns one line for each element with a serious or critical violation. No rule is disabled. */
export async function findSeriousViolations(page: Page) {
  // By default, every scan evaluates axe's source again and merges its results in a second page.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({
    page,
    axeSource: isAxeLoaded ? EMPTY_SCRIPT : undefined,
  })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
