import type { AxiosRequestConfig } from 'axios';

import type { CloudProvider } from '@/types/sync';

/** The platform account of the device. */
export interface CloudIdentity {
  provider: CloudProvider;
  /**
   * Returns the bearer token for one request, or `null` without a usable account. Shows no UI.
   * Rejects with a `SyncError` when the account service is unreachable.
   */
  fetchToken(): Promise<string | null>;
  /** Keeps `fetchToken` from returning a refused `token` again. */
  invalidateToken(token: string): Promise<void>;
  /** Asks for an account and its consent, and returns whether the user gave both. Applies to `drive` only. */
  connectAccount(): Promise<boolean>;
}

/** The part of `WebSocket` that sync uses. */
export interface RelaySocket {
  addEventListener(type: 'open' | 'message' | 'close', listener: () => void): void;
  send(text: string): void;
  close(): void;
}

export interface RelayAccess {
  /** The relay's address without a trailing slash. `undefined` in a build that does not sync. */
  url: string | undefined;
  identity: CloudIdentity;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string): RelaySocket;
  /** Calls `listener` when the device loses, regains or switches its network. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: () => void): () => void;
}
