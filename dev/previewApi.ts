import { toLocalDate } from '@/domain/dates';
import { openServiceContext } from '@/services/context';
import { refreshDeviceState } from '@/store/deviceState';
import type { DataRecord } from '@/types/records';

import { previewAdapters } from './previewAdapters';
import { buildSampleRecords } from './sampleData/sampleRecords';
import { setPreviewClock } from './standIns/clock';
import { useDatabaseFault } from './standIns/database';
import type { DatabaseFault } from './standIns/faultyDatabase';
import { storeRecords } from './testing/storeRecords';

/** The commands of the dev panel. Playwright calls them through `globalThis.dayhuePreview`. */
export const previewApi = {
  async storeRecords(records: DataRecord[]): Promise<void> {
    await storeRecords(await openServiceContext(previewAdapters), records);
  },

  loadSampleData(): Promise<void> {
    return previewApi.storeRecords(buildSampleRecords(toLocalDate(previewAdapters.clock.getNow())));
  },

  setClock(now: Date | string): void {
    setPreviewClock(new Date(now));
    refreshDeviceState(previewAdapters);
  },

  setDatabaseFault(fault: DatabaseFault): void {
    useDatabaseFault.setState({ fault });
  },

  /** Empties every table and every stand-in, then reloads as a fresh install. */
  async resetApp(): Promise<void> {
    const { database } = await openServiceContext(previewAdapters);
    const deletion = database.runWrite(async (sql) => {
      const tables = await sql.queryRows<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
      await sql.executeScript(tables.map(({ name }) => `DELETE FROM ${name}`).join(';'));
    });
    // Blocks the database queue until the page unloads, so that a pull in progress stores nothing.
    void database.runRead(() => new Promise(() => undefined));
    await deletion;
    localStorage.clear();
    window.location.assign('/');
  },
};

declare global {
  var dayhuePreview: typeof previewApi;
}
