import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

/** A label at the leading edge and a value at the trailing edge. A value that does not fit moves under the label. */
export function LabelValueRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
