import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTES } from '@/constants/backup';
import type { BackupFileFault } from '@/types/backup';
import type { Timestamp } from '@/types/dates';
import type { DataRecord } from '@/types/records';

import { backupRecordSchema } from './recordSchema';

export class BackupFileError extends Error {
  constructor(
    readonly fault: BackupFileFault,
    message: string,
    /** The index in `records` of the record that is invalid. */
    readonly recordIndex?: number,
  ) {
    super(message);
  }
}

/** The keys that every format version has. */
const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.unknown().optional() });

const envelopeSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: z.iso.datetime({ offset: true }),
  records: z.custom<unknown[]>(Array.isArray),
});

export const FILE_FOOTER = '\n]}\n';

export function formatFileHeader(exportedAt: Timestamp): string {
  return `{"format":"${BACKUP_FORMAT}","formatVersion":${BACKUP_FORMAT_VERSION},"exportedAt":"${exportedAt}","records":[`;
}

/** Returns one line for each record. `startIndex` is the number of records that precede them in the file. */
export function formatRecordLines(records: readonly DataRecord[], startIndex: number): string {
  return records.map((record, index) => `${startIndex + index > 0 ? ',' : ''}\n${JSON.stringify(record)}`).join('');
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupFileError('tooLarge', `byteCount=${byteCount} exceeds MAX_BACKUP_BYTES=${MAX_BACKUP_BYTES}`);
  }
}

function classifySyntaxError(json: string): BackupFileFault {
  if (!json.includes(`"${BACKUP_FORMAT}"`)) return 'foreign';
  const hasFooter = /\]\s*\}$/.test(json);
  return hasFooter ? 'invalid' : 'truncated';
}

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') throw new BackupFileError('empty', 'text is empty');
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupFileError(classifySyntaxError(json), 'text is not JSON');
  }
}

/** Validates everything but the records, which the caller passes to `parseRecord` in batches. */
export function parseEnvelope(text: string): z.infer<typeof envelopeSchema> {
  const content = parseJson(text);
  const identity = identitySchema.safeParse(content);
  if (!identity.success) throw new BackupFileError('foreign', `format is not "${BACKUP_FORMAT}"`);

  const { formatVersion } = identity.data;
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupFileError('newerVersion', `formatVersion=${formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`);
  }

  const envelope = envelopeSchema.safeParse(content);
  if (!envelope.success) throw new BackupFileError('invalid', z.prettifyError(envelope.error));
  return envelope.data;
}

export function parseRecord(value: unknown, recordIndex: number): DataRecord {
  const record = backupRecordSchema.safeParse(value);
  if (!record.success) throw new BackupFileError('invalid', z.prettifyError(record.error), recordIndex);
  return record.data;
}
