import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompletableTitle } from '@/components/todo/CompletableTitle';
import { TodoCheckbox } from '@/components/todo/TodoCheckbox';
import { CardList } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { detailStrings } from '@/constants/strings/detail';
import { SPACING } from '@/constants/theme';
import { useCompletion } from '@/hooks/useCompletion';
import type { Todo, TodoSubtask } from '@/types/todos';

function SubtaskRow({ todo, subtask }: { todo: Todo; subtask: TodoSubtask }): ReactNode {
  const { taskId, occurrenceDate } = todo;
  const { isDone, toggleDone } = useCompletion({ taskId, occurrenceDate, subtaskId: subtask.id }, subtask.done);
  return (
    <View style={styles.row}>
      <TodoCheckbox todo={todo} label={subtask.title} isDone={isDone} toggleDone={toggleDone} />
      <View aria-hidden style={styles.title}>
        <CompletableTitle title={subtask.title} isDone={isDone} />
      </View>
    </View>
  );
}

export function SubtaskChecklist({ todo }: { todo: Todo }): ReactNode {
  if (todo.subtasks.length === 0) return null;
  const doneCount = todo.subtasks.filter((subtask) => subtask.done).length;
  return (
    <>
      <SectionHeader title={detailStrings.subtasks} note={`${doneCount}/${todo.subtasks.length}`} />
      <CardList>
        {todo.subtasks.map((subtask) => (
          <SubtaskRow key={subtask.id} todo={todo} subtask={subtask} />
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 50, paddingLeft: SPACING.xs },
  title: { flex: 1, padding: SPACING.md, paddingLeft: 2 },
});
