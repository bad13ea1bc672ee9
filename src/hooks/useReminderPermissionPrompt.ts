import { router } from 'expo-router';

import { reminderStrings } from '@/constants/strings/reminders';
import type { ServiceContext } from '@/services/context';
import { usePreferences } from '@/store/preferences';
import { showSnackbar, useSnackbar } from '@/store/snackbar';

import { refreshNotificationAccess, requestNotificationAccess } from './useNotificationAccess';
import { useServices } from './useServices';

function showReminderWarning(text: string): void {
  // The message that says where the saved to-do went has priority.
  if (useSnackbar.getState().message) return;
  showSnackbar({ text, action: { label: reminderStrings.fix, onPress: () => router.navigate('/reminders') } });
}

async function promptForAccess(context: ServiceContext): Promise<void> {
  if (!usePreferences.getState().areRemindersEnabled) return;
  let access = await refreshNotificationAccess(context);
  if (access.permission === 'denied') return showReminderWarning(reminderStrings.deniedSnackbar);
  if (access.permission === 'undetermined') access = await requestNotificationAccess(context);
  if (access.permission === 'granted' && !access.canScheduleExactAlarms) {
    showReminderWarning(reminderStrings.inexactSnackbar);
  }
}

/**
 * Returns the function that the Editor calls after it saved a new due time. The first call shows the system's
 * permission prompt. Later calls warn if the reminder is blocked or may be late.
 */
export function useReminderPermissionPrompt(): () => void {
  const context = useServices();
  return () => void promptForAccess(context).catch(console.warn);
}
