import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { startHttpServer } from '@dev/syncServer/httpServer';
import { createMemoryServer, type MemoryServer } from '@dev/syncServer/memoryServer';

import { test as appTest, expect, openApp, watchPage } from './app';
import { RELAY_URL } from './relay';

interface SyncFixtures {
  /** Opens the app in a new browser context. The devices of a test share a new account on the real relay. */
  openSyncedDevice: (options?: Parameters<typeof openApp>[1]) => Promise<Page>;
  /** An in-memory server of the test's own, for faults. */
  memoryServer: MemoryServer & { url: string };
}

export const test = appTest.extend<SyncFixtures>({
  openSyncedDevice: async ({ browser }, runTest) => {
    const account = randomUUID();
    const devices: { page: Page; listViolations: () => string[] }[] = [];
    await runTest(async (options) => {
      const page = await browser.newPage();
      devices.push({ page, listViolations: watchPage(page) });
      const parameters = { relay: RELAY_URL, account, ...options?.parameters };
      await Promise.all([waitForLiveUpdates(page), openApp(page, { ...options, parameters })]);
      return page;
    });
    await Promise.all(devices.map(({ page }) => page.close()));
    expect(devices.flatMap(({ listViolations }) => listViolations())).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
  memoryServer: async ({}, runTest) => {
    const server = createMemoryServer();
    const { url, stopServer } = await startHttpServer(server, 0);
    await runTest({ ...server, url });
    stopServer();
  },
});

/** Resolves at the relay's next `ready` event. The app opens its socket after a successful sync. */
function waitForLiveUpdates(page: Page) {
  return new Promise((resolve) =>
    page.on('websocket', (socket) => socket.url().endsWith('/sync/events') && socket.once('framereceived', resolve)),
  );
}

/** Moves the app to the foreground or the background. react-native-web derives `AppState` from page visibility. */
export async function setForeground(page: Page, isForeground: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
