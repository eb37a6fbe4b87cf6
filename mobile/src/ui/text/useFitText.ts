import type { TextProps } from './Text';

// Phones shrink the font until the height fits too. A fixed lineHeight does not shrink with it, so
// a frame that is a fraction too short would get the minimum font size.
const FIT_PROPS: TextProps = { adjustsFontSizeToFit: true, style: { lineHeight: undefined } };

/** Returns the props that shrink single-line text to its width. Phones do this natively. */
export function useFitText(_text: string): TextProps {
  return FIT_PROPS;
}
