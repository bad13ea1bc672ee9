import { difference } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { Timestamp } from '@/types/dates';
import type { DataRecord, Draft, RecordChange, StampField, Subtask, Task } from '@/types/records';

import { createId } from './ids';

export interface WriteTimes {
  now: Timestamp;
  /** When the user changed the completion state. It precedes `now` for a tap on the widget. */
  completionTime: Timestamp;
}

type FieldValues = Record<string, unknown>;

const STAMP_FIELDS: string[] = [
  'updatedAt',
  'revisionId',
  'editedAt',
  'completionUpdatedAt',
  'at',
] satisfies StampField[];

/** The field that `completionUpdatedAt` versions. `editedAt` versions all others. */
const COMPLETION_FIELDS = { task: 'completedAt', subtask: 'done' } as const;

/** Returns `max(now, previous + 1 ms)`, so that a write supersedes its predecessor even when the clock is behind. */
export function advanceTimestamp(previous: Timestamp | undefined, now: Timestamp): Timestamp {
  return previous === undefined || now > previous ? now : new Date(Date.parse(previous) + 1).toISOString();
}

/** Returns the names of the content fields that differ. */
export function listChangedFields(before: FieldValues | undefined, after: FieldValues): string[] {
  return Object.keys(after).filter((field) => !STAMP_FIELDS.includes(field) && !isEqual(before?.[field], after[field]));
}

function stampFieldGroups(
  draft: Draft<Task | Subtask>,
  previous: DataRecord | undefined,
  times: WriteTimes,
): Pick<Task, 'editedAt' | 'completionUpdatedAt'> {
  if (previous?.type !== 'task' && previous?.type !== 'subtask') {
    return { editedAt: times.now, completionUpdatedAt: times.completionTime };
  }
  const changedFields = listChangedFields(previous, draft);
  const completionField = COMPLETION_FIELDS[draft.type];
  return {
    editedAt: changedFields.some((field) => field !== completionField) ? times.now : previous.editedAt,
    completionUpdatedAt: changedFields.includes(completionField)
      ? advanceTimestamp(previous.completionUpdatedAt, times.completionTime)
      : previous.completionUpdatedAt,
  };
}

/** Returns `draft` as the version that follows `previous`. */
export function stampRecord(draft: Draft, previous: DataRecord | undefined, times: WriteTimes): DataRecord {
  const updatedAt = advanceTimestamp(previous?.updatedAt, times.now);
  const version = { updatedAt, revisionId: createId() };
  switch (draft.type) {
    case 'category':
      return { ...draft, ...version };
    case 'task':
    case 'subtask':
      return { ...draft, ...version, ...stampFieldGroups(draft, previous, { ...times, now: updatedAt }) };
    case 'occurrence':
    case 'subtaskOccurrence':
      return { ...draft, ...version, at: times.completionTime };
  }
}

/** Returns `current` with the fields that `change` modified set back, unless they changed again. A created record is deleted. */
export function revertChange(current: DataRecord, { before, after }: RecordChange): Draft {
  const fieldsChangedSince = listChangedFields(after, current);
  // All fields of an occurrence describe one state, so a later change replaces the action as a whole.
  if (current.type === 'occurrence' && fieldsChangedSince.length > 0) return current;
  if (!before) return { ...current, deleted: true };
  return {
    ...current,
    ...pick<FieldValues, string>(before, difference(listChangedFields(before, after), fieldsChangedSince)),
  };
}
