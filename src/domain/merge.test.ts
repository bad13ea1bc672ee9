import type { DataRecord } from '@/types/records';
import type { SyncRecord } from '@/types/sync';
import { buildCategory, buildSubtask, buildTask } from '@dev/testing/builders';

import { isNewerVersion, mergeVersions, toDeletionMarker } from './merge';
import { stampRecord } from './versions';
import versionCases from '../../fixtures/sync/versions.json';

const MARCH_1 = '2027-03-01T10:00:00.000Z';
const MARCH_2 = '2027-03-02T10:00:00.000Z';
const MARCH_3 = '2027-03-03T10:00:00.000Z';

function changeRecord<Stored extends DataRecord>(
  record: Stored,
  fields: Partial<Stored>,
  now: string,
  completionTime = now,
) {
  return stampRecord({ ...record, ...fields }, record, { now, completionTime });
}

describe('isNewerVersion', () => {
  it.each(versionCases)('$name', ({ left, right, winner }) => {
    expect(isNewerVersion(left as SyncRecord, right as SyncRecord)).toBe(winner === 'left');
    expect(isNewerVersion(right as SyncRecord, left as SyncRecord)).toBe(winner === 'right');
  });
});

it('keeps the stored record when an equal version arrives', () => {
  const stored = buildTask();

  expect(mergeVersions(stored, { ...stored })).toBe(stored);
});

describe.each([
  ['the first version is stored', mergeVersions],
  ['the second version is stored', (first: SyncRecord, second: SyncRecord) => mergeVersions(second, first)],
])('mergeVersions when %s', (_name, mergePair) => {
  const task = buildTask();

  it('returns the later of two edits', () => {
    const later = changeRecord(task, { title: 'Later' }, MARCH_2);

    expect(mergePair(changeRecord(task, { notes: 'Earlier' }, MARCH_1), later)).toBe(later);
  });

  it('returns the later version of a category', () => {
    const category = buildCategory();
    const renamed = changeRecord(category, { name: 'Office' }, MARCH_1);

    expect(mergePair(category, renamed)).toBe(renamed);
  });

  it('combines a check with a later edit into a version that supersedes both', () => {
    const checked = changeRecord(task, { completedAt: MARCH_1 }, MARCH_1);
    const edited = changeRecord(task, { title: 'Edited' }, MARCH_2);

    expect(mergePair(checked, edited)).toMatchObject({
      title: 'Edited',
      completedAt: MARCH_1,
      updatedAt: '2027-03-02T10:00:00.001Z',
    });
  });

  it('derives the same combined version on every device', () => {
    const checked = changeRecord(task, { completedAt: MARCH_1 }, MARCH_1);
    const edited = changeRecord(task, { title: 'Edited' }, MARCH_2);

    expect(mergePair(checked, edited)).toEqual(mergePair(edited, checked));
  });

  it('combines the rename of a sub-task with a later check', () => {
    const subtask = buildSubtask(task);
    const renamed = changeRecord(subtask, { title: 'Renamed' }, MARCH_1);
    const checked = changeRecord(subtask, { done: true }, MARCH_2);

    expect(mergePair(renamed, checked)).toMatchObject({ title: 'Renamed', done: true });
  });

  it('orders a widget tap by its tap time, not by the time at which it was applied', () => {
    const unchecked = changeRecord(
      changeRecord(task, { completedAt: MARCH_1 }, MARCH_1),
      { completedAt: null },
      MARCH_2,
    );
    const appliedLate = changeRecord(task, { completedAt: MARCH_1 }, MARCH_3, MARCH_1);

    expect(mergePair(unchecked, appliedLate)).toMatchObject({ completedAt: null });
  });

  it('leaves completedAt empty on a task that the edit made repeating', () => {
    const repeating = changeRecord(task, { recurrence: 'daily' }, MARCH_1);
    const checked = changeRecord(task, { completedAt: MARCH_2 }, MARCH_2);

    expect(mergePair(repeating, checked)).toMatchObject({ recurrence: 'daily', completedAt: null });
  });

  const tombstone = changeRecord(task, { deleted: true }, MARCH_1);

  it('does not let a later check revive a deleted task', () => {
    expect(mergePair(tombstone, changeRecord(task, { completedAt: MARCH_2 }, MARCH_2))).toMatchObject({
      deleted: true,
    });
  });

  it('does not let a later check revive a purged task', () => {
    const checked = changeRecord(task, { completedAt: MARCH_2 }, MARCH_2);

    expect(mergePair(toDeletionMarker(tombstone), checked)).toMatchObject({
      type: 'deletionMarker',
      updatedAt: '2027-03-02T10:00:00.001Z',
    });
  });

  it('lets a later edit revive a purged task', () => {
    const edited = changeRecord(task, { title: 'Still needed' }, MARCH_2);

    expect(mergePair(toDeletionMarker(tombstone), edited)).toBe(edited);
  });
});
