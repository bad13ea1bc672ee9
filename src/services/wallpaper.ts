import type { ViewRef } from '@/adapters/photoLibrary';
import { toPixelSize } from '@/domain/wallpaper/geometry';
import type { ScreenSize } from '@/types/wallpaper';

import type { ServiceContext } from './context';

/** Resolves to the URI of the chosen photo, cropped to the pixels of `size`, or to `null` if the user cancels. */
export async function pickWallpaperPhoto({ adapters }: ServiceContext, size: ScreenSize): Promise<string | null> {
  const { photoLibrary } = adapters;
  const originalUri = await photoLibrary.pickPhoto();
  if (originalUri === null) return null;
  try {
    return await photoLibrary.cropPhoto(originalUri, toPixelSize(size));
  } finally {
    photoLibrary.deleteCachedPhoto(originalUri);
  }
}

export async function saveWallpaper(
  { adapters }: ServiceContext,
  viewRef: ViewRef,
  size: ScreenSize,
): Promise<'saved' | 'denied'> {
  if (!(await adapters.photoLibrary.requestSavePermission())) return 'denied';
  await adapters.photoLibrary.saveViewImage(viewRef, size);
  return 'saved';
}
