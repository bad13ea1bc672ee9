import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/IconTile';
import { CLOUD_NAMES, getFailureStrings, syncStrings } from '@/constants/strings/sync';
import { toLocalTime } from '@/domain/clockTime';
import { formatShortDate, formatTime } from '@/domain/dateFormat';
import { toLocalDate } from '@/domain/dates';
import type { IsoDate, Timestamp } from '@/types/dates';
import type { CloudProvider, FailureCause, SyncStatus } from '@/types/sync';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export interface SyncSummary extends Appearance {
  title: string;
  message: string;
  /** What a failure means, and what the user can do about it. */
  explanation?: string;
}

interface DisplaySettings {
  provider: CloudProvider;
  today: IsoDate;
  uses24HourClock: boolean;
}

const ERROR_APPEARANCE: Appearance = { icon: 'cloud-alert-outline', tone: 'danger' };
const FAILURE_APPEARANCES: Partial<Record<FailureCause, Appearance>> = {
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  noAccount: { icon: 'cloud-question-outline', tone: 'streak' },
  accountChanged: { icon: 'account-switch-outline', tone: 'streak' },
  cloudEmptied: { icon: 'cloud-upload-outline', tone: 'streak' },
  newerFormat: { icon: 'cellphone-arrow-down', tone: 'streak' },
};

function formatLastSync(lastSyncAt: Timestamp | null, { today, uses24HourClock }: DisplaySettings): string {
  if (lastSyncAt === null) return syncStrings.notSyncedYet;
  const date = toLocalDate(lastSyncAt);
  const time = formatTime(toLocalTime(lastSyncAt), uses24HourClock);
  return syncStrings.formatLastSync(date === today ? time : `${formatShortDate(date, today)}, ${time}`);
}

export function summarizeSyncStatus(status: SyncStatus, settings: DisplaySettings): SyncSummary {
  const { syncState, failureCause, lastSyncAt, pendingCount } = status;
  const cloudName = CLOUD_NAMES[settings.provider];
  const message = pendingCount > 0 ? syncStrings.formatPending(pendingCount) : formatLastSync(lastSyncAt, settings);
  if (failureCause) {
    const { title, message: explanation } = getFailureStrings(settings.provider)[failureCause];
    return { ...(FAILURE_APPEARANCES[failureCause] ?? ERROR_APPEARANCE), title, message, explanation };
  }
  if (syncState === 'idle' && lastSyncAt !== null && pendingCount === 0) {
    return { icon: 'cloud-check-outline', tone: 'success', title: syncStrings.formatSynced(cloudName), message };
  }
  // Changes that wait while nothing has failed are at most a debounce delay away from their sync.
  return { icon: 'cloud-sync-outline', tone: 'primary', title: syncStrings.syncing, message };
}
