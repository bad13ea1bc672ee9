import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import type { Timestamp } from '@/types/dates';
import type { DataRecord } from '@/types/records';

import type { WriteTimes } from './versions';
import { WIDGET_FORMAT_VERSION } from './widgetSnapshot';

const MAX_CLOCK_SKEW_MS = 60_000;

const widgetIntentSchema = z.object({
  formatVersion: z.literal(WIDGET_FORMAT_VERSION),
  id: z.string().min(1).toLowerCase(),
  taskId: z.string().min(1),
  subtaskId: z.string().min(1).optional(),
  /** The date that the tapped row displayed. */
  date: z.iso.date(),
  createdAtMs: z.int().nonnegative(),
});

/** One checkbox tap on the widget. */
export type WidgetIntent = z.infer<typeof widgetIntentSchema>;

/** Returns `null` when `text` is malformed or has an unsupported `formatVersion`. */
export function parseWidgetIntent(text: string): WidgetIntent | null {
  const [, intent] = attempt(() => widgetIntentSchema.parse(JSON.parse(text)));
  return intent;
}

/**
 * Whether the completion state in `record` changed after a tap at `completionTime`. A change time more than
 * `MAX_CLOCK_SKEW_MS` after `now` comes from a wrong clock, and would otherwise reject every tap until that time.
 */
export function hasChangedSinceTap(record: DataRecord | undefined, { now, completionTime }: WriteTimes): boolean {
  if (!record || record.type === 'category') return false;
  const changeTime: Timestamp = 'at' in record ? record.at : record.completionUpdatedAt;
  return completionTime < changeTime && Date.parse(changeTime) - Date.parse(now) <= MAX_CLOCK_SKEW_MS;
}
