import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { statsStrings } from '@/constants/strings/stats';
import { calculateCompletionRate } from '@/domain/stats';
import { useColors } from '@/hooks/useColors';
import { useEntryProgress } from '@/hooks/useEntryProgress';
import type { Stats } from '@/services/stats';

const SIZE = 128;
const STROKE_WIDTH = 14;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const ARC_GAP = 2;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function Arc({ colorHex, offset, length }: { colorHex: string; offset: number; length: number }): ReactNode {
  const progress = useEntryProgress();
  const animatedProps = useAnimatedProps(() => ({
    strokeDasharray: [length * progress.get(), CIRCUMFERENCE],
    strokeDashoffset: -offset * progress.get(),
  }));
  return <AnimatedCircle {...RING} stroke={colorHex} animatedProps={animatedProps} />;
}

/** The completion rate, with one arc for the completions of each category. */
export function Donut({ total, categories }: Pick<Stats, 'total' | 'categories'>): ReactNode {
  const colors = useColors();
  const rateLabel = statsStrings.formatRate(calculateCompletionRate(total));
  const parts = categories.filter((part) => part.doneCount > 0);
  const gap = parts.length > 1 ? ARC_GAP : 0;
  const toArcLength = (count: number): number => (count / total.dueCount) * CIRCUMFERENCE;

  return (
    <View accessible role="img" aria-label={`${statsStrings.completionRate}, ${rateLabel}`} style={styles.donut}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.controlBackground} />
          {parts.map(({ category, doneCount }, index) => (
            <Arc
              key={category.id}
              colorHex={category.colorHex}
              offset={toArcLength(sumBy(parts.slice(0, index), (part) => part.doneCount))}
              length={Math.max(1, toArcLength(doneCount) - gap)}
            />
          ))}
        </Svg>
      </View>
      <Text variant="screenTitle" maxFontSizeMultiplier={1}>
        {rateLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
