import { expect, type Locator } from '@playwright/test';

const MAX_KEY_PRESS_COUNT = 40;

/** Presses `key` until `target` has the focus. */
export async function moveFocusTo(target: Locator, key = 'Tab') {
  for (let pressCount = 0; pressCount < MAX_KEY_PRESS_COUNT; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press(key);
  }
  await expect(target).toBeFocused();
}

/** Moves the focus to `target` with `key`, then presses Enter. */
export async function pressByKeyboard(target: Locator, key?: string) {
  await moveFocusTo(target, key);
  await target.page().keyboard.press('Enter');
}
