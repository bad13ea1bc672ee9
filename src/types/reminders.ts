import type { ClockTime, IsoDate, Timestamp } from './dates';

/** The alert of one to-do on one date. */
export interface Reminder {
  /** The notification id. The native widgets derive the same id to cancel it. */
  id: string;
  taskId: string;
  date: IsoDate;
  dueTime: ClockTime;
  /** The instant of `date` and `dueTime` in the device's time zone. */
  alertAt: Timestamp;
  title: string;
  /** `null` for Uncategorized. */
  categoryName: string | null;
  colorHex: string;
}

/** A reminder as the operating system stores it. `title` and `body` are plain text. */
export interface ReminderNotification extends Omit<Reminder, 'categoryName'> {
  body: string;
}

export interface ReminderEvent {
  /** `press` is a tap on the notification, and `done` is its Done action. */
  type: 'delivery' | 'press' | 'done';
  notification: ReminderNotification;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationAccess {
  permission: NotificationPermission;
  /** Android's "Alarms & reminders" access. Always `true` on iOS. */
  canScheduleExactAlarms: boolean;
}

/** `inexact` reminders are scheduled, but Android may deliver them late. */
export type ReminderStatus = 'off' | 'undetermined' | 'denied' | 'failed' | 'inexact' | 'on';
