import { sortBy } from 'es-toolkit/array';

import type { WidgetContainer } from '@/adapters/widgetContainer';
import { findRecords } from '@/db/recordRepository';
import { listSubtasks } from '@/db/subtaskRepository';
import { findTask } from '@/db/taskRepository';
import { readAppliedIntentIds, replaceAppliedIntentIds } from '@/db/widgetRepository';
import { buildSubtaskCompletion, buildTaskCompletion } from '@/domain/completion';
import { resolveOccurrenceDate } from '@/domain/recurrence';
import { hasChangedSinceTap, parseWidgetIntent, type WidgetIntent } from '@/domain/widgetIntent';
import type { Timestamp } from '@/types/dates';
import type { Draft } from '@/types/records';

import { applyCompletion } from '../completion';
import type { ServiceContext } from '../context';
import { type RecordWriter, writeRecords } from '../writePath';

interface IntentFile {
  fileName: string;
  /** `null` for an invalid file. */
  intent: WidgetIntent | null;
}

/** A file that cannot be read is left out, so it stays for the next attempt. */
async function readIntentFiles(container: WidgetContainer): Promise<IntentFile[]> {
  const fileNames = (await container.listIntentFiles()).filter((fileName) => fileName.endsWith('.json'));
  const results = await Promise.allSettled(
    fileNames.map(async (fileName) => ({
      fileName,
      intent: parseWidgetIntent(await container.readIntentFile(fileName)),
    })),
  );
  return results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
}

/** Whether the record that `completion` would replace changed after the tap. */
async function isStale({ sql, now }: RecordWriter, completion: Draft, tapTime: Timestamp): Promise<boolean> {
  const storedRecord = (await findRecords(sql, [completion])).get(completion.id);
  return hasChangedSinceTap(storedRecord, { now, completionTime: tapTime });
}

async function applyIntent(
  writer: RecordWriter,
  { taskId, subtaskId, date, createdAtMs }: WidgetIntent,
): Promise<void> {
  const task = await findTask(writer.sql, taskId);
  if (!task) return;
  const occurrenceDate = resolveOccurrenceDate(task, date, writer.today);
  const isOccurrenceRemoved = occurrenceDate !== null && occurrenceDate !== date;
  if (isOccurrenceRemoved) return;

  const tapTime = new Date(Math.min(createdAtMs, Date.parse(writer.now))).toISOString();
  const isTaskStale = await isStale(writer, buildTaskCompletion(task, occurrenceDate, tapTime), tapTime);
  if (subtaskId) {
    const subtask = (await listSubtasks(writer.sql, taskId)).find(({ id }) => id === subtaskId);
    const completion = subtask && buildSubtaskCompletion(subtask, occurrenceDate, true);
    if (!completion || (await isStale(writer, completion, tapTime))) return;
    // The tap still checks the sub-task, but must not override the later state of its parent.
    if (isTaskStale) await writer.saveRecords([completion], tapTime);
  }
  if (isTaskStale) return;

  // `date` was today at the tap. After travel to an earlier time zone it can be later than the current date.
  await applyCompletion({ ...writer, today: date }, { taskId, occurrenceDate, subtaskId, done: true }, tapTime);
}

/**
 * Applies the pending intents in tap order and records their ids in the same transaction, so that a file that outlives
 * a crash is not applied again. Returns the names of the files that are no longer needed.
 */
export async function applyIntentFiles(context: ServiceContext): Promise<string[]> {
  const files = await readIntentFiles(context.adapters.widgetContainer);
  const intents = files.flatMap((file) => file.intent ?? []);
  const intentIds = intents.map((intent) => intent.id);
  if (intents.length > 0) {
    await writeRecords(context, async (writer) => {
      const appliedIds = await readAppliedIntentIds(writer.sql);
      for (const intent of sortBy(intents, ['createdAtMs'])) {
        if (!appliedIds.has(intent.id)) await applyIntent(writer, intent);
      }
      await replaceAppliedIntentIds(writer.sql, intentIds);
    });
  }
  return files.map((file) => file.fileName);
}
