import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { WallpaperMaker } from '@/hooks/useWallpaperMaker';
import type { Wallpaper } from '@/types/wallpaper';

import { SaveBar } from './SaveBar';
import { WallpaperControls } from './WallpaperControls';
import { WallpaperPreview } from './WallpaperPreview';

/** A wide window that is lower than this shows the controls beside the preview. */
const MIN_STACKED_HEIGHT = 560;

/** The preview takes the space that the controls leave. Below its minimum height, the screen scrolls. */
export function WallpaperEditor({ wallpaper, maker }: { wallpaper: Wallpaper; maker: WallpaperMaker }): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && height < MIN_STACKED_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        isSideBySide && styles.row,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      <WallpaperPreview wallpaper={wallpaper} />
      <View style={[styles.controls, isSideBySide && styles.sideControls]}>
        <WallpaperControls wallpaper={wallpaper} maker={maker} />
        <SaveBar content={wallpaper.content} maker={maker} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row' },
  controls: { gap: SPACING.md },
  sideControls: { flex: 2, justifyContent: 'center' },
});
