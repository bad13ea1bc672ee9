import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';

import { commonStrings } from '@/constants/strings/common';
import { reminderStrings } from '@/constants/strings/reminders';
import type { NotificationAccess, NotificationPermission, ReminderNotification } from '@/types/reminders';

import type { Notifications, ReminderEventHandler } from '../notifications';
import {
  ANDROID_CHANNEL_ID,
  decodeEvent,
  decodeNotification,
  DONE_ACTION_ID,
  encodeNotification,
  IOS_CATEGORY_ID,
} from './notificationPayload';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getAccess(): Promise<NotificationAccess> {
  const [settings, isChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(ANDROID_CHANNEL_ID),
  ]);
  return {
    permission: isChannelBlocked ? 'denied' : PERMISSIONS[settings.authorizationStatus],
    canScheduleExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Both calls are idempotent, and each does nothing on the other platform. */
async function registerChannelAndCategory(): Promise<void> {
  await notifee.createChannel({
    id: ANDROID_CHANNEL_ID,
    name: reminderStrings.title,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    { id: IOS_CATEGORY_ID, actions: [{ id: DONE_ACTION_ID, title: commonStrings.done }] },
  ]);
}

async function scheduleNotifications(notifications: readonly ReminderNotification[]): Promise<void> {
  await registerChannelAndCategory();
  // On Android the default trigger is an alarm that fires in Doze. It is exact if the user allows that.
  await Promise.all(
    notifications.map(async (notification) =>
      notifee.createTriggerNotification(encodeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(notification.alertAt),
      }),
    ),
  );
}

function decodeEntries(entries: { notification: Notification }[]): ReminderNotification[] {
  return entries.flatMap((entry) => decodeNotification(entry.notification) ?? []);
}

function setEventHandler(handler: ReminderEventHandler): void {
  async function forwardEvent(nativeEvent: Event): Promise<void> {
    const event = decodeEvent(nativeEvent);
    if (!event) return;
    await handler(event);
    // The library keeps each press as the initial notification until it is read. A JavaScript reload would repeat it.
    if (event.type === 'press') await notifee.getInitialNotification();
  }

  notifee.onBackgroundEvent(forwardEvent);
  // This also connects the native emitter, which on iOS then sends the event that launched the app.
  notifee.onForegroundEvent((event) => void forwardEvent(event).catch(console.warn));
  if (Platform.OS === 'android') {
    // A relaunch from Recents reports the old notification again, without the pressAction that decodeEvent requires.
    notifee
      .getInitialNotification()
      .then((detail) => forwardEvent({ type: EventType.PRESS, detail: detail ?? {} }))
      .catch(console.warn);
  }
}

export function createDeviceNotifications(): Notifications {
  return {
    getAccess,
    requestPermission: async () => {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },
    openNotificationSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : openSettings()),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    listScheduled: () => notifee.getTriggerNotifications().then(decodeEntries),
    listDelivered: () => notifee.getDisplayedNotifications().then(decodeEntries),
    scheduleNotifications,
    displayNotification: async (notification) => {
      await registerChannelAndCategory();
      await notifee.displayNotification(encodeNotification(notification));
    },
    cancelNotifications: (ids) => notifee.cancelAllNotifications(ids),
    setEventHandler,
  };
}
