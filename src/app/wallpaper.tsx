import { Stack } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { PermissionDenied } from '@/components/wallpaper/PermissionDenied';
import { SavedSheet } from '@/components/wallpaper/SavedSheet';
import { WallpaperEditor } from '@/components/wallpaper/WallpaperEditor';
import { WallpaperImage } from '@/components/wallpaper/WallpaperImage';
import { settingsStrings } from '@/constants/strings/settings';
import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { useWallpaperMaker } from '@/hooks/useWallpaperMaker';

export default function WallpaperMakerScreen(): ReactNode {
  const captureViewRef = useRef<View>(null);
  const maker = useWallpaperMaker(captureViewRef);
  const { wallpaper, status } = maker;
  return (
    <View style={styles.container}>
      {/* From iOS 26 a swipe anywhere goes back by default, which competes with the slider. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {/* The saved image is a capture of this full-size view, which the opaque screen covers. */}
      <View aria-hidden testID="wallpaper-capture-view" style={[StyleSheet.absoluteFill, styles.captureLayer]}>
        {wallpaper && (
          <WallpaperImage
            ref={captureViewRef}
            wallpaper={wallpaper}
            onPhotoDisplay={maker.markPhotoDisplayed}
            onPhotoError={maker.rejectPhoto}
          />
        )}
      </View>
      <Screen>
        <StackHeader title={settingsStrings.wallpaper}>
          {maker.photoUri !== null && status !== 'denied' && (
            <IconButton label={wallpaperStrings.changePhoto} icon="image-edit-outline" onPress={maker.choosePhoto} />
          )}
        </StackHeader>
        {status === 'denied' ? (
          <PermissionDenied onOpenSettings={maker.openPermissionSettings} onDismiss={maker.resetStatus} />
        ) : (
          wallpaper && <WallpaperEditor wallpaper={wallpaper} maker={maker} />
        )}
      </Screen>
      {status === 'saved' && <SavedSheet onClose={maker.resetStatus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  captureLayer: { overflow: 'hidden', pointerEvents: 'none' },
});
