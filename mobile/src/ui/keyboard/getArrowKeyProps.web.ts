import type { KeyboardEvent } from 'react';

/** Returns props that make a view focusable, and call `onStep` with -1 for left and 1 for right. */
export function getArrowKeyProps(onStep: (step: number) => void): object {
  return {
    tabIndex: 0,
    onKeyDown({ key }: KeyboardEvent): void {
      if (key === 'ArrowLeft') onStep(-1);
      if (key === 'ArrowRight') onStep(1);
    },
  };
}
