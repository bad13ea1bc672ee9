import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WALLPAPER_COLORS } from '@/constants/wallpaper';
import { needsOutline } from '@/domain/colors';
import { formatTime } from '@/domain/dateFormat';
import { getTitleColor } from '@/domain/wallpaper/content';
import { PANEL, type PanelLayout, type RowLayout } from '@/domain/wallpaper/layout';
import { use24HourClock } from '@/store/deviceState';

import { WallpaperText } from './WallpaperText';

const TIME_FONT_SIZE = 13;

export function TodoPanelRow({ row, layout }: { row: RowLayout; layout: PanelLayout }): ReactNode {
  const uses24HourClock = use24HourClock();
  const { unit, fontSize, lineHeight } = layout;
  const barWidth = PANEL.barWidth * unit;
  return (
    <View style={[styles.row, { gap: PANEL.columnGap * unit }]}>
      <View
        style={[
          { width: barWidth, borderRadius: barWidth / 2, backgroundColor: row.colorHex },
          needsOutline(row.colorHex, WALLPAPER_COLORS.panel) && styles.outline,
        ]}
      />
      <WallpaperText
        weight="semibold"
        fontSize={fontSize * unit}
        lineHeight={lineHeight * unit}
        color={getTitleColor(row.colorHex)}
        numberOfLines={row.maxLineCount}
        style={styles.title}
      >
        {row.title}
      </WallpaperText>
      {row.dueTime !== null && (
        <WallpaperText
          weight="medium"
          fontSize={TIME_FONT_SIZE * unit}
          lineHeight={lineHeight * unit}
          color={WALLPAPER_COLORS.secondaryText}
        >
          {formatTime(row.dueTime, uses24HourClock)}
        </WallpaperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  outline: { borderWidth: 1, borderColor: WALLPAPER_COLORS.secondaryText },
  title: { flex: 1 },
});
