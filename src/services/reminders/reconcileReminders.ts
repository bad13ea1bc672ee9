import { Mutex } from 'async-mutex';
import { differenceBy, differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { reminderStrings } from '@/constants/strings/reminders';
import { formatTime } from '@/domain/dateFormat';
import type { Reminder, ReminderNotification } from '@/types/reminders';

import type { ServiceContext } from '../context';
import { loadPreferences } from '../preferences';
import { filterValidNotifications, loadPendingReminders } from './pendingReminders';
import { applyWidgetIntents } from '../widget/refreshWidget';

export interface ReconcileOptions {
  /** Also schedules the unchanged reminders. A force stop on Android clears the alarms but leaves them listed. */
  shouldRescheduleAll?: boolean;
}

interface ReconcilePlan {
  obsolete: ReminderNotification[];
  missing: ReminderNotification[];
}

/** Keeps a run that read older data from finishing after a newer one. */
const reconcileMutex = new Mutex();

function buildNotification({ categoryName, ...reminder }: Reminder, uses24HourClock: boolean): ReminderNotification {
  return { ...reminder, body: reminderStrings.formatBody(formatTime(reminder.dueTime, uses24HourClock), categoryName) };
}

function isSameNotification(first: ReminderNotification, second: ReminderNotification): boolean {
  // Comparing the ids first avoids a deep comparison of each of the 60 × 60 pairs.
  return first.id === second.id && isEqual(first, second);
}

async function planChanges(context: ServiceContext, options: ReconcileOptions): Promise<ReconcilePlan> {
  const { notifications, clock } = context.adapters;
  const [{ permission }, scheduled, delivered] = await Promise.all([
    notifications.getAccess(),
    notifications.listScheduled(),
    notifications.listDelivered(),
  ]);
  const isEnabled = permission === 'granted' && (await loadPreferences(context)).areRemindersEnabled;
  if (!isEnabled) return { obsolete: [...scheduled, ...delivered], missing: [] };

  // A widget writes its intent and then cancels the reminder. Applying the intents after `scheduled` was read
  // therefore completes every to-do whose reminder a widget has removed from that list.
  await applyWidgetIntents(context);

  const now = clock.getNow();
  const { uses24HourClock } = context.adapters.getRegionalSettings();
  const reminders = await loadPendingReminders(context, now);
  const expected = reminders.map((reminder) => buildNotification(reminder, uses24HourClock));

  // An inexact alarm can still be scheduled after its time. Like a delivered one, it stays while it is valid.
  const elapsed = [...delivered, ...scheduled.filter(({ alertAt }) => alertAt <= now.toISOString())];
  const retained = [...expected, ...(await filterValidNotifications(context, elapsed))];
  const obsolete = differenceWith([...scheduled, ...delivered], retained, isSameNotification);
  const remaining = options.shouldRescheduleAll ? [] : differenceBy(scheduled, obsolete, ({ id }) => id);
  return { obsolete, missing: differenceBy(expected, remaining, ({ id }) => id) };
}

/** Makes the device's notifications match the data, and changes only those that differ. */
export function reconcileReminders(context: ServiceContext, options: ReconcileOptions = {}): Promise<void> {
  const { notifications } = context.adapters;
  return reconcileMutex.runExclusive(async () => {
    const { obsolete, missing } = await planChanges(context, options);
    if (obsolete.length > 0) await notifications.cancelNotifications(obsolete.map(({ id }) => id));
    if (missing.length > 0) await notifications.scheduleNotifications(missing);
  });
}
