import { commonStrings } from '@/constants/strings/common';
import { describeDestination, type EditorOrigin } from '@/domain/saveDestination';
import type { TaskEdit } from '@/domain/taskEdit';
import { openDetail } from '@/navigation/detailRoute';
import { saveTask } from '@/services/tasks';
import { useToday } from '@/store/deviceState';
import { hideSnackbar, showSnackbar } from '@/store/snackbar';

import { useCategoryLabels } from './queries';
import { useReminderPermissionPrompt } from './useReminderPermissionPrompt';
import { useWrite } from './useWrite';

/** Returns a function that saves the Editor's form, and says where the to-do went if `origin` does not list it. */
export function useSaveTask(taskId: string, origin: EditorOrigin | undefined): (edit: TaskEdit) => Promise<boolean> {
  const runWrite = useWrite();
  const today = useToday();
  const categories = useCategoryLabels() ?? [];
  const promptForReminders = useReminderPermissionPrompt();
  return async (edit) => {
    hideSnackbar();
    const isSaved = await runWrite((context) => saveTask(context, taskId, edit));
    if (!isSaved) return false;
    if (edit.submitted.dueTime && edit.submitted.dueTime !== edit.initial.dueTime) promptForReminders();
    const text = origin && describeDestination(edit.submitted, origin, { today, categories });
    if (text) showSnackbar({ text, action: { label: commonStrings.view, onPress: () => openDetail(taskId) } });
    return true;
  };
}
