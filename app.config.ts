import type { ConfigContext, ExpoConfig } from 'expo/config';

import type { SyncBuildSettings } from './src/adapters/device/relay';

function readRelayUrl(): string | undefined {
  const relayUrl = process.env.RELAY_URL;
  if (!relayUrl) return undefined;
  if (!/^https?:\/\/[^/]/.test(relayUrl)) throw new Error(`RELAY_URL=${relayUrl} is not an HTTP or HTTPS URL`);
  return relayUrl.replace(/\/+$/, '');
}

/** Adds the sync settings of the build's environment to app.json. */
export default function addSyncSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings: SyncBuildSettings = { relayUrl: readRelayUrl(), cloudKitApiToken: process.env.CLOUDKIT_API_TOKEN };
  return { ...config, extra: { ...config.extra, ...settings } };
}
