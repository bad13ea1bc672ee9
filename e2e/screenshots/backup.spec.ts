import { addDays } from '@/domain/dates';
import type { Task } from '@/types/records';
import { buildSampleRecords } from '@dev/sampleData/sampleRecords';
import { buildBackupText } from '@dev/testing/backupFiles';
import { buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';

import { captureState, VIEWPORTS } from './capture';
import { expect, getButton, openApp, setWritesFailing, test } from '../support/app';
import { chooseBackupFile, exportBackupFile, UNREADABLE_FILES, writeBackupFile } from '../support/backup';

function editTask(task: Task, dayOffset: number, changes: Partial<Task>) {
  const updatedAt = buildTimestamp(addDays(TODAY, dayOffset));
  return { ...task, ...changes, updatedAt, editedAt: updatedAt };
}

const sampleRecords = buildSampleRecords(TODAY);
const trashRecords = [
  ...sampleRecords.filter((record) => record.type === 'category'),
  ...sampleRecords
    .filter((record) => record.type === 'task')
    .slice(4, 10)
    .map((task, index) => editTask(task, -5 * index, { deleted: true })),
  editTask(buildTask({ title: 'Ask the landlord about the radiator in the back bedroom' }), -28, { deleted: true }),
];

/** Pairs of a stored version and the file's version, which give a preview every kind of change. */
const versionPairs = [
  (task: Task) => [editTask(task, -1, { deleted: true }), task] as const,
  (task: Task) => [editTask(task, -1, { title: 'Newer' }), task] as const,
  (task: Task) => [task, editTask(task, -3, { title: 'Newer' })] as const,
  (task: Task) => [task, editTask(task, -3, { deleted: true })] as const,
].map((buildPair) => buildPair(buildTask()));
const storedVersions = versionPairs.map(([stored]) => stored);
const BACKUP_TEXT = buildBackupText([...sampleRecords, ...versionPairs.map(([, fileVersion]) => fileVersion)]);

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(device, () => {
    test.use({ viewport });

    test('Backup', async ({ page }) => {
      await openApp(page, { path: '/backup', records: sampleRecords });
      await exportBackupFile(page);
      await captureState(page, `${device}-backup`, 'Mar 10 at');
    });

    test('Backup: preview and result', async ({ page }) => {
      await openApp(page, { path: '/backup', records: storedVersions });
      await chooseBackupFile(page, await writeBackupFile(BACKUP_TEXT));
      await captureState(page, `${device}-backup-preview`, 'What will change');
      await getButton(page, 'Restore').tap();
      await captureState(page, `${device}-backup-restored`, 'Backup restored');
    });

    test('Recently deleted', async ({ page }) => {
      await openApp(page, { path: '/recently-deleted', records: trashRecords });
      await captureState(page, `${device}-recently-deleted`, '7 to-dos');
    });
  });
}

test('Backup: empty, and each unreadable file', async ({ page }) => {
  await openApp(page, { path: '/backup' });
  await captureState(page, 'backup-empty', 'Nothing to back up yet');
  for (const { name, text, byteCount, heading } of UNREADABLE_FILES) {
    await chooseBackupFile(page, await writeBackupFile(text, byteCount));
    await captureState(page, `backup-file-${name}`, heading);
  }
});

test('Backup: nothing to change', async ({ page }) => {
  await openApp(page, { path: '/backup', records: storedVersions });
  await chooseBackupFile(page, await writeBackupFile(buildBackupText(storedVersions)));
  await captureState(page, 'backup-no-change', 'Nothing to change');
});

test('Backup: progress', async ({ page }) => {
  const tasks = Array.from({ length: 1200 }, () => buildTask());
  await openApp(page, { path: '/backup' });
  await chooseBackupFile(page, await writeBackupFile(buildBackupText(tasks)));
  await expect(getButton(page, 'Restore')).toBeVisible();
  // Holds the restore after its first batch by dropping the later messages to SQLite's worker.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!document.querySelector('[aria-valuenow]:not([aria-valuenow="0"])')) postMessage.call(this, message);
    };
  });
  await getButton(page, 'Restore').tap();
  await captureState(page, 'backup-progress', '41%');
});

test('Backup: a failed restore', async ({ page }) => {
  await openApp(page, { path: '/backup' });
  await chooseBackupFile(page, await writeBackupFile(BACKUP_TEXT));
  await expect(getButton(page, 'Restore')).toBeVisible();
  await setWritesFailing(page, true);
  await getButton(page, 'Restore').tap();
  await captureState(page, 'backup-restore-failed', 'Couldn’t restore');
});

test('Recently deleted: empty', async ({ page }) => {
  await openApp(page, { path: '/recently-deleted' });
  await captureState(page, 'recently-deleted-empty', 'Nothing deleted lately');
});

test('Recently deleted: confirmation and no matches', async ({ page }) => {
  await openApp(page, { path: '/recently-deleted', records: trashRecords });
  await getButton(page, 'Restore or erase all').tap();
  await captureState(page, 'recently-deleted-menu', 'Restore all');
  await getButton(page, 'Erase all').tap();
  await captureState(page, 'recently-deleted-erase', 'Erase 7 to-dos?');
  await getButton(page, 'Cancel').tap();
  await page.getByRole('searchbox').fill('piano');
  await captureState(page, 'recently-deleted-no-matches', 'No matches');
});
