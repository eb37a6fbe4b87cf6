// react-native-web ignores adjustsFontSizeToFit, so the overflow is measured in the DOM.
// All figures are fitted together before the next paint: a read after each write would force one
// layout per figure.
import { useLayoutEffect, useRef } from 'react';
import type { Text } from 'react-native';

import type { TextProps } from './Text';

const MIN_FONT_SIZE = 9;

const pendingElements = new Set<HTMLElement>();

function fitPendingElements(): void {
  let elements = [...pendingElements];
  pendingElements.clear();
  for (const element of elements) element.style.fontSize = '';
  while (elements.length > 0) {
    const reductions = elements
      .filter((element) => element.scrollWidth > element.clientWidth)
      .map((element) => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize) }))
      .filter(({ fontSize }) => fontSize > MIN_FONT_SIZE);
    for (const { element, fontSize } of reductions) element.style.fontSize = `${fontSize - 1}px`;
    elements = reductions.map(({ element }) => element);
  }
}

function scheduleFit(element: HTMLElement): void {
  if (pendingElements.size === 0) requestAnimationFrame(fitPendingElements);
  pendingElements.add(element);
}

const resizeObserver = new ResizeObserver((entries) => {
  for (const { target } of entries) scheduleFit(target as HTMLElement);
});

export function useFitText(text: string): TextProps {
  const ref = useRef<Text & HTMLElement>(null);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return undefined;
    // scrollWidth is rounded, and a subpixel overflow must not replace digits with an ellipsis.
    element.style.textOverflow = 'clip';
    scheduleFit(element);
    resizeObserver.observe(element);
    return () => resizeObserver.unobserve(element);
  }, [text]);
  return { ref };
}
