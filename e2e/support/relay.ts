import { tmpdir } from 'node:os';
import path from 'node:path';

const RELAY_PORT = 8010;

export const RELAY_URL = `http://127.0.0.1:${RELAY_PORT}`;

/** Returns the address of a database of the tests' own, on the server of DATABASE_URL. */
function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost:5432');
  url.pathname = '/dayhue_e2e';
  return url.href;
}

/** Playwright webServer entries that start the real relay for the e2e tests. It inherits REDIS_URL. */
export const relayServers = [
  {
    command: 'poetry -C server run python -m dev.prepare && poetry -C server run python -m dev.relay',
    url: `${RELAY_URL}/health`,
    reuseExistingServer: process.env.PREVIEW_URL !== undefined,
    env: {
      PORT: String(RELAY_PORT),
      DATABASE_URL: buildDatabaseUrl(),
      REDIS_KEY_PREFIX: 'dayhue-e2e',
      DEV_CLOUD_DIRECTORY: path.join(tmpdir(), 'dayhue-e2e-cloud'),
    },
  },
];
