import type { NotificationAccess, ReminderEvent, ReminderNotification } from '@/types/reminders';

/** Must not reject. In the background, Android keeps the process alive until it resolves. */
export type ReminderEventHandler = (event: ReminderEvent) => Promise<void>;

/** The device's local notifications. */
export interface Notifications {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system prompt, and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  listScheduled(): Promise<ReminderNotification[]>;
  /** Returns the notifications that the notification center still shows. */
  listDelivered(): Promise<ReminderNotification[]>;
  /** Each replaces the scheduled notification with its id. `alertAt` must be in the future. */
  scheduleNotifications(notifications: readonly ReminderNotification[]): Promise<void>;
  displayNotification(notification: ReminderNotification): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Call it once per process. `handler` gets the events of every app state, and the press that launched the app. */
  setEventHandler(handler: ReminderEventHandler): void;
}
