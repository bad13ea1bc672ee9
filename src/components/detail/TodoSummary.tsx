import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompletableTitle } from '@/components/todo/CompletableTitle';
import { StreakBadge } from '@/components/todo/StreakBadge';
import { TodoCheckbox } from '@/components/todo/TodoCheckbox';
import { Chip } from '@/components/ui/Chip';
import { dateStrings } from '@/constants/strings/dates';
import { SPACING } from '@/constants/theme';
import { formatRelativeDate, formatRepeat, formatTime } from '@/domain/dateFormat';
import { useCompletion } from '@/hooks/useCompletion';
import type { TaskDetail } from '@/services/taskDetail';
import { use24HourClock, useToday } from '@/store/deviceState';
import { useWeekStart } from '@/store/preferences';

import { Notes } from './Notes';
import { RepeatNotice, StatusNotice } from './StatusNotices';

/** The checkbox, title, fields and status of a to-do. */
export function TodoSummary({ task, todo }: TaskDetail): ReactNode {
  const { taskId, occurrenceDate, category } = todo;
  const today = useToday();
  const weekStart = useWeekStart();
  const uses24HourClock = use24HourClock();
  const { isDone, toggleDone } = useCompletion({ taskId, occurrenceDate }, todo.status === 'done');
  const dateLabel = todo.date ? formatRelativeDate(todo.date, today) : dateStrings.noDate;

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <TodoCheckbox todo={todo} label={todo.title} isDone={isDone} toggleDone={toggleDone} />
        <View style={styles.title}>
          <CompletableTitle title={todo.title} isDone={isDone} isHeading />
        </View>
        <StreakBadge streak={todo.streak} />
      </View>
      <View style={styles.chips}>
        <Chip label={category.name} dotColorHex={category.colorHex} />
        <Chip
          icon="calendar-blank-outline"
          label={todo.dueTime ? `${dateLabel}, ${formatTime(todo.dueTime, uses24HourClock)}` : dateLabel}
        />
        {todo.recurrence !== 'none' && <Chip icon="repeat" label={formatRepeat(todo, weekStart)} />}
      </View>
      {task.notes ? <Notes notes={task.notes} /> : null}
      <StatusNotice task={task} todo={todo} />
      <RepeatNotice task={task} todo={todo} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.sm },
  title: { flex: 1, marginRight: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
