import { create } from 'zustand';

import { openSqliteDatabase } from '@/adapters/device/sqlite';

import { getLaunchParameter } from '../launchParameters';
import { type DatabaseFault, injectDatabaseFaults } from './faultyDatabase';

/** `?fault=open|read|write` sets the initial value. */
export const useDatabaseFault = create(() => ({ fault: getLaunchParameter('fault') as DatabaseFault }));

/** The app's own SQLite adapter, which stores its file in the browser's origin-private file system. */
export const openPreviewDatabase = injectDatabaseFaults(openSqliteDatabase, () => useDatabaseFault.getState().fault);
