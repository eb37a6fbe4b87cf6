import type { TextProps } from './Text';

/** Returns the props that shrink single-line text to its width. Phones do this natively. */
export function useFitText(_text: string): TextProps {
  return { adjustsFontSizeToFit: true };
}
