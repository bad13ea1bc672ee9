import { createStore } from 'zustand';

import {
  createNotificationCenter,
  FRESH_NOTIFICATION_STATE,
  type NotificationCenter,
  type NotificationCenterState,
} from '../standIns/notificationCenter';

/** By default the permission is undetermined, and the prompt grants it. */
export function createMemoryNotifications(state: Partial<NotificationCenterState> = {}): NotificationCenter {
  return createNotificationCenter(createStore(() => ({ ...FRESH_NOTIFICATION_STATE, ...state })));
}
