// Connectivity on phones: NetInfo and the app's return from the background.
import { HOUR_MS } from '@loafbook/core/calendar';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { CreateConnectivity } from './connectivity.types';

export const createConnectivity: CreateConnectivity = (serverUrl) => {
  NetInfo.configure({
    // The default URL and Android's own check both probe Google. A server on the bakery's Wi-Fi
    // is reachable without the internet.
    reachabilityUrl: `${serverUrl}/health`,
    useNativeReachability: false,
    reachabilityTest: async (response) => response.status === 200,
    // The long poll already detects an outage, and each probe costs mobile data.
    reachabilityLongTimeout: HOUR_MS,
  });

  return {
    subscribe(listener) {
      let previousNetwork: string | null | undefined;
      const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        const network = isConnected ? state.type : null;
        // NetInfo fires in bursts, also for changes of signal strength.
        if (network === previousNetwork) return;
        previousNetwork = network;
        listener(isConnected);
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener(true);
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
};
