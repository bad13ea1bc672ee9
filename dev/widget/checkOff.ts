import { buildReminderId } from '@/domain/reminders';

import { buildDayContent } from './dayContent';
import { previewClock } from '../standIns/clock';
import { previewNotifications } from '../standIns/notifications';
import { previewWidgetContainer } from '../standIns/widgetContainer';
import type { WidgetTap } from '../testing/memoryWidgetContainer';

/** Writes the intent of `tap`, and cancels the reminder if the tap completes its to-do. */
export async function checkOffRow(tap: WidgetTap): Promise<void> {
  previewWidgetContainer.recordTap(tap, previewClock.getNow());
  const content = buildDayContent(previewWidgetContainer.getFiles(), tap.date);
  if (content?.rows.every((row) => row.taskId !== tap.taskId)) {
    await previewNotifications.cancelNotifications([buildReminderId(tap.taskId, tap.date)]);
  }
}
