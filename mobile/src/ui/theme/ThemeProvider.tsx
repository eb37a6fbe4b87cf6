// Resolves the user's preferences and the system's settings into the active theme.
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemReducedMotion } from '@/hooks/useSystemReducedMotion';
import { createTheme } from '@/theme';

import { FeedbackContext, ThemeContext } from './themeContext';

interface ThemePreferences {
  appearance: 'system' | 'light' | 'dark';
  largeTouch: boolean;
  reducedMotion: boolean;
  haptics: boolean;
}

interface ThemeProviderProps {
  preferences: ThemePreferences;
  children: ReactNode;
}

export function ThemeProvider({ preferences, children }: ThemeProviderProps): ReactElement {
  const { appearance, largeTouch, haptics } = preferences;
  const systemScheme = useColorScheme();
  const reducedMotion = useSystemReducedMotion() || preferences.reducedMotion;
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  const theme = useMemo(() => createTheme(isDark, largeTouch), [isDark, largeTouch]);
  const feedback = useMemo(() => ({ reducedMotion, haptics }), [reducedMotion, haptics]);
  return (
    <ThemeContext value={theme}>
      <FeedbackContext value={feedback}>{children}</FeedbackContext>
    </ThemeContext>
  );
}
