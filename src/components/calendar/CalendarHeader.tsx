import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { calendarStrings } from '@/constants/strings/calendar';
import { dateStrings } from '@/constants/strings/dates';
import { formatDate } from '@/domain/dateFormat';
import { useToday } from '@/store/deviceState';

import type { CalendarSelection } from './useCalendarSelection';

/** In a narrower window "September" does not fit beside the buttons. */
const MIN_WIDTH_FOR_FULL_NAME = 360;

export function CalendarHeader({ selectedDate, selectDate, pageMonth, prefetchMonth }: CalendarSelection): ReactNode {
  const today = useToday();
  const monthTemplate = useWindowDimensions().width >= MIN_WIDTH_FOR_FULL_NAME ? 'MMMM' : 'MMM';
  return (
    <TabHeader title={formatDate(selectedDate, monthTemplate)} subtitle={formatDate(selectedDate, 'YYYY')}>
      <IconButton label={calendarStrings.goToToday} icon="calendar-today-outline" onPress={() => selectDate(today)} />
      <IconButton
        label={dateStrings.previousMonth}
        icon="chevron-left"
        onPressIn={() => prefetchMonth(-1)}
        onPress={() => pageMonth(-1)}
      />
      <IconButton
        label={dateStrings.nextMonth}
        icon="chevron-right"
        onPressIn={() => prefetchMonth(1)}
        onPress={() => pageMonth(1)}
      />
    </TabHeader>
  );
}
