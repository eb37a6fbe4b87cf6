// Locators and steps for the till.
import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTile(page: Page, productName: string) {
  return page.getByRole('button', { name: new RegExp(`^${productName},`) });
}

export function getCartBar(page: Page) {
  return page.getByRole('group', { name: 'This sale' });
}

export function addToCart(page: Page, productName: string, units: number) {
  return getTile(page, productName).click({ clickCount: units });
}

/** Taps one point twice, far enough apart for the screen to change in between. */
export async function doubleTap(locator: Locator) {
  const { mouse } = locator.page();
  await locator.click();
  await locator.page().evaluate(() => new Promise(requestAnimationFrame));
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}
