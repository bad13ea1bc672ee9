import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** Aligns a divider with the text that follows a checkbox or an icon tile. */
const DEFAULT_DIVIDER_INSET = 56;

/** A padded surface. */
export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]}>{children}</View>;
}

export interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
  children: ReactNode;
}

/** One row of a card whose rows a virtualized list renders separately. */
export function CardRow({ isFirst, isLast, dividerInset = DEFAULT_DIVIDER_INSET, children }: CardRowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isFirst && <View style={[styles.divider, { left: dividerInset, backgroundColor: colors.divider }]} />}
    </View>
  );
}

/** A card with one row for each child. */
export function CardList({ children, dividerInset }: Pick<CardRowProps, 'children' | 'dividerInset'>): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardRow isFirst={index === 0} isLast={index === rows.length - 1} dividerInset={dividerInset}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg },
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { position: 'absolute', top: 0, right: 0, height: 1 },
});
