import { type ReactNode, useEffect, useId, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useColors';
import { closeSwipedRow, openSwipedRow, useSwipedRow } from '@/store/swipedRow';

import type { RowAction } from './useRowActions';

interface Props {
  /** Identifies the to-do, because a list reuses this component for other to-dos. */
  rowKey: string;
  actions: RowAction[];
  children: ReactNode;
}

const ACTION_WIDTH = 80;
const SLIDE_TIMING = { duration: 180 };
/** A released row settles where it would be after moving on for this long. */
const MOMENTUM_SECONDS = 0.1;

function ActionButton({ name, label, shortLabel, icon, onPress }: RowAction): ReactNode {
  const colors = useColors();

  function handlePress(): void {
    closeSwipedRow();
    onPress();
  }

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      style={[styles.action, { backgroundColor: name === 'delete' ? colors.danger : colors.primary }]}
    >
      <Icon name={icon} size={20} color="onPrimary" />
      <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {shortLabel ?? label}
      </Text>
    </Touchable>
  );
}

/**
 * Reveals `actions` when its row is swiped to the left. ReanimatedSwipeable is not used, because it mounts two gestures,
 * both action panels and their animations for every row of a list.
 */
export function SwipeActions({ rowKey, actions, children }: Props): ReactNode {
  const rowId = `${useId()}/${rowKey}`;
  const isOpen = useSwipedRow((state) => state.rowId === rowId);
  const [areActionsMounted, setAreActionsMounted] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const openOffset = -actions.length * ACTION_WIDTH;

  useEffect(() => {
    if (isOpen || !areActionsMounted) return;
    offset.set(withTiming(0, SLIDE_TIMING));
    const timer = setTimeout(() => setAreActionsMounted(false), SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isOpen, areActionsMounted, offset]);

  function startSwipe(): void {
    openSwipedRow(rowId);
    setAreActionsMounted(true);
  }

  const swipeGesture = Gesture.Pan()
    // A closed row leaves a swipe to the right to the navigator's back gesture, and a vertical one to its list.
    .activeOffsetX(isOpen ? [-12, 12] : -12)
    .failOffsetY([-10, 10])
    .onStart(() => scheduleOnRN(startSwipe))
    .onChange((event) => offset.set(clamp(offset.get() + event.changeX, openOffset, 0)))
    .onEnd((event) => {
      const projectedOffset = offset.get() + event.velocityX * MOMENTUM_SECONDS;
      if (projectedOffset < openOffset / 2) offset.set(withTiming(openOffset, SLIDE_TIMING));
      else scheduleOnRN(closeSwipedRow);
    });

  return (
    <>
      {areActionsMounted && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <ActionButton key={action.name} {...action} />
          ))}
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          {children}
          {areActionsMounted && <Pressable aria-hidden onPress={closeSwipedRow} style={StyleSheet.absoluteFill} />}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
