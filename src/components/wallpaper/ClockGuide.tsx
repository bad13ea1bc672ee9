import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { WALLPAPER_COLORS } from '@/constants/wallpaper';
import { formatLongDate } from '@/domain/dateFormat';
import type { IsoDate } from '@/types/dates';

import { WallpaperText } from './WallpaperText';

/** Shows where the lock screen draws its clock. It is part of the preview only. */
export function ClockGuide({ date, previewHeight }: { date: IsoDate; previewHeight: number }): ReactNode {
  const unit = previewHeight / 100;
  return (
    <View style={styles.guide}>
      <WallpaperText weight="semibold" fontSize={2.3 * unit} lineHeight={3 * unit} color={WALLPAPER_COLORS.clockGuide}>
        {formatLongDate(date, date)}
      </WallpaperText>
      <WallpaperText weight="bold" fontSize={11 * unit} lineHeight={13 * unit} color={WALLPAPER_COLORS.clockGuide}>
        {wallpaperStrings.clockGuideTime}
      </WallpaperText>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', top: '9%', width: '100%', alignItems: 'center' },
});
