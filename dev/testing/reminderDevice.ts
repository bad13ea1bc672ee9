import { registerBackgroundHandlers } from '@/services/background';
import type { DataRecord } from '@/types/records';

import { createMemoryBackgroundTasks, type MemoryBackgroundTasks } from './memoryBackgroundTasks';
import { createMemoryNotifications } from './memoryNotifications';
import { createMemoryWidgetContainer, type MemoryWidgetContainer } from './memoryWidgetContainer';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';
import type { NotificationCenter, NotificationCenterState } from '../standIns/notificationCenter';

export interface ReminderDevice extends TestDevice {
  notifications: NotificationCenter;
  backgroundTasks: MemoryBackgroundTasks;
  widgetContainer: MemoryWidgetContainer;
  getNotificationState(): NotificationCenterState;
}

/** Returns a test device with the background handlers registered. By default it allows notifications. */
export async function createReminderDevice(
  records: readonly DataRecord[],
  state: Partial<NotificationCenterState> = {},
  adapters: TestDeviceOptions['adapters'] = {},
): Promise<ReminderDevice> {
  const standIns = {
    notifications: createMemoryNotifications({ permission: 'granted', ...state }),
    backgroundTasks: createMemoryBackgroundTasks(),
    widgetContainer: createMemoryWidgetContainer(),
  };
  const device = await createTestDevice({ records, adapters: { ...adapters, ...standIns } });
  registerBackgroundHandlers(device.adapters);
  return { ...device, ...standIns, getNotificationState: standIns.notifications.store.getState };
}
