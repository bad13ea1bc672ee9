import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MissingTodoScreen } from '@/components/detail/MissingTodoScreen';
import { type EditorParameters, parseEditorOrigin } from '@/components/editor/editorRoute';
import { TaskEditor } from '@/components/editor/TaskEditor';
import { createId } from '@/domain/ids';
import { EMPTY_TASK_FORM } from '@/domain/taskEdit';
import { useTaskForm } from '@/hooks/queries';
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
  // iOS presents a modal above the root view. It needs its own insets, and its own host for sheets to appear above it.
  return (
    <SafeAreaProvider>
      <BottomSheetModalProvider>
        {parameters.taskId ? <StoredTaskEditor taskId={parameters.taskId} /> : <NewTaskEditor {...parameters} />}
      </BottomSheetModalProvider>
    </SafeAreaProvider>
  );
}
