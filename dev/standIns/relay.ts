import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createDeviceNetwork } from '@/adapters/device/network';
import type { RelayAccess } from '@/adapters/relay';
import { createId } from '@/domain/ids';
import type { CloudProvider } from '@/types/sync';

import { getLaunchParameter } from '../launchParameters';
import { DEV_RELAY_URL, TEST_TOKEN_PREFIX } from '../syncServer/addresses';

export const NO_RELAY = 'none';
export const NO_ACCOUNT = 'none';

export interface BuildSettings {
  relayUrl: string;
  provider: CloudProvider;
}

/** Stands for the settings of a build. Session storage outlives a reload and a reset. `?relay=` and `?cloud=` set them. */
export const useBuildSettings = create(
  persist((): BuildSettings => ({ relayUrl: DEV_RELAY_URL, provider: 'icloud' }), {
    name: 'dayhue.buildSettings',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

/**
 * `account` is `null` for `privateAccount`, which is random: a new or reset preview starts with an empty cloud.
 * `?account=` sets it.
 */
export const useTestAccount = create(
  persist((): { account: string | null; privateAccount: string } => ({ account: null, privateAccount: createId() }), {
    name: 'dayhue.account',
  }),
);

useBuildSettings.setState(({ relayUrl, provider }) => ({
  relayUrl: getLaunchParameter('relay') ?? relayUrl,
  provider: (getLaunchParameter('cloud') ?? provider) === 'drive' ? 'drive' : 'icloud',
}));
useTestAccount.setState(({ account }) => ({ account: getLaunchParameter('account') ?? account }));

/** Returns the name that follows the prefix of a test token, or `null` when no account is signed in. */
export function getAccountName(): string | null {
  const { account, privateAccount } = useTestAccount.getState();
  return account === NO_ACCOUNT ? null : encodeURIComponent(account ?? privateAccount);
}

const { relayUrl, provider } = useBuildSettings.getState();

export const previewRelayAccess: RelayAccess = {
  ...createDeviceNetwork(),
  url: relayUrl === NO_RELAY ? undefined : relayUrl,
  identity: {
    provider,
    fetchToken: async () => {
      const accountName = getAccountName();
      return accountName ? TEST_TOKEN_PREFIX + accountName : null;
    },
    // Test tokens are not cached.
    invalidateToken: async () => undefined,
    connectAccount: async () => {
      if (!getAccountName()) useTestAccount.setState({ account: null });
      return true;
    },
  },
};
