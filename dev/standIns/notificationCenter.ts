import { partition, sortBy, unionBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { StoreApi } from 'zustand';

import type { Notifications, ReminderEventHandler } from '@/adapters/notifications';
import type { NotificationAccess, ReminderEvent, ReminderNotification } from '@/types/reminders';

export interface NotificationCenterState extends NotificationAccess {
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  /** The page of the system settings that the app opened last. */
  openedSettings: 'notifications' | 'exact alarms' | null;
  /** Soonest first. */
  scheduled: ReminderNotification[];
  delivered: ReminderNotification[];
  /** The event that the next launch receives. */
  launchEvent: ReminderEvent | null;
}

export const FRESH_NOTIFICATION_STATE: NotificationCenterState = {
  permission: 'undetermined',
  canScheduleExactAlarms: true,
  promptAnswer: 'granted',
  promptCount: 0,
  openedSettings: null,
  scheduled: [],
  delivered: [],
  launchEvent: null,
};

export interface NotificationCenter extends Notifications {
  store: StoreApi<NotificationCenterState>;
  deliverDueNotifications(now: Date): Promise<void>;
  /** Taps `notification` or its Done action, which also dismisses it. */
  sendResponse(type: 'press' | 'done', notification: ReminderNotification): Promise<void>;
}

const getId = ({ id }: { id: string }): string => id;

/** Simulates the operating system's side of local notifications, for the preview and for Jest. */
export function createNotificationCenter(store: StoreApi<NotificationCenterState>): NotificationCenter {
  const { getState, setState } = store;
  let handleEvent: ReminderEventHandler | undefined;

  async function cancelNotifications(ids: string[]): Promise<void> {
    const isRetained = ({ id }: ReminderNotification): boolean => !ids.includes(id);
    setState(({ scheduled, delivered }) => ({
      scheduled: scheduled.filter(isRetained),
      delivered: delivered.filter(isRetained),
    }));
  }

  return {
    store,
    getAccess: async () => pick(getState(), ['permission', 'canScheduleExactAlarms']),
    requestPermission: async () =>
      setState(({ promptAnswer, promptCount }) => ({ permission: promptAnswer, promptCount: promptCount + 1 })),
    openNotificationSettings: async () => setState({ openedSettings: 'notifications' }),
    openExactAlarmSettings: async () => setState({ openedSettings: 'exact alarms' }),
    listScheduled: async () => getState().scheduled,
    listDelivered: async () => getState().delivered,
    scheduleNotifications: async (notifications) =>
      setState(({ scheduled }) => ({ scheduled: sortBy(unionBy(notifications, scheduled, getId), ['alertAt']) })),
    displayNotification: async (notification) =>
      setState(({ delivered }) => ({ delivered: unionBy([notification], delivered, getId) })),
    cancelNotifications,
    setEventHandler: (handler) => {
      handleEvent = handler;
      const { launchEvent } = getState();
      setState({ launchEvent: null });
      if (launchEvent) void handler(launchEvent);
    },
    deliverDueNotifications: async (now) => {
      const [due, scheduled] = partition(getState().scheduled, ({ alertAt }) => alertAt <= now.toISOString());
      setState(({ delivered }) => ({ scheduled, delivered: unionBy(due, delivered, getId) }));
      for (const notification of due) await handleEvent?.({ type: 'delivery', notification });
    },
    sendResponse: async (type, notification) => {
      await cancelNotifications([notification.id]);
      await handleEvent?.({ type, notification });
    },
  };
}
