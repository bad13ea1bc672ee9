import { range } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { detailStrings } from '@/constants/strings/detail';
import { todoStrings } from '@/constants/strings/todo';
import { SPACING } from '@/constants/theme';
import { formatWeekday } from '@/domain/dateFormat';
import { DAYS_PER_WEEK, getStartOfWeek, listWeekdays, toDayNumber } from '@/domain/dates';
import { useColorFill } from '@/hooks/useColorFill';
import { useColors } from '@/hooks/useColors';
import type { HistorySummary } from '@/services/taskDetail';
import { useToday } from '@/store/deviceState';
import { useWeekStart } from '@/store/preferences';
import type { DayNumber } from '@/types/dates';
import type { Todo } from '@/types/todos';

import { HistoryFigures } from './HistoryFigures';

type CellKind = 'done' | 'skipped' | 'missed' | 'dueToday' | 'notDue' | 'future';

const WEEK_COUNT = 16;
const LEGEND: { kind: CellKind; label: string }[] = [
  { kind: 'done', label: commonStrings.done },
  { kind: 'missed', label: todoStrings.missed },
  { kind: 'skipped', label: todoStrings.skipped },
];

function useCellStyles(colorHex: string): Record<CellKind, ViewStyle> {
  const colors = useColors();
  return {
    done: useColorFill(colorHex),
    skipped: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondaryText },
    missed: { backgroundColor: colors.chartNeutral, opacity: 0.6 },
    dueToday: { borderWidth: 2, borderColor: colorHex },
    notDue: { backgroundColor: colors.divider, transform: [{ scale: 0.3 }] },
    future: {},
  };
}

/** The streaks, and a grid of recent occurrences with one column per week. */
export function HistoryCard({ todo, history }: { todo: Todo; history: HistorySummary }): ReactNode {
  const today = useToday();
  const cellStyles = useCellStyles(todo.category.colorHex);
  const currentDay = toDayNumber(today);
  const weekStart = useWeekStart();
  const firstDay = toDayNumber(getStartOfWeek(today, weekStart)) - (WEEK_COUNT - 1) * DAYS_PER_WEEK;
  const recentEntries = history.entries.slice(0, WEEK_COUNT * DAYS_PER_WEEK);
  const statuses = new Map(recentEntries.map((entry) => [entry.day, entry.status]));

  function getCellKind(day: DayNumber): CellKind {
    const status = statuses.get(day);
    if (!status) return day > currentDay ? 'future' : 'notDue';
    if (status !== 'open') return status;
    return day === currentDay ? 'dueToday' : 'missed';
  }

  return (
    <>
      <SectionHeader title={detailStrings.history} note={detailStrings.formatRecentWeeks(WEEK_COUNT)} />
      <Card style={styles.card}>
        <HistoryFigures history={history} />
        <View aria-hidden style={styles.grid}>
          {listWeekdays(weekStart).map((weekday, dayIndex) => (
            <View key={weekday} style={styles.gridRow}>
              <Text variant="tab" color="secondaryText" allowFontScaling={false} style={styles.weekday}>
                {formatWeekday(weekday, 'short').charAt(0)}
              </Text>
              {range(WEEK_COUNT).map((weekIndex) => (
                <View
                  key={weekIndex}
                  style={[styles.cell, cellStyles[getCellKind(firstDay + weekIndex * DAYS_PER_WEEK + dayIndex)]]}
                />
              ))}
            </View>
          ))}
        </View>
        <View style={styles.footer}>
          {LEGEND.map(({ kind, label }) => (
            <View key={kind} aria-hidden style={styles.legendEntry}>
              <View style={[styles.legendCell, cellStyles[kind]]} />
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
            </View>
          ))}
          <Touchable
            label={detailStrings.seeAll}
            onPress={() => router.navigate({ pathname: '/history/[id]', params: { id: todo.taskId } })}
            style={styles.link}
          >
            <Text variant="badge" color="primary">
              {detailStrings.seeAll}
            </Text>
          </Touchable>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  grid: { alignSelf: 'center', width: '100%', maxWidth: 460, gap: 3, marginTop: SPACING.md },
  gridRow: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  weekday: { width: 14 },
  // A basis below the width of its borders would make an outlined cell wider than the others.
  cell: { flexGrow: 1, flexBasis: 4, aspectRatio: 1, borderRadius: 5, borderWidth: 0 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendCell: { width: 11, height: 11, borderRadius: 3 },
  link: { marginLeft: 'auto', alignItems: 'flex-end', justifyContent: 'center' },
});
