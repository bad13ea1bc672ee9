import { buildBackupText } from '@dev/testing/backupFiles';
import { buildOccurrences, buildSubtask, buildTask } from '@dev/testing/builders';

import { expect, getButton, getTodoRow, openApp, test } from './support/app';
import {
  chooseBackupFile,
  deleteTodo,
  exportBackupFile,
  openBackup,
  restoreBackupFile,
  returnToToday,
  UNREADABLE_FILES,
  writeBackupFile,
} from './support/backup';
import { getWidgetTitles, showWidgets, WIDGET_PARAMETERS } from './support/widget';

const habit = buildTask({ title: 'Stretch', recurrence: 'daily', dueDate: '2027-03-08' });
const records = [
  habit,
  buildSubtask(habit),
  ...buildOccurrences(habit, { '2027-03-08': 'done', '2027-03-09': 'done' }),
];

test('the exported file is named after its date', async ({ page }) => {
  await openApp(page, { path: '/backup', records });

  const download = await exportBackupFile(page);

  expect(download.suggestedFilename()).toBe('dayhue-backup-2027-03-10.json');
});

test('an exported file brings back a deleted habit with its sub-task and streak', async ({ page }) => {
  await openApp(page, { records });
  await openBackup(page);
  const download = await exportBackupFile(page);
  await returnToToday(page);
  await deleteTodo(page, 'Stretch');

  await openBackup(page);
  await restoreBackupFile(page, await download.path());
  await getButton(page, 'Go to Today').tap();

  await expect(getTodoRow(page, 'Stretch')).toContainText(/0\/1.*Day 2/);
});

test('a second restore of one file has nothing to change', async ({ page }) => {
  const path = await writeBackupFile(buildBackupText(records));
  await openApp(page, { path: '/backup' });
  await restoreBackupFile(page, path);

  await openApp(page, { path: '/backup' });
  await chooseBackupFile(page, path);

  await expect(page.getByRole('heading', { name: 'Nothing to change' })).toBeVisible();
});

test('a restored to-do reaches the widget', async ({ page }) => {
  await openApp(page, { path: '/backup', parameters: WIDGET_PARAMETERS });

  await restoreBackupFile(page, await writeBackupFile(buildBackupText([habit])));
  await showWidgets(page);

  await expect(getWidgetTitles(page)).toHaveText(['Stretch']);
});

test('each unreadable file gets its own message and changes nothing', async ({ page }) => {
  await openApp(page, { path: '/backup' });

  for (const { text, byteCount, heading } of UNREADABLE_FILES) {
    await chooseBackupFile(page, await writeBackupFile(text, byteCount));
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  }

  await openApp(page, { path: '/backup' });
  await expect(page.getByText('Nothing to back up yet')).toBeVisible();
});
