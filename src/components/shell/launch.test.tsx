import { screen } from 'expo-router/testing-library';

import { buildTask, NOW } from '@dev/testing/builders';
import { advanceTime, pressControl, renderApp, renderRoutes, setAppState, typeText } from '@dev/testing/renderApp';
import { createTestDevice } from '@dev/testing/testDevice';
import { setTimeZone } from '@dev/testing/timeZone';

describe('a failure', () => {
  const records = [buildTask({ title: 'Pay rent' })];

  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  it('to open the database can be retried', async () => {
    const device = await createTestDevice({ records });
    device.setDatabaseFault('open');
    await renderRoutes({ ...device.adapters });
    expect(screen.getByText('Couldn’t open your to-dos')).toBeOnTheScreen();

    device.setDatabaseFault(null);
    await pressControl('button', 'Retry');

    expect(screen.getByText('Pay rent')).toBeOnTheScreen();
  });

  it('caused by a newer database asks for an update', async () => {
    const device = await createTestDevice({ records });
    await device.database.runWrite((sql) => sql.executeScript('PRAGMA user_version = 999'));

    await renderRoutes({ ...device.adapters });

    expect(screen.getByText('Dayhue needs an update')).toBeOnTheScreen();
  });

  it('to preload Calendar keeps the text in the Editor', async () => {
    const device = await renderApp({ url: '/editor' });
    await typeText('Title', 'Call the bank');
    device.setDatabaseFault('read');

    await advanceTime(3000);
    await advanceTime();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the bank');
  });

  it('to preload Calendar shows no message on Today', async () => {
    const device = await renderApp({ records });
    device.setDatabaseFault('read');

    await advanceTime(3000);
    await advanceTime();

    expect(screen.queryByText('Couldn’t refresh this screen.')).toBeNull();
  });

  it('to preload Calendar is retried when its tab opens', async () => {
    const device = await renderApp({ records });
    device.setDatabaseFault('read');
    await advanceTime(3000);
    await advanceTime();
    device.setDatabaseFault(null);

    await pressControl('tab', 'Calendar');

    expect(screen.getByText('1 to-do')).toBeOnTheScreen();
  });

  it('to refresh a screen shows a message', async () => {
    const device = await renderApp({ records });
    device.setDatabaseFault('read');

    device.changes.notifyListeners('remote');
    await advanceTime();

    expect(screen.getByText('Couldn’t refresh this screen.')).toBeOnTheScreen();
  });

  it('to read a screen shows the error screen', async () => {
    const device = await renderApp({ records });
    device.setDatabaseFault('read');

    await pressControl('tab', 'Stats');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

it('leads from an unknown route to Today', async () => {
  await renderApp({ url: '/no/such/route' });

  await pressControl('button', 'Go to Today');

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

it('shows a task due yesterday as overdue at 00:30 in Berlin', async () => {
  setTimeZone('Europe/Berlin');

  await renderApp({ now: '2027-05-14T00:30', records: [buildTask({ dueDate: '2027-05-13' })] });

  expect(screen.getByText('Overdue · Yesterday')).toBeOnTheScreen();
});

it('changes day within a minute of a time-zone change', async () => {
  setTimeZone('America/Los_Angeles');
  await renderApp({ now: '2027-03-10T20:00Z' });

  setTimeZone('Pacific/Auckland');
  await advanceTime(60_000);

  expect(screen.getByText('Thursday, March 11')).toBeOnTheScreen();
});

it.each([
  { url: '/', expected: true },
  { url: '/editor', expected: false },
])('allows the restart for a new time zone on $url: $expected', async ({ url, expected }) => {
  const adoptTimeZone = jest.fn();
  await renderApp({ url, adapters: { clock: { getNow: () => new Date(NOW), adoptTimeZone } } });
  adoptTimeZone.mockClear();

  await setAppState('active');

  expect(adoptTimeZone.mock.calls.length > 0).toBe(expected);
});
