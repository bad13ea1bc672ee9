import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile, type Tone } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { backupStrings } from '@/constants/strings/backup';
import { SPACING } from '@/constants/theme';
import type { RestoreEffect, RestoreSummary } from '@/types/backup';

const EFFECT_ROWS: { effect: RestoreEffect; icon: IconName; tone: Tone }[] = [
  { effect: 'added', icon: 'plus', tone: 'success' },
  { effect: 'revived', icon: 'restore', tone: 'success' },
  { effect: 'updated', icon: 'pencil-outline', tone: 'primary' },
  { effect: 'deleted', icon: 'minus', tone: 'danger' },
  { effect: 'addedToTrash', icon: 'trash-can-outline', tone: 'neutral' },
  { effect: 'kept', icon: 'shield-check-outline', tone: 'neutral' },
];

/** The changes of a restore, before or after it runs. */
export function EffectList({ summary, stage }: { summary: RestoreSummary; stage: 'planned' | 'applied' }): ReactNode {
  return (
    <CardList>
      {EFFECT_ROWS.map(({ effect, icon, tone }) => {
        const counts = summary[effect];
        return (
          counts && (
            <View key={effect} accessible style={styles.row}>
              <IconTile icon={icon} tone={tone} />
              <View style={styles.texts}>
                <Text>{backupStrings.effects[effect][stage]}</Text>
                <Text variant="caption" color="secondaryText">
                  {backupStrings.formatRecordCounts(counts)}
                </Text>
              </View>
            </View>
          )
        );
      })}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
