import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell, type DayCellProps } from '@/components/pickers/DayCell';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { calendarStrings } from '@/constants/strings/calendar';
import { todoStrings } from '@/constants/strings/todo';
import { SPACING } from '@/constants/theme';
import { applyAlpha } from '@/domain/colors';
import { useColors } from '@/hooks/useColors';
import type { DayMarks } from '@/services/calendar';

interface Props extends Pick<DayCellProps, 'date' | 'isInMonth' | 'isSelected' | 'onSelect'> {
  marks: DayMarks | undefined;
  /** Shows titles instead of dots. */
  showsTitles: boolean;
}

const DOT_SIZE = 6;
const DOT_GAP = 2;
const DOTS_PER_LINE = 4;
const MAX_DOT_COUNT = 2 * DOTS_PER_LINE;
const TITLE_HEIGHT = 19;
const TITLE_GAP = 2;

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

function TitlePreviews({ previews, todoCount }: DayMarks): ReactNode {
  const [lineCount, setLineCount] = useState(0);
  const visiblePreviews = previews.slice(0, todoCount > lineCount ? Math.max(0, lineCount - 1) : lineCount);
  const hiddenCount = todoCount - visiblePreviews.length;
  return (
    <View
      style={styles.titles}
      onLayout={(event) => setLineCount(Math.floor(event.nativeEvent.layout.height / (TITLE_HEIGHT + TITLE_GAP)))}
    >
      {visiblePreviews.map(({ title, colorHex }, index) => (
        <View key={index} style={[styles.title, { backgroundColor: applyAlpha(colorHex, 0.14) }]}>
          <ColorDot colorHex={colorHex} size={DOT_SIZE} />
          <Text variant="tab" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.titleText}>
            {title}
          </Text>
        </View>
      ))}
      {lineCount > 0 && hiddenCount > 0 && (
        <Text variant="tab" color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.more}>
          {calendarStrings.formatMore(hiddenCount)}
        </Text>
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
  titles: { flex: 1, alignSelf: 'stretch', gap: TITLE_GAP, marginTop: 2, paddingHorizontal: 3, overflow: 'hidden' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: TITLE_HEIGHT,
    paddingHorizontal: 5,
    borderRadius: 6,
  },
  titleText: { flex: 1 },
  more: { paddingLeft: 5 },
});
