import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from '@/constants/sync';
import type { ConfirmationCause, FailureCause, SyncState } from '@/types/sync';

interface FailureDetails {
  /** From the relay's `Retry-After` header. */
  retryAfterMs?: number;
  /** The epoch of the cloud copy that the user is asked about. */
  unconfirmedEpoch?: string;
}

/** An expected failure of a sync, which Settings explains to the user. */
export class SyncError extends Error {
  readonly failureCause: FailureCause;
  readonly details: FailureDetails;

  constructor(failureCause: FailureCause, details: FailureDetails = {}) {
    super(`Sync failed with failureCause=${failureCause}`);
    this.failureCause = failureCause;
    this.details = details;
  }
}

export function isConfirmationCause(cause: FailureCause | null): cause is ConfirmationCause {
  return cause === 'accountChanged' || cause === 'cloudEmptied';
}

/** Returns the state after a sync. `unavailable` needs an action of the user, so it is not retried on a timer. */
export function getSyncState(cause: FailureCause | null): SyncState {
  if (cause === null) return 'idle';
  if (cause === 'offline') return 'offline';
  return cause === 'noAccount' || isConfirmationCause(cause) ? 'unavailable' : 'error';
}

/** Doubles with each of `previousRetryCount`. Up to half is removed at random, so that devices retry at different times. */
export function calculateRetryDelay(previousRetryCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** previousRetryCount, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 2);
}
