import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { statsStrings } from '@/constants/strings/stats';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColorFill } from '@/hooks/useColorFill';
import { useColors } from '@/hooks/useColors';
import { useEntryProgress } from '@/hooks/useEntryProgress';
import type { CategoryProgress } from '@/services/stats';

function CategoryBar({ category, doneCount, dueCount }: CategoryProgress): ReactNode {
  const colors = useColors();
  const fillStyle = useColorFill(category.colorHex);
  const progress = useEntryProgress();
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const portion = commonStrings.formatPortion(doneCount, dueCount);
  return (
    <View accessible role="group" aria-label={`${category.name}, ${statsStrings.formatDone(portion)}`}>
      <View style={styles.labels}>
        <Text variant="detail" style={styles.name}>
          {category.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {portion}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.controlBackground }]}>
        <Animated.View style={[styles.fill, fillStyle, { width: `${(100 * doneCount) / dueCount}%` }, growStyle]} />
      </View>
    </View>
  );
}

export function CategoryBars({ categories }: { categories: CategoryProgress[] }): ReactNode {
  if (categories.length === 0) return null;
  return (
    <>
      <SectionHeader title={statsStrings.categories} />
      <Card style={styles.card}>
        {categories.map((progress) => (
          <CategoryBar key={progress.category.id} {...progress} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 6 },
  name: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill, transformOrigin: 'left' },
});
