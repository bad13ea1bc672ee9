import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { reminderStrings } from '@/constants/strings/reminders';
import { useReminderStatus } from '@/store/reminderState';

export function RemindersRow(): ReactNode {
  const status = useReminderStatus();
  return (
    <NavigationRow
      icon="bell-outline"
      label={reminderStrings.title}
      value={status && reminderStrings.statuses[status]}
      onPress={() => router.navigate('/reminders')}
    />
  );
}
