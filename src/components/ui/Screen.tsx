import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props {
  children: ReactNode;
  /** By default the content is a centered column on a tablet. */
  isFullWidth?: boolean;
}

/** The frame of a screen. Content scrolls under the bottom inset and pads itself with `useScrollPadding`. */
export function Screen({ children, isFullWidth }: Props): ReactNode {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const frame = { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, frame]}>
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </View>
  );
}

/** Returns the content padding of a screen's list or scroll view. */
export function useScrollPadding(bottomClearance = 0): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SPACING.xxl + bottomClearance };
}

export function ScreenScrollView({
  children,
  refreshControl,
}: Pick<ScrollViewProps, 'children' | 'refreshControl'>): ReactNode {
  const padding = useScrollPadding(useKeyboardState((keyboard) => keyboard.height));
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: CONTENT_MAX_WIDTH },
  scrollContent: { flexGrow: 1 },
});
