import { reminderStrings } from '@/constants/strings/reminders';
import { showSnackbar } from '@/store/snackbar';

import { requestNotificationAccess } from './useNotificationAccess';
import { runReconcile } from './useReminderReconcile';
import { useServices } from './useServices';

/** A failed action shows a message. */
export interface ReminderActions {
  requestPermission(): void;
  openNotificationSettings(): void;
  openExactAlarmSettings(): void;
  retryReconcile(): void;
}

function showSettingsFailure(error: unknown): void {
  console.warn(error);
  showSnackbar({ text: reminderStrings.settingsFailed });
}

export function useReminderActions(): ReminderActions {
  const context = useServices();
  const { notifications } = context.adapters;
  return {
    requestPermission: () => void requestNotificationAccess(context).catch(showSettingsFailure),
    openNotificationSettings: () => void notifications.openNotificationSettings().catch(showSettingsFailure),
    openExactAlarmSettings: () => void notifications.openExactAlarmSettings().catch(showSettingsFailure),
    retryReconcile: () => void runReconcile(context, { shouldRescheduleAll: true }),
  };
}
