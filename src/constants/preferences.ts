import type { Preferences } from '@/types/preferences';

export const DEFAULT_PREFERENCES: Preferences = {
  weekStart: null,
  appearance: 'system',
  areRemindersEnabled: true,
  wallpaperBackground: 'dusk',
  wallpaperPhotoUri: null,
  wallpaperPosition: 'middle',
  wallpaperDimPercent: 25,
};
