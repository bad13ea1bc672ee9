import { compact } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { RADIUS } from '@/constants/theme';
import { formatFooter } from '@/domain/wallpaper/content';
import { calculateFitScale } from '@/domain/wallpaper/geometry';
import { useColors } from '@/hooks/useColors';
import type { Size, Wallpaper } from '@/types/wallpaper';

import { ClockGuide } from './ClockGuide';
import { WallpaperImage } from './WallpaperImage';

const MIN_PREVIEW_HEIGHT = 220;

/** Fits the full-size image into the available space with a transform, so that its text wraps as in the saved file. */
export function WallpaperPreview({ wallpaper }: { wallpaper: Wallpaper }): ReactNode {
  const colors = useColors();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const { size, content } = wallpaper;
  const scale = calculateFitScale(size, bounds);
  const lines = compact([...content.rows.map((row) => row.title), formatFooter(content)]);
  return (
    <View
      accessible
      role="img"
      aria-label={wallpaperStrings.formatPreviewLabel(lines)}
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
      style={styles.bounds}
    >
      {scale > 0 && (
        <View aria-hidden style={[styles.frame, { width: size.width * scale, height: size.height * scale }]}>
          <View style={{ width: size.width, height: size.height, transform: [{ scale }] }}>
            <WallpaperImage wallpaper={wallpaper} />
          </View>
          <ClockGuide date={content.date} previewHeight={size.height * scale} />
          <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.divider }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, minHeight: MIN_PREVIEW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  outline: { borderWidth: 1, borderRadius: RADIUS.sheet },
});
