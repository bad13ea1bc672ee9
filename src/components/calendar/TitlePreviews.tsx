import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorBar } from '@/components/ui/ColorBar';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { calendarStrings } from '@/constants/strings/calendar';
import { SPACING } from '@/constants/theme';
import { applyAlpha } from '@/domain/colors';
import type { DayMarks } from '@/services/calendar';

const TITLE_HEIGHT = 19;
const TITLE_GAP = 2;
/** In a narrower day a bar replaces the dot, which leaves more of the width to the title. */
const MIN_WIDTH_FOR_DOT = 80;

/** As many of a day's titles as fit its cell, and the count of the others. */
export function TitlePreviews({ previews, todoCount }: DayMarks): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const lineCount = Math.floor(size.height / (TITLE_HEIGHT + TITLE_GAP));
  const hasDot = size.width >= MIN_WIDTH_FOR_DOT;
  const visiblePreviews = previews.slice(0, todoCount > lineCount ? Math.max(0, lineCount - 1) : lineCount);
  const hiddenCount = todoCount - visiblePreviews.length;
  return (
    <View style={styles.titles} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {visiblePreviews.map(({ title, colorHex }, index) => (
        <View
          key={index}
          style={[styles.title, hasDot && styles.titleWithDot, { backgroundColor: applyAlpha(colorHex, 0.14) }]}
        >
          {hasDot ? <ColorDot colorHex={colorHex} size={6} /> : <ColorBar colorHex={colorHex} />}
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

const styles = StyleSheet.create({
  titles: { flex: 1, alignSelf: 'stretch', gap: TITLE_GAP, marginTop: 2, paddingHorizontal: 1, overflow: 'hidden' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: TITLE_HEIGHT,
    borderRadius: 5,
    overflow: 'hidden',
  },
  titleWithDot: { gap: SPACING.xs, marginHorizontal: 2, paddingHorizontal: 5 },
  titleText: { flex: 1, letterSpacing: -0.2 },
  more: { paddingLeft: 6 },
});
