import { buildTask } from '@dev/testing/builders';

import { captureState, VIEWPORTS } from './capture';
import { expect, openApp, test } from '../support/app';
import { presetNotifications } from '../support/reminders';
import { setForeground } from '../support/syncedDevices';

const STATES = {
  upcoming: { permission: 'granted' },
  'not-set-up': { permission: 'undetermined' },
  denied: { permission: 'denied' },
  inexact: { permission: 'granted', canScheduleExactAlarms: false },
} as const;

for (const [name, state] of Object.entries(STATES)) {
  test(`Reminders: ${name}`, async ({ page }) => {
    await presetNotifications(page, state);
    await openApp(page, { path: '/reminders', parameters: { data: 'sample' } });
    await captureState(page, `reminders-${name}`, 'Tomorrow');
  });
}

test('Reminders: empty, then off', async ({ page }) => {
  await presetNotifications(page, STATES.upcoming);
  await openApp(page, { path: '/reminders' });
  await captureState(page, 'reminders-empty', 'No upcoming reminders');
  await page.getByText('Remind me').tap();
  await captureState(page, 'reminders-off', 'Reminders are off');
});

test('Reminders: failed', async ({ page }) => {
  await presetNotifications(page, STATES.upcoming);
  await openApp(page, { path: '/reminders', records: [buildTask({ dueTime: '15:00' })] });
  await expect(page.getByRole('button', { name: 'Buy stamps' })).toBeVisible();
  await page.evaluate(() => globalThis.dayhuePreview.setDatabaseFault('read'));
  await setForeground(page, true);
  await captureState(page, 'reminders-failed', 'Couldn’t update your reminders');
});

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`Reminders: ${device}`, async ({ page }) => {
    const title = 'Call the property manager about the heating in the guest room';
    await page.setViewportSize(viewport);
    await presetNotifications(page, STATES.denied);
    await openApp(page, {
      path: '/reminders',
      records: [buildTask({ title, dueTime: '15:00', recurrence: 'weekly', weekdays: [3, 6] })],
      parameters: { clock: '12' },
    });
    await captureState(page, `${device}-reminders`, 'Saturday');
  });
}
