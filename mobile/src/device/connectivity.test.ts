import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const listener = jest.fn();

beforeEach(() => {
  listener.mockClear();
  createConnectivity('https://bakery.example').subscribe(listener);
});

function emitNetwork(type: string, isInternetReachable: boolean | null) {
  const state = { type, isConnected: type !== 'none', isInternetReachable } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state);
}

test('probes only the configured server', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0]).toMatchObject({
    reachabilityUrl: 'https://bakery.example/health',
    useNativeReachability: false,
  });
});

test('reports a burst of events once', () => {
  for (const isReachable of [null, true, true]) emitNetwork('wifi', isReachable);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports a change of network type', () => {
  emitNetwork('wifi', true);
  emitNetwork('cellular', true);

  expect(listener.mock.calls).toEqual([[true], [true]]);
});

test('reports a network without a reachable server as disconnected', () => {
  emitNetwork('wifi', false);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports a return from the background', () => {
  const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  emitAppState('background');
  emitAppState('active');

  expect(listener.mock.calls).toEqual([[true]]);
});
