import type { Page } from '@playwright/test';

import type { Fault } from '@dev/syncServer/memoryServer';
import { buildTask } from '@dev/testing/builders';

import { captureState } from './capture';
import { expect, getButton, openApp } from '../support/app';
import { test } from '../support/syncedDevices';

const ACCOUNT = 'alice';

const STATES: Record<string, { title: string; fault?: Fault; parameters?: Record<string, string>; width?: number }> = {
  'local-only': { title: 'On this device only', parameters: { relay: 'none' } },
  synced: { title: 'Synced with iCloud' },
  'synced-small': { title: 'Synced with Google Drive', parameters: { cloud: 'drive' }, width: 320 },
  syncing: { title: 'Syncing…', fault: { delayMs: 14_000 } },
  offline: { title: 'Offline', fault: { drop: 'request' } },
  'offline-tablet': { title: 'Offline', fault: { drop: 'request' }, width: 820 },
  unavailable: { title: 'Cloud account unavailable', fault: { status: 401 } },
  connect: { title: 'Cloud account unavailable', parameters: { cloud: 'drive', account: 'none' } },
  'connect-small': { title: 'Cloud account unavailable', parameters: { cloud: 'drive', account: 'none' }, width: 320 },
  error: { title: 'Couldn’t sync', fault: { status: 503, retryAfterSeconds: 60 } },
  'storage-full': { title: 'iCloud is full', fault: { endpoint: 'push', status: 507 } },
};

function openSettings(page: Page, parameters: Record<string, string>) {
  const records = [buildTask(), buildTask(), buildTask()];
  return openApp(page, { path: '/settings', records, parameters: { account: ACCOUNT, ...parameters } });
}

async function captureConfirmation(page: Page, name: string) {
  await captureState(page, `sync-${name}`, 'Sync is paused');
  await getButton(page, 'Review').tap();
  await captureState(page, `sync-${name}-sheet`, 'Not now');
}

for (const [name, { title, fault = {}, parameters, width = 390 }] of Object.entries(STATES)) {
  test(`sync card: ${name}`, async ({ page, memoryServer }) => {
    await page.setViewportSize({ width, height: 844 });
    memoryServer.setFault(fault);
    await openSettings(page, { relay: memoryServer.url, ...parameters });
    await captureState(page, `sync-${name}`, title);
  });
}

test('sync card: newer format', async ({ page, memoryServer }) => {
  memoryServer.getAccount(ACCOUNT).appendBatch({ formatVersion: 2, records: [buildTask()] });
  await openSettings(page, { relay: memoryServer.url });
  await captureState(page, 'sync-newer-format', 'Update Dayhue to sync');
});

test.describe('sync confirmation', () => {
  test.beforeEach(async ({ page, memoryServer }) => {
    await openSettings(page, { relay: memoryServer.url });
    await expect(page.getByText('Synced with iCloud')).toBeVisible();
  });

  test('another account', async ({ page, memoryServer }) => {
    await openSettings(page, { relay: memoryServer.url, account: 'bob' });
    await captureConfirmation(page, 'account-changed');
  });

  test('emptied cloud', async ({ page, memoryServer }) => {
    memoryServer.getAccount(ACCOUNT).emptyCloud();
    await openSettings(page, { relay: memoryServer.url });
    await captureConfirmation(page, 'cloud-emptied');
  });
});
