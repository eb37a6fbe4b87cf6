// Connectivity in browsers. NetInfo ignores the online and offline events wherever
// `navigator.connection` exists, so this listens to them directly.
import type { CreateConnectivity } from './connectivity.types';

export const createConnectivity: CreateConnectivity = () => ({
  subscribe(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    const handleVisibilityChange = (): void => {
      if (document.visibilityState === 'visible') listener(true);
    };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    document.addEventListener('visibilitychange', handleVisibilityChange, options);
    return () => subscription.abort();
  },
});
