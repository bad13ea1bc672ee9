import { type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { TodoList, type TodoListSection } from '@/components/todo/TodoList';
import { Notice } from '@/components/ui/Notice';
import { calendarStrings } from '@/constants/strings/calendar';
import { todoStrings } from '@/constants/strings/todo';
import { formatLongDate } from '@/domain/dateFormat';
import { sortTodos } from '@/domain/todos';
import { useAgendaDay } from '@/hooks/queries';
import { useSettledRows } from '@/hooks/useSettledRows';
import type { AgendaDay } from '@/services/agenda';
import { useToday } from '@/store/deviceState';
import type { IsoDate } from '@/types/dates';

function toSection({ date, todos }: AgendaDay, today: IsoDate): TodoListSection {
  const note = todos.length > 0 ? todoStrings.formatTodoCount(todos.length) : undefined;
  return { key: 'day', header: { title: formatLongDate(date, today), note }, todos: sortTodos(todos) };
}

function EmptyDayNotice(): ReactNode {
  const { emptyTitle, emptyMessage } = calendarStrings;
  return <Notice icon="calendar-blank-outline" tone="neutral" title={emptyTitle} message={emptyMessage} />;
}

/** The to-dos of `date`, under an optional `header` that scrolls with them. */
export function DayList({ date, header }: { date: IsoDate; header?: ReactElement }): ReactNode {
  const today = useToday();
  // The month grid responds first, and the list follows.
  const day = useSettledRows(useAgendaDay(useDeferredValue(date)));
  return (
    <TodoList
      testID="day-list"
      sections={day ? [toSection(day, today)] : []}
      ListHeaderComponent={header}
      ListFooterComponent={day?.todos.length === 0 ? EmptyDayNotice : null}
    />
  );
}
