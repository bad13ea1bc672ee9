import type { Page } from '@playwright/test';

import type { DataRecord } from '@/types/records';
import { buildTask, TODAY } from '@dev/testing/builders';

import {
  expect,
  getButton,
  getCheckbox,
  getField,
  openApp,
  openDetail,
  openNewEditor,
  openTab,
  saveEditor,
  setClock,
} from './support/app';
import {
  listScheduledReminders,
  presetNotifications,
  readNotificationState,
  respondToReminder,
  toggleSystemSetting,
} from './support/reminders';
import { test } from './support/syncedDevices';
import { checkOffInWidget, getWidgetTitles, returnToApp, showWidgets } from './support/widget';

const task = buildTask({ title: 'Pay rent', dueTime: '15:00' });
const habit = buildTask({ title: 'Stretch', dueTime: '18:00', recurrence: 'daily' });

async function openWithReminders(page: Page, records: DataRecord[]) {
  await presetNotifications(page, { permission: 'granted' });
  await openApp(page, { records, parameters: { panel: 'on' } });
  await expect.poll(() => listScheduledReminders(page)).not.toEqual([]);
}

test('saving the first time asks for permission and schedules the reminder', async ({ page }) => {
  await openApp(page);

  await openNewEditor(page);
  await getField(page, 'Title').fill('tomorrow 3pm meeting');
  await getButton(page, /Due Thu 15:00/).tap();
  await saveEditor(page);

  await expect.poll(() => listScheduledReminders(page)).toEqual(['meeting 2027-03-11 15:00']);
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Reminders, On')).toBeVisible();
});

test('checking a to-do cancels its reminder, and unchecking restores it', async ({ page }) => {
  await openWithReminders(page, [task]);

  await getCheckbox(page, 'Pay rent').tap();
  await expect.poll(() => listScheduledReminders(page)).toEqual([]);

  await getCheckbox(page, 'Pay rent').tap();
  await expect.poll(() => listScheduledReminders(page)).toEqual([`Pay rent ${TODAY} 15:00`]);
});

test('skipping an occurrence cancels only that day', async ({ page }) => {
  await openWithReminders(page, [habit]);

  await openDetail(page, 'Stretch');
  await getButton(page, 'Skip this occurrence').tap();

  await expect.poll(async () => (await listScheduledReminders(page))[0]).toBe('Stretch 2027-03-11 18:00');
});

test('Done on a delivered reminder checks the to-do', async ({ page }) => {
  await openWithReminders(page, [habit]);
  await setClock(page, `${TODAY}T18:01`);

  await respondToReminder(page, 'Done');

  await expect(getCheckbox(page, 'Stretch')).toBeChecked();
});

for (const action of ['Tap', 'Cold start'] as const) {
  test(`${action} opens Detail above Today`, async ({ page }) => {
    await openWithReminders(page, [task]);

    await respondToReminder(page, action);

    await expect(getButton(page, 'Edit')).toBeVisible();
    await expect(getCheckbox(page, 'Pay rent')).toBeVisible();
    await getButton(page, 'Back').tap();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
}

test('a denied permission is explained, and reminders start once it is granted', async ({ page }) => {
  await presetNotifications(page, { permission: 'denied' });
  await openApp(page, { path: '/settings', records: [task], parameters: { panel: 'on' } });
  await getButton(page, 'Reminders, Blocked').tap();
  await getButton(page, 'Open Settings').tap();

  await toggleSystemSetting(page, 'Deny notifications');

  await expect(page.getByText('Notifications are blocked')).toBeHidden();
  await expect.poll(() => listScheduledReminders(page)).toHaveLength(1);
});

test('reminders that were turned off stay off after a restart', async ({ page }) => {
  await openWithReminders(page, [habit]);
  await openTab(page, 'Settings');
  await getButton(page, 'Reminders, On').tap();

  await page.getByRole('switch', { name: 'Remind me' }).tap();

  await expect.poll(() => listScheduledReminders(page)).toEqual([]);
  await page.reload();
  await expect(page.getByText('Reminders are off')).toBeVisible();
});

test('a time that daylight saving skips alerts at the next valid minute', async ({ page }) => {
  await openWithReminders(page, [buildTask({ dueDate: '2027-03-28', dueTime: '02:30' })]);

  const { scheduled } = await readNotificationState(page);

  expect(scheduled).toMatchObject([{ alertAt: new Date('2027-03-28T03:00+02:00').toISOString() }]);
});

test('Done removes the to-do from the widget', async ({ page }) => {
  await openWithReminders(page, [task, habit]);

  await respondToReminder(page, 'Done');

  await showWidgets(page);
  await expect(getWidgetTitles(page)).toHaveText(['Stretch']);
});

test('a to-do that is checked in the widget has no reminder', async ({ page }) => {
  await openWithReminders(page, [task]);

  await showWidgets(page);
  await checkOffInWidget(page, 'Pay rent');
  await returnToApp(page);

  await expect.poll(() => listScheduledReminders(page)).toEqual([]);
});

test('Done on one device cancels the reminder on the other', async ({ openSyncedDevice }) => {
  const phone = await openSyncedDevice({ path: '/reminders', records: [task], parameters: { panel: 'on' } });
  const tablet = await openSyncedDevice({ path: '/reminders' });
  for (const device of [phone, tablet]) {
    await getButton(device, 'Allow notifications').tap();
    await expect.poll(() => listScheduledReminders(device)).toHaveLength(1);
  }

  await respondToReminder(phone, 'Done');

  await expect.poll(() => listScheduledReminders(tablet)).toEqual([]);
});
