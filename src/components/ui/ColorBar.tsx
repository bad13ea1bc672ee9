import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR_BAR_WIDTH } from '@/constants/theme';
import { useColorFill } from '@/hooks/useColorFill';

/** The category color at the leading edge of a row. */
export function ColorBar({ colorHex }: { colorHex: string }): ReactNode {
  return <View testID="color-bar" style={[styles.bar, useColorFill(colorHex)]} />;
}

const styles = StyleSheet.create({
  bar: { width: COLOR_BAR_WIDTH, alignSelf: 'stretch' },
});
