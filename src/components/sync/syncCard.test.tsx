import { fireEvent, screen } from 'expo-router/testing-library';
import { type AppStateStatus, RefreshControl } from 'react-native';

import { SYNC_DEBOUNCE_MS } from '@/constants/sync';
import { createMemoryServer, type Fault } from '@dev/syncServer/memoryServer';
import { buildTask } from '@dev/testing/builders';
import { createMemoryRelayAccess, type MemoryRelayOptions, TEST_ACCOUNT } from '@dev/testing/memoryRelayAccess';
import { advanceTime, pressControl, renderApp, setAppState } from '@dev/testing/renderApp';

const task = buildTask();
const remoteBatch = { formatVersion: 1, records: [buildTask({ title: 'From the tablet' })] };

async function launchApp({
  url = '/settings',
  fault = {},
  ...options
}: MemoryRelayOptions & { url?: string; fault?: Fault } = {}) {
  const server = createMemoryServer();
  server.setFault(fault);
  const relay = createMemoryRelayAccess({ server, ...options });
  const device = await renderApp({ url, records: [task], adapters: { relay } });
  await advanceTime(SYNC_DEBOUNCE_MS);
  return { server, relay, device, account: server.getAccount(TEST_ACCOUNT) };
}

async function changeAppStateAndSync(state: AppStateStatus) {
  await setAppState(state);
  await advanceTime(SYNC_DEBOUNCE_MS);
  await advanceTime();
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

describe('the sync card', () => {
  it('says that a build without a relay works locally', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText('On this device only')).toBeOnTheScreen();
  });

  it('shows the time of the sync that follows the launch', async () => {
    await launchApp();

    expect(screen.getByText('Synced with iCloud')).toBeOnTheScreen();
    expect(screen.getByText('Last synced 09:41')).toBeOnTheScreen();
  });

  it.each<[string, Fault]>([
    ['Syncing…', { delayMs: 5000 }],
    ['Offline', { drop: 'request' }],
    ['Cloud account unavailable', { status: 401 }],
    ['Couldn’t sync', { status: 502 }],
    ['iCloud is full', { endpoint: 'push', status: 507 }],
  ])('shows "%s" with the number of waiting changes', async (title, fault) => {
    await launchApp({ fault });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('adds the date to a sync of an earlier day', async () => {
    const { relay, device } = await launchApp();
    relay.setConnected(false);
    device.setNow('2027-03-12T08:00');

    await changeAppStateAndSync('active');

    expect(screen.getByText('Last synced Mar 10, 09:41')).toBeOnTheScreen();
  });

  it('syncs on Retry', async () => {
    const { server } = await launchApp({ fault: { status: 401 } });
    server.setFault({});

    await pressControl('button', 'Retry');

    expect(screen.getByText('Synced with iCloud')).toBeOnTheScreen();
  });

  it('connects a Google account', async () => {
    await launchApp({ provider: 'drive', account: null });

    await pressControl('button', 'Connect');

    expect(screen.getByText('Synced with Google Drive')).toBeOnTheScreen();
  });

  it('is not repeated in a snackbar when sync waits for a confirmation', async () => {
    const { relay } = await launchApp();
    relay.setAccount('bob');

    await pressControl('button', 'Sync now');

    expect(screen.getAllByText('Sync is paused')).toHaveLength(1);
  });

  it.each([
    ['Merge and sync', [task]],
    ['Not now', []],
  ])('uploads to another account only with consent: %s', async (answer, expectedRecords) => {
    const { server, relay } = await launchApp();
    relay.setAccount('bob');
    await pressControl('button', 'Sync now');

    await pressControl('button', 'Review');
    await pressControl('button', answer);

    expect(server.getAccount('bob').listRecords()).toEqual(expectedRecords);
  });
});

describe('Today', () => {
  it('shows a change of another device after a pull to refresh', async () => {
    const { account } = await launchApp({ url: '/' });
    account.appendBatch(remoteBatch);

    await pullToRefresh();

    expect(screen.getByText('From the tablet')).toBeOnTheScreen();
  });

  it('says why a pull to refresh failed', async () => {
    await launchApp({ url: '/', account: null });

    await pullToRefresh();

    expect(screen.getByText('Cloud account unavailable')).toBeOnTheScreen();
  });

  it('closes the socket in the background', async () => {
    const { relay } = await launchApp({ url: '/' });
    expect(relay.openSockets.size).toBe(1);

    await changeAppStateAndSync('background');

    expect(relay.openSockets.size).toBe(0);
  });

  it('shows a change of another device after returning to the foreground', async () => {
    const { account } = await launchApp({ url: '/' });
    await changeAppStateAndSync('background');
    account.appendBatch(remoteBatch);

    await changeAppStateAndSync('active');

    expect(screen.getByText('From the tablet')).toBeOnTheScreen();
  });

  it('announces that sync waits for a confirmation', async () => {
    const { account } = await launchApp({ url: '/' });
    await changeAppStateAndSync('background');
    account.emptyCloud();

    await changeAppStateAndSync('active');

    expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
  });
});
