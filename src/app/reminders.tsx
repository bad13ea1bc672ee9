import type { ReactNode } from 'react';

import { ReminderStatusNotice } from '@/components/reminders/ReminderStatusNotice';
import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { UpcomingReminders } from '@/components/reminders/UpcomingReminders';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { reminderStrings } from '@/constants/strings/reminders';
import { useReminderStatus } from '@/store/reminderState';

export default function ReminderSettingsScreen(): ReactNode {
  const status = useReminderStatus();
  return (
    <Screen>
      <StackHeader title={reminderStrings.title} />
      <ScreenScrollView>
        <ReminderSwitch />
        {status && <ReminderStatusNotice status={status} />}
        {status === 'off' ? (
          <EmptyState
            icon="bell-sleep-outline"
            tone="neutral"
            title={reminderStrings.offTitle}
            message={reminderStrings.offMessage}
          />
        ) : (
          <UpcomingReminders isMuted={status === 'denied' || status === 'undetermined'} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
