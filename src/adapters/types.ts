import type { Weekday } from '@/types/dates';
import type { SqlConnection } from '@/types/sql';

import type { BackgroundTasks } from './backgroundTasks';
import type { FileSharing } from './fileSharing';
import type { Notifications } from './notifications';
import type { PhotoLibrary } from './photoLibrary';
import type { RelayAccess } from './relay';
import type { WidgetContainer } from './widgetContainer';

export interface Clock {
  getNow(): Date;
  /** Makes `Date` follow the device's time zone. If the zone has changed, this restarts the JavaScript runtime. */
  adoptTimeZone(): void;
}

export interface RegionalSettings {
  weekStart: Weekday;
  uses24HourClock: boolean;
}

/** Everything that the app needs from the device. An entry point passes the real implementations or stand-ins. */
export interface Adapters {
  openDatabase(): Promise<SqlConnection>;
  clock: Clock;
  getRegionalSettings(): RegionalSettings;
  widgetContainer: WidgetContainer;
  relay: RelayAccess;
  photoLibrary: PhotoLibrary;
  notifications: Notifications;
  backgroundTasks: BackgroundTasks;
  fileSharing: FileSharing;
}
