// Starts the session and registers the root component. Each entry point passes its own services.
// The Metro runtime must be the first import for Fast Refresh to work on web.
import '@expo/metro-runtime';
import './i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import { type Services, ServicesContext } from './hooks/useServices';
import { createDeviceServices } from './state/deviceServices';
import { startSession } from './state/session';

export type { Services, SignInOverlayProps } from './hooks/useServices';
export { getServerUrl } from './serverUrl';

const routeContext = require.context('../app');

export function startApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }
  // zod compiles schemas with `new Function`, which the content security policy forbids.
  if (Platform.OS === 'web') z.config({ jitless: true });
  startSession(createDeviceServices(services.serverUrl));
  registerRootComponent(App);
}
