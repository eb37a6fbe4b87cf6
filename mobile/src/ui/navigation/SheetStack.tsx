// The root stack. Every route is presented as a sheet unless it is registered with PAGE_OPTIONS.
import {
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { DoubleTapGuard } from '../buttons/DoubleTapGuard';
import { useTheme } from '../theme/themeContext';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export const PAGE_OPTIONS: NativeStackNavigationOptions = { presentation: 'card' };

export function SheetStack(
  props: Pick<ComponentProps<typeof Stack>, 'children' | 'screenLayout'>
): ReactElement {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack {...props} screenOptions={SHEET_OPTIONS} />
      <DoubleTapGuard />
    </NavigationThemeProvider>
  );
}
