import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  surface: { background: 'surface', content: 'text' },
  control: { background: 'controlBackground', content: 'text' },
  inverted: { background: 'text', content: 'background' },
  tinted: { background: 'primaryTint', content: 'primary' },
} as const;

interface ChipProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  dotColorHex?: string;
}

export function Chip({ label, variant = 'surface', icon, dotColorHex }: ChipProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {dotColorHex && <ColorDot colorHex={dotColorHex} />}
      {icon && <Icon name={icon} size={18} color={content} />}
      <Text variant="control" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChipButtonProps extends ChipProps {
  onPress: () => void;
  /** Makes the chip one option of a group. */
  isSelected?: boolean;
}

export function ChipButton({ onPress, isSelected, ...chip }: ChipButtonProps): ReactNode {
  return (
    <Touchable
      label={chip.label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Chip {...chip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: 36,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
