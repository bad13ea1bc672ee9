import { type ReactNode, useState } from 'react';

import { openServiceContext } from '@/services/context';
import { syncOnce } from '@/services/sync/syncOnce';

import { previewAdapters } from '../previewAdapters';
import { PanelButton, PanelSection } from './PanelSection';
import {
  type BuildSettings,
  getAccountName,
  NO_ACCOUNT,
  NO_RELAY,
  useBuildSettings,
  useTestAccount,
} from '../standIns/relay';
import { DEV_RELAY_URL, MEMORY_SERVER_URL } from '../syncServer/addresses';
import type { Fault } from '../syncServer/memoryServer';

const ACCOUNTS = { Private: null, Alice: 'alice', Bob: 'bob', 'No account': NO_ACCOUNT };
const RELAY_URLS = { Relay: DEV_RELAY_URL, 'In-memory server': MEMORY_SERVER_URL, 'No relay': NO_RELAY };
const FAULTS: Record<string, Fault> = {
  'No fault': {},
  'Delay 3 s': { delayMs: 3000 },
  'Delay 20 s': { delayMs: 20_000 },
  'Drop requests': { drop: 'request' },
  'Drop push responses': { endpoint: 'push', drop: 'response' },
  'Return 401': { status: 401 },
  'Return 429': { status: 429, retryAfterSeconds: 30 },
  'Storage full': { endpoint: 'push', status: 507 },
};

async function runSync(): Promise<void> {
  await syncOnce(await openServiceContext(previewAdapters));
}

function selectAccount(account: string | null): void {
  useTestAccount.setState({ account });
  void runSync();
}

/** The app reads its build settings once, at launch. */
function relaunchWith(settings: Partial<BuildSettings>): void {
  useBuildSettings.setState(settings);
  window.location.reload();
}

function FaultSection(): ReactNode {
  const [note, setNote] = useState<string>();

  async function sendCommand(label: string, path: string, request: RequestInit): Promise<void> {
    const response = await fetch(MEMORY_SERVER_URL + path, request).catch(() => null);
    setNote(response ? label : 'Run npm run dev:memory-server');
    await runSync();
  }

  return (
    <PanelSection title="Server faults" note={note}>
      {Object.entries(FAULTS).map(([label, fault]) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => void sendCommand(label, '/fault', { method: 'PUT', body: JSON.stringify(fault) })}
        />
      ))}
      <PanelButton
        label="Empty the cloud"
        onPress={() => void sendCommand('Cloud emptied', `/cloud?account=${getAccountName()}`, { method: 'DELETE' })}
      />
    </PanelSection>
  );
}

export function SyncSection(): ReactNode {
  const { relayUrl, provider } = useBuildSettings();
  const selectedAccount = useTestAccount((state) => state.account);
  return (
    <>
      <PanelSection title="Cloud account">
        {Object.entries(ACCOUNTS).map(([label, account]) => (
          <PanelButton
            key={label}
            label={label}
            isSelected={account === selectedAccount}
            onPress={() => selectAccount(account)}
          />
        ))}
        <PanelButton
          label="As on Android"
          isSelected={provider === 'drive'}
          onPress={() => relaunchWith({ provider: provider === 'drive' ? 'icloud' : 'drive' })}
        />
      </PanelSection>
      <PanelSection title="Sync server">
        {Object.entries(RELAY_URLS).map(([label, url]) => (
          <PanelButton
            key={label}
            label={label}
            isSelected={url === relayUrl}
            onPress={() => relaunchWith({ relayUrl: url })}
          />
        ))}
      </PanelSection>
      {relayUrl === MEMORY_SERVER_URL && <FaultSection />}
    </>
  );
}
