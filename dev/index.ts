// The app's dev entry: starts the real app with the sign-in panel handed in.
import { startApp } from '@loafbook/mobile/startApp';

import { SignInPanel } from './signInPanel/SignInPanel';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL is not set. Start with `npm run dev`.');

startApp({ serverUrl, SignInOverlay: SignInPanel });
