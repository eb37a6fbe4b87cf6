// The root layout: fonts, theme, the session gate and the hosts for toasts and confirmations.
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SessionGate } from '@/features/account/SessionGate';
import { RootStack } from '@/features/navigation/RootStack';
import { useAppFonts } from '@/hooks/useAppFonts';
import { usePreferences } from '@/state/preferences';
import { ConfirmHost, ThemeProvider, ToastHost } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/ui';

// Keeps the tabs mounted beneath a sheet that was opened by URL.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const preferences = usePreferences();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider preferences={preferences}>
        <SessionGate>
          <RootStack />
        </SessionGate>
        <ConfirmHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
