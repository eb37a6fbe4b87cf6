// Production entry: starts the app with the real services.
import { cacheAppFiles } from './src/device/appCache';
import { getServerUrl, startApp } from './src/startApp';
import { offerUpdate } from './src/state/appUpdate';

startApp({ serverUrl: getServerUrl() });
cacheAppFiles(offerUpdate);
