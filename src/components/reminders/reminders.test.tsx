import { fireEvent, screen } from 'expo-router/testing-library';

import { upsertRecords } from '@/db/recordRepository';
import { RECONCILE_DELAY_MS } from '@/hooks/useReminderReconcile';
import { reconcileReminders } from '@/services/reminders/reconcileReminders';
import { buildTask, TODAY } from '@dev/testing/builders';
import { ignoreNextWarning } from '@dev/testing/console';
import { createReminderDevice } from '@dev/testing/reminderDevice';
import { advanceTime, pressControl, renderRoutes, setAppState, typeText } from '@dev/testing/renderApp';
import { setTimeZone } from '@dev/testing/timeZone';

const task = buildTask({ title: 'Pay rent', dueTime: '15:00' });

async function launchApp(url: string, ...options: Parameters<typeof createReminderDevice>) {
  const device = await createReminderDevice(...options);
  await renderRoutes(device.adapters, url);
  await advanceTime(RECONCILE_DELAY_MS);
  return device;
}

async function addTodo({ hasTime = true } = {}) {
  fireEvent.press(screen.getAllByRole('button', { name: 'Add a to-do' })[0]!);
  await advanceTime();
  await typeText('Title', 'Call Sam');
  if (hasTime) {
    await pressControl('button', /^Time/);
    await pressControl('button', 'Done');
  }
  await pressControl('button', 'Save');
}

describe('the Reminders screen', () => {
  it.each([
    ['On', {}],
    ['Not set up', { permission: 'undetermined' }],
    ['Blocked', { permission: 'denied' }],
    ['May be late', { canScheduleExactAlarms: false }],
  ] as const)('is summarized as "%s" in Settings', async (summary, state) => {
    await launchApp('/settings', [], state);

    expect(screen.getByRole('button', { name: `Reminders, ${summary}` })).toBeOnTheScreen();
  });

  it('shows the empty state when no to-do has a time', async () => {
    await launchApp('/reminders', [buildTask()]);

    expect(screen.getByText('No upcoming reminders')).toBeOnTheScreen();
  });

  it('opens Detail from an upcoming reminder', async () => {
    await launchApp('/reminders', [task]);

    await pressControl('button', 'Pay rent, Today, 15:00');

    expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeOnTheScreen();
  });

  it('drops a reminder from the list when its time passes', async () => {
    const device = await launchApp('/reminders', [task]);

    device.setNow(`${TODAY}T15:00`);
    await advanceTime(20_000);

    expect(screen.queryByText('Pay rent')).toBeNull();
  });

  it('cancels the reminders when the switch is turned off', async () => {
    const device = await launchApp('/reminders', [task]);

    fireEvent(screen.getByLabelText('Remind me'), 'valueChange', false);
    await advanceTime(RECONCILE_DELAY_MS);

    expect(device.getNotificationState().scheduled).toEqual([]);
  });

  it('schedules the reminders after "Allow notifications"', async () => {
    const device = await launchApp('/reminders', [task], { permission: 'undetermined' });

    await pressControl('button', 'Allow notifications');
    await advanceTime(RECONCILE_DELAY_MS);

    expect(device.getNotificationState().scheduled).toHaveLength(1);
  });

  it.each([
    ['notifications', { permission: 'denied' }],
    ['exact alarms', { canScheduleExactAlarms: false }],
  ] as const)('opens the system settings for %s when they are denied', async (expectedPage, state) => {
    const device = await launchApp('/reminders', [], state);

    await pressControl('button', 'Open Settings');

    expect(device.getNotificationState().openedSettings).toBe(expectedPage);
  });

  it('checks the permission again on return from the system settings', async () => {
    const device = await launchApp('/reminders', [], { permission: 'denied' });
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();

    device.notifications.store.setState({ permission: 'granted' });
    await setAppState('active');

    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });

  it('offers Retry when scheduling fails', async () => {
    ignoreNextWarning();
    const device = await createReminderDevice([task]);
    jest.spyOn(device.notifications, 'scheduleNotifications').mockRejectedValueOnce(new Error('Alarm limit reached'));
    await renderRoutes(device.adapters, '/reminders');
    await advanceTime(RECONCILE_DELAY_MS);

    await pressControl('button', 'Retry');

    expect(device.getNotificationState().scheduled).toHaveLength(1);
  });
});

describe('the permission prompt', () => {
  it('is not shown at launch or for a to-do without a time', async () => {
    const device = await launchApp('/', [task], { permission: 'undetermined' });

    await addTodo({ hasTime: false });

    expect(device.getNotificationState().promptCount).toBe(0);
  });

  it('is shown only the first time that a time is saved', async () => {
    const device = await launchApp('/', [], { permission: 'undetermined', promptAnswer: 'denied' });

    await addTodo();
    await addTodo();

    expect(device.getNotificationState().promptCount).toBe(1);
  });

  it.each([
    ['Saved, but notifications are blocked.', { permission: 'denied' }],
    ['Saved. The reminder may be late.', { canScheduleExactAlarms: false }],
  ] as const)('is replaced by the warning "%s"', async (warning, state) => {
    await launchApp('/', [], state);

    await addTodo();

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });
});

describe('reconcile triggers', () => {
  it('cancels the reminder of a to-do that a sync deleted', async () => {
    const device = await launchApp('/', [task]);

    await device.database.runWrite((sql) => upsertRecords(sql, [{ ...task, deleted: true }]));
    device.changes.notifyListeners('remote');
    await advanceTime(RECONCILE_DELAY_MS);

    expect(device.getNotificationState().scheduled).toEqual([]);
  });

  it('runs without the delay when the app leaves the foreground', async () => {
    const device = await launchApp('/', [task]);

    await pressControl('checkbox', 'Pay rent');
    await setAppState('background');

    expect(device.getNotificationState().scheduled).toEqual([]);
  });

  it('restores missing reminders on foreground', async () => {
    const device = await launchApp('/', [task]);
    device.notifications.store.setState({ scheduled: [] });

    await setAppState('active');
    await advanceTime(RECONCILE_DELAY_MS);

    expect(device.getNotificationState().scheduled).toHaveLength(1);
  });

  it('keeps the wall-clock time after a change of time zone', async () => {
    setTimeZone('Europe/Berlin');
    const device = await launchApp('/', [task]);

    setTimeZone('America/New_York');
    await advanceTime(60_000 + RECONCILE_DELAY_MS);

    expect(device.getNotificationState().scheduled).toMatchObject([{ alertAt: `${TODAY}T20:00:00.000Z` }]);
  });
});

describe('a tap on a notification', () => {
  it('opens Detail when it precedes the first render', async () => {
    const device = await createReminderDevice([task]);
    await reconcileReminders(device);
    await device.notifications.sendResponse('press', device.getNotificationState().scheduled[0]!);

    await renderRoutes(device.adapters);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeOnTheScreen();
  });
});
