import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatsContent } from '@/components/stats/StatsContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { shellStrings } from '@/constants/strings/shell';
import { statsStrings } from '@/constants/strings/stats';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { StatsPeriod } from '@/domain/stats';
import { useStats } from '@/hooks/queries';

export default function StatsScreen(): ReactNode {
  const [period, setPeriod] = useState<StatsPeriod>('week');
  const stats = useStats(period);
  return (
    <Screen>
      <TabHeader title={statsStrings.title} />
      {stats?.hasCompletions && (
        <>
          <View style={styles.period}>
            <SegmentedControl
              label={statsStrings.period}
              options={statsStrings.periods}
              value={period}
              onChange={setPeriod}
            />
          </View>
          <StatsContent stats={stats} />
        </>
      )}
      {stats && !stats.hasCompletions && (
        <ScreenScrollView>
          <EmptyState icon="chart-donut" title={statsStrings.emptyTitle} message={statsStrings.emptyMessage}>
            <Button label={shellStrings.goToToday} variant="tinted" onPress={() => router.navigate('/')} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { paddingTop: SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
