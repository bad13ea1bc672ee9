import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { backupStrings } from '@/constants/strings/backup';
import { commonStrings } from '@/constants/strings/common';
import { SPACING } from '@/constants/theme';
import { hasChanges } from '@/domain/backup/restorePlan';
import type { RestorePreview } from '@/hooks/useBackupFlow';
import type { Backup } from '@/types/backup';

import { EffectList } from './EffectList';
import { useTimestampFormat } from './useTimestampFormat';

interface Props {
  preview: RestorePreview;
  onConfirm: (backup: Backup) => void;
  onClose: () => void;
}

export function PreviewState({ preview: { fileName, backup, summary }, onConfirm, onClose }: Props): ReactNode {
  const formatTimestamp = useTimestampFormat();
  return (
    <>
      <Notice
        icon="file-document-outline"
        title={backupStrings.formatBackupDate(formatTimestamp(backup.exportedAt))}
        message={fileName}
      />
      {hasChanges(summary) ? (
        <>
          <SectionHeader title={backupStrings.previewTitle} />
          <EffectList summary={summary} stage="planned" />
          <View style={styles.actions}>
            <ButtonRow>
              <Button label={commonStrings.cancel} variant="surface" onPress={onClose} />
              <Button label={backupStrings.restoreAction} onPress={() => onConfirm(backup)} />
            </ButtonRow>
          </View>
        </>
      ) : (
        <EmptyState
          icon="check-all"
          tone="success"
          title={backupStrings.noChangeTitle}
          message={backupStrings.noChangeMessage}
        >
          <Button label={commonStrings.done} onPress={onClose} />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', paddingTop: SPACING.xl },
});
