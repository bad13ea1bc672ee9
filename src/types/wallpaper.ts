import type { ClockTime, IsoDate } from './dates';
import type { WallpaperGradientName, WallpaperPosition } from './preferences';

export interface Size {
  width: number;
  height: number;
}

/** A size in points, with the number of pixels per point. */
export interface ScreenSize extends Size {
  scale: number;
}

export interface WallpaperRow {
  key: string;
  title: string;
  colorHex: string;
  dueTime: ClockTime | null;
}

export interface WallpaperContent {
  date: IsoDate;
  rows: WallpaperRow[];
  /** The number of open to-dos that `rows` omits. */
  overflowCount: number;
  isAllDone: boolean;
}

export type WallpaperBackdrop = { kind: 'photo'; uri: string } | { kind: 'gradient'; name: WallpaperGradientName };

/** Everything that determines the image. */
export interface Wallpaper {
  size: ScreenSize;
  content: WallpaperContent;
  backdrop: WallpaperBackdrop;
  position: WallpaperPosition;
  dimPercent: number;
}
