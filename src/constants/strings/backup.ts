import { compact } from 'es-toolkit/array';

import type { RecordCounts } from '@/types/backup';

import { formatCount, formatInteger } from './common';
import { MAX_BACKUP_MEGABYTES } from '../backup';

/** Returns "3 to-dos, 1 category", leaving out each count of 0. */
function formatRecordCounts({ task, category, subtask, history }: Partial<RecordCounts>): string {
  const phrases = compact([
    task && formatCount(task, 'to-do'),
    category && formatCount(category, 'category', 'categories'),
    subtask && formatCount(subtask, 'sub-task'),
    history && formatCount(history, 'history entry', 'history entries'),
  ]);
  // No-break spaces keep each number on one line with its noun.
  return phrases.map((phrase) => phrase.replaceAll(' ', '\u00a0')).join(', ');
}

export const backupStrings = {
  exportTitle: 'Keep a copy',
  exportMessage: 'One file holds your to-dos, categories and history. Save it wherever you like.',
  exportAction: 'Export backup',
  nothingToExportTitle: 'Nothing to back up yet',
  nothingToExportMessage: 'Once you add a to-do, you can save a copy of everything here.',
  contents: 'On this device',
  onlyDeleted: 'Only deleted items',
  lastExport: 'Last export',
  never: 'Never',
  restoreTitle: 'Restore from a file',
  restoreMessage: 'Brings back what’s missing or deleted and keeps your newer edits. You see what will change first.',
  chooseFile: 'Choose a backup file',
  chooseAnotherFile: 'Choose another file',
  privacyNote: 'A backup isn’t encrypted, so anyone who has the file can read your to-dos.',

  stillRestoring: 'Wait a moment for the restore to finish.',
  phases: {
    exporting: { title: 'Preparing your backup', message: 'Next, you choose where to save it.' },
    reading: { title: 'Checking the file', message: 'Nothing is restored until you confirm.' },
    syncing: { title: 'Syncing first', message: 'Nothing is restored until you confirm.' },
    comparing: { title: 'Comparing with your to-dos', message: 'Nothing is restored until you confirm.' },
    restoring: { title: 'Restoring', message: 'Keep Dayhue open until this finishes.' },
  },

  previewTitle: 'What will change',
  restoreAction: 'Restore',
  effects: {
    added: { planned: 'Add', applied: 'Added' },
    revived: { planned: 'Bring back', applied: 'Brought back' },
    updated: { planned: 'Update with newer edits', applied: 'Updated' },
    deleted: { planned: 'Remove what was deleted later', applied: 'Removed' },
    addedToTrash: { planned: 'Add to Recently deleted', applied: 'Added to Recently deleted' },
    kept: { planned: 'Keep your newer edits', applied: 'Kept your newer edits' },
  },
  noChangeTitle: 'Nothing to change',
  noChangeMessage: 'You already have everything in this backup, or a newer version of it.',
  doneTitle: 'Backup restored',
  doneMessage: 'Here is what changed.',

  failures: {
    empty: {
      title: 'This file is empty',
      message: 'It may not have finished saving or downloading.',
    },
    foreign: {
      title: 'This isn’t a Dayhue backup',
      message: 'Look for a .json file whose name starts with “dayhue-backup”.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message: 'The file is cut off. Try copying or downloading it again.',
    },
    invalid: {
      title: 'This backup is damaged',
      message: 'Part of it is missing or invalid. Try another copy.',
    },
    newerVersion: {
      title: 'Dayhue needs an update',
      message: 'A newer version made this backup, so update first.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: `Dayhue restores backups of up to ${MAX_BACKUP_MEGABYTES} MB.`,
    },
    readFailed: {
      title: 'Couldn’t open this file',
      message: 'If it’s in cloud storage, download it first and try again.',
    },
    restoreFailed: {
      title: 'Couldn’t restore',
      message: 'Check that this device has free space, then try again.',
    },
    exportFailed: {
      title: 'Couldn’t export',
      message: 'Check that this device has free space, then try again.',
    },
    exportTooLarge: {
      title: 'Too much for one backup',
      message: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Delete and erase to-dos you no longer need, then try again.`,
    },
  },

  formatRecordCounts,
  formatInvalidEntry: (entryNumber: number): string =>
    `Entry ${formatInteger(entryNumber)} has a missing or invalid value. Try another copy.`,
  formatFailure: (message: string): string => `${message} Nothing was changed.`,
  formatBackupDate: (dateAndTime: string): string => `Backup from ${dateAndTime}`,
  formatDateAndTime: (date: string, time: string): string => `${date} at ${time}`,
} as const;
