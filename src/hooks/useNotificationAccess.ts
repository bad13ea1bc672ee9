import { useEffect } from 'react';

import type { ServiceContext } from '@/services/context';
import { useReminderState } from '@/store/reminderState';
import type { NotificationAccess } from '@/types/reminders';

import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

export async function refreshNotificationAccess({ adapters }: ServiceContext): Promise<NotificationAccess> {
  const access = await adapters.notifications.getAccess();
  useReminderState.setState({ access });
  return access;
}

export async function requestNotificationAccess(context: ServiceContext): Promise<NotificationAccess> {
  await context.adapters.notifications.requestPermission();
  return refreshNotificationAccess(context);
}

/** Reads the permission at launch and on foreground, because the user can change it in the system settings. */
export function useNotificationAccessRefresh(): void {
  const context = useServices();
  useOnForeground(() => void refreshNotificationAccess(context).catch(console.warn));
  useEffect(() => void refreshNotificationAccess(context).catch(console.warn), [context]);
}
