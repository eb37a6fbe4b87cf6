// The contexts that ThemeProvider and Surface fill, and the hooks that read them.
import { createContext, use } from 'react';

import { type HapticEffect, playHaptic } from '@/device/haptics';
import { createTheme, type SurfaceName, type TextColors, type Theme } from '@/theme';

// The defaults serve the crash screen, which renders outside ThemeProvider.
export const ThemeContext = createContext(createTheme(false, false));
export const FeedbackContext = createContext({ reducedMotion: false, haptics: false });
export const SurfaceContext = createContext<SurfaceName>('page');

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The text colours of the nearest enclosing surface. */
export function useTextColors(): TextColors {
  return useTheme().textColors[use(SurfaceContext)];
}

export function useIsMotionReduced(): boolean {
  return use(FeedbackContext).reducedMotion;
}

/** Returns a function that plays a haptic unless the user turned haptics off. */
export function useHaptics(): (name: HapticEffect) => void {
  const { haptics } = use(FeedbackContext);
  return (name) => {
    if (haptics) playHaptic(name);
  };
}
