import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile, type Tone } from '@/components/ui/IconTile';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { Text } from '@/components/ui/Text';
import { backupStrings } from '@/constants/strings/backup';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useExportStatus } from '@/hooks/useExportStatus';

import { useTimestampFormat } from './useTimestampFormat';

interface ActionCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

function ActionCard({ icon, tone, title, message, children }: ActionCardProps): ReactNode {
  return (
    <Card style={styles.stack}>
      <View style={styles.cardHeader}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.cardTexts}>
          <Text role="heading" variant="headerTitle">
            {title}
          </Text>
          <Text variant="detail" color="secondaryText">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <LabelValueRow accessible style={[styles.fact, { borderTopColor: useColors().divider }]}>
      <Text variant="detail">{label}</Text>
      <Text variant="detail" color="secondaryText">
        {value}
      </Text>
    </LabelValueRow>
  );
}

export function BackupStart({ onExport, onChooseFile }: { onExport: () => void; onChooseFile: () => void }): ReactNode {
  const status = useExportStatus();
  const formatTimestamp = useTimestampFormat();
  if (!status) return null;

  return (
    <View style={styles.stack}>
      {status.hasRecords ? (
        <ActionCard icon="tray-arrow-up" title={backupStrings.exportTitle} message={backupStrings.exportMessage}>
          <FactRow
            label={backupStrings.contents}
            value={backupStrings.formatRecordCounts(status.counts) || backupStrings.onlyDeleted}
          />
          <FactRow
            label={backupStrings.lastExport}
            value={status.lastExportedAt ? formatTimestamp(status.lastExportedAt) : backupStrings.never}
          />
          <Button label={backupStrings.exportAction} onPress={onExport} />
        </ActionCard>
      ) : (
        <ActionCard
          icon="tray-arrow-up"
          tone="neutral"
          title={backupStrings.nothingToExportTitle}
          message={backupStrings.nothingToExportMessage}
        />
      )}
      <ActionCard icon="backup-restore" title={backupStrings.restoreTitle} message={backupStrings.restoreMessage}>
        <Button
          label={backupStrings.chooseFile}
          variant={status.hasRecords ? 'tinted' : 'primary'}
          onPress={onChooseFile}
        />
      </ActionCard>
      <Text variant="caption" color="secondaryText" style={styles.note}>
        {backupStrings.privacyNote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  cardHeader: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
  cardTexts: { flex: 1, gap: 2 },
  fact: { paddingTop: SPACING.md, borderTopWidth: 1 },
  note: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
