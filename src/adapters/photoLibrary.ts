import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { ScreenSize, Size } from '@/types/wallpaper';

export type ViewRef = RefObject<View | null>;

/** What the wallpaper maker needs from the device. It adds to the photo library and never reads it. */
export interface PhotoLibrary {
  /** The whole display in its current orientation, system bars included. */
  getScreenSize(): ScreenSize;
  /** Resolves to the URI of a copy of the chosen photo in the cache, or to `null` if the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Resolves to the URI of a new cache file: the center of the photo, upright, at exactly `pixelSize`. */
  cropPhoto(uri: string, pixelSize: Size): Promise<string>;
  hasCachedPhoto(uri: string): boolean;
  /** Does nothing if the file is missing. */
  deleteCachedPhoto(uri: string): void;
  /** Never shows a prompt. */
  hasSavePermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one, and resolves to whether saving is permitted. */
  requestSavePermission(): Promise<boolean>;
  /** Adds an image of the view, which must be laid out at `size`, to the photo library. */
  saveViewImage(viewRef: ViewRef, size: ScreenSize): Promise<void>;
  openPermissionSettings(): Promise<void>;
}
