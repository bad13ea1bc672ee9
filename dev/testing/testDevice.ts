import { once } from 'es-toolkit/function';

import type { Adapters } from '@/adapters/types';
import { openServiceContext, type ServiceContext } from '@/services/context';
import type { DataRecord } from '@/types/records';

import { NOW } from './builders';
import { createMemoryBackgroundTasks } from './memoryBackgroundTasks';
import { openMemoryDatabase } from './memoryDatabase';
import { createMemoryFileSharing } from './memoryFileSharing';
import { createMemoryNotifications } from './memoryNotifications';
import { createMemoryPhotoLibrary } from './memoryPhotoLibrary';
import { createMemoryRelayAccess } from './memoryRelayAccess';
import { createMemoryWidgetContainer } from './memoryWidgetContainer';
import { storeRecords } from './storeRecords';
import { type DatabaseFault, injectDatabaseFaults } from '../standIns/faultyDatabase';

export interface TestDeviceOptions {
  /** A local date and time, or an instant with `Z`. The clock stands still until `setNow` moves it. */
  now?: string;
  records?: readonly DataRecord[];
  /** Stand-ins that replace the defaults. */
  adapters?: Partial<Adapters>;
}

export interface TestDevice extends ServiceContext {
  setNow(now: string | Date): void;
  setDatabaseFault(fault: DatabaseFault): void;
}

/** Returns a service context on an in-memory database and in-memory stand-ins. */
export async function createTestDevice({ now = NOW, records, adapters }: TestDeviceOptions = {}): Promise<TestDevice> {
  let currentTime = new Date(now);
  let databaseFault: DatabaseFault = null;
  const context = await openServiceContext({
    openDatabase: injectDatabaseFaults(once(openMemoryDatabase), () => databaseFault),
    clock: { getNow: () => currentTime, adoptTimeZone: () => undefined },
    getRegionalSettings: () => ({ weekStart: 1, uses24HourClock: true }),
    widgetContainer: createMemoryWidgetContainer(),
    relay: createMemoryRelayAccess(),
    photoLibrary: createMemoryPhotoLibrary(),
    notifications: createMemoryNotifications(),
    backgroundTasks: createMemoryBackgroundTasks(),
    fileSharing: createMemoryFileSharing(),
    ...adapters,
  });
  if (records) await storeRecords(context, records);
  return {
    ...context,
    setNow: (time) => {
      currentTime = new Date(time);
    },
    setDatabaseFault: (fault) => {
      databaseFault = fault;
    },
  };
}
