import { delay } from 'es-toolkit/promise';
import { Dimensions } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { create } from 'zustand';

import { cropPhoto, pickPhoto } from '@/adapters/device/photoPicker';
import type { PhotoLibrary } from '@/adapters/photoLibrary';
import { toPixelSize } from '@/domain/wallpaper/geometry';

export type PhotoLibraryMode = 'allowed' | 'denied' | 'slow' | 'failing';

const SLOW_SAVE_DURATION_MS = 30_000;

export const usePhotoLibraryMode = create<{ mode: PhotoLibraryMode }>(() => ({ mode: 'allowed' }));

/** Object URLs end with the page, so a reload acts like a system that emptied the cache. */
const cachedUris = new Set<string>();

async function hasSavePermission(): Promise<boolean> {
  return usePhotoLibraryMode.getState().mode !== 'denied';
}

/** Picks, crops and captures with the real libraries. The browser window is the screen, and saving is a download. */
export const previewPhotoLibrary: PhotoLibrary = {
  getScreenSize: () => Dimensions.get('window'),
  pickPhoto,
  hasCachedPhoto: (uri) => cachedUris.has(uri),
  hasSavePermission,
  requestSavePermission: hasSavePermission,

  async cropPhoto(uri, pixelSize) {
    const croppedUri = await cropPhoto(uri, pixelSize);
    cachedUris.add(croppedUri);
    return croppedUri;
  },

  deleteCachedPhoto(uri) {
    cachedUris.delete(uri);
    URL.revokeObjectURL(uri);
  },

  async saveViewImage(viewRef, size) {
    const { mode } = usePhotoLibraryMode.getState();
    if (mode === 'failing') throw new Error(`The preview photo library has mode=${mode}`);
    if (mode === 'slow') await delay(SLOW_SAVE_DURATION_MS);
    const href = await captureRef(viewRef, { format: 'png', result: 'data-uri', ...toPixelSize(size) });
    Object.assign(document.createElement('a'), { href, download: 'dayhue-wallpaper.png' }).click();
  },

  /** Acts as a user who grants the permission and returns to the app. */
  async openPermissionSettings() {
    usePhotoLibraryMode.setState({ mode: 'allowed' });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
