import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { todayStrings } from '@/constants/strings/today';
import { WALLPAPER_COLORS } from '@/constants/wallpaper';
import { formatDate } from '@/domain/dateFormat';
import { formatFooter } from '@/domain/wallpaper/content';
import { calculatePanelLayout, PANEL } from '@/domain/wallpaper/layout';
import type { Size, WallpaperContent } from '@/types/wallpaper';

import { TodoPanelRow } from './TodoPanelRow';
import { WallpaperText } from './WallpaperText';

const HEADING_FONT_SIZE = 18;
const CAPTION_FONT_SIZE = 14;

export function TodoPanel({ content, screenSize }: { content: WallpaperContent; screenSize: Size }): ReactNode {
  const layout = calculatePanelLayout(screenSize, content);
  const { unit } = layout;
  const footer = formatFooter(content);
  const frame = {
    width: PANEL.width * unit,
    padding: PANEL.padding * unit,
    gap: layout.rowGap * unit,
    borderRadius: PANEL.radius * unit,
    borderWidth: PANEL.borderWidth * unit,
  };
  const caption = {
    weight: 'medium',
    fontSize: CAPTION_FONT_SIZE * unit,
    color: WALLPAPER_COLORS.secondaryText,
  } as const;
  return (
    <View style={[styles.panel, frame]}>
      <View style={styles.header}>
        <WallpaperText
          weight="bold"
          fontSize={HEADING_FONT_SIZE * unit}
          lineHeight={PANEL.headerHeight * unit}
          color={WALLPAPER_COLORS.text}
        >
          {todayStrings.title}
        </WallpaperText>
        <WallpaperText {...caption} lineHeight={PANEL.headerHeight * unit}>
          {formatDate(content.date, 'ddd, MMM D')}
        </WallpaperText>
      </View>
      {layout.rows.map((row) => (
        <TodoPanelRow key={row.key} row={row} layout={layout} />
      ))}
      {footer !== null && (
        <WallpaperText {...caption} lineHeight={PANEL.footerHeight * unit}>
          {footer}
        </WallpaperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: WALLPAPER_COLORS.panel, borderColor: WALLPAPER_COLORS.panelBorder },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
