import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useColors';

import type { RowAction } from './useRowActions';

interface Props {
  /** Identifies the row, because a list reuses this component for other rows. */
  rowKey: string;
  actions: RowAction[];
  children: ReactNode;
}

const ACTION_WIDTH = 80;

/** Reveals `actions` when its row is swiped towards the leading edge. */
export function SwipeActions({ rowKey, actions, children }: Props): ReactNode {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openRowKey, setOpenRowKey] = useState<string | null>(null);

  useEffect(() => {
    if (openRowKey !== null && openRowKey !== rowKey) swipeableRef.current?.close();
  }, [openRowKey, rowKey]);

  function runAction(action: RowAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  // The buttons mount only during a swipe, which keeps them away from screen readers and out of each row's render.
  const renderActions = (): ReactNode => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {openRowKey === rowKey &&
        actions.map((action) => (
          <Touchable
            key={action.name}
            label={action.label}
            onPress={() => runAction(action)}
            style={[styles.action, { backgroundColor: action.name === 'delete' ? colors.danger : colors.primary }]}
          >
            <Icon name={action.icon} size={20} color="onPrimary" />
            <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {action.shortLabel ?? action.label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenRowKey(rowKey)}
      onSwipeableClose={() => setOpenRowKey(null)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
