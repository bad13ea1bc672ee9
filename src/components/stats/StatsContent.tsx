import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StreakBadge } from '@/components/todo/StreakBadge';
import { CardRow } from '@/components/ui/Card';
import { ColorBar } from '@/components/ui/ColorBar';
import { Notice } from '@/components/ui/Notice';
import { useScrollPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { statsStrings } from '@/constants/strings/stats';
import { todoStrings } from '@/constants/strings/todo';
import { SPACING } from '@/constants/theme';
import { openDetail } from '@/navigation/detailRoute';
import type { Stats, TaskStreaks } from '@/services/stats';

import { CategoryBars } from './CategoryBars';
import { RateCard } from './RateCard';

function StreakRow({ taskId, title, colorHex, currentStreak, bestStreak, hasEnded }: TaskStreaks): ReactNode {
  const bestLabel = statsStrings.formatBest(bestStreak);
  return (
    <Touchable
      label={[title, hasEnded ? todoStrings.ended : todoStrings.formatStreak(currentStreak), bestLabel].join(', ')}
      onPress={() => openDetail(taskId)}
      style={styles.row}
    >
      <ColorBar colorHex={colorHex} />
      <View style={styles.texts}>
        <Text>{title}</Text>
        <Text variant="caption" color="secondaryText">
          {hasEnded ? `${bestLabel} · ${todoStrings.ended}` : bestLabel}
        </Text>
      </View>
      {!hasEnded && <StreakBadge streak={currentStreak} />}
    </Touchable>
  );
}

export function StatsContent({ stats }: { stats: Stats }): ReactNode {
  return (
    <FlashList
      data={stats.streaks}
      keyExtractor={(streaks) => streaks.taskId}
      contentContainerStyle={useScrollPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <RateCard {...stats} />
          <CategoryBars categories={stats.categories} />
          <SectionHeader title={statsStrings.streaks} />
        </>
      }
      ListEmptyComponent={
        <Notice icon="fire" tone="streak" title={statsStrings.noStreaksTitle} message={statsStrings.noStreaksMessage} />
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === stats.streaks.length - 1} dividerInset={SPACING.lg}>
          <StreakRow {...item} />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingRight: SPACING.md },
  texts: { flex: 1, paddingVertical: 10 },
});
