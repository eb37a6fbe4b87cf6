// Collects the console errors and uncaught exceptions that fail a test.
import type { BrowserContext, Page } from '@playwright/test';

const allowedPatterns = new WeakMap<BrowserContext, RegExp[]>();

/** Ignores later console errors that match `pattern`. Chromium logs one for every failed request. */
export function allowConsoleError(page: Page, pattern: RegExp) {
  const context = page.context();
  allowedPatterns.set(context, [...(allowedPatterns.get(context) ?? []), pattern]);
}

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? `${webError.error()}`)
  );
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const isAllowed = allowedPatterns.get(context)?.some((pattern) => pattern.test(message.text()));
    if (!isAllowed) errors.push(`${message.text()} (${message.location().url})`);
  });
}
