import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildTask, NOW, TODAY } from '@dev/testing/builders';
import { advanceTime, pressControl, renderApp, renderRoutes, setAppState } from '@dev/testing/renderApp';
import { storeRecords } from '@dev/testing/storeRecords';
import { createWidgetDevice } from '@dev/testing/widgetDevice';

import appContract from '../../../fixtures/widget/app-contract.json';

const task = buildTask({ title: 'Pay rent' });

async function launchApp() {
  const device = await createWidgetDevice({ records: [task] });
  await renderRoutes(device.adapters);
  await advanceTime(1000);
  return device;
}

describe('the widget snapshot', () => {
  it('is written after launch', async () => {
    const device = await launchApp();

    expect(device.readSnapshot().items).toMatchObject([{ title: 'Pay rent', done: false }]);
  });

  it('is rewritten after a check-off, once its animation is over', async () => {
    const device = await launchApp();

    await pressControl('checkbox', 'Pay rent');
    expect(device.readSnapshot().items).toMatchObject([{ done: false }]);

    await advanceTime(1000);
    expect(device.readSnapshot().items).toMatchObject([{ done: true }]);
  });

  it('is rewritten without a delay when the app leaves the foreground', async () => {
    const device = await launchApp();
    await pressControl('checkbox', 'Pay rent');

    await setAppState('background');

    expect(device.readSnapshot().items).toMatchObject([{ done: true }]);
  });

  it('is rewritten without a delay after a change in the background', async () => {
    const device = await launchApp();
    await setAppState('background');

    await act(() => storeRecords(device, [buildTask()]));
    await advanceTime(0);

    expect(device.readSnapshot().items).toHaveLength(2);
  });

  it('is rewritten at midnight', async () => {
    const device = await launchApp();

    device.setNow('2027-03-11T00:00');
    await advanceTime(60_000);
    await advanceTime(1000);

    expect(device.readSnapshot().date).toBe('2027-03-11');
  });
});

describe('a widget tap', () => {
  it('is applied before Today first renders', async () => {
    const device = await createWidgetDevice({ records: [task] });
    device.widgetContainer.recordTap({ taskId: task.id, date: TODAY }, new Date(NOW));

    await renderRoutes(device.adapters);

    expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeChecked();
  });

  it('is applied when the app returns to the foreground', async () => {
    const device = await launchApp();
    await setAppState('background');
    device.widgetContainer.recordTap({ taskId: task.id, date: TODAY }, new Date(NOW));

    await setAppState('active');
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeChecked();
  });
});

describe('a title link on a cold start', () => {
  beforeEach(async () => {
    const records = [buildTask({ id: appContract.taskId, dueDate: appContract.date, notes: 'Bring a towel' })];
    await renderApp({ records, url: appContract.taskUrl.replace('dayhue:/', '') });
  });

  it('opens Detail', () => {
    expect(screen.getByText('Bring a towel')).toBeOnTheScreen();
  });

  it('leads back to Today', async () => {
    await pressControl('button', 'Back');

    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });
});

describe('the widget instructions', () => {
  it('open from Settings with the steps of the platform', async () => {
    const expectedStep = Platform.OS === 'ios' ? '3. Pick a size' : '3. Drag it into place';
    await renderApp({ url: '/settings' });

    await pressControl('button', 'Add the widget');

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });
});
