import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { useDeviceState } from '@/store/deviceState';

import { previewClock } from './clock';
import { createNotificationCenter, FRESH_NOTIFICATION_STATE } from './notificationCenter';

/** Grants the permission when asked. The dev panel lists its notifications. */
export const previewNotifications = createNotificationCenter(
  createStore(persist(() => FRESH_NOTIFICATION_STATE, { name: 'dayhue.notifications' })),
);

// The device state is refreshed each minute, and whenever the dev panel moves the clock.
useDeviceState.subscribe(() => void previewNotifications.deliverDueNotifications(previewClock.getNow()));
