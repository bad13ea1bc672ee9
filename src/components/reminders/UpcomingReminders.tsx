import { groupBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { reminderStrings } from '@/constants/strings/reminders';
import { todoStrings } from '@/constants/strings/todo';
import { SPACING } from '@/constants/theme';
import { formatDate, formatRelativeDate, formatShortDate } from '@/domain/dateFormat';
import { MAX_PENDING_REMINDERS } from '@/domain/reminders';
import { usePendingReminders } from '@/hooks/usePendingReminders';
import { useToday } from '@/store/deviceState';
import type { IsoDate } from '@/types/dates';

import { UpcomingReminderRow } from './UpcomingReminderRow';

/** "Tomorrow" is followed by its date, and "Mar 20" by its weekday. */
function DayHeader({ date }: { date: IsoDate }): ReactNode {
  const today = useToday();
  const title = formatRelativeDate(date, today);
  const shortDate = formatShortDate(date, today);
  return <SectionHeader title={title} note={title === shortDate ? formatDate(date, 'dddd') : shortDate} />;
}

/** The pending reminders by day. With `isMuted`, the device lacks the permission to show them. */
export function UpcomingReminders({ isMuted }: { isMuted: boolean }): ReactNode {
  const reminders = usePendingReminders();
  if (!reminders) return null;
  if (reminders.length === 0) {
    return (
      <EmptyState icon="bell-ring-outline" title={reminderStrings.emptyTitle} message={reminderStrings.emptyMessage}>
        <Button label={todoStrings.add} icon="plus" onPress={() => router.navigate('/editor')} />
      </EmptyState>
    );
  }
  return (
    <>
      {Object.entries(groupBy(reminders, (reminder) => reminder.date)).map(([date, dayReminders]) => (
        <Fragment key={date}>
          <DayHeader date={date} />
          <CardList dividerInset={SPACING.lg}>
            {dayReminders.map((reminder) => (
              <UpcomingReminderRow key={reminder.id} reminder={reminder} isMuted={isMuted} />
            ))}
          </CardList>
        </Fragment>
      ))}
      {reminders.length === MAX_PENDING_REMINDERS && (
        <Text variant="caption" color="secondaryText" style={styles.limit}>
          {reminderStrings.formatLimit(MAX_PENDING_REMINDERS)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limit: { padding: SPACING.lg, textAlign: 'center' },
});
