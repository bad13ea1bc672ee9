import { create } from 'zustand';

import type { NotificationAccess, ReminderStatus } from '@/types/reminders';

import { usePreferences } from './preferences';

interface ReminderState {
  /** `null` until the device has answered. */
  access: NotificationAccess | null;
  hasReconcileFailed: boolean;
}

export const useReminderState = create<ReminderState>(() => ({ access: null, hasReconcileFailed: false }));

/** Returns `undefined` until the permission is known. */
export function useReminderStatus(): ReminderStatus | undefined {
  const isEnabled = usePreferences((preferences) => preferences.areRemindersEnabled);
  const { access, hasReconcileFailed } = useReminderState();
  if (!isEnabled) return 'off';
  if (access?.permission !== 'granted') return access?.permission;
  if (hasReconcileFailed) return 'failed';
  return access.canScheduleExactAlarms ? 'on' : 'inexact';
}
