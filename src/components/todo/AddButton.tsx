import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { todoStrings } from '@/constants/strings/todo';
import { ADD_BUTTON_SIZE, FLOATING_SHADOW, RADIUS, SCREEN_MARGIN } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePrefetch } from '@/hooks/usePrefetch';

export function AddButton({ onPress }: { onPress: () => void }): ReactNode {
  const colors = useColors();
  const { prefetchEditor } = usePrefetch();
  const insets = useSafeAreaInsets();
  // On a phone the tab bar already covers the bottom inset.
  const bottom = SCREEN_MARGIN + (useIsTablet() ? insets.bottom : 0);
  return (
    <Touchable
      label={todoStrings.add}
      onPressIn={prefetchEditor}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.addButton,
    boxShadow: FLOATING_SHADOW,
  },
});
