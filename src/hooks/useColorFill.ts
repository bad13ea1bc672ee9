import type { ViewStyle } from 'react-native';

import { needsOutline } from '@/domain/colors';

import { useColors } from './useColors';

/** Returns the style of a shape in a category's exact color. A color close to the surface gets a neutral outline. */
export function useColorFill(colorHex: string): ViewStyle {
  const colors = useColors();
  const outline = needsOutline(colorHex, colors.surface) && { borderWidth: 1, borderColor: colors.secondaryText };
  return { backgroundColor: colorHex, ...outline };
}
