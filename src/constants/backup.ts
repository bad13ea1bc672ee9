export const BACKUP_FORMAT = 'dayhue-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
/** Decimal megabytes, as the file managers of both platforms show them. */
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The number of records that an export or a restore processes between two progress reports. */
export const BACKUP_BATCH_SIZE = 500;
