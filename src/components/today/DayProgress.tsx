import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { todayStrings } from '@/constants/strings/today';
import { RADIUS, SPACING } from '@/constants/theme';
import { applyAlpha } from '@/domain/colors';
import { countOpenTodos, type TodoGroup } from '@/domain/todos';
import { useColorFill } from '@/hooks/useColorFill';

const MAX_TODO_SEGMENTS = 12;

function Segment({ category, todos }: TodoGroup): ReactNode {
  const fillStyle = useColorFill(category.colorHex);
  const donePercent = 100 - (100 * countOpenTodos(todos)) / todos.length;
  return (
    <View
      testID="progress-segment"
      style={[styles.segment, fillStyle, { flex: todos.length, backgroundColor: applyAlpha(category.colorHex, 0.22) }]}
    >
      <View style={[styles.fill, { width: `${donePercent}%`, backgroundColor: category.colorHex }]} />
    </View>
  );
}

/** One segment per to-do, or per category when there are many. */
export function DayProgress({ groups }: { groups: TodoGroup[] }): ReactNode {
  const todos = groups.flatMap((group) => [...group.todos].reverse());
  const doneCount = todos.length - countOpenTodos(todos);
  const segments =
    todos.length > MAX_TODO_SEGMENTS ? groups : todos.map((todo) => ({ category: todo.category, todos: [todo] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={todayStrings.progress}
      aria-valuemin={0}
      aria-valuemax={todos.length}
      aria-valuenow={doneCount}
      style={styles.row}
    >
      {segments.map((segment, index) => (
        <Segment key={index} {...segment} />
      ))}
      <Text variant="caption" color="secondaryText" style={styles.count}>
        {commonStrings.formatPortion(doneCount, todos.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: SPACING.xs, marginBottom: SPACING.sm },
  segment: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%' },
  count: { marginLeft: SPACING.sm, fontVariant: ['tabular-nums'] },
});
