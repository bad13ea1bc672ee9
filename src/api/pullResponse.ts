import { z } from 'zod';

import { SYNC_FORMAT_VERSION } from '@/constants/sync';
import { SyncError } from '@/domain/syncFailure';

import type { PullResponse } from './generated/types.gen';
import {
  zCategoryRecord,
  zDeletionMarker,
  zOccurrenceRecord,
  zPullResponse,
  zSubtaskOccurrenceRecord,
  zSubtaskRecord,
  zTaskRecord,
} from './generated/zod.gen';

const pageSchema = zPullResponse.extend({ records: z.array(z.unknown()) });

/** Replaces the generated `zSyncRecord`, a plain union that validates a record against each type in turn. */
export const syncRecordSchema = z.discriminatedUnion('type', [
  zCategoryRecord,
  zTaskRecord,
  zSubtaskRecord,
  zOccurrenceRecord,
  zSubtaskOccurrenceRecord,
  zDeletionMarker,
]);

/** The relay validated each record when it was pushed, so one that fails here was written by a newer app. */
export function parsePullResponse(body: unknown): PullResponse {
  const page = pageSchema.safeParse(body).data;
  if (!page) throw new SyncError('serviceFailure');
  const records = z.array(syncRecordSchema).safeParse(page.records).data;
  if (!records || page.formatVersion > SYNC_FORMAT_VERSION) throw new SyncError('newerFormat');
  return { ...page, records };
}
