import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { backupStrings } from '@/constants/strings/backup';
import { commonStrings } from '@/constants/strings/common';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { BackupProgress } from '@/types/backup';

const PHASE_ICONS: Record<BackupProgress['phase'], IconName> = {
  exporting: 'tray-arrow-up',
  reading: 'file-search-outline',
  syncing: 'cloud-sync-outline',
  comparing: 'file-compare',
  restoring: 'backup-restore',
};

interface Props {
  progress: BackupProgress;
  /** Without it, the operation cannot be canceled. */
  onCancel?: () => void;
}

export function ProgressState({ progress: { phase, fraction }, onCancel }: Props): ReactNode {
  const colors = useColors();
  const { title, message } = backupStrings.phases[phase];
  const percent = fraction === null ? undefined : Math.floor(100 * fraction);
  return (
    <EmptyState icon={PHASE_ICONS[phase]} title={title} message={message}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.indicator}
      >
        {percent === undefined ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <>
            <View style={[styles.track, { backgroundColor: colors.divider }]}>
              <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
            </View>
            <Text variant="badge" color="secondaryText" style={styles.percent}>
              {commonStrings.formatPercent(percent)}
            </Text>
          </>
        )}
      </View>
      {onCancel && (
        <Button label={commonStrings.cancel} variant="surface" shape="pill" onPress={onCancel} style={styles.cancel} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 240, minHeight: 44, justifyContent: 'center', gap: SPACING.sm },
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  percent: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  cancel: { alignSelf: 'center', marginTop: SPACING.sm },
});
