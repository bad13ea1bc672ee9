import { EventEmitter } from 'node:events';

import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { RelayAccess, RelaySocket } from '@/adapters/relay';
import type { CloudProvider } from '@/types/sync';

import { TEST_TOKEN_PREFIX } from '../syncServer/addresses';
import type { MemoryServer } from '../syncServer/memoryServer';

export const TEST_ACCOUNT = 'alice';

export interface MemoryRelayOptions {
  /** Without a server, the device is a build that has no relay. */
  server?: MemoryServer;
  /** `null` is a device without a cloud account. Connecting signs in to `TEST_ACCOUNT`. */
  account?: string | null;
  provider?: CloudProvider;
}

export interface MemoryRelayAccess extends RelayAccess {
  readonly invalidatedTokens: string[];
  readonly openSockets: Set<RelaySocket>;
  setAccount(account: string | null): void;
  setConnected(isConnected: boolean): void;
}

/** `getServer` returns `undefined` while the device is offline. */
function createHttpAdapter(getServer: () => MemoryServer | undefined): AxiosAdapter {
  return async (config) => {
    const aborted = new Promise<null>((resolve) => config.signal?.addEventListener?.('abort', () => resolve(null)));
    const request = {
      method: String(config.method).toUpperCase(),
      url: new URL(axios.getUri(config)),
      authorization: String(config.headers.Authorization),
      body: String(config.data),
    };
    const response = await Promise.race([getServer()?.handleRequest(request), aborted]);
    if (!response) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, headers = {}, body } = response;
    return { status, statusText: '', headers, data: JSON.stringify(body), config };
  };
}

function createSocket(server: MemoryServer | undefined, openSockets: Set<RelaySocket>): RelaySocket {
  const events = new EventEmitter();
  const socket: RelaySocket = {
    addEventListener: (type, listener) => events.on(type, listener),
    send: (text) => {
      const { token } = JSON.parse(text) as { token: string };
      const unsubscribe = server?.subscribeToEvents(token, () => events.emit('message'));
      if (unsubscribe) events.once('close', unsubscribe);
      else socket.close();
    },
    close: () => openSockets.delete(socket) && events.emit('close'),
  };
  openSockets.add(socket);
  void Promise.resolve().then(() => events.emit('open'));
  return socket;
}

export function createMemoryRelayAccess(options: MemoryRelayOptions = {}): MemoryRelayAccess {
  const { server, provider = 'icloud' } = options;
  let { account = TEST_ACCOUNT } = options;
  let reachableServer = server;
  const networkEvents = new EventEmitter();
  const invalidatedTokens: string[] = [];
  const openSockets = new Set<RelaySocket>();
  return {
    url: server && 'https://relay.test',
    identity: {
      provider,
      fetchToken: async () => account && TEST_TOKEN_PREFIX + account,
      invalidateToken: async (token) => void invalidatedTokens.push(token),
      connectAccount: async () => {
        account = TEST_ACCOUNT;
        return true;
      },
    },
    httpAdapter: createHttpAdapter(() => reachableServer),
    openSocket: () => createSocket(reachableServer, openSockets),
    subscribeToNetwork: (listener) => {
      networkEvents.on('change', listener);
      return () => void networkEvents.off('change', listener);
    },
    invalidatedTokens,
    openSockets,
    setAccount: (accountName) => {
      account = accountName;
    },
    setConnected: (isConnected) => {
      reachableServer = isConnected ? server : undefined;
      networkEvents.emit('change');
    },
  };
}
