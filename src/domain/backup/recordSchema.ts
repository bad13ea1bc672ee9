import { z } from 'zod';

import {
  zCategoryRecord,
  zOccurrenceRecord,
  zSubtaskOccurrenceRecord,
  zSubtaskRecord,
  zTaskRecord,
} from '@/api/generated/zod.gen';
import type { DataRecord, Task } from '@/types/records';

import { DAYS_PER_WEEK } from '../dates';
import { UNSTORABLE_CHARACTERS } from '../validation';

function listDatesAndTimestamps(record: DataRecord): (string | null)[] {
  switch (record.type) {
    case 'category':
      return [record.updatedAt, record.createdAt];
    case 'task':
      return [
        record.updatedAt,
        record.createdAt,
        record.editedAt,
        record.completionUpdatedAt,
        record.completedAt,
        record.dueDate,
        record.repeatEndDate,
        ...record.previousSchedules.flatMap((schedule) => [schedule.startDate, schedule.endDate]),
      ];
    case 'subtask':
      return [record.updatedAt, record.editedAt, record.completionUpdatedAt];
    case 'occurrence':
    case 'subtaskOccurrence':
      return [record.updatedAt, record.date, record.at];
  }
}

function listTexts(record: DataRecord): string[] {
  switch (record.type) {
    case 'category':
      return [record.name];
    case 'task':
      return [record.title, record.notes ?? ''];
    case 'subtask':
      return [record.title];
    default:
      return [];
  }
}

/** The generated patterns accept day 31 in every month. */
function hasCalendarDates(record: DataRecord): boolean {
  return listDatesAndTimestamps(record).every((value) => value === null || z.regexes.date.test(value.slice(0, 10)));
}

function hasStorableTexts(record: DataRecord): boolean {
  return listTexts(record).every((text) => text.search(UNSTORABLE_CHARACTERS) === -1);
}

function hasValidWeekdays(task: Task): boolean {
  return [task, ...task.previousSchedules].every(
    ({ recurrence, weekdays }) => weekdays.length <= DAYS_PER_WEEK && (recurrence !== 'weekly' || weekdays.length > 0),
  );
}

/** The relay's record schemas, and the rules that JSON Schema does not express. Parsing drops unknown keys. */
export const backupRecordSchema: z.ZodType<DataRecord> = z
  .discriminatedUnion('type', [
    zCategoryRecord,
    zTaskRecord.refine(hasValidWeekdays, 'weekdays is empty in a weekly schedule or has more than 7 items'),
    zSubtaskRecord,
    zOccurrenceRecord,
    zSubtaskOccurrenceRecord,
  ])
  .refine(hasCalendarDates, 'a date does not exist in the calendar')
  .refine(hasStorableTexts, 'a text contains NUL or an unpaired surrogate');
