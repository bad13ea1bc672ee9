import type { Weekday } from './dates';

export type AppearancePreference = 'system' | 'light' | 'dark';
export type WallpaperPosition = 'top' | 'middle' | 'bottom';
export type WallpaperGradientName = 'dusk' | 'ocean' | 'forest' | 'dawn';
export type WallpaperBackground = WallpaperGradientName | 'photo';

/** Settings of one device. They do not sync. */
export interface Preferences {
  /** `null` follows the device. */
  weekStart: Weekday | null;
  appearance: AppearancePreference;
  areRemindersEnabled: boolean;
  wallpaperBackground: WallpaperBackground;
  /** The last picked photo, cropped to the screen. It is in the cache, which the system may empty. */
  wallpaperPhotoUri: string | null;
  wallpaperPosition: WallpaperPosition;
  wallpaperDimPercent: number;
}
