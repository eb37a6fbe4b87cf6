/** Views receive no key events on Android and iOS. */
export function getArrowKeyProps(_onStep: (step: number) => void): object {
  return {};
}
