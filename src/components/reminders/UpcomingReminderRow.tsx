import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorBar } from '@/components/ui/ColorBar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { formatRelativeDate, formatTime } from '@/domain/dateFormat';
import { openDetail } from '@/navigation/detailRoute';
import { use24HourClock, useToday } from '@/store/deviceState';
import type { Reminder } from '@/types/reminders';

interface Props {
  reminder: Reminder;
  /** The device will not show this reminder. */
  isMuted: boolean;
}

export function UpcomingReminderRow({ reminder, isMuted }: Props): ReactNode {
  const { taskId, date, title, categoryName } = reminder;
  const time = formatTime(reminder.dueTime, use24HourClock());
  const label = [title, categoryName, formatRelativeDate(date, useToday()), time].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => openDetail(taskId, date)} style={styles.row}>
      <ColorBar colorHex={reminder.colorHex} />
      <View style={styles.texts}>
        <Text>{title}</Text>
        <View style={styles.facts}>
          <Icon name={isMuted ? 'bell-off-outline' : 'bell-outline'} size={14} color="secondaryText" />
          <Text variant="caption" color="secondaryText" style={styles.factText}>
            {categoryName === null ? time : `${time} · ${categoryName}`}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" size={22} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  texts: { flex: 1, gap: 2, padding: SPACING.md },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  factText: { flexShrink: 1 },
});
