// The root layout: fonts, theme, the route stack and the hosts for toasts and confirmations.
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppFonts } from '@/hooks/useAppFonts';
import {
  ConfirmHost,
  DEFAULT_THEME_PREFERENCES,
  PAGE_OPTIONS,
  SheetStack,
  ThemeProvider,
  ToastHost,
} from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/ui';

// Keeps the tabs mounted beneath a sheet that was opened by URL.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider preferences={DEFAULT_THEME_PREFERENCES}>
        <SheetStack>
          <Stack.Screen name="(tabs)" options={PAGE_OPTIONS} />
        </SheetStack>
        <ConfirmHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
