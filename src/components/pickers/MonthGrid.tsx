import { chunk } from 'es-toolkit/array';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatWeekday } from '@/domain/dateFormat';
import { DAYS_PER_WEEK, getMonthGridRange, listDates, listWeekdays } from '@/domain/dates';
import { useWeekStart } from '@/store/preferences';
import type { IsoDate } from '@/types/dates';

interface Props {
  /** Any date of the month. */
  month: IsoDate;
  renderDay: (date: IsoDate, isInMonth: boolean) => ReactNode;
  /** Called with -1 or 1 after a swipe. */
  onPage: (monthOffset: number) => void;
  /** Stretches the weeks to the height of the parent. */
  fillsHeight?: boolean;
}

const PAGE_SWIPE_DISTANCE = 48;
const FADE_DISTANCE = 240;

export function MonthGrid({ month, renderDay, onPage, fillsHeight }: Props): ReactNode {
  const weekStart = useWeekStart();
  const weeks = chunk(listDates(getMonthGridRange(month, weekStart)), DAYS_PER_WEEK);
  const offset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate((event) => offset.set(event.translationX / 2))
    .onEnd((event) => {
      if (Math.abs(event.translationX) >= PAGE_SWIPE_DISTANCE) {
        scheduleOnRN(onPage, -Math.sign(event.translationX));
        // The new month enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: 220 }));
    });

  return (
    <View style={[styles.container, fillsHeight && styles.fill]}>
      <View aria-hidden style={styles.week}>
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View testID="month-grid" style={[fillsHeight && styles.fill, swipeStyle]}>
          {/* Keyed by index, so that a month change updates the cells instead of remounting them. */}
          {weeks.map((dates, weekIndex) => (
            <View key={weekIndex} style={[styles.week, fillsHeight && styles.fill]}>
              {dates.map((date, dayIndex) => (
                <Fragment key={dayIndex}>{renderDay(date, date.slice(0, 7) === month.slice(0, 7))}</Fragment>
              ))}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.sm, textAlign: 'center' },
});
