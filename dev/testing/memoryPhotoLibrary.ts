import type { PhotoLibrary } from '@/adapters/photoLibrary';
import type { ScreenSize } from '@/types/wallpaper';

export interface MemoryPhotoLibrary extends PhotoLibrary {
  isSavePermitted: boolean;
  cachedUris: Set<string>;
  /** The size of each saved image. */
  savedSizes: ScreenSize[];
}

/** The files of the first pick are `picked-1.jpg` and, after a crop to 2 by 3 pixels, `picked-1-2x3.jpg`. */
export function createMemoryPhotoLibrary(): MemoryPhotoLibrary {
  let pickCount = 0;

  async function cachePhoto(uri: string): Promise<string> {
    library.cachedUris.add(uri);
    return uri;
  }

  const library: MemoryPhotoLibrary = {
    isSavePermitted: true,
    cachedUris: new Set(),
    savedSizes: [],
    getScreenSize: () => ({ width: 390, height: 844, scale: 3 }),
    pickPhoto: () => cachePhoto(`file:///cache/picked-${++pickCount}.jpg`),
    cropPhoto: (uri, { width, height }) => cachePhoto(uri.replace('.jpg', `-${width}x${height}.jpg`)),
    hasCachedPhoto: (uri) => library.cachedUris.has(uri),
    deleteCachedPhoto: (uri) => void library.cachedUris.delete(uri),
    hasSavePermission: async () => library.isSavePermitted,
    requestSavePermission: async () => library.isSavePermitted,
    saveViewImage: async (_viewRef, size) => void library.savedSizes.push(size),
    openPermissionSettings: async () => undefined,
  };
  return library;
}
