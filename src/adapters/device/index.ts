import type { Adapters } from '../types';
import { getRegionalSettings } from './regionalSettings';
import { openSqliteDatabase } from './sqlite';

export function createDeviceAdapters(): Adapters {
  return {
    openDatabase: openSqliteDatabase,
    clock: { getNow: () => new Date() },
    getRegionalSettings,
  };
}
