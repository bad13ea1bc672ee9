import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const MIN_BUTTON_WIDTH = 130;

/** Buttons of equal width side by side. They stack when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (button) => (
        <View style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1 },
});
