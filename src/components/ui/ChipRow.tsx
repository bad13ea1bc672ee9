import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// Unlike React Native's ScrollView, this one scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

/** A line of chips that scrolls sideways through the margins of its parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
