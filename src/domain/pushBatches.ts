import { MAX_PUSH_BYTES } from '@/constants/sync';
import type { SyncRecord } from '@/types/sync';

/** An upper bound on the size of a push body without its records. */
const ENVELOPE_BYTES = 128;

/** Splits `records`, in order, into batches whose push body is at most `MAX_PUSH_BYTES` long. */
export function splitByBodySize(records: readonly SyncRecord[]): SyncRecord[][] {
  const encoder = new TextEncoder();
  const batches: SyncRecord[][] = [];
  let freeBytes = 0;
  for (const record of records) {
    const byteCount = encoder.encode(`${JSON.stringify(record)},`).length;
    if (byteCount > freeBytes) {
      batches.push([]);
      freeBytes = MAX_PUSH_BYTES - ENVELOPE_BYTES;
    }
    batches.at(-1)?.push(record);
    freeBytes -= byteCount;
  }
  return batches;
}
