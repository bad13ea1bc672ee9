import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell, type DayCellProps } from '@/components/pickers/DayCell';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { todoStrings } from '@/constants/strings/todo';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { DayMarks } from '@/services/calendar';

import { TitlePreviews } from './TitlePreviews';

interface Props extends Pick<DayCellProps, 'date' | 'isInMonth' | 'isSelected' | 'onSelect'> {
  marks: DayMarks | undefined;
  /** Shows titles instead of dots. */
  showsTitles: boolean;
}

const DOT_SIZE = 6;
const DOT_GAP = 2;
const DOTS_PER_LINE = 4;
const MAX_DOT_COUNT = 2 * DOTS_PER_LINE;

function CategoryDots({ categories }: DayMarks): ReactNode {
  const hasOverflow = categories.length > MAX_DOT_COUNT;
  return (
    <View style={styles.dots}>
      {categories.slice(0, hasOverflow ? MAX_DOT_COUNT - 1 : MAX_DOT_COUNT).map(({ colorHex }, index) => (
        <ColorDot key={index} colorHex={colorHex} size={DOT_SIZE} />
      ))}
      {hasOverflow && (
        <View testID="dot-overflow" style={styles.overflow}>
          <Icon name="plus-thick" size={9} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

export function CalendarDay({ marks, showsTitles, ...cell }: Props): ReactNode {
  const colors = useColors();
  const details = marks?.todoCount
    ? [todoStrings.formatTodoCount(marks.todoCount), ...marks.categories.map((category) => category.name)]
    : [];
  const style = showsTitles ? [styles.wideCell, { borderTopColor: colors.divider }] : styles.cell;
  return (
    <DayCell {...cell} details={details} style={style}>
      {marks && (showsTitles ? <TitlePreviews {...marks} /> : <CategoryDots {...marks} />)}
    </DayCell>
  );
}

const styles = StyleSheet.create({
  cell: { height: 53 },
  wideCell: { borderTopWidth: 1, paddingTop: SPACING.xs },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: DOT_GAP,
    width: DOTS_PER_LINE * (DOT_SIZE + DOT_GAP),
    marginTop: 2,
  },
  overflow: { width: DOT_SIZE, height: DOT_SIZE, alignItems: 'center', justifyContent: 'center' },
});
