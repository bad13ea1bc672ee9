import { groupBy } from 'es-toolkit/array';
import fc from 'fast-check';
import seedrandom from 'seedrandom';

import type { DataRecord, Task } from '@/types/records';
import type { SyncRecord } from '@/types/sync';
import { readRecord } from '@dev/testing/syncedDevices';
import { RARE_ACTIONS, runSyncSimulation, SYNC_ACTIONS, USER_ACTIONS } from '@dev/testing/syncSimulation';

import { loadSyncStatus } from './syncStatus';

const SEED = 20270301;
const RUN_COUNT = 100;
const MAX_CLOCK_OFFSET_MS = 600_000;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...USER_ACTIONS) },
    { weight: 3, arbitrary: fc.constantFrom(...SYNC_ACTIONS) },
    { weight: 1, arbitrary: fc.constantFrom(...RARE_ACTIONS) },
  ),
  deviceIndex: fc.constantFrom(0, 1, 2),
  taskIndex: fc.constantFrom(0, 1),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
const clockOffsetsArbitrary = fc.array(fc.integer({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS }), {
  minLength: 3,
  maxLength: 3,
});

/** Returns the versions with the greatest `field`. Two devices whose clocks are behind can tie. */
function listLatest<Version extends DataRecord>(versions: Version[], field: keyof Version) {
  return versions.filter((version) => versions.every((other) => other[field] <= version[field]));
}

function isDeleted(record?: SyncRecord) {
  return record?.type === 'deletionMarker' || record?.deleted;
}

function expectTaskOutcome(record: SyncRecord | undefined, versions: Task[], couldBePurged: boolean) {
  const lastEdits = listLatest(versions, 'editedAt');
  // A check of a stale copy advances a tombstone's version. Its marker then also outranks an edit in between.
  const hasStaleWrite = listLatest(versions, 'updatedAt').some((version) => !lastEdits.includes(version));
  if (couldBePurged && hasStaleWrite && record?.type === 'deletionMarker') return;

  expect(lastEdits.map(isDeleted)).toContain(isDeleted(record));
  if (record?.type !== 'task') return;
  expect(lastEdits.map((version) => version.title)).toContain(record.title);
  // A purge discards the completion along with the rest of the tombstone.
  if (couldBePurged) return;
  expect(listLatest(versions, 'completionUpdatedAt').map((version) => version.completedAt)).toContain(
    record.completedAt,
  );
}

// Revision ids come from Math.random and break ties between versions.
beforeAll(() => void seedrandom(String(SEED), { global: true }));

it('three devices converge on the last edit and the last check of every record', async () => {
  const property = fc.asyncProperty(stepsArbitrary, clockOffsetsArbitrary, async (steps, clockOffsetsMs) => {
    const { devices, writtenVersions } = await runSyncSimulation(steps, clockOffsetsMs);

    for (const device of devices) {
      expect(await loadSyncStatus(device)).toMatchObject({ syncState: 'idle', pendingCount: 0 });
    }
    for (const versions of Object.values(groupBy(writtenVersions, (version) => version.id))) {
      const [record, ...otherRecords] = await Promise.all(devices.map((device) => readRecord(device, versions[0]!)));
      expect(otherRecords).toEqual([record, record, record]);
      if (versions.every((version) => version.type === 'task')) {
        expectTaskOutcome(
          record,
          versions,
          versions.some(isDeleted) && steps.some((step) => step.action === 'wait40Days'),
        );
      } else {
        expect(listLatest(versions, 'updatedAt').map(isDeleted)).toContain(isDeleted(record));
      }
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
