import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { todoStrings } from '@/constants/strings/todo';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** Renders nothing for a streak of 0. */
export function StreakBadge({ streak }: { streak: number }): ReactNode {
  const colors = useColors();
  if (streak === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.streakTint }]}>
      <Icon name="fire" size={15} color="streak" />
      <Text variant="badge" color="streak" maxFontSizeMultiplier={1.3}>
        {todoStrings.formatStreak(streak)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    paddingLeft: 7,
    paddingRight: 10,
    borderRadius: RADIUS.pill,
  },
});
