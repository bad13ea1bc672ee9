import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { commonStrings } from '@/constants/strings/common';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ReorderProps {
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Starts the drag of a `ReorderableList` row. Screen readers get "Move up" and "Move down" instead. */
export function DragHandle({ name, index, rowCount, onMove }: ReorderProps & { name: string }): ReactNode {
  const startDrag = useReorderableDrag();
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: commonStrings.moveUp }] : []),
    ...(index < rowCount - 1 ? [{ name: 'moveDown', label: commonStrings.moveDown }] : []),
  ];

  function handlePressIn(): void {
    void selectionAsync();
    startDrag();
  }

  return (
    <Touchable
      label={commonStrings.formatReorder(name)}
      accessibilityActions={actions}
      onAccessibilityAction={(event) => onMove(index, index + (event.nativeEvent.actionName === 'moveUp' ? -1 : 1))}
      onPressIn={handlePressIn}
      style={styles.handle}
    >
      <Icon name="drag-horizontal-variant" size={22} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { width: 52, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
