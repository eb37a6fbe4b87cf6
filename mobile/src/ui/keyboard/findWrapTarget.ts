export const TAB_STOP_SELECTOR = '[tabindex="0"], input:enabled, textarea:enabled';

/**
 * Returns a dialog's last Tab stop if `focusedElement` is its first. On Shift+Tab,
 * react-native-web's focus trap would stop at the scroll view and never reach its controls.
 */
export function findWrapTarget(focusedElement: HTMLElement): HTMLElement | undefined {
  const dialog = focusedElement.closest('[role=dialog]');
  const tabStops = Array.from(dialog?.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR) ?? []);
  return tabStops[0] === focusedElement ? tabStops.at(-1) : undefined;
}
