import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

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
    router.navigate({ pathname: '/task/[id]', params: { id: notification.taskId, date: notification.date } });
  }, [notification]);
}

export function useReminderEffects(): void {
  useNotificationAccessRefresh();
  useReminderReconcile();
  usePressedReminderNavigation();
}
