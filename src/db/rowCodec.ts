import { omit } from 'es-toolkit/object';

import { toDayNumber } from '@/domain/dates';
import { normalizeSearchText } from '@/domain/searchText';
import type { DataRecord, RecordOfType, RecordType } from '@/types/records';

type FieldName<Type extends RecordType> = Exclude<keyof RecordOfType<Type>, 'type'>;

const COMMON_FIELDS = ['id', 'updatedAt', 'revisionId', 'deleted'] as const;

/** Each record type has a table of the same name with one column per field. */
const FIELDS: { [Type in RecordType]: FieldName<Type>[] } = {
  category: [...COMMON_FIELDS, 'name', 'colorHex', 'sortOrder', 'createdAt'],
  task: [
    ...COMMON_FIELDS,
    'title',
    'notes',
    'categoryId',
    'dueDate',
    'dueTime',
    'recurrence',
    'weekdays',
    'previousSchedules',
    'repeatEndDate',
    'completedAt',
    'createdAt',
    'editedAt',
    'completionUpdatedAt',
  ],
  subtask: [...COMMON_FIELDS, 'taskId', 'title', 'done', 'sortOrder', 'editedAt', 'completionUpdatedAt'],
  occurrence: [...COMMON_FIELDS, 'taskId', 'date', 'status', 'at'],
  subtaskOccurrence: [...COMMON_FIELDS, 'subtaskId', 'date', 'at'],
};

const DERIVED_COLUMNS: Record<RecordType, string[]> = {
  category: [],
  task: ['searchText'],
  subtask: ['searchText'],
  occurrence: ['dayNumber'],
  subtaskOccurrence: [],
};

const BOOLEAN_FIELDS = ['deleted', 'done'];
const JSON_FIELDS = ['weekdays', 'previousSchedules'];

export function listColumns(type: RecordType): string[] {
  return [...FIELDS[type], ...DERIVED_COLUMNS[type]];
}

/** Returns the values of `listColumns(record.type)` by column name. */
export function encodeRow(record: DataRecord): Record<string, unknown> {
  const fields = omit(record, ['type']);
  switch (record.type) {
    case 'task':
      return { ...fields, searchText: normalizeSearchText(`${record.title}\n${record.notes ?? ''}`) };
    case 'subtask':
      return { ...fields, searchText: normalizeSearchText(record.title) };
    case 'occurrence':
      return { ...fields, dayNumber: toDayNumber(record.date) };
    default:
      return fields;
  }
}

/** Returns the SQL expression that converts a row of the table `type` to its record as JSON text. */
export function buildRecordExpression(type: RecordType): string {
  const members = FIELDS[type].map((field) => {
    const column = `${type}.${field}`;
    if (BOOLEAN_FIELDS.includes(field)) return `'${field}', json(iif(${column}, 'true', 'false'))`;
    return JSON_FIELDS.includes(field) ? `'${field}', json(${column})` : `'${field}', ${column}`;
  });
  return `json_object('type', '${type}', ${members.join(', ')})`;
}
