import type { Timestamp } from './dates';
import type { DataRecord } from './records';

/** The validated content of a backup file. */
export interface Backup {
  exportedAt: Timestamp;
  records: DataRecord[];
}

/** Why a file cannot serve as a backup. */
export type BackupFileFault = 'empty' | 'foreign' | 'truncated' | 'invalid' | 'newerVersion' | 'tooLarge';

export interface RecordCounts {
  category: number;
  task: number;
  subtask: number;
  /** Occurrences of tasks and of sub-tasks. */
  history: number;
}

/** What a restore does to one record, as the user sees it. `kept` is a newer stored version that stays. */
export type RestoreEffect = 'added' | 'revived' | 'updated' | 'deleted' | 'addedToTrash' | 'kept';

/** Has an entry for each effect that applies to at least one record. */
export type RestoreSummary = Partial<Record<RestoreEffect, RecordCounts>>;

export interface BackupProgress {
  phase: 'exporting' | 'reading' | 'syncing' | 'comparing' | 'restoring';
  /** From 0 to 1 within the phase. `null` when the amount of work is unknown. */
  fraction: number | null;
}

export type ProgressListener = (progress: BackupProgress) => void;
