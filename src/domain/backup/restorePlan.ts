import type { RecordCounts, RestoreEffect, RestoreSummary } from '@/types/backup';
import type { Timestamp } from '@/types/dates';
import type { DataRecord, RecordType } from '@/types/records';
import type { SyncRecord } from '@/types/sync';

import { mergeVersions } from '../merge';
import { countDaysUntilPurge, isRenewalOf, renewRecord, reviveRecord } from '../trash';
import { listChangedFields } from '../versions';

/** The state of a record after the restore, which its children inherit. `erased` is a deletion marker. */
export type RecordState = 'live' | 'revived' | 'deleted' | 'erased';

interface RestoreInput {
  fileRecord: DataRecord;
  stored: SyncRecord | undefined;
  /** `live` for a record whose parent is not in the file, or that has none. */
  parentState: RecordState;
  now: Timestamp;
}

export interface RestoreStep {
  /** `null` when the stored version stays. */
  versionToStore: SyncRecord | null;
  state: RecordState;
  /** `null` when the user sees no difference. */
  effect: RestoreEffect | null;
}

const COUNT_KEYS: Record<RecordType, keyof RecordCounts> = {
  category: 'category',
  task: 'task',
  subtask: 'subtask',
  occurrence: 'history',
  subtaskOccurrence: 'history',
};

export function getParentId(record: DataRecord): string | null {
  if ('taskId' in record) return record.taskId;
  return 'subtaskId' in record ? record.subtaskId : null;
}

function getLiveRecord(version: SyncRecord | undefined): DataRecord | undefined {
  return version && version.type !== 'deletionMarker' && !version.deleted ? version : undefined;
}

/** Returns the result of a sync merge, with a deletion undone where the file has the record. */
function resolveVersion({ fileRecord, stored, parentState, now }: RestoreInput): SyncRecord {
  if (!stored) return fileRecord;
  const merged = mergeVersions(stored, fileRecord);
  if (fileRecord.deleted || parentState === 'deleted' || getLiveRecord(merged)) return merged;

  if (COUNT_KEYS[fileRecord.type] === 'history') {
    // A marker keeps the version that it replaced. The file's own version was purged with its parent, and any
    // other is a later change by the user.
    const wasPurged = merged.type === 'deletionMarker' && isRenewalOf(merged, fileRecord);
    return wasPurged ? renewRecord({ ...fileRecord, updatedAt: merged.updatedAt }) : merged;
  }
  return reviveRecord(merged.type === 'deletionMarker' ? fileRecord : merged, merged.updatedAt, now);
}

function getEffect({ fileRecord, stored, parentState, now }: RestoreInput, resolved: SyncRecord): RestoreEffect | null {
  if (parentState === 'deleted') return null;
  const before = getLiveRecord(stored);
  const after = getLiveRecord(resolved);
  if (after) {
    if (!stored) return 'added';
    if (!before || parentState === 'revived') return 'revived';
    if (listChangedFields(before, after).length > 0) return 'updated';
    return listChangedFields(fileRecord, after).length > 0 ? 'kept' : null;
  }
  if (before) return 'deleted';
  if (!fileRecord.deleted) return 'kept';
  const isNewInTrash = resolved.type === 'task' && stored?.type !== 'task' && countDaysUntilPurge(resolved, now) > 0;
  return isNewInTrash ? 'addedToTrash' : null;
}

function getState(resolved: SyncRecord, parentState: RecordState, effect: RestoreEffect | null): RecordState {
  if (resolved.type === 'deletionMarker') return 'erased';
  if (resolved.deleted || parentState === 'deleted') return 'deleted';
  return effect === 'revived' ? 'revived' : 'live';
}

/** Decides what a restore does with one record of the file. */
export function planRestoreStep(input: RestoreInput): RestoreStep {
  if (input.parentState === 'erased') return { versionToStore: null, state: 'erased', effect: null };
  const resolved = resolveVersion(input);
  const effect = getEffect(input, resolved);
  return {
    versionToStore: resolved === input.stored ? null : resolved,
    state: getState(resolved, input.parentState, effect),
    effect,
  };
}

export function addToSummary(summary: RestoreSummary, effect: RestoreEffect, type: RecordType): void {
  summary[effect] ??= { category: 0, task: 0, subtask: 0, history: 0 };
  summary[effect][COUNT_KEYS[type]] += 1;
}

export function hasChanges(summary: RestoreSummary): boolean {
  return Object.keys(summary).some((effect) => effect !== 'kept');
}
