import { useState } from 'react';

import { DEFAULT_GRADIENT_NAME } from '@/constants/wallpaper';
import { usePreferences } from '@/store/preferences';
import type { WallpaperBackground } from '@/types/preferences';
import type { WallpaperBackdrop } from '@/types/wallpaper';

import { useAdapters } from './useServices';
import { useUpdatePreferences } from './useUpdatePreferences';

export interface BackdropState {
  backdrop: WallpaperBackdrop;
  /** The user's photo. It stays available while a gradient is selected. */
  photoUri: string | null;
  /** Whether the capture view shows `backdrop`. A photo is decoded some time after it is selected. */
  isBackdropDisplayed: boolean;
  selectBackground(background: WallpaperBackground): void;
  /** Selects the photo at `uri`, or the default gradient for `null`, and deletes the previous photo. */
  replacePhoto(uri: string | null): Promise<void>;
  markPhotoDisplayed(): void;
}

function resolveBackdrop(background: WallpaperBackground, photoUri: string | null): WallpaperBackdrop {
  if (background !== 'photo') return { kind: 'gradient', name: background };
  return photoUri ? { kind: 'photo', uri: photoUri } : { kind: 'gradient', name: DEFAULT_GRADIENT_NAME };
}

/** The choice is a stored preference, because iOS terminates the app when its photo permission changes. */
export function useWallpaperBackdrop(): BackdropState {
  const { photoLibrary } = useAdapters();
  const updatePreferences = useUpdatePreferences();
  const background = usePreferences((state) => state.wallpaperBackground);
  const storedUri = usePreferences((state) => state.wallpaperPhotoUri);
  const [displayedUri, setDisplayedUri] = useState<string | null>(null);

  const photoUri = storedUri && photoLibrary.hasCachedPhoto(storedUri) ? storedUri : null;
  const backdrop = resolveBackdrop(background, photoUri);

  function selectBackground(wallpaperBackground: WallpaperBackground): void {
    if (wallpaperBackground !== 'photo') setDisplayedUri(null);
    void updatePreferences({ wallpaperBackground });
  }

  async function replacePhoto(uri: string | null): Promise<void> {
    await updatePreferences({ wallpaperBackground: 'photo', wallpaperPhotoUri: uri });
    const isReplaced = usePreferences.getState().wallpaperPhotoUri === uri;
    if (isReplaced && photoUri) photoLibrary.deleteCachedPhoto(photoUri);
  }

  return {
    backdrop,
    photoUri,
    isBackdropDisplayed: backdrop.kind === 'gradient' || backdrop.uri === displayedUri,
    selectBackground,
    replacePhoto,
    markPhotoDisplayed: () => setDisplayedUri(photoUri),
  };
}
