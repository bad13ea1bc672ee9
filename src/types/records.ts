import type {
  CategoryRecord,
  OccurrenceRecord,
  SubtaskOccurrenceRecord,
  SubtaskRecord,
  TaskRecord,
} from '@/api/generated/types.gen';

export type { DeletionMarker, PreviousSchedule } from '@/api/generated/types.gen';

export type Category = CategoryRecord;
export type Task = TaskRecord;
export type Subtask = SubtaskRecord;
export type Occurrence = OccurrenceRecord;
export type SubtaskOccurrence = SubtaskOccurrenceRecord;

export type Recurrence = Task['recurrence'];
export type OccurrenceStatus = Occurrence['status'];

/** A synced record that has content, as opposed to a deletion marker. */
export type DataRecord = Category | Task | Subtask | Occurrence | SubtaskOccurrence;
export type RecordType = DataRecord['type'];
export type RecordOfType<Type extends RecordType> = Extract<DataRecord, { type: Type }>;

/** The fields that the write path sets. */
export type StampField = 'updatedAt' | 'revisionId' | 'editedAt' | 'completionUpdatedAt' | 'at';

/** A record as a use case passes it to the write path. */
export type Draft<Stamped extends DataRecord = DataRecord> = Stamped extends unknown
  ? Omit<Stamped, StampField>
  : never;

export interface RecordChange {
  /** `undefined` for a new record. */
  before: DataRecord | undefined;
  after: DataRecord;
}
