import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { FLOATING_SHADOW, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { CardRow, type CardRowProps } from './Card';

/** What a `ReorderableList` of these rows needs. By default a dragged row is translucent, which lowers its contrast. */
export const DRAGGABLE_LIST_PROPS = { shouldUpdateActiveItem: true, cellAnimations: { opacity: 1 } };

/** A row that lifts out of its card while it is dragged. */
export function DraggableCardRow({ isFirst, isLast, children }: CardRowProps): ReactNode {
  const isDragged = useIsActive();
  const colors = useColors();
  return (
    <View collapsable={false} style={isDragged && [styles.lifted, { outlineColor: colors.chartNeutral }]}>
      <CardRow isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
        {children}
      </CardRow>
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW, outlineStyle: 'solid', outlineWidth: 1 },
});
