// The root layout: fonts, theme, the device lock and the session gate.
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DeviceLock } from '@/features/account/lock/DeviceLock';
import { SessionGate } from '@/features/account/SessionGate';
import { RootStack } from '@/features/navigation/RootStack';
import { useAppFonts } from '@/hooks/useAppFonts';
import { usePreferences } from '@/state/preferences';
import { ThemeProvider, useKeyboardNavigation } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/ui';

// Keeps the tabs mounted beneath a sheet that was opened by URL.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const preferences = usePreferences();
  useKeyboardNavigation();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider preferences={preferences}>
        <DeviceLock>
          <SessionGate>
            <RootStack />
          </SessionGate>
        </DeviceLock>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
