import type { Adapters } from '../types';
import { createDeviceBackgroundTasks } from './backgroundTasks';
import { createDeviceClock } from './clock';
import { createDeviceFileSharing } from './fileSharing';
import { createDeviceNotifications } from './notifications';
import { createDevicePhotoLibrary } from './photoLibrary';
import { getRegionalSettings } from './regionalSettings';
import { createDeviceRelayAccess } from './relay';
import { openSqliteDatabase } from './sqlite';
import { createDeviceWidgetContainer } from './widgetContainer';

export function createDeviceAdapters(): Adapters {
  return {
    openDatabase: openSqliteDatabase,
    clock: createDeviceClock(),
    getRegionalSettings,
    widgetContainer: createDeviceWidgetContainer(),
    relay: createDeviceRelayAccess(),
    photoLibrary: createDevicePhotoLibrary(),
    notifications: createDeviceNotifications(),
    backgroundTasks: createDeviceBackgroundTasks(),
    fileSharing: createDeviceFileSharing(),
  };
}
