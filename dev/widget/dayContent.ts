import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import { parseWidgetIntent, type WidgetIntent } from '@/domain/widgetIntent';
import { WIDGET_FORMAT_VERSION, type WidgetDay, type WidgetItem } from '@/domain/widgetSnapshot';
import type { IsoDate } from '@/types/dates';

import type { WidgetFiles } from '../testing/memoryWidgetContainer';

/** An open to-do, or one of its open sub-tasks. */
export interface WidgetRow extends Pick<WidgetItem, 'taskId' | 'title' | 'colorHex' | 'dueTime'> {
  subtaskId?: string;
}

export interface DayContent {
  date: IsoDate;
  totalCount: number;
  openCount: number;
  overdueCount: number;
  rows: WidgetRow[];
}

const itemSchema = z.object({
  taskId: z.string(),
  title: z.string(),
  colorHex: z.string(),
  dueTime: z.string().nullable(),
  done: z.boolean(),
  subtasks: z.array(z.object({ id: z.string(), title: z.string(), done: z.boolean() })),
});
const daySchema = z.object({ date: z.iso.date(), items: z.array(itemSchema), overdueTaskIds: z.array(z.string()) });
const snapshotSchema = daySchema.extend({
  formatVersion: z.literal(WIDGET_FORMAT_VERSION),
  upcomingDays: z.array(daySchema),
});

function parseDays(snapshotText: string | null): WidgetDay[] {
  const [, snapshot] = attempt(() => snapshotSchema.parse(JSON.parse(snapshotText ?? '')));
  return snapshot ? [snapshot, ...snapshot.upcomingDays] : [];
}

function overlayItem(item: WidgetItem, date: IsoDate, intents: readonly WidgetIntent[]): WidgetItem {
  const hasIntent = (subtaskId?: string): boolean =>
    intents.some((intent) => intent.taskId === item.taskId && intent.subtaskId === subtaskId && intent.date === date);
  const subtasks = item.subtasks.map((subtask) => ({ ...subtask, done: subtask.done || hasIntent(subtask.id) }));
  // A parent that was reopened with every sub-task done stays open.
  const isLastSubtaskChecked = item.subtasks.some(({ done }) => !done) && subtasks.every(({ done }) => done);
  return { ...item, subtasks, done: item.done || hasIntent() || isLastSubtaskChecked };
}

function buildRows({ taskId, title, colorHex, dueTime, subtasks }: WidgetItem): WidgetRow[] {
  const subtaskRows = subtasks
    .filter((subtask) => !subtask.done)
    .map((subtask) => ({ taskId, subtaskId: subtask.id, title: subtask.title, colorHex, dueTime: null }));
  return [{ taskId, title, colorHex, dueTime }, ...subtaskRows];
}

/** The TypeScript counterpart of the Swift and Kotlin cores. Returns `null` when the snapshot does not include `date`. */
export function buildDayContent({ snapshotText, intentTexts }: WidgetFiles, date: IsoDate): DayContent | null {
  const intents = Object.values(intentTexts).flatMap((text) => parseWidgetIntent(text) ?? []);
  const days = parseDays(snapshotText).map((day) => ({
    ...day,
    items: day.items.map((item) => overlayItem(item, day.date, intents)),
  }));
  const selectedDay = days.find((day) => day.date === date);
  if (!selectedDay) return null;

  const earlierItems = days.filter((day) => day.date < date).flatMap((day) => day.items);
  const doneTaskIds = new Set(earlierItems.filter((item) => item.done).map((item) => item.taskId));
  const openItems = selectedDay.items.filter((item) => !item.done);
  return {
    date,
    totalCount: selectedDay.items.length,
    openCount: openItems.length,
    overdueCount: selectedDay.overdueTaskIds.filter((taskId) => !doneTaskIds.has(taskId)).length,
    rows: openItems.flatMap(buildRows),
  };
}

/** `hiddenCount` is the N of "+N more": the hidden to-dos, plus the hidden sub-tasks of the last visible to-do. */
export function selectRows(
  { rows }: DayContent,
  { maxRowCount, includesSubtasks }: { maxRowCount: number; includesSubtasks: boolean },
): { visibleRows: WidgetRow[]; hiddenCount: number } {
  const listedRows = rows.filter((row) => includesSubtasks || !row.subtaskId);
  const visibleRows = listedRows.slice(0, maxRowCount);
  const lastVisibleTaskId = visibleRows.at(-1)?.taskId;
  const hiddenRows = listedRows.slice(maxRowCount).filter((row) => !row.subtaskId || row.taskId === lastVisibleTaskId);
  return { visibleRows, hiddenCount: hiddenRows.length };
}

export function getRowId(row: WidgetRow): string {
  return row.subtaskId ?? row.taskId;
}
