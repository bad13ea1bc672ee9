import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { LabelValueRow } from './LabelValueRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  /** Shown before `value`. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A row of a `CardList` that opens a screen or a sheet. */
export function NavigationRow({ icon, label, value, accessory, onPress }: Props): ReactNode {
  return (
    <Touchable label={value ? `${label}, ${value}` : label} onPress={onPress} style={styles.row}>
      <IconTile icon={icon} />
      <LabelValueRow style={styles.texts}>
        <Text style={styles.text}>{label}</Text>
        <View style={styles.value}>
          {accessory}
          {value !== undefined && (
            <Text variant="detail" color="secondaryText" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
      </LabelValueRow>
      <Icon name="chevron-right" size={22} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACING.sm, paddingLeft: SPACING.md },
  texts: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.xs },
  value: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
