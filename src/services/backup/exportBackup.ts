import type { OutgoingFile } from '@/adapters/fileSharing';
import { BACKUP_BATCH_SIZE, BACKUP_FORMAT } from '@/constants/backup';
import { countLiveRecords, countStoredRecords, listRecordPage } from '@/db/backupRepository';
import { RECORD_TYPES } from '@/db/recordRepository';
import { readSetting, writeSetting } from '@/db/settingRepository';
import { assertFileSize, FILE_FOOTER, formatFileHeader, formatRecordLines } from '@/domain/backup/fileFormat';
import { toLocalDate } from '@/domain/dates';
import type { ProgressListener, RecordCounts } from '@/types/backup';
import type { Timestamp } from '@/types/dates';
import type { DataRecord } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import type { ServiceContext } from '../context';

const LAST_EXPORT_KEY = 'lastExportedAt';

export interface ExportStatus {
  hasRecords: boolean;
  counts: Partial<RecordCounts>;
  lastExportedAt: Timestamp | undefined;
}

export function loadExportStatus({ database }: ServiceContext): Promise<ExportStatus> {
  return database.runRead(async (sql) => ({
    hasRecords: (await countStoredRecords(sql)) > 0,
    counts: await countLiveRecords(sql),
    lastExportedAt: await readSetting<Timestamp>(sql, LAST_EXPORT_KEY),
  }));
}

async function encodeBackup(
  sql: SqlConnection,
  exportedAt: Timestamp,
  onProgress?: ProgressListener,
): Promise<OutgoingFile['chunks']> {
  const chunks: OutgoingFile['chunks'] = [];
  let byteCount = 0;
  function appendText(text: string): void {
    const chunk = new TextEncoder().encode(text);
    byteCount += chunk.length;
    assertFileSize(byteCount);
    chunks.push(chunk);
  }

  const totalCount = await countStoredRecords(sql);
  let encodedCount = 0;
  appendText(formatFileHeader(exportedAt));
  for (const type of RECORD_TYPES) {
    let page: DataRecord[] = [];
    do {
      page = await listRecordPage(sql, type, page.at(-1)?.id ?? '', BACKUP_BATCH_SIZE);
      if (page.length > 0) appendText(formatRecordLines(page, encodedCount));
      encodedCount += page.length;
      onProgress?.({ phase: 'exporting', fraction: encodedCount / Math.max(totalCount, 1) });
    } while (page.length === BACKUP_BATCH_SIZE);
  }
  appendText(FILE_FOOTER);
  return chunks;
}

/** Shares every record as one file. Throws `BackupFileError` instead of sharing a file that is too large to restore. */
export async function exportBackup(
  { adapters, database }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const exportedAt = adapters.clock.getNow().toISOString();
  // One read operation, so that no write falls between two pages.
  const chunks = await database.runRead((sql) => encodeBackup(sql, exportedAt, onProgress));
  const name = `${BACKUP_FORMAT}-${toLocalDate(exportedAt)}.json`;
  await adapters.fileSharing.shareFile({ name, mimeType: 'application/json', chunks });
  await database.runWrite((sql) => writeSetting(sql, LAST_EXPORT_KEY, exportedAt));
}
