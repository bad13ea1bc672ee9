/**
 * Columns are named after the record fields. `searchText` and `dayNumber` are derived on write.
 * There are no foreign keys, because synced records arrive in any order.
 */
export const INITIAL_SCHEMA = `
CREATE TABLE category (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  colorHex TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  revisionId TEXT NOT NULL,
  deleted INTEGER NOT NULL
);

CREATE TABLE task (
  id TEXT PRIMARY KEY NOT NULL,
  deleted INTEGER NOT NULL,
  recurrence TEXT NOT NULL,
  dueDate TEXT,
  dueTime TEXT,
  completedAt TEXT,
  repeatEndDate TEXT,
  categoryId TEXT,
  createdAt TEXT NOT NULL,
  searchText TEXT NOT NULL,
  weekdays TEXT NOT NULL,
  previousSchedules TEXT NOT NULL,
  title TEXT NOT NULL,
  notes TEXT,
  editedAt TEXT NOT NULL,
  completionUpdatedAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  revisionId TEXT NOT NULL
);
CREATE INDEX taskByDueDate ON task (dueDate, categoryId, completedAt) WHERE deleted = 0 AND recurrence = 'none';
CREATE INDEX taskByCompletion ON task (completedAt, dueDate, categoryId, id, searchText)
  WHERE deleted = 0 AND recurrence = 'none';
CREATE INDEX taskWithSchedule ON task (createdAt)
  WHERE deleted = 0 AND (recurrence <> 'none' OR previousSchedules <> '[]');
CREATE INDEX taskTombstone ON task (updatedAt) WHERE deleted = 1;

CREATE TABLE subtask (
  id TEXT PRIMARY KEY NOT NULL,
  deleted INTEGER NOT NULL,
  taskId TEXT NOT NULL,
  searchText TEXT NOT NULL,
  title TEXT NOT NULL,
  done INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL,
  editedAt TEXT NOT NULL,
  completionUpdatedAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  revisionId TEXT NOT NULL
);
CREATE INDEX subtaskByTask ON subtask (taskId);
CREATE INDEX subtaskBySearchText ON subtask (searchText, taskId) WHERE deleted = 0;
CREATE INDEX subtaskTombstone ON subtask (updatedAt) WHERE deleted = 1;

CREATE TABLE occurrence (
  id TEXT PRIMARY KEY NOT NULL,
  taskId TEXT NOT NULL,
  date TEXT NOT NULL,
  dayNumber INTEGER NOT NULL,
  status TEXT NOT NULL,
  at TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  revisionId TEXT NOT NULL,
  deleted INTEGER NOT NULL
);
CREATE INDEX occurrenceByTask ON occurrence (taskId, deleted, status, dayNumber);
CREATE INDEX occurrenceTombstone ON occurrence (updatedAt) WHERE deleted = 1;

CREATE TABLE subtaskOccurrence (
  id TEXT PRIMARY KEY NOT NULL,
  subtaskId TEXT NOT NULL,
  date TEXT NOT NULL,
  at TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  revisionId TEXT NOT NULL,
  deleted INTEGER NOT NULL
);
CREATE INDEX subtaskOccurrenceBySubtask ON subtaskOccurrence (subtaskId, date);
CREATE INDEX subtaskOccurrenceTombstone ON subtaskOccurrence (updatedAt) WHERE deleted = 1;

CREATE TABLE deletionMarker (
  id TEXT PRIMARY KEY NOT NULL,
  recordType TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  revisionId TEXT NOT NULL
);

CREATE TABLE outbox (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  revisionId TEXT NOT NULL
);

CREATE TABLE appliedIntent (id TEXT PRIMARY KEY NOT NULL);

CREATE TABLE setting (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;
