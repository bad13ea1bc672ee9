import { Image } from 'expo-image';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { WALLPAPER_COLORS } from '@/constants/wallpaper';
import { applyAlpha } from '@/domain/colors';
import { FREE_AREA } from '@/domain/wallpaper/layout';
import type { Wallpaper } from '@/types/wallpaper';

import { GradientArtwork } from './GradientArtwork';
import { TodoPanel } from './TodoPanel';

const PANEL_ALIGNMENT = { top: 'flex-start', middle: 'center', bottom: 'flex-end' } as const;

interface Props {
  wallpaper: Wallpaper;
  ref?: Ref<View>;
  onPhotoDisplay?: () => void;
  onPhotoError?: () => void;
}

/** The wallpaper at the size of the screen. Both the preview and the saved image are this component. */
export function WallpaperImage({ wallpaper, ref, onPhotoDisplay, onPhotoError }: Props): ReactNode {
  const { size, content, backdrop, position, dimPercent } = wallpaper;
  return (
    // A view that React Native collapses has no native counterpart to capture.
    <View ref={ref} collapsable={false} style={[styles.image, { width: size.width, height: size.height }]}>
      {backdrop.kind === 'photo' ? (
        <Image
          key={backdrop.uri}
          testID="wallpaper-photo"
          source={backdrop.uri}
          accessibilityLabel=""
          cachePolicy="memory"
          onDisplay={onPhotoDisplay}
          onError={onPhotoError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GradientArtwork name={backdrop.name} size={size} />
      )}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: applyAlpha(WALLPAPER_COLORS.dim, dimPercent / 100) }]}
      />
      <View style={[styles.freeArea, { justifyContent: PANEL_ALIGNMENT[position] }]}>
        <TodoPanel content={content} screenSize={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: WALLPAPER_COLORS.dim },
  freeArea: {
    position: 'absolute',
    top: `${FREE_AREA.top * 100}%`,
    bottom: `${100 - FREE_AREA.bottom * 100}%`,
    width: '100%',
    alignItems: 'center',
  },
});
