// Locators and steps for the till.
import { expect, type Locator, type Page } from '@playwright/test';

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

export async function sellLoaves(page: Page, units: number) {
  await addToCart(page, 'Loaf', units);
  await getButton(page, 'Exact cash').click();
  await expect(getCartBar(page)).toContainText('Sold');
}

/** Taps one point twice, a frame apart. The page sends the second tap, so load cannot delay it. */
export async function doubleTap(locator: Locator) {
  const secondTap = await locator.page().evaluateHandle(() => ({
    completion: new Promise<MouseEvent>((resolve) => {
      addEventListener('click', resolve, { capture: true, once: true });
    }).then(async ({ clientX, clientY }) => {
      await new Promise(requestAnimationFrame);
      const event = new MouseEvent('click', { bubbles: true, clientX, clientY });
      document.elementFromPoint(clientX, clientY)!.dispatchEvent(event);
    }),
  }));
  await locator.click();
  await secondTap.evaluate(({ completion }) => completion);
}
