import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Dimensions, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { toPixelSize } from '@/domain/wallpaper/geometry';
import type { ScreenSize } from '@/types/wallpaper';

import type { PhotoLibrary, ViewRef } from '../photoLibrary';
import { cropPhoto, pickPhoto } from './photoPicker';

const IS_WRITE_ONLY = true;
/** From this API level, Android lets an app add images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

function hasScopedStorage(): boolean {
  return Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL;
}

function deleteCachedPhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

async function saveViewImage(viewRef: ViewRef, size: ScreenSize): Promise<void> {
  // captureRef takes pixels on Android and points on iOS.
  const { width, height } = Platform.OS === 'android' ? toPixelSize(size) : size;
  const uri = await captureRef(viewRef, { format: 'png', width, height });
  try {
    await Asset.create(uri);
  } finally {
    releaseCapture(uri);
  }
}

async function openPermissionSettings(): Promise<void> {
  if (Platform.OS === 'android') {
    const data = `package:${Constants.expoConfig?.android?.package}`;
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
  } else {
    await openSettings();
  }
}

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    getScreenSize: () => Dimensions.get('screen'),
    pickPhoto,
    cropPhoto,
    hasCachedPhoto: (uri) => new File(uri).exists,
    deleteCachedPhoto,
    hasSavePermission: async () => hasScopedStorage() || (await getPermissionsAsync(IS_WRITE_ONLY)).granted,
    requestSavePermission: async () => hasScopedStorage() || (await requestPermissionsAsync(IS_WRITE_ONLY)).granted,
    saveViewImage,
    openPermissionSettings,
  };
}
