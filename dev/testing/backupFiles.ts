import { FILE_FOOTER, formatFileHeader, formatRecordLines } from '@/domain/backup/fileFormat';
import type { DataRecord } from '@/types/records';

/** Returns the text of a backup that was exported on 8 March 2027 at 18:30 local time. */
export function buildBackupText(records: readonly DataRecord[]): string {
  return formatFileHeader(new Date('2027-03-08T18:30').toISOString()) + formatRecordLines(records, 0) + FILE_FOOTER;
}
