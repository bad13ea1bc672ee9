import { buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';

import { expect, getButton, getCheckbox } from './support/app';
import { deleteTodo, exportBackupFile, restoreBackupFile, returnToToday } from './support/backup';
import { test } from './support/syncedDevices';

const TRASH_PATH = '/recently-deleted';
const deletedTask = buildTask({ title: 'Call Sam', deleted: true, updatedAt: buildTimestamp(TODAY) });

test('3 to-dos that are backed up, deleted and restored are on every device', async ({ openSyncedDevice }) => {
  const records = ['Pay rent', 'Call Sam', 'Buy stamps'].map((title) => buildTask({ title }));
  const [phone, tablet] = await Promise.all([openSyncedDevice({ path: '/backup', records }), openSyncedDevice()]);
  const download = await exportBackupFile(phone);
  for (const { title } of records) await deleteTodo(tablet, title);
  await expect(phone.getByText('Only deleted items')).toBeVisible();

  await restoreBackupFile(phone, await download.path());
  await getButton(phone, 'Go to Today').tap();

  await expect(phone.getByRole('checkbox')).toHaveCount(3);
  await expect(tablet.getByRole('checkbox')).toHaveCount(3);
});

test('a restore from Recently deleted reaches a second device', async ({ openSyncedDevice }) => {
  const phone = await openSyncedDevice({ path: TRASH_PATH, records: [deletedTask] });
  const tablet = await openSyncedDevice({ path: TRASH_PATH });

  await getButton(tablet, 'Restore Call Sam').tap();
  await returnToToday(phone);

  await expect(getCheckbox(phone, 'Call Sam')).toBeVisible();
});

test('an erase from Recently deleted reaches a second device', async ({ openSyncedDevice }) => {
  const phone = await openSyncedDevice({ path: TRASH_PATH, records: [deletedTask] });
  const tablet = await openSyncedDevice({ path: TRASH_PATH });
  await expect(phone.getByText('Call Sam')).toBeVisible();

  await getButton(tablet, 'Erase Call Sam now').tap();
  await getButton(tablet, 'Erase now').tap();

  await expect(phone.getByText('Nothing deleted lately')).toBeVisible();
});
