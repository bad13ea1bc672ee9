import { truncate, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { MAX_BACKUP_BYTES } from '@/constants/backup';
import { buildBackupText } from '@dev/testing/backupFiles';
import { buildTask } from '@dev/testing/builders';

import { expect, getButton, getCheckbox, openDetail, openTab, test } from './app';

const VALID_TEXT = buildBackupText([buildTask(), buildTask({ dueDate: '2027-02-28' })]);

/** One file for each reason to refuse a backup, with the heading that names the reason. */
export const UNREADABLE_FILES = [
  { name: 'empty', text: '', heading: 'This file is empty' },
  { name: 'foreign', text: '{"tasks": []}', heading: 'This isn’t a Dayhue backup' },
  { name: 'truncated', text: VALID_TEXT.slice(0, -40), heading: 'This backup is incomplete' },
  { name: 'invalid', text: VALID_TEXT.replace('2027-02-28', '2027-02-30'), heading: 'This backup is damaged' },
  {
    name: 'newer-version',
    text: VALID_TEXT.replace('"formatVersion":1', '"formatVersion":2'),
    heading: 'Dayhue needs an update',
  },
  { name: 'too-large', text: VALID_TEXT, byteCount: MAX_BACKUP_BYTES + 1, heading: 'This file is too large' },
];

/** Writes `text` to the test's output directory, padded to `byteCount`, and returns the path. */
export async function writeBackupFile(text: string, byteCount = Buffer.byteLength(text)) {
  const path = test.info().outputPath('dayhue-backup-2027-03-08.json');
  await writeFile(path, text);
  await truncate(path, byteCount);
  return path;
}

export async function openBackup(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Backup').tap();
}

export async function openRecentlyDeleted(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Recently deleted/).tap();
}

export async function returnToToday(page: Page) {
  await getButton(page, 'Back').tap();
  await openTab(page, 'Today');
}

export async function exportBackupFile(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export backup').tap()]);
  return download;
}

export async function chooseBackupFile(page: Page, path: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, /^Choose .* file$/).tap()]);
  await chooser.setFiles(path);
}

export async function restoreBackupFile(page: Page, path: string) {
  await chooseBackupFile(page, path);
  await getButton(page, 'Restore').tap();
  await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
}

/** Deletes a to-do of the focused list from its Detail screen. */
export async function deleteTodo(page: Page, title: string) {
  await openDetail(page, title);
  await getButton(page, 'Delete to-do').tap();
  await getButton(page.getByRole('dialog'), 'Delete').tap();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(getCheckbox(page, title)).toHaveCount(0);
}
