// Production entry: starts the app with the real services.
import { cacheAppFiles } from './src/device/appCache';
import { getServerUrl, startApp } from './src/startApp';

startApp({ serverUrl: getServerUrl() });
cacheAppFiles();
