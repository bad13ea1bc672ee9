import type { IconName } from '@/components/ui/Icon';
import { todoStrings } from '@/constants/strings/todo';
import { formatRelativeDate, formatRepeat, formatTime } from '@/domain/dateFormat';
import { isMissed, isOverdue } from '@/domain/todos';
import type { IsoDate, Weekday } from '@/types/dates';
import type { Todo } from '@/types/todos';

export interface TodoFact {
  icon: IconName;
  text: string;
  /** Replaces `text` for screen readers. */
  spokenText?: string;
  isAlert?: boolean;
}

interface FactOptions {
  today: IsoDate;
  weekStart: Weekday;
  uses24HourClock: boolean;
  /** Whether the list mixes dates, so that each row names its own. */
  showsDate: boolean;
}

function getStatusFact(todo: Todo, { today, showsDate }: FactOptions): TodoFact | null {
  if (todo.date === null) return null;
  if (showsDate && todo.repeatState === 'ended') return { icon: 'stop-circle-outline', text: todoStrings.ended };
  if (showsDate && todo.repeatState === 'paused') return { icon: 'pause-circle-outline', text: todoStrings.paused };
  if (todo.status === 'skipped') return { icon: 'skip-next-outline', text: todoStrings.skipped };
  if (isMissed(todo, today)) return { icon: 'close-circle-outline', text: todoStrings.missed };
  if (isOverdue(todo, today)) {
    const text = todoStrings.formatOverdue(formatRelativeDate(todo.date, today));
    return { icon: 'calendar-alert-outline', text, isAlert: true };
  }
  const isDateUseful = showsDate && todo.occurrenceDate !== today;
  return isDateUseful ? { icon: 'calendar-blank-outline', text: formatRelativeDate(todo.date, today) } : null;
}

/** Returns the line under a row's title: status or date, time, repeat and sub-task progress. */
export function listTodoFacts(todo: Todo, options: FactOptions): TodoFact[] {
  const statusFact = getStatusFact(todo, options);
  const facts = statusFact ? [statusFact] : [];
  if (todo.dueTime) facts.push({ icon: 'clock-outline', text: formatTime(todo.dueTime, options.uses24HourClock) });
  if (todo.recurrence !== 'none') facts.push({ icon: 'repeat', text: formatRepeat(todo, options.weekStart) });
  if (todo.subtasks.length > 0) {
    const doneCount = todo.subtasks.filter((subtask) => subtask.done).length;
    facts.push({
      icon: 'format-list-checks',
      text: `${doneCount}/${todo.subtasks.length}`,
      spokenText: todoStrings.formatSubtaskProgress(doneCount, todo.subtasks.length),
    });
  }
  return facts;
}
