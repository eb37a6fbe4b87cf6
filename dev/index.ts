// The app's dev entry: starts the real app with the sign-in panel and a local PushGateway.
import { getServerUrl, startApp } from '@loafbook/mobile/startApp';

import { createLocalPushGateway } from './push/localPushGateway';
import { SignInPanel } from './signInPanel/SignInPanel';

startApp({
  serverUrl: getServerUrl(),
  SignInOverlay: SignInPanel,
  pushGateway: createLocalPushGateway(),
});
