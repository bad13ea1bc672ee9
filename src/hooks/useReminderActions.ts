import { reminderStrings } from '@/constants/strings/reminders';
import type { ServiceContext } from '@/services/context';
import { type ReconcileOptions, reconcileReminders } from '@/services/reminders/reconcileReminders';
import { useReminderState } from '@/store/reminderState';
import { showSnackbar } from '@/store/snackbar';
import type { NotificationAccess } from '@/types/reminders';

import { useServices } from './useServices';

/** A failed action shows a message. */
export interface ReminderActions {
  requestPermission(): void;
  openNotificationSettings(): void;
  openExactAlarmSettings(): void;
  retryReconcile(): void;
}

export async function refreshNotificationAccess({ adapters }: ServiceContext): Promise<NotificationAccess> {
  const access = await adapters.notifications.getAccess();
  useReminderState.setState({ access });
  return access;
}

export async function requestNotificationAccess(context: ServiceContext): Promise<NotificationAccess> {
  await context.adapters.notifications.requestPermission();
  return refreshNotificationAccess(context);
}

/** Reconciles the reminders and stores the outcome, which Settings shows. Never rejects. */
export async function runReconcile(context: ServiceContext, options: ReconcileOptions): Promise<void> {
  try {
    await reconcileReminders(context, options);
    useReminderState.setState({ hasReconcileFailed: false });
  } catch (error) {
    console.warn(error);
    useReminderState.setState({ hasReconcileFailed: true });
  }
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
