import { delay } from 'es-toolkit/promise';

import type { PickedFile } from '@/adapters/fileSharing';
import { BACKUP_BATCH_SIZE } from '@/constants/backup';
import { assertFileSize, BackupFileError, parseEnvelope, parseRecord } from '@/domain/backup/fileFormat';
import type { Backup, ProgressListener } from '@/types/backup';
import type { DataRecord } from '@/types/records';

/** Reads and validates all of `file`. Throws `BackupFileError` when it is not a complete, valid backup. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  assertFileSize(file.byteCount);
  onProgress?.({ phase: 'reading', fraction: 0 });
  const { exportedAt, records: values } = parseEnvelope(await file.readText());

  const recordsById = new Map<string, DataRecord>();
  for (const [index, value] of values.entries()) {
    const record = parseRecord(value, index);
    if (recordsById.has(record.id)) throw new BackupFileError('invalid', `id=${record.id} is not unique`, index);
    recordsById.set(record.id, record);

    if (recordsById.size % BACKUP_BATCH_SIZE === 0) {
      onProgress?.({ phase: 'reading', fraction: recordsById.size / values.length });
      // Validation has no I/O, so it yields to the event loop for the screen to render.
      await delay(0);
    }
  }
  return { exportedAt, records: [...recordsById.values()] };
}
