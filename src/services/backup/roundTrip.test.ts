import fc from 'fast-check';

import { BACKUP_BATCH_SIZE } from '@/constants/backup';
import { hasChanges } from '@/domain/backup/restorePlan';
import { addDays } from '@/domain/dates';
import type { DataRecord } from '@/types/records';
import { dumpDatabase, exportToFile, restoreFromFile } from '@dev/testing/backupActions';
import {
  buildCategory,
  buildOccurrences,
  buildSubtask,
  buildSubtaskOccurrence,
  buildTask,
  TODAY,
} from '@dev/testing/builders';
import { createTestDevice, type TestDevice } from '@dev/testing/testDevice';

import { eraseTasks, purgeExpiredTombstones } from '../purge';
import { writeRecords } from '../writePath';

const RUN_OPTIONS = { seed: 20270310, numRuns: 40 };

const text = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }).filter((value) => !value.includes('\0')),
  fc.constantFrom('null', '007', '{"a": [1]}', '"\\\r\n', '\uFEFF%_'),
);
const date = fc.integer({ min: -4000, max: 4000 }).map((dayOffset) => addDays(TODAY, dayOffset));
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const timestamp = fc
  .date({ min: new Date('2027-03-01'), max: new Date('2027-03-20'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const versionFields = { updatedAt: timestamp, deleted: fc.constantFrom(false, false, true) };

const taskFields = fc.record({
  ...versionFields,
  title: text,
  notes: fc.option(text),
  dueDate: fc.option(date),
  dueTime: fc.constantFrom(null, '00:00', '23:59'),
  recurrence: fc.constantFrom('none', 'daily', 'weekly'),
  weekdays,
  previousSchedules: fc.array(
    fc.record({ recurrence: fc.constantFrom('daily', 'weekly'), weekdays, startDate: date, endDate: date }),
  ),
  repeatEndDate: fc.option(date),
  completedAt: fc.option(timestamp),
});

/** A category, a task in it, and the task's sub-tasks and history. */
const recordTree = fc
  .record({
    category: fc.record({ ...versionFields, name: text, sortOrder: fc.maxSafeInteger() }),
    task: taskFields,
    subtasks: fc.array(fc.record({ ...versionFields, title: text, done: fc.boolean() }), { maxLength: 2 }),
    statuses: fc.dictionary(date, fc.constantFrom('done', 'skipped'), { maxKeys: 3 }),
    historyVersion: fc.record(versionFields),
  })
  .map((fields): DataRecord[] => {
    const category = buildCategory(fields.category);
    const task = buildTask({ ...fields.task, categoryId: category.id });
    const subtasks = fields.subtasks.map((subtaskFields) => buildSubtask(task, subtaskFields));
    const history = buildOccurrences(task, fields.statuses).flatMap((occurrence) => [
      occurrence,
      ...subtasks.map((subtask) => buildSubtaskOccurrence(subtask, occurrence.date)),
    ]);
    return [category, task, ...subtasks, ...history.map((record) => ({ ...record, ...fields.historyVersion }))];
  });
const recordSet = fc.array(recordTree, { maxLength: 4 }).map((trees) => trees.flat());

const laterChanges = fc.record({
  deletedIndexes: fc.array(fc.nat(20)),
  purge: fc.constantFrom('none', 'erase', 'expire'),
});

async function applyLaterChanges(device: TestDevice, changes: { deletedIndexes: number[]; purge: string }) {
  const { records } = await dumpDatabase(device);
  const targets = records.filter((_record, index) => changes.deletedIndexes.includes(index));
  const targetIds = targets.map((record) => record.id);
  await writeRecords(device, ({ saveRecords }) => saveRecords(targets.map((record) => ({ ...record, deleted: true }))));
  if (changes.purge === 'erase') await eraseTasks(device, targetIds);
  if (changes.purge === 'expire') {
    device.setNow('2027-06-01T12:00');
    await purgeExpiredTombstones(device);
  }
}

async function expectRoundTrip(records: DataRecord[]) {
  const source = await createTestDevice({ records });
  const target = await createTestDevice();

  await restoreFromFile(target, await exportToFile(source));

  const compareIds = (first: DataRecord, second: DataRecord) => first.id.localeCompare(second.id);
  expect((await dumpDatabase(target)).records.sort(compareIds)).toEqual([...records].sort(compareIds));
}

describe('export and restore', () => {
  it('preserve every record', async () => {
    await fc.assert(fc.asyncProperty(recordSet, expectRoundTrip), RUN_OPTIONS);
  });

  it.each([BACKUP_BATCH_SIZE, BACKUP_BATCH_SIZE + 1])('preserve %i tasks, at the edge of a batch', async (length) => {
    await expectRoundTrip(Array.from({ length }, () => buildTask()));
  });

  it('give the same result when the restore runs twice, after any deletions and purges', async () => {
    const property = fc.asyncProperty(recordSet, laterChanges, async (records, changes) => {
      const device = await createTestDevice({ records });
      const file = await exportToFile(device);
      await applyLaterChanges(device, changes);
      await restoreFromFile(device, file);
      const dumpAfterFirstRestore = await dumpDatabase(device);

      const summary = await restoreFromFile(device, file);

      expect(await dumpDatabase(device)).toEqual(dumpAfterFirstRestore);
      expect(hasChanges(summary)).toBe(false);
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
