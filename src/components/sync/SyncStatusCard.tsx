import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/ui/Card';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { syncStrings } from '@/constants/strings/sync';
import { SPACING } from '@/constants/theme';
import { isConfirmationCause } from '@/domain/syncFailure';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { use24HourClock, useToday } from '@/store/deviceState';
import type { CloudProvider, SyncStatus } from '@/types/sync';

import { summarizeSyncStatus } from './syncSummary';
import { UploadConfirmationSheet } from './UploadConfirmationSheet';

/** Keeps the card's height during the first read, so that the rows below it do not move. */
const LOADING_NOTICE: NoticeProps = { icon: 'cloud-outline', tone: 'neutral', title: '' };

export function SyncStatusCard({ provider }: { provider: CloudProvider }): ReactNode {
  const status = useSyncStatus();
  const settings = { provider, today: useToday(), uses24HourClock: use24HourClock() };
  const { startSync, connectAccount } = useSyncActions();
  const [reviewedEpoch, setReviewedEpoch] = useState<string | null>(null);
  if (!status) return <Notice {...LOADING_NOTICE} />;

  function selectAction({ failureCause, unconfirmedEpoch }: SyncStatus): { label: string; onPress: () => void } {
    if (unconfirmedEpoch) return { label: syncStrings.review, onPress: () => setReviewedEpoch(unconfirmedEpoch) };
    if (failureCause === 'noAccount' && provider === 'drive')
      return { label: syncStrings.connect, onPress: connectAccount };
    return { label: failureCause ? commonStrings.retry : syncStrings.syncNow, onPress: startSync };
  }

  const { explanation, ...summary } = summarizeSyncStatus(status, settings);
  const isRetrying = status.syncState === 'syncing' && status.failureCause !== null;
  return (
    <>
      <CardList dividerInset={SPACING.md}>
        <Notice {...summary} action={{ ...selectAction(status), isBusy: isRetrying }} />
        {explanation !== undefined && (
          <Text variant="caption" color="secondaryText" style={styles.explanation}>
            {explanation}
          </Text>
        )}
      </CardList>
      {isConfirmationCause(status.failureCause) &&
        reviewedEpoch !== null &&
        reviewedEpoch === status.unconfirmedEpoch && (
          <UploadConfirmationSheet
            provider={provider}
            cause={status.failureCause}
            epoch={reviewedEpoch}
            onClose={() => setReviewedEpoch(null)}
          />
        )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: SPACING.md },
});
