import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
