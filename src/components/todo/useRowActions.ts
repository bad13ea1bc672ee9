import type { IconName } from '@/components/ui/Icon';
import { commonStrings } from '@/constants/strings/common';
import { dateStrings } from '@/constants/strings/dates';
import { todoStrings } from '@/constants/strings/todo';
import { addDays } from '@/domain/dates';
import { useTodoActions } from '@/hooks/useTodoActions';
import { useToday } from '@/store/deviceState';
import type { Todo } from '@/types/todos';

export interface RowAction {
  name: 'move' | 'skip' | 'delete';
  /** The accessible name. */
  label: string;
  /** The visible text, if `label` is too long for the button. */
  shortLabel?: string;
  icon: IconName;
  onPress: () => void;
}

/** Returns what a swipe or a screen reader offers for `todo`. */
export function useRowActions({ taskId, occurrenceDate, date, status }: Todo): RowAction[] {
  const { moveTodo, setSkipped, deleteTodo } = useTodoActions();
  const tomorrow = addDays(useToday(), 1);
  const actions: RowAction[] = [];
  if (occurrenceDate && status !== 'done') {
    const isSkipped = status === 'skipped';
    actions.push({
      name: 'skip',
      label: isSkipped ? todoStrings.undoSkip : todoStrings.skip,
      icon: isSkipped ? 'undo' : 'skip-next-outline',
      onPress: () => void setSkipped(taskId, occurrenceDate, !isSkipped),
    });
  }
  if (!occurrenceDate && status === 'open' && date !== tomorrow) {
    actions.push({
      name: 'move',
      label: todoStrings.moveToTomorrow,
      shortLabel: dateStrings.tomorrow,
      icon: 'calendar-arrow-right',
      onPress: () => void moveTodo(taskId, tomorrow),
    });
  }
  actions.push({
    name: 'delete',
    label: commonStrings.delete,
    icon: 'trash-can-outline',
    onPress: () => void deleteTodo(taskId),
  });
  return actions;
}
