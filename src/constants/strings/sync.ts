import type { CloudProvider, ConfirmationCause, FailureCause } from '@/types/sync';

import { formatCount } from './common';

export const CLOUD_NAMES: Record<CloudProvider, string> = { icloud: 'iCloud', drive: 'Google Drive' };

export const syncStrings = {
  localOnlyTitle: 'On this device only',
  localOnlyMessage: 'This version of Dayhue doesn’t sync. Use Backup to keep a copy of your to-dos.',
  syncing: 'Syncing…',
  notSyncedYet: 'Not synced yet',
  syncNow: 'Sync now',
  connect: 'Connect',
  connectFailed: 'Couldn’t connect that account. Please try again.',
  review: 'Review',
  paused: 'Sync is paused',
  formatSynced: (cloud: string): string => `Synced with ${cloud}`,
  formatLastSync: (time: string): string => `Last synced ${time}`,
  formatPending: (count: number): string => `${formatCount(count, 'change')} waiting`,
} as const;

interface Explanation {
  title: string;
  message: string;
}

export function getFailureStrings(provider: CloudProvider): Record<FailureCause, Explanation> {
  const cloud = CLOUD_NAMES[provider];
  const failed = 'Couldn’t sync';
  return {
    offline: { title: 'Offline', message: 'Everything still works here, and syncs when the connection is back.' },
    noAccount: {
      title: 'Cloud account unavailable',
      message:
        provider === 'drive'
          ? 'Your to-dos stay on this device. Connect a Google account to sync them through your own Google Drive.'
          : 'Your to-dos stay on this device. To sync them, sign in to iCloud in the Settings app and turn it on for Dayhue.',
    },
    timeout: { title: failed, message: 'The connection is too slow right now. Dayhue will keep trying.' },
    serviceFailure: { title: failed, message: `${cloud} sync isn’t responding right now. Dayhue will keep trying.` },
    storageFull: {
      title: `${cloud} is full`,
      message: `Free up some space in ${cloud} to sync again. Your changes are safe on this device.`,
    },
    invalidRecord: {
      title: failed,
      message: 'A change wasn’t accepted. It is safe on this device. Check for an update to Dayhue.',
    },
    newerFormat: {
      title: 'Update Dayhue to sync',
      message: 'Another of your devices has a newer version. Update the app here to catch up.',
    },
    deviceFailure: {
      title: failed,
      message: 'Something went wrong on this device. Check that it has free space. Dayhue will keep trying.',
    },
    accountChanged: {
      title: syncStrings.paused,
      message: `This device now uses a different ${cloud} account. Nothing is sent until you decide.`,
    },
    cloudEmptied: {
      title: syncStrings.paused,
      message: `Your to-dos were removed from ${cloud}. Nothing is sent until you decide.`,
    },
  };
}

export function getConfirmationStrings(
  provider: CloudProvider,
): Record<ConfirmationCause, Explanation & { confirmLabel: string }> {
  const cloud = CLOUD_NAMES[provider];
  return {
    accountChanged: {
      title: 'Sync with this account?',
      message: `This isn’t the ${cloud} account you last synced with. The to-dos on this device will be uploaded to it and merged with any that are there. Everyone who uses that account will see them.`,
      confirmLabel: 'Merge and sync',
    },
    cloudEmptied: {
      title: 'Upload your to-dos again?',
      message: `Dayhue’s data was removed from ${cloud}. Everything is still on this device. Upload it to start syncing again.`,
      confirmLabel: 'Upload and sync',
    },
  };
}
