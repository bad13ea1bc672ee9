import NetInfo from '@react-native-community/netinfo';

import type { RelayAccess } from '../relay';

function subscribeToNetwork(listener: () => void): () => void {
  let previousNetwork: string | undefined;
  // NetInfo also reports the initial state and each change of signal strength.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = isConnected ? type : 'none';
    if (previousNetwork !== undefined && network !== previousNetwork) listener();
    previousNetwork = network;
  });
}

export function createDeviceNetwork(): Omit<RelayAccess, 'url' | 'identity'> {
  // By default NetInfo polls a Google host on iOS, and the app must contact nothing but the relay.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { httpAdapter: 'xhr', openSocket: (url) => new WebSocket(url), subscribeToNetwork };
}
