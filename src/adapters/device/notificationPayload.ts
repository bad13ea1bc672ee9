import { escape as escapeHtml } from 'es-toolkit/string';
import { Platform } from 'react-native';
import { AndroidCategory, type Event, EventType, type Notification } from 'react-native-notify-kit';
import { z } from 'zod';

import { commonStrings } from '@/constants/strings/common';
import type { ReminderEvent, ReminderNotification } from '@/types/reminders';

export const ANDROID_CHANNEL_ID = 'reminders';
export const IOS_CATEGORY_ID = 'reminder';
export const DONE_ACTION_ID = 'done';
/** The id that iOS reports for a tap on the notification itself. */
const OPEN_ACTION_ID = 'default';
/** The drawable that src/plugins/withNotificationIcon.js installs. */
const ANDROID_SMALL_ICON = 'notification_icon';

const payloadSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  date: z.iso.date(),
  dueTime: z.string(),
  alertAt: z.string(),
  title: z.string(),
  body: z.string(),
  colorHex: z.string(),
});

/** On Android the library parses a title and a body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function encodeNotification(notification: ReminderNotification): Notification {
  return {
    id: notification.id,
    title: encodeText(notification.title),
    body: encodeText(notification.body),
    data: { ...notification },
    ios: { categoryId: IOS_CATEGORY_ID, sound: 'default' },
    android: {
      channelId: ANDROID_CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: ANDROID_SMALL_ICON,
      color: notification.colorHex,
      pressAction: { id: OPEN_ACTION_ID, launchActivity: 'default' },
      actions: [{ title: commonStrings.done, pressAction: { id: DONE_ACTION_ID } }],
    },
  };
}

/** Returns `undefined` for a notification that is not a reminder, such as a group summary that Android adds. */
export function decodeNotification(notification: Notification | undefined): ReminderNotification | undefined {
  return payloadSchema.safeParse(notification?.data).data;
}

/** Returns `undefined` for an event that the app does not handle. */
export function decodeEvent({ type, detail }: Event): ReminderEvent | undefined {
  const notification = decodeNotification(detail.notification);
  const actionId = detail.pressAction?.id;
  if (!notification) return undefined;
  if (type === EventType.DELIVERED) return { type: 'delivery', notification };
  if (type === EventType.PRESS && actionId === OPEN_ACTION_ID) return { type: 'press', notification };
  if (type === EventType.ACTION_PRESS && actionId === DONE_ACTION_ID) return { type: 'done', notification };
  return undefined;
}
