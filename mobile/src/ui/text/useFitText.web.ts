// react-native-web ignores adjustsFontSizeToFit, so the overflow is measured in the DOM.
import { useLayoutEffect, useRef } from 'react';
import type { Text } from 'react-native';

import type { TextProps } from './Text';

const MIN_FONT_SIZE = 9;

function fitFontSize(element: HTMLElement | null): void {
  if (!element) return;
  element.style.fontSize = '';
  // scrollWidth is rounded, and a subpixel overflow must not replace digits with an ellipsis.
  element.style.textOverflow = 'clip';
  let fontSize = parseFloat(getComputedStyle(element).fontSize);
  while (element.scrollWidth > element.clientWidth && fontSize > MIN_FONT_SIZE) {
    fontSize -= 1;
    element.style.fontSize = `${fontSize}px`;
  }
}

export function useFitText(text: string): TextProps {
  const ref = useRef<Text & HTMLElement>(null);
  useLayoutEffect(() => fitFontSize(ref.current), [text]);
  return { ref, onLayout: () => fitFontSize(ref.current) };
}
