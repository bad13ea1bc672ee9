import { TOMBSTONE_RETENTION_DAYS } from '@/constants/limits';
import { findTask } from '@/db/taskRepository';
import { setCompletion } from '@/services/completion';
import { confirmUpload, syncOnce } from '@/services/sync/syncOnce';
import { loadSyncStatus } from '@/services/sync/syncStatus';
import { deleteTask } from '@/services/tasks';
import { undoChanges, writeRecords } from '@/services/writePath';
import type { DataRecord, RecordChange, Task } from '@/types/records';

import { buildTask } from './builders';
import { TEST_ACCOUNT } from './memoryRelayAccess';
import { storeRecords } from './storeRecords';
import { createSyncedDevice, type SyncedDevice, syncDevices } from './syncedDevices';
import { createMemoryServer, type Fault } from '../syncServer/memoryServer';

export const USER_ACTIONS = [
  'add',
  'rename',
  'check',
  'uncheck',
  'checkHabit',
  'uncheckHabit',
  'delete',
  'undo',
] as const;
export const SYNC_ACTIONS = [
  'sync',
  'syncAllAtOnce',
  'dropPushRequest',
  'dropPushResponse',
  'dropPullResponse',
] as const;
export const RARE_ACTIONS = ['wait40Days', 'compact', 'rebuildIndex', 'emptyCloud'] as const;

type Action = (typeof USER_ACTIONS | typeof SYNC_ACTIONS | typeof RARE_ACTIONS)[number];

export interface SimulationStep {
  action: Action;
  deviceIndex: 0 | 1 | 2;
  taskIndex: 0 | 1;
}

interface SimulationResult {
  /** The three devices, then one that first synced after the last step. */
  devices: SyncedDevice[];
  /** Every version that a user's action wrote, in real-time order. */
  writtenVersions: DataRecord[];
}

const MS_PER_DAY = 86_400_000;
const STEP_DURATION_MS = 60_000;
/** One round uploads, one uploads the combined versions, and one delivers them. */
const FINAL_ROUND_COUNT = 3;

async function syncAndConfirm(device: SyncedDevice): Promise<void> {
  await syncOnce(device);
  const { unconfirmedEpoch } = await loadSyncStatus(device);
  if (unconfirmedEpoch) await confirmUpload(device, unconfirmedEpoch);
}

/** Runs `steps` on three devices of one account, then syncs them without faults. A device is offline between its syncs. */
export async function runSyncSimulation(
  steps: readonly SimulationStep[],
  clockOffsetsMs: readonly number[],
): Promise<SimulationResult> {
  const server = createMemoryServer();
  const account = server.getAccount(TEST_ACCOUNT);
  const habit = buildTask({ recurrence: 'daily', dueDate: '2027-02-01' });
  const tasks = [buildTask(), buildTask()] as const;
  const writtenVersions: DataRecord[] = [habit, ...tasks];
  const devices = await Promise.all([
    createSyncedDevice(server, { records: writtenVersions }),
    createSyncedDevice(server),
    createSyncedDevice(server),
  ]);
  const lastChanges = new Map<SyncedDevice, RecordChange[]>();
  let realTimeMs = Date.parse('2027-03-11T00:00Z');

  function advanceClocks(durationMs: number): void {
    realTimeMs += durationMs;
    devices.forEach((device, index) => device.setNow(new Date(realTimeMs + (clockOffsetsMs[index] ?? 0))));
  }

  async function syncWithFault(device: SyncedDevice, fault: Fault): Promise<void> {
    server.setFault(fault);
    await syncAndConfirm(device);
    server.setFault({});
  }

  function createActions(
    device: SyncedDevice,
    task: Task,
  ): Record<Action, () => Promise<RecordChange[] | void> | void> {
    const taskTarget = { taskId: task.id, occurrenceDate: null };
    const habitTarget = { taskId: habit.id, occurrenceDate: habit.dueDate };
    return {
      add: async () => {
        const after = buildTask();
        await storeRecords(device, [after]);
        return [{ before: undefined, after }];
      },
      rename: () =>
        writeRecords(device, async ({ sql, saveRecords }) => {
          const storedTask = await findTask(sql, task.id);
          if (storedTask) await saveRecords([{ ...storedTask, title: `Title ${realTimeMs}` }]);
        }),
      check: () => setCompletion(device, { ...taskTarget, done: true }),
      uncheck: () => setCompletion(device, { ...taskTarget, done: false }),
      checkHabit: () => setCompletion(device, { ...habitTarget, done: true }),
      uncheckHabit: () => setCompletion(device, { ...habitTarget, done: false }),
      delete: () => deleteTask(device, task.id),
      undo: () => undoChanges(device, lastChanges.get(device) ?? []),
      sync: () => syncAndConfirm(device),
      syncAllAtOnce: async () => void (await Promise.all(devices.map(syncAndConfirm))),
      dropPushRequest: () => syncWithFault(device, { endpoint: 'push', drop: 'request' }),
      dropPushResponse: () => syncWithFault(device, { endpoint: 'push', drop: 'response' }),
      dropPullResponse: () => syncWithFault(device, { endpoint: 'pull', drop: 'response' }),
      wait40Days: () => advanceClocks(40 * MS_PER_DAY),
      compact: () => account.compactBatches(new Date(realTimeMs - TOMBSTONE_RETENTION_DAYS * MS_PER_DAY).toISOString()),
      rebuildIndex: account.rebuildIndex,
      emptyCloud: account.emptyCloud,
    };
  }

  await syncDevices(...devices);
  for (const { action, deviceIndex, taskIndex } of steps) {
    advanceClocks(STEP_DURATION_MS);
    const changes = await createActions(devices[deviceIndex], tasks[taskIndex])[action]();
    if (!changes?.length) continue;
    lastChanges.set(devices[deviceIndex], changes);
    writtenVersions.push(...changes.map((change) => change.after));
  }
  const allDevices = [...devices, await createSyncedDevice(server)];
  for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
    for (const device of allDevices) await syncAndConfirm(device);
  }
  return { devices: allDevices, writtenVersions };
}
