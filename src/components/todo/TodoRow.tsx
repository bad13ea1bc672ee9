import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorBar } from '@/components/ui/ColorBar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { todoStrings } from '@/constants/strings/todo';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useCompletion } from '@/hooks/useCompletion';
import { usePrefetch } from '@/hooks/usePrefetch';
import { openDetail } from '@/navigation/detailRoute';
import { use24HourClock, useToday } from '@/store/deviceState';
import { useWeekStart } from '@/store/preferences';
import type { Todo } from '@/types/todos';

import { CompletableTitle } from './CompletableTitle';
import { StreakBadge } from './StreakBadge';
import { SwipeActions } from './SwipeActions';
import { TodoCheckbox } from './TodoCheckbox';
import { listTodoFacts, type TodoFact } from './todoFacts';
import { useRowActions } from './useRowActions';

function Fact({ icon, text, isAlert }: TodoFact): ReactNode {
  const color = isAlert ? 'danger' : 'secondaryText';
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

function describeRow(todo: Todo, facts: TodoFact[]): string {
  const streak = todo.streak > 0 ? [todoStrings.formatStreak(todo.streak)] : [];
  return [todo.title, todo.category.name, ...facts.map((fact) => fact.spokenText ?? fact.text), ...streak].join(', ');
}

/** Compares props by value, because each read of a list creates new objects for its unchanged rows. */
export const TodoRow = memo(function TodoRow({ todo, showsDate }: { todo: Todo; showsDate: boolean }): ReactNode {
  const { taskId, occurrenceDate, category } = todo;
  const colors = useColors();
  const today = useToday();
  const { isDone, toggleDone } = useCompletion({ taskId, occurrenceDate }, todo.status === 'done');
  const { prefetchDetail } = usePrefetch();
  const actions = useRowActions(todo);
  const facts = listTodoFacts(todo, { today, showsDate, weekStart: useWeekStart(), uses24HourClock: use24HourClock() });

  return (
    <SwipeActions rowKey={todo.key} actions={actions}>
      <View testID="todo-row" style={[styles.row, { backgroundColor: colors.surface }]}>
        <ColorBar colorHex={category.colorHex} />
        <TodoCheckbox todo={todo} label={todo.title} isDone={isDone} toggleDone={toggleDone} />
        <Touchable
          label={describeRow(todo, facts)}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={(event) =>
            actions.find(({ name }) => name === event.nativeEvent.actionName)?.onPress()
          }
          onPressIn={() => prefetchDetail(taskId, occurrenceDate)}
          onPress={() => openDetail(taskId, occurrenceDate)}
          style={styles.content}
        >
          <View style={styles.texts}>
            <CompletableTitle title={todo.title} isDone={isDone} />
            {facts.length > 0 && (
              <View style={styles.facts}>
                {facts.map((fact) => (
                  <Fact key={fact.icon} {...fact} />
                ))}
              </View>
            )}
          </View>
          <StreakBadge streak={todo.streak} />
        </Touchable>
      </View>
    </SwipeActions>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 54 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
    paddingLeft: 2,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1, gap: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  fact: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  factText: { flexShrink: 1 },
});
