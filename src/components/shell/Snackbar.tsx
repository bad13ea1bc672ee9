import { usePathname, useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ADD_BUTTON_SIZE, FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTablet } from '@/hooks/useIsTablet';
import { hideSnackbar, type SnackbarMessage, useSnackbar } from '@/store/snackbar';

const DISPLAY_DURATION_MS = 7000;

/** Returns offsets that keep the snackbar clear of the keyboard, the tab bar and the add button. */
function useSnackbarOffsets(): { bottom: number; right: number } {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isTablet = useIsTablet();
  const pathname = usePathname();
  const isAboveTabBar = useSegments()[0] === '(tabs)' && !isTablet;
  const isBesideAddButton = isAboveTabBar && (pathname === '/' || pathname === '/calendar');
  return {
    bottom: Math.max(keyboardHeight, insets.bottom + (isAboveTabBar ? TAB_BAR_HEIGHT : 0)) + SCREEN_MARGIN,
    right: SCREEN_MARGIN + (isBesideAddButton ? ADD_BUTTON_SIZE + SPACING.md : 0),
  };
}

function VisibleSnackbar({ message }: { message: SnackbarMessage }): ReactNode {
  const colors = useColors();
  const offsets = useSnackbarOffsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(hideSnackbar, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  function handleAction(): void {
    hideSnackbar();
    message.action?.onPress();
  }

  return (
    <View style={[styles.container, offsets]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(180)}
        style={[styles.snackbar, { backgroundColor: colors.text }]}
      >
        <Text variant="detail" color="background" style={styles.text}>
          {message.text}
        </Text>
        {message.action && (
          <Touchable label={message.action.label} onPress={handleAction} style={styles.action}>
            <Text variant="label" color="background">
              {message.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

export function Snackbar(): ReactNode {
  const message = useSnackbar((state) => state.message);
  return message && <VisibleSnackbar message={message} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_MARGIN, alignItems: 'center', pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    minHeight: ADD_BUTTON_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, padding: SPACING.sm },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
