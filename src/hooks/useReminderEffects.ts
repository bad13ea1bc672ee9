import { useEffect } from 'react';
import { useStore } from 'zustand';

import { buildDetailHref } from '@/navigation/detailRoute';
import { followExternalLink } from '@/navigation/externalLinks';
import { pressedReminderStore } from '@/services/reminders/pressedReminder';

import { useOnForeground } from './useOnForeground';
import { refreshNotificationAccess } from './useReminderActions';
import { useReminderReconcile } from './useReminderReconcile';
import { useServices } from './useServices';

/** Reads the permission at launch and on foreground, because the user can change it in the system settings. */
function useNotificationAccessRefresh(): void {
  const context = useServices();
  useOnForeground(() => void refreshNotificationAccess(context).catch(console.warn));
  useEffect(() => void refreshNotificationAccess(context).catch(console.warn), [context]);
}

function usePressedReminderNavigation(): void {
  const { notification } = useStore(pressedReminderStore);
  useEffect(() => {
    if (!notification) return;
    pressedReminderStore.setState({ notification: null });
    followExternalLink(buildDetailHref(notification.taskId, notification.date));
  }, [notification]);
}

export function useReminderEffects(): void {
  useNotificationAccessRefresh();
  useReminderReconcile();
  usePressedReminderNavigation();
}
