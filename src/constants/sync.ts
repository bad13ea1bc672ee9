/** The newest record format that this app reads, and the one that it writes. */
export const SYNC_FORMAT_VERSION = 1;

export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BYTES = 512 * 1024;

export const REQUEST_TIMEOUT_MS = 15_000;
/** The delay between a launch or a local write and its sync. */
export const SYNC_DEBOUNCE_MS = 300;
export const MIN_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 300_000;
