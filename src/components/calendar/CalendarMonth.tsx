import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MonthGrid } from '@/components/pickers/MonthGrid';
import { Card } from '@/components/ui/Card';
import { SPACING, TABLET_MIN_WIDTH } from '@/constants/theme';
import { getMonthGridRange } from '@/domain/dates';
import { useCalendarMarks } from '@/hooks/queries';
import { useWeekStart } from '@/store/preferences';

import { CalendarDay } from './CalendarDay';
import type { CalendarSelection } from './useCalendarSelection';

/** The smallest window in which a day has room for titles. */
const MIN_SIZE_FOR_TITLES = { width: TABLET_MIN_WIDTH, height: 700 };

export function CalendarMonth({ selectedDate, selectDate, pageMonth }: CalendarSelection): ReactNode {
  const marksByDate = useCalendarMarks(getMonthGridRange(selectedDate, useWeekStart()));
  const { width, height } = useWindowDimensions();
  const showsTitles = width >= MIN_SIZE_FOR_TITLES.width && height >= MIN_SIZE_FOR_TITLES.height;
  return (
    <Card style={[styles.card, showsTitles && styles.fill]}>
      <MonthGrid
        month={selectedDate}
        onPage={pageMonth}
        fillsHeight={showsTitles}
        renderDay={(date, isInMonth) => (
          <CalendarDay
            date={date}
            isInMonth={isInMonth}
            isSelected={date === selectedDate}
            marks={marksByDate?.[date]}
            showsTitles={showsTitles}
            onSelect={selectDate}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  fill: { flex: 1 },
});
