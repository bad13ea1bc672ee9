import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shellStrings } from '@/constants/strings/shell';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useCalendarPreload } from '@/hooks/useCalendarPreload';
import { useColors } from '@/hooks/useColors';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePrefetch } from '@/hooks/usePrefetch';
import { useToday } from '@/store/deviceState';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: shellStrings.tabs.today, icon: 'checkbox-marked-outline' },
  { routeName: 'calendar', label: shellStrings.tabs.calendar, icon: 'calendar-blank-outline' },
  { routeName: 'stats', label: shellStrings.tabs.stats, icon: 'chart-donut' },
  { routeName: 'settings', label: shellStrings.tabs.settings, icon: 'cog-outline' },
];

/** A bottom bar on a phone, and a side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const isTablet = useIsTablet();
  const today = useToday();
  const { prefetchCalendar, prefetchStats } = usePrefetch();
  useCalendarPreload(navigation);
  const railStyle = [styles.rail, { paddingTop: insets.top + SPACING.md, paddingLeft: insets.left + SPACING.md }];
  const barStyle = [styles.bar, { paddingBottom: insets.bottom, borderTopColor: colors.divider }];

  function prefetchTab(routeName: string): void {
    if (routeName === 'calendar') prefetchCalendar(today);
    if (routeName === 'stats') prefetchStats('week');
  }

  return (
    <View
      role="tablist"
      style={[isTablet ? railStyle : barStyle, { backgroundColor: isTablet ? colors.background : colors.surface }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPressIn={() => prefetchTab(routeName)}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, !isTablet && styles.barTab]}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.primaryTint }]}>
              <Icon name={icon} color={color} />
            </View>
            <Text variant="tab" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { zIndex: 1, gap: SPACING.md },
  tab: { height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  barTab: { flex: 1, paddingTop: SPACING.xs },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
