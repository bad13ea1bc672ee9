import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SyncError } from '@/domain/syncFailure';

import {
  connectCloudAccount,
  fetchCloudToken,
  invalidateCloudToken,
  isCloudNetworkError,
} from '../../../modules/cloud-identity';
import type { RelayAccess } from '../relay';
import { createDeviceNetwork } from './network';

/** The `extra` values that app.config.ts embeds in a build. */
export interface SyncBuildSettings {
  relayUrl?: string;
  cloudKitApiToken?: string;
}

export function createDeviceRelayAccess(): RelayAccess {
  const { relayUrl, cloudKitApiToken = '' }: SyncBuildSettings = Constants.expoConfig?.extra ?? {};
  return {
    ...createDeviceNetwork(),
    url: relayUrl,
    identity: {
      provider: Platform.OS === 'android' ? 'drive' : 'icloud',
      fetchToken: () =>
        fetchCloudToken(cloudKitApiToken).catch((error: unknown) => {
          throw isCloudNetworkError(error) ? new SyncError('offline') : error;
        }),
      invalidateToken: invalidateCloudToken,
      connectAccount: connectCloudAccount,
    },
  };
}
