import { debounce } from 'es-toolkit/function';

import { openChangeEvents } from '@/api/changeEvents';
import { SYNC_DEBOUNCE_MS } from '@/constants/sync';
import { calculateRetryDelay, getSyncState, type SyncError } from '@/domain/syncFailure';

import type { ServiceContext } from '../context';
import { getSyncRunner } from './syncRunner';

export interface SyncScheduler {
  /** Starts a sync that is waiting for its debounce delay. */
  flushPendingSync(): void;
  /** Closes the socket and cancels every timer. */
  stopScheduler(): void;
}

/**
 * Syncs shortly after it starts and after each local write, on a change event, on a network change, and with backoff
 * after a failure. It runs while the app is in the foreground.
 */
export function startSyncScheduler(context: ServiceContext): SyncScheduler {
  const { relay } = context.adapters;
  const { activity, runSync } = getSyncRunner(context);
  let closeSocket: (() => void) | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let syncRetryCount = 0;
  let socketRetryCount = 0;
  let isWaitingForRetryAfter = false;

  function requestSync(): void {
    if (!isWaitingForRetryAfter) void runSync();
  }

  function scheduleRetry(delayMs: number): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => void runSync(), delayMs);
  }

  function disconnectSocket(): void {
    closeSocket?.();
    closeSocket = null;
  }

  /** A successful sync reopens the socket, so a network that blocks WebSockets degrades to polling. */
  function connectSocket(): void {
    closeSocket ??= openChangeEvents(relay, {
      onEvent: () => {
        socketRetryCount = 0;
        requestSync();
      },
      onDisconnect: () => {
        closeSocket = null;
        scheduleRetry(calculateRetryDelay(socketRetryCount++));
      },
    });
  }

  function handleSyncResult(failure: SyncError | null): void {
    const retryAfterMs = failure?.details.retryAfterMs ?? 0;
    isWaitingForRetryAfter = retryAfterMs > 0;
    clearTimeout(retryTimer);
    if (!failure) {
      syncRetryCount = 0;
      connectSocket();
      return;
    }
    disconnectSocket();
    if (getSyncState(failure.failureCause) !== 'unavailable') {
      scheduleRetry(Math.max(retryAfterMs, calculateRetryDelay(syncRetryCount++)));
    }
  }

  const requestDebouncedSync = debounce(requestSync, SYNC_DEBOUNCE_MS);
  const subscriptions = [
    activity.subscribe(({ isSyncing, failure }) => {
      if (!isSyncing) handleSyncResult(failure);
    }),
    context.changes.subscribe((origin) => {
      if (origin === 'local') requestDebouncedSync();
    }),
    relay.subscribeToNetwork(() => {
      // A socket of the previous network can stay open without receiving anything.
      disconnectSocket();
      syncRetryCount = 0;
      requestSync();
    }),
  ];
  requestDebouncedSync();

  return {
    flushPendingSync: requestDebouncedSync.flush,
    stopScheduler: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      requestDebouncedSync.cancel();
      clearTimeout(retryTimer);
      disconnectSocket();
    },
  };
}
