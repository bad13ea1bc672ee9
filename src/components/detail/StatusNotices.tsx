import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { detailStrings } from '@/constants/strings/detail';
import { todoStrings } from '@/constants/strings/todo';
import { formatLongDate, formatShortDate } from '@/domain/dateFormat';
import { toLocalDate } from '@/domain/dates';
import { isMissed, isOverdue } from '@/domain/todos';
import { useTodoActions } from '@/hooks/useTodoActions';
import type { TaskDetail } from '@/services/taskDetail';
import { useToday } from '@/store/deviceState';

type Props = Pick<TaskDetail, 'task' | 'todo'>;

/** Explains a skipped, missed, overdue or completed to-do. */
export function StatusNotice({ task, todo }: Props): ReactNode {
  const today = useToday();
  const { setSkipped, moveTodo } = useTodoActions();
  const { occurrenceDate } = todo;

  if (occurrenceDate && todo.status === 'skipped') {
    return (
      <Notice
        icon="skip-next-outline"
        tone="neutral"
        title={todoStrings.skipped}
        message={detailStrings.skippedMessage}
        action={{ label: todoStrings.undoSkip, onPress: () => void setSkipped(task.id, occurrenceDate, false) }}
      />
    );
  }
  if (isMissed(todo, today)) {
    const message = detailStrings.missedMessage;
    return <Notice icon="close-circle-outline" tone="neutral" title={todoStrings.missed} message={message} />;
  }
  if (todo.date && isOverdue(todo, today)) {
    return (
      <Notice
        icon="calendar-alert-outline"
        tone="danger"
        title={detailStrings.overdue}
        message={detailStrings.formatDueSince(formatShortDate(todo.date, today))}
        action={{ label: detailStrings.moveToToday, onPress: () => void moveTodo(task.id, today) }}
      />
    );
  }
  if (!occurrenceDate && task.completedAt) {
    const message = formatLongDate(toLocalDate(task.completedAt), today);
    return <Notice icon="check" tone="success" title={detailStrings.completed} message={message} />;
  }
  return null;
}

/** Explains a repeat that is paused, has not started or has ended, and offers to start it today. */
export function RepeatNotice({ task, todo }: Props): ReactNode {
  const today = useToday();
  const { resumeRepeat } = useTodoActions();
  const onPress = (): void => void resumeRepeat(task.id);
  const startLabel = formatShortDate(task.dueDate ?? today, today);

  switch (todo.repeatState) {
    case 'paused':
      return (
        <Notice
          icon="pause"
          tone="streak"
          title={todoStrings.formatPausedUntil(startLabel)}
          message={detailStrings.pausedMessage}
          action={{ label: detailStrings.resume, onPress }}
        />
      );
    case 'notStarted':
      return (
        <Notice
          icon="calendar-start-outline"
          title={detailStrings.formatStarts(startLabel)}
          action={{ label: detailStrings.startToday, onPress }}
        />
      );
    case 'ended':
      return (
        <Notice
          icon="stop-circle-outline"
          tone="neutral"
          title={detailStrings.endedTitle}
          message={detailStrings.endedMessage}
          action={{ label: detailStrings.repeatAgain, onPress }}
        />
      );
    default:
      return null;
  }
}
