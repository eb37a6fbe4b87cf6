/** Returns the props that make Space press a control of any role. Phones do this natively. */
export function useSpaceKey(_isEnabled: boolean, _onPress: () => void): object {
  return {};
}
