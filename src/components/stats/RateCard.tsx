import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { statsStrings } from '@/constants/strings/stats';
import { SPACING } from '@/constants/theme';
import type { Stats } from '@/services/stats';

import { CompletionBars } from './CompletionBars';
import { Donut } from './Donut';

/** Below this width the chart moves under the donut. */
const MIN_CHART_WIDTH = 140;

export function RateCard({ total, categories, chart }: Stats): ReactNode {
  const { fontScale } = useWindowDimensions();
  const portion = commonStrings.formatPortion(total.doneCount, total.dueCount);
  return (
    <Card style={styles.card}>
      <Donut total={total} categories={categories} />
      <View style={[styles.details, { flexBasis: MIN_CHART_WIDTH * fontScale }]}>
        <Text variant="label">{statsStrings.completionRate}</Text>
        <Text variant="caption" color="secondaryText" style={styles.portion}>
          {total.dueCount > 0 ? statsStrings.formatDone(portion) : statsStrings.nothingDue}
        </Text>
        <CompletionBars {...chart} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  details: { flexGrow: 1, flexShrink: 1 },
  portion: { marginBottom: SPACING.md },
});
