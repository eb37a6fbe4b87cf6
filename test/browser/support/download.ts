import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses the named buttons in order, and returns the file that the last one downloads. */
export async function downloadFile(page: Page, buttonNames: (string | RegExp)[]) {
  const pendingDownload = page.waitForEvent('download');
  for (const name of buttonNames) await page.getByRole('button', { name }).click();
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
