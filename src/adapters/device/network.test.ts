import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { type: 'wifi', isConnected: true } as NetInfoState;
const CELLULAR = { type: 'cellular', isConnected: true } as NetInfoState;
const NO_NETWORK = { type: 'none', isConnected: false } as NetInfoState;

it('turns off the reachability request of NetInfo', () => {
  createDeviceNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  ['ignores the initial state and its repetition', [WIFI, WIFI], 0],
  ['reports a switch of networks', [WIFI, CELLULAR], 1],
  ['reports a lost and a regained connection', [WIFI, NO_NETWORK, WIFI], 2],
])('%s', (_name, states, expectedCallCount) => {
  const listener = jest.fn();
  createDeviceNetwork().subscribeToNetwork(listener);

  states.forEach((state) => jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state));

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
