import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MissingTodoScreen } from '@/components/detail/MissingTodoScreen';
import { TaskEditor } from '@/components/editor/TaskEditor';
import { SheetHost } from '@/components/ui/SheetHost';
import { createId } from '@/domain/ids';
import { EMPTY_TASK_FORM } from '@/domain/taskEdit';
import { useTaskForm } from '@/hooks/queries';
import { type EditorParameters, parseEditorOrigin } from '@/navigation/editorRoute';
import { useToday } from '@/store/deviceState';

function NewTaskEditor(parameters: EditorParameters): ReactNode {
  const [taskId] = useState(createId);
  const origin = parseEditorOrigin(parameters, useToday());
  const presets = { dueDate: origin.date, categoryId: origin.categoryFilter?.categoryId ?? null };
  return <TaskEditor taskId={taskId} initialValues={{ ...EMPTY_TASK_FORM, ...presets }} origin={origin} />;
}

function StoredTaskEditor({ taskId }: { taskId: string }): ReactNode {
  const storedValues = useTaskForm(taskId);
  // The form stays open if a sync deletes the task during the edit.
  const [initialValues, setInitialValues] = useState(storedValues);
  if (!initialValues && storedValues) setInitialValues(storedValues);
  if (initialValues) return <TaskEditor taskId={taskId} initialValues={initialValues} />;
  return storedValues === null && <MissingTodoScreen />;
}

export default function EditorScreen(): ReactNode {
  const parameters = useLocalSearchParams<EditorParameters>();
  // iOS presents a modal above the root view, and so above the sheets of the root host.
  return (
    <SheetHost>
      {parameters.taskId ? <StoredTaskEditor taskId={parameters.taskId} /> : <NewTaskEditor {...parameters} />}
    </SheetHost>
  );
}
