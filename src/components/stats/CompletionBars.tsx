import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { statsStrings } from '@/constants/strings/stats';
import { SPACING } from '@/constants/theme';
import { formatDate } from '@/domain/dateFormat';
import type { ChartUnit, CompletionChart } from '@/domain/stats';
import { useColors } from '@/hooks/useColors';
import { useEntryProgress } from '@/hooks/useEntryProgress';
import type { IsoDate } from '@/types/dates';

const CHART_HEIGHT = 52;
const MIN_BAR_HEIGHT = 2;
/** With more bars than this, only the first and the last have a label. */
const MAX_LABELED_BARS = 7;
/** With more bars than this, a label has room for one letter. */
const MAX_NAMED_BARS = 5;
const DATE_TEMPLATES: Record<ChartUnit, string> = { day: 'MMM D', month: 'MMM YYYY', year: 'YYYY' };

function formatBarLabel(date: IsoDate, unit: ChartUnit, barCount: number): string {
  if (unit === 'year') return formatDate(date, '’YY');
  const name = formatDate(date, unit === 'day' ? 'ddd' : 'MMM');
  return barCount > MAX_NAMED_BARS ? name.charAt(0) : name;
}

/** Completions over time. */
export function CompletionBars({ unit, bars }: CompletionChart): ReactNode {
  const colors = useColors();
  const progress = useEntryProgress();
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
  const maxCount = Math.max(1, ...bars.map((bar) => bar.doneCount));
  const isDense = bars.length > MAX_LABELED_BARS;
  const gap = isDense ? 1 : SPACING.xs;
  const dateLabels = bars.map((bar) => formatDate(bar.startDate, DATE_TEMPLATES[unit]));
  const axisLabels = isDense
    ? [dateLabels[0], dateLabels.at(-1)]
    : bars.map((bar) => formatBarLabel(bar.startDate, unit, bars.length));
  const spokenValues = bars.map((bar, index) => `${dateLabels[index]}: ${bar.doneCount}`);

  return (
    <View accessible role="img" aria-label={[statsStrings.chartTitles[unit], ...spokenValues].join(', ')}>
      <Animated.View style={[styles.bars, { gap }, growStyle]}>
        {bars.map(({ startDate, doneCount }) => {
          const height = Math.max(MIN_BAR_HEIGHT, (doneCount / maxCount) * CHART_HEIGHT);
          return <View key={startDate} style={[styles.bar, { height, backgroundColor: colors.chartNeutral }]} />;
        })}
      </Animated.View>
      <View style={[styles.axis, { gap }]}>
        {axisLabels.map((label, index) => (
          <Text
            key={index}
            variant="tab"
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
            style={!isDense && styles.barLabel}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    height: CHART_HEIGHT,
    transformOrigin: 'bottom',
  },
  bar: { flex: 1, maxWidth: 24, borderRadius: 5 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
  barLabel: { flex: 1, textAlign: 'center' },
});
