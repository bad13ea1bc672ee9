import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  color?: ColorName;
  /** An icon or dot before the label. */
  leading?: ReactNode;
  /** Makes the row one option of a group. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A menu command or an option in a sheet. */
export function SheetRow({ label, color, leading, isSelected, onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryTint }]}
    >
      {leading}
      <Text color={color} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Icon name="check" size={22} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
