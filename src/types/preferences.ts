import type { Weekday } from './dates';

export type AppearancePreference = 'system' | 'light' | 'dark';
export type WallpaperPosition = 'top' | 'middle' | 'bottom';

/** Settings of one device. They do not sync. */
export interface Preferences {
  /** `null` follows the device. */
  weekStart: Weekday | null;
  appearance: AppearancePreference;
  areRemindersEnabled: boolean;
  wallpaperPosition: WallpaperPosition;
  wallpaperDimPercent: number;
}
