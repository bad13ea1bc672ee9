import { useEffect } from 'react';
import { useStore } from 'zustand';

import { buildDetailHref } from '@/navigation/detailRoute';
import { followExternalLink } from '@/navigation/externalLinks';
import { pressedReminderStore } from '@/services/reminders/pressedReminder';

import { useNotificationAccessRefresh } from './useNotificationAccess';
import { useReminderReconcile } from './useReminderReconcile';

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
