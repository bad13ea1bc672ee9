import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { CalendarMonth } from '@/components/calendar/CalendarMonth';
import { DayList } from '@/components/calendar/DayList';
import { useCalendarSelection } from '@/components/calendar/useCalendarSelection';
import { AddButton } from '@/components/todo/AddButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';
import { openEditor } from '@/navigation/editorRoute';

export default function CalendarScreen(): ReactNode {
  const isTablet = useIsTablet();
  const selection = useCalendarSelection();
  const date = selection.selectedDate;
  // A preloaded screen renders at low priority, so that a tap on the focused tab can interrupt it.
  const isFocused = useIsFocused();
  const isReady = useDeferredValue(true, isFocused);
  if (!isReady) return null;

  const header = <CalendarHeader {...selection} />;
  const month = <CalendarMonth {...selection} />;
  return (
    <Screen isFullWidth>
      {isTablet ? (
        <View style={styles.columns}>
          <View style={styles.monthColumn}>
            {header}
            <ScreenScrollView>{month}</ScreenScrollView>
          </View>
          <View style={styles.dayColumn}>
            <DayList date={date} />
          </View>
        </View>
      ) : (
        <>
          {header}
          <DayList date={date} header={month} />
        </>
      )}
      <AddButton onPress={() => openEditor({ screen: 'calendar', date, categoryFilter: undefined })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  monthColumn: { flex: 1 },
  dayColumn: { width: '34%', minWidth: 300, marginLeft: -SCREEN_MARGIN, paddingTop: SPACING.xxxl },
});
