import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props extends TextInputProps {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  variant?: TextVariant;
}

function useInputProps({ label, variant = 'body', style, ...props }: Props): TextInputProps {
  const colors = useColors();
  // lineHeight is left out, because it misaligns a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return {
    'aria-label': label,
    placeholder: label,
    placeholderTextColor: colors.secondaryText,
    cursorColor: colors.primary,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: [styles.input, { fontFamily, fontSize, color: colors.text }, style],
    ...props,
  };
}

export function TextField({ ref, ...props }: Props & { ref?: Ref<TextInput> }): ReactNode {
  return <TextInput ref={ref} {...useInputProps(props)} />;
}

/** A field that moves its sheet above the keyboard. */
export function SheetTextField(props: Props): ReactNode {
  return <BottomSheetTextInput {...useInputProps(props)} />;
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, paddingHorizontal: 0 },
});
