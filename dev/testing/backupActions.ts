import type { PickedFile } from '@/adapters/fileSharing';
import { RECORD_TYPES, selectRecords } from '@/db/recordRepository';
import { exportBackup } from '@/services/backup/exportBackup';
import { readBackup } from '@/services/backup/readBackup';
import { previewRestore, restoreBackup } from '@/services/backup/restoreBackup';
import type { ServiceContext } from '@/services/context';
import type { RestoreSummary } from '@/types/backup';
import type { DataRecord } from '@/types/records';

interface DatabaseDump {
  /** By type, then by id. */
  records: DataRecord[];
  markers: unknown[];
  outbox: { id: string }[];
}

/** Exports a backup and returns the file that reached the share sheet. */
export async function exportToFile(context: ServiceContext): Promise<PickedFile> {
  await exportBackup(context);
  const file = await context.adapters.fileSharing.pickFile();
  if (!file) throw new Error('exportBackup shared no file');
  return file;
}

/** Previews and confirms a restore, as the Backup screen does. */
export async function restoreFromFile(context: ServiceContext, file: PickedFile): Promise<RestoreSummary> {
  const backup = await readBackup(file);
  await previewRestore(context, backup);
  return restoreBackup(context, backup);
}

export function dumpDatabase({ database }: ServiceContext): Promise<DatabaseDump> {
  return database.runRead(async (sql) => ({
    records: (await Promise.all(RECORD_TYPES.map((type) => selectRecords(sql, type, 'ORDER BY id')))).flat(),
    markers: await sql.queryRows('SELECT * FROM deletionMarker ORDER BY id'),
    outbox: await sql.queryRows('SELECT * FROM outbox ORDER BY id'),
  }));
}
