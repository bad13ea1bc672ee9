import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tinted: { background: 'primaryTint', content: 'primary' },
  secondary: { background: 'controlBackground', content: 'text' },
  surface: { background: 'surface', content: 'text' },
  danger: { background: 'controlBackground', content: 'danger' },
} as const;

const MAX_FONT_SCALES = { block: MAX_FONT_SCALE, pill: 1.4 };

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `pill` is the small form for headers and cards. */
  shape?: 'block' | 'pill';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isBusy,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[shape], { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text variant="label" color={content} maxFontSizeMultiplier={MAX_FONT_SCALES[shape]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  block: { minHeight: 52, borderRadius: RADIUS.card, paddingHorizontal: SPACING.xl },
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
