import type { ReactNode } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import { canCheckOff } from '@/domain/completion';
import type { Completion } from '@/hooks/useCompletion';
import { useToday } from '@/store/deviceState';
import type { Todo } from '@/types/todos';

interface Props extends Completion {
  todo: Todo;
  /** The title of `todo`, or of one of its sub-tasks. */
  label: string;
}

export function TodoCheckbox({ todo, label, isDone, toggleDone }: Props): ReactNode {
  const today = useToday();
  return (
    <Checkbox
      label={label}
      colorHex={todo.category.colorHex}
      isChecked={isDone}
      isDashed={todo.status === 'skipped'}
      isDisabled={!isDone && !canCheckOff(todo.occurrenceDate, today)}
      onToggle={toggleDone}
    />
  );
}
