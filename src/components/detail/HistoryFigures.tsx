import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { detailStrings } from '@/constants/strings/detail';
import { statsStrings } from '@/constants/strings/stats';
import type { HistorySummary } from '@/services/taskDetail';

export function HistoryFigures({ history }: { history: HistorySummary }): ReactNode {
  const figures = [
    { label: detailStrings.currentStreak, value: history.currentStreak },
    { label: detailStrings.bestStreak, value: history.bestStreak },
    { label: detailStrings.completed, value: statsStrings.formatRate(history.completionRate) },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}, ${value}`} style={styles.figure}>
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  label: { textAlign: 'center' },
});
