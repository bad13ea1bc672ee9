import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_OPTIONS } from './e2e/support/browser';
import { relayServers } from './e2e/support/relay';

const EXPORT_PORT = 8082;

/** PREVIEW_URL selects a preview that is already running. Without it, the dev entry is exported and served. */
const previewUrl = process.env.PREVIEW_URL;
const exportServer = {
  command: `npm run export:preview && sirv dev/dist --single --quiet --port ${EXPORT_PORT}`,
  port: EXPORT_PORT,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    ...PHONE_OPTIONS,
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts' },
  ],
  webServer: previewUrl ? relayServers : [...relayServers, exportServer],
});
