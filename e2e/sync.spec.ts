import { buildTask } from '@dev/testing/builders';

import {
  addTodo,
  expect,
  getButton,
  getCheckbox,
  getField,
  getOption,
  openApp,
  openDetail,
  openTab,
  saveEditor,
} from './support/app';
import { RELAY_URL } from './support/relay';
import { setForeground, test } from './support/syncedDevices';
import { getWidgetTitles, showWidgets, WIDGET_PARAMETERS } from './support/widget';

const TITLE = 'Buy stamps';

test('a task added on device A appears on device B after a foreground refresh @check-10', async ({
  openSyncedDevice,
}) => {
  const [deviceA, deviceB] = await Promise.all([openSyncedDevice(), openSyncedDevice()]);
  await setForeground(deviceB, false);
  await Promise.all([deviceA.waitForResponse('**/sync/push'), addTodo(deviceA, TITLE)]);
  await expect(deviceB.getByText('Nothing due today')).toBeVisible();

  await setForeground(deviceB, true);

  await expect(getCheckbox(deviceB, TITLE)).toBeVisible();
});

test('a task added offline on device A appears on device B once A reconnects @check-10', async ({
  openSyncedDevice,
}) => {
  const [deviceA, deviceB] = await Promise.all([openSyncedDevice(), openSyncedDevice()]);
  await deviceA.context().setOffline(true);
  await addTodo(deviceA, TITLE);
  await openTab(deviceA, 'Settings');
  await expect(deviceA.getByText('Offline')).toBeVisible();
  await expect(deviceA.getByText('1 change waiting')).toBeVisible();
  await expect(deviceB.getByText('Nothing due today')).toBeVisible();

  await deviceA.context().setOffline(false);

  await expect(getCheckbox(deviceB, TITLE)).toBeVisible();
  await expect(deviceA.getByText('Synced with iCloud')).toBeVisible();
});

test('an open second device shows a check within 2 seconds @check-10', async ({ openSyncedDevice }) => {
  const [deviceA, deviceB] = await Promise.all([openSyncedDevice({ records: [buildTask()] }), openSyncedDevice()]);
  await expect(getCheckbox(deviceB, TITLE)).not.toBeChecked();

  await getCheckbox(deviceA, TITLE).tap();

  await expect(getCheckbox(deviceB, TITLE)).toBeChecked({ timeout: 2000 });
});

test('a change from another device refreshes the widget', async ({ openSyncedDevice }) => {
  const [deviceA, deviceB] = await Promise.all([
    openSyncedDevice(),
    openSyncedDevice({ parameters: WIDGET_PARAMETERS }),
  ]);
  await showWidgets(deviceB);

  await addTodo(deviceA, TITLE);

  await expect(getWidgetTitles(deviceB)).toHaveText([TITLE]);
});

test('a check from another device survives an open Editor', async ({ openSyncedDevice }) => {
  const [deviceA, deviceB] = await Promise.all([openSyncedDevice({ records: [buildTask()] }), openSyncedDevice()]);
  await openDetail(deviceA, TITLE);
  await getButton(deviceA, 'Edit').tap();
  await getField(deviceA, 'Title').fill('Buy envelopes');

  await getCheckbox(deviceB, TITLE).tap();
  await saveEditor(deviceA);

  await expect(getCheckbox(deviceB, 'Buy envelopes')).toBeChecked();
});

test.describe('the dev panel', () => {
  test.beforeEach(async ({ page }) => {
    const parameters = { relay: RELAY_URL, panel: 'on' };
    await Promise.all([
      page.waitForResponse('**/sync/push', { timeout: 0 }),
      openApp(page, { path: '/settings', records: [buildTask()], parameters }),
    ]);
    await getButton(page, 'Open dev panel').tap();
  });

  test('resets to an app that is still empty after a sync', async ({ page }) => {
    await Promise.all([page.waitForEvent('load'), getButton(page, 'Reset').tap()]);

    await openTab(page, 'Settings');
    await expect(page.getByText('Synced with iCloud')).toBeVisible();
    await openTab(page, 'Today');
    await expect(page.getByText('Nothing due today')).toBeVisible();
  });

  test('signs out of the test account', async ({ page }) => {
    await getOption(page, 'No account').tap();

    await expect(page.getByText('Cloud account unavailable')).toBeVisible();
  });
});
