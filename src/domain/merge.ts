import type { DataRecord, DeletionMarker, Subtask, Task } from '@/types/records';
import type { SyncRecord } from '@/types/sync';

import { createId } from './ids';
import { advanceTimestamp } from './versions';

type Version = Pick<SyncRecord, 'type' | 'updatedAt' | 'revisionId'>;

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

/** The current time is not used: a merge is not an edit, and must not supersede a later one. */
function buildNextVersion({ updatedAt }: Version): Omit<Version, 'type'> {
  return { updatedAt: advanceTimestamp(updatedAt, updatedAt), revisionId: createId() };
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
    return { ...older, ...buildNextVersion(newer) };
  }
  if (!hasFieldGroups(older)) return newer;

  const lastEdited = older.editedAt > newer.editedAt ? older : newer;
  const lastChecked = older.completionUpdatedAt > newer.completionUpdatedAt ? older : newer;
  if (lastEdited === newer && lastChecked === newer) return newer;
  return { ...copyCompletion(lastEdited, lastChecked), ...buildNextVersion(newer) };
}
