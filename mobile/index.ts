// Production entry: starts the app with the real services.
import { getServerUrl, startApp } from './src/startApp';

startApp({ serverUrl: getServerUrl() });
