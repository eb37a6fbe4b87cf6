/** Android and iOS move the focus of a hardware keyboard by position, which needs no help. */
export function useKeyboardNavigation(): void {}
