import type { ScreenSize, Size } from '@/types/wallpaper';

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** A device whose shorter side has at least this many points is a tablet, and its lock screen rotates. */
const MIN_ROTATING_SCREEN_SIDE = 600;

/** Returns the size of the lock screen: portrait on a phone, the current orientation on a tablet. */
export function getLockScreenSize({ width, height, scale }: ScreenSize): ScreenSize {
  const isLandscapePhone = width > height && height < MIN_ROTATING_SCREEN_SIDE;
  return isLandscapePhone ? { width: height, height: width, scale } : { width, height, scale };
}

export function toPixelSize({ width, height, scale }: ScreenSize): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Returns the largest factor by which `size` can be scaled and still fit in `bounds`. */
export function calculateFitScale(size: Size, bounds: Size): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Returns the largest centered rectangle of `photo` that has the aspect ratio of `target`, in whole pixels. */
export function calculateCoverCrop(photo: Size, target: Size): CropRectangle {
  const scale = calculateFitScale(target, photo);
  const width = Math.max(1, Math.round(target.width * scale));
  const height = Math.max(1, Math.round(target.height * scale));
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}
