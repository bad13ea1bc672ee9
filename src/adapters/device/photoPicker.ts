import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { calculateCoverCrop } from '@/domain/wallpaper/geometry';
import type { Size } from '@/types/wallpaper';

const JPEG_QUALITY = 0.95;

/** The system picker runs outside the app, so it needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // iOS converts HEIC and RAW photos to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0]?.uri ?? null;
}

export async function cropPhoto(uri: string, pixelSize: Size): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded image has its EXIF rotation applied, so its size is the one that `crop` works on.
    const original = await context.renderAsync();
    const rectangle = calculateCoverCrop(original, pixelSize);
    original.release();

    const cropped = await context.crop(rectangle).resize(pixelSize).renderAsync();
    const file = await cropped.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    cropped.release();
    return file.uri;
  } finally {
    // A decoded 48-megapixel photo would otherwise hold about 200 MB until garbage collection.
    context.release();
  }
}
