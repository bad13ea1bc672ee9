import { v5 as deriveUuid } from 'uuid';

import type { DataRecord, DeletionMarker, Subtask, Task } from '@/types/records';
import type { SyncRecord } from '@/types/sync';

import { advanceTimestamp } from './versions';

type Version = Pick<SyncRecord, 'type' | 'updatedAt' | 'revisionId'>;

const COMBINED_REVISION_NAMESPACE = 'c4a1e7d2-3f68-4b09-8e55-2d9b6a70f1c3';

/** Both fields have a fixed width, so the key sorts by `updatedAt`, then by `revisionId`, then a marker last. */
function getVersionKey({ type, updatedAt, revisionId }: Version): string {
  return `${updatedAt}${revisionId}${Number(type === 'deletionMarker')}`;
}

/** The order of versions that the relay also uses. */
export function isNewerVersion(version: Version, other: Version): boolean {
  return getVersionKey(version) > getVersionKey(other);
}

export function toDeletionMarker({ type, id, updatedAt, revisionId }: DataRecord): DeletionMarker {
  return { type: 'deletionMarker', recordType: type, id, updatedAt, revisionId };
}

function hasFieldGroups(record: SyncRecord): record is Task | Subtask {
  return record.type === 'task' || record.type === 'subtask';
}

/**
 * Returns the version that immediately follows `newer`, so that a combination never supersedes a later edit.
 * Every device derives the same one, so only the first has to push it.
 */
function deriveCombinedVersion(newer: Version, older: Version): Omit<Version, 'type'> {
  return {
    updatedAt: advanceTimestamp(newer.updatedAt, newer.updatedAt),
    revisionId: deriveUuid(newer.revisionId + older.revisionId, COMBINED_REVISION_NAMESPACE),
  };
}

function copyCompletion(target: Task | Subtask, source: Task | Subtask): Task | Subtask {
  const { completionUpdatedAt } = source;
  if (target.type === 'subtask') {
    return { ...target, completionUpdatedAt, done: source.type === 'subtask' && source.done };
  }
  const completedAt = source.type === 'task' && target.recurrence === 'none' ? source.completedAt : null;
  return { ...target, completionUpdatedAt, completedAt };
}

/**
 * Returns the newer of two versions of one id, or `stored` when they are equal. When the older version of a task or
 * sub-task holds the later edit or the later completion, returns a new version that has both.
 */
export function mergeVersions(stored: SyncRecord, incoming: SyncRecord): SyncRecord {
  const [newer, older] = isNewerVersion(incoming, stored) ? [incoming, stored] : [stored, incoming];
  if (!hasFieldGroups(newer)) return newer;

  // A marker stands for a deletion, which is an edit. A later check alone does not undo it.
  if (older.type === 'deletionMarker' && older.updatedAt > newer.editedAt) {
    return { ...older, ...deriveCombinedVersion(newer, older) };
  }
  if (!hasFieldGroups(older)) return newer;

  const lastEdited = older.editedAt > newer.editedAt ? older : newer;
  const lastChecked = older.completionUpdatedAt > newer.completionUpdatedAt ? older : newer;
  if (lastEdited === newer && lastChecked === newer) return newer;
  return { ...copyCompletion(lastEdited, lastChecked), ...deriveCombinedVersion(newer, older) };
}
