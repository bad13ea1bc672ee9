import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { CardList } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { reminderStrings } from '@/constants/strings/reminders';
import { LIGHT_COLORS, PRESSED_OPACITY, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { usePreferences } from '@/store/preferences';

/** The whole row is the touch target. A screen reader gets the switch itself. */
export function ReminderSwitch(): ReactNode {
  const colors = useColors();
  const isEnabled = usePreferences((preferences) => preferences.areRemindersEnabled);
  const updatePreferences = useUpdatePreferences();
  const setEnabled = (areRemindersEnabled: boolean): void => void updatePreferences({ areRemindersEnabled });
  return (
    <CardList>
      <View style={styles.row}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setEnabled(!isEnabled)}
          style={({ pressed }) => [styles.label, pressed && styles.pressed]}
        >
          <IconTile icon="bell-outline" size={44} />
          <View style={styles.texts}>
            <Text variant="label">{reminderStrings.switchLabel}</Text>
            <Text variant="caption" color="secondaryText">
              {reminderStrings.switchDescription}
            </Text>
          </View>
        </Pressable>
        <Switch
          testID="switch"
          accessibilityLabel={reminderStrings.switchLabel}
          value={isEnabled}
          onValueChange={setEnabled}
          trackColor={{ true: colors.primary, false: colors.chartNeutral }}
          thumbColor={LIGHT_COLORS.surface}
          style={styles.switch}
        />
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.lg },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  pressed: { opacity: PRESSED_OPACITY },
  texts: { flex: 1 },
  switch: { alignSelf: 'center' },
});
